const asked = matchMedia("(prefers-reduced-motion: reduce)").matches;

/** As on a phone, it is the setting at launch. */
export const useReducedMotion = (): boolean => asked;
