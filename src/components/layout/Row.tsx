import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import { Box } from "../bare/Box";
import type { BoxProps } from "../bare/props";

interface Props extends BoxProps {
  /** Lets the children run on to further lines, as they must at large text sizes. */
  wrap?: boolean;
  justify?: "center" | "space-between" | "flex-end";
}

export function Row({ wrap, justify, style, ...rest }: Props) {
  return (
    <Box style={[styles.row, wrap && styles.wrap, justify && styles[justify], style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  wrap: { flexWrap: "wrap" },
  center: { justifyContent: "center" },
  "space-between": { justifyContent: "space-between" },
  "flex-end": { justifyContent: "flex-end" },
});
