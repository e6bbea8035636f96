import { StyleSheet, type TextStyle, useColorScheme, useWindowDimensions } from "react-native";
import { type Colors, PALETTES } from "./colors";
import { STYLE_SCALE, useTextScale } from "./textScale";
import { TYPE, type TypeName } from "./tokens";

export { type ColorName, type Tone, tintOf } from "./colors";
export * from "./tokens";
export { useTextScale };

const useScheme = () => (useColorScheme() === "dark" ? "dark" : "light");

export const useColors = (): Colors => PALETTES[useScheme()];

/** Makes a hook that gives these styles in the current scheme. Each scheme is built once. */
export function themed<T extends StyleSheet.NamedStyles<T>>(define: (colors: Colors) => T) {
  const built: { light?: T; dark?: T } = {};
  const stylesFor = (scheme: keyof typeof PALETTES) =>
    (built[scheme] ??= StyleSheet.create(define(PALETTES[scheme])));
  return function useStyles(): T {
    return stylesFor(useScheme());
  };
}

export function typeStyle(name: TypeName, maxScale = Infinity): TextStyle {
  const { size, line, font } = TYPE[name];
  const scale = Math.min(STYLE_SCALE, maxScale);
  return { fontFamily: font, fontSize: size * scale, lineHeight: line * scale };
}

/** Sets a title on body-height lines, so that two of them fit where height is counted. */
export const tightLines = (maxScale?: number): TextStyle => ({
  lineHeight: typeStyle("body", maxScale).lineHeight,
});

/** True when text is so large for the screen that things side by side must stack. */
export function useStacked(): boolean {
  const { width } = useWindowDimensions();
  return width / useTextScale() < 290;
}
