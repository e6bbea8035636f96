import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { type ColorName, SIZE, useInks } from "@/theme";
import { Words } from "./bare/Words";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Only the glyph. The library's component would ask, for each icon, whether its font has loaded. */
export const Icon = memo(function Icon({ name, color = "secondary", size = SIZE.icon }: Props) {
  const style = [styles.glyph, useInks()[color], { fontSize: size }];
  return (
    <Words aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Words>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});
