import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/theme";

interface Props extends ViewProps {
  /** Lets the children run on to further lines, as they must at large text sizes. */
  wrap?: boolean;
  justify?: "center" | "space-between" | "flex-end";
}

export function Row({ wrap, justify, style, ...rest }: Props) {
  return (
    <View style={[styles.row, wrap && styles.wrap, justify && styles[justify], style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  wrap: { flexWrap: "wrap" },
  center: { justifyContent: "center" },
  "space-between": { justifyContent: "space-between" },
  "flex-end": { justifyContent: "flex-end" },
});
