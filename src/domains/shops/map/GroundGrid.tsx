import { StyleSheet, View } from "react-native";
import type { Extent, Offset } from "@/domains/shops/map/mercator";
import { themed } from "@/theme";

const CELL = 48;

const linesAcross = (length: number, shift: number) =>
  Array.from({ length: Math.ceil(length / CELL) + 2 }, (_, line) => line * CELL + (shift % CELL));

/** Faint lines that move with the ground, so a pan shows even with no pin in view. */
export function GroundGrid({ extent, shift }: { extent: Extent; shift: Offset }) {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      {linesAcross(extent.width, shift.x).map((left, line) => (
        <View key={line} style={[styles.line, { left, width: 1, height: extent.height }]} />
      ))}
      {linesAcross(extent.height, shift.y).map((top, line) => (
        <View key={line} style={[styles.line, { top, height: 1, width: extent.width }]} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: { position: "absolute", backgroundColor: colors.line },
}));
