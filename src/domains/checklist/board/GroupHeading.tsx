import { memo } from "react";
import { StyleSheet } from "react-native";
import { Label } from "@/components/Label";
import { useCardStyles } from "@/components/layout/Card";
import { SPACE } from "@/theme";
import { HEADING_HEIGHT } from "./layout";

interface Props {
  text: string;
  /** The place of the row under it. */
  left: number;
  top: number;
  width: number;
}

export const GroupHeading = memo(function GroupHeading({ text, left, top, width }: Props) {
  const { ground } = useCardStyles();
  return (
    <Label
      type="label"
      color="secondary"
      role="heading"
      aria-level={3}
      testID="group-heading"
      numberOfLines={1}
      maxScale={1.25}
      style={[
        ground,
        styles.heading,
        { left: left - SPACE.sm, top: top - HEADING_HEIGHT + 1, maxWidth: width },
      ]}
    >
      {text}
    </Label>
  );
});

const styles = StyleSheet.create({
  heading: { position: "absolute", paddingHorizontal: SPACE.sm, pointerEvents: "none" },
});
