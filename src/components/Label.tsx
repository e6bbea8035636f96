import { StyleSheet } from "react-native";
import { type ColorName, type TypeName, typeStyle, useInks } from "@/theme";
import type { WordsProps } from "./bare/props";
import { Words } from "./bare/Words";

export interface LabelProps extends WordsProps {
  type?: TypeName;
  color?: ColorName;
  center?: boolean;
  /** For bars of fixed width, where text cannot grow without limit. */
  maxScale?: number;
}

export function Label({
  type = "body",
  color = "text",
  center,
  maxScale,
  style,
  ...rest
}: LabelProps) {
  const inks = useInks();
  return (
    <Words
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.base,
        typeStyle(type, maxScale),
        inks[color],
        type === "label" && styles.capitals,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // A right-to-left name must not flip the line that it sits in.
  base: {
    fontVariant: ["tabular-nums"],
    flexShrink: 1,
    // In a browser, one long word would otherwise push its neighbours out of the row.
    minWidth: 0,
    textAlign: "left",
    writingDirection: "ltr",
  },
  capitals: { textTransform: "uppercase", letterSpacing: 0.6 },
  center: { textAlign: "center" },
});
