/** Pixel sizes ignore the browser's font-size setting, so styles apply it themselves. */
export const STYLE_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => STYLE_SCALE;
