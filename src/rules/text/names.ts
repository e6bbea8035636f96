import deburr from "lodash/deburr";

const BEYOND_ASCII = /[^\0-~]/;
const LONG_RUN_OF_MARKS = /[\p{M}\uff9e\uff9f]{30}/gu;

/**
 * Normalising sorts each run of combining marks, in time that grows with the square of its length.
 * A joiner ends a run that no language needs, as in Unicode's Stream-Safe Text Format.
 */
export const normalised = (text: string, form: "NFC" | "NFKC" | "NFD"): string =>
  BEYOND_ASCII.test(text) ? text.replace(LONG_RUN_OF_MARKS, "$&\u034f").normalize(form) : text;

const APOSTROPHES = /[`´ʹʻʼ‘’‛′]/g;
/** Soft hyphens, zero-width spaces, direction marks and emoji style selectors. */
const UNSEEN = /[\u00ad\u200b\u200e\u200f\u2066-\u2069\ufe0e\ufe0f]/g;

/** Two names with the same key are the same name. */
export const nameKey = (name: string): string =>
  normalised(name.replace(APOSTROPHES, "'").replace(UNSEEN, ""), "NFKC")
    .replace(/\s+/g, " ")
    .trim()
    // By way of capitals, so that "ß" meets "SS", and the Turkish "ı" and "İ" meet "I" and "i".
    .toUpperCase()
    .replace(/İ/g, "I")
    .toLowerCase();

const ACCENTS_AND_VOWEL_POINTS =
  /['\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f\u0670]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const asHiragana = (letter: string) => String.fromCharCode(letter.charCodeAt(0) - 0x60);

/** Looser than `nameKey`: a search finds a name from the plainest letters that spell it. */
export function searchKey(text: string): string {
  const bare = normalised(nameKey(text), "NFD").replace(ACCENTS_AND_VOWEL_POINTS, "");
  if (!BEYOND_ASCII.test(bare)) return bare;
  return deburr(bare)
    .replace(KATAKANA, asHiragana)
    .replace(/[\u0671-\u0673]/g, "\u0627") // The forms of alef that do not decompose.
    .replace(/\u0649/g, "\u064a") // Alef maksura is often typed as yeh.
    .replace(/ς/g, "σ");
}

let collator: Intl.Collator | undefined;

export function compareNames(a: string, b: string): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(a, b);
}

/** For looking up many names. Of two with one key, the later is found. */
export const indexByName = <T extends { name: string }>(records: Iterable<T>, keyOf = nameKey) =>
  new Map([...records].map((record) => [keyOf(record.name), record]));

export function findByName<T extends { name: string }>(records: Iterable<T>, name: string) {
  const key = nameKey(name);
  return [...records].find((record) => nameKey(record.name) === key);
}
