import { useWindowDimensions } from "react-native";

/** A phone scales text by itself, so styles keep their nominal sizes. */
export const STYLE_SCALE: number = 1;

/** How much larger than nominal the shopper has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
