import type { View } from "react-native";

export interface Size {
  width: number;
  height: number;
}

export const measureNow = (view: View, report: (size: Size) => void): void =>
  view.measure((_x, _y, width = 0, height = 0) => report({ width, height }));
