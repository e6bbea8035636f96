/** The unseen marks that a right-to-left locale puts around a figure or a name. */
export const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Keeps right-to-left text from drawing the figures beside it into its own order. */
export const isolated = (text: string): string =>
  RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;

const OPEN_RUN = new RegExp(`${RIGHT_TO_LEFT.source}[^a-z\\u2069]*$`, "iu");

/** Ends a right-to-left run, which would otherwise take in a figure that follows it. */
export const closedOff = (text: string): string => (OPEN_RUN.test(text) ? `${text}\u200e` : text);
