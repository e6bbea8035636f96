// Hermes has no Intl.Segmenter. This is a flag, or a character with its marks, skin tone, tags and
// whatever is joined to it.
const FIRST_GLYPH =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** What a reader takes for the first character. */
const firstGlyph = (text: string): string => FIRST_GLYPH.exec(text.trim())?.[0] ?? "";

export const initialOf = (name: string): string => firstGlyph(name).toUpperCase();

const EMOJI_PARTS = "\u{1F000}-\u{1FAFF}\u2300-\u2BFF\uFE0F";
const EMOJI = new RegExp(`[${EMOJI_PARTS}]`, "u");
const TRIMMED = `[${EMOJI_PARTS}\u200D ]`;
const OUTER_EMOJI = new RegExp(`^${TRIMMED}+|(?<!${TRIMMED})${TRIMMED}+$`, "gu");

/** The emoji that a text starts with, if it does. */
export function leadingEmoji(text: string): string | undefined {
  const glyph = firstGlyph(text);
  return EMOJI.test(glyph) ? glyph : undefined;
}

export const withoutOuterEmoji = (text: string): string => text.replace(OUTER_EMOJI, "");
