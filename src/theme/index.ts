import { StyleSheet, type TextStyle, useWindowDimensions } from "react-native";
import { type Colors, PALETTES } from "./colors";
import { useScheme } from "./Scheme";
import { STYLE_SCALE, useTextScale } from "./textScale";
import { TYPE, type TypeName } from "./tokens";

export { type ColorName, type Tone, tintOf } from "./colors";
export { SystemScheme } from "./Scheme";
export { tileTintOf } from "./tileTint";
export * from "./tokens";
export { useTextScale };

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

// A browser caches the work for a style that is made once, and repeats it for one made in a render.

function styleForEach<Name extends string, Style>(
  tokens: Record<Name, unknown>,
  styleOf: (name: Name) => Style
) {
  const names = Object.keys(tokens) as Name[];
  return Object.fromEntries(names.map((name) => [name, styleOf(name)])) as Record<Name, Style>;
}

export const useInks = themed((colors) =>
  styleForEach(colors, (name) => ({ color: colors[name] }))
);

export const useFills = themed((colors) =>
  styleForEach(colors, (name) => ({ backgroundColor: colors[name] }))
);

function typeAt(name: TypeName, scale: number): TextStyle {
  const { size, line, font } = TYPE[name];
  return { fontFamily: font, fontSize: size * scale, lineHeight: line * scale };
}

const TYPE_STYLES = StyleSheet.create(styleForEach(TYPE, (name) => typeAt(name, STYLE_SCALE)));

export const typeStyle = (name: TypeName, maxScale = Infinity): TextStyle =>
  maxScale < STYLE_SCALE ? typeAt(name, maxScale) : TYPE_STYLES[name];

/** The size of a window that would hold as much at the nominal text size. */
export function useTextRoom() {
  const { width, height } = useWindowDimensions();
  const scale = useTextScale();
  return { width: width / scale, height: height / scale };
}

/** True when text is so large for the screen that things side by side must stack. */
export const useStacked = (): boolean => useTextRoom().width < 290;
