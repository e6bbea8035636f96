import { DIRECTION_MARKS } from "./direction";

export type DecimalMark = "." | ",";

/** A problem completes "<Field> …". */
export type Reading<Value = number> = { value: Value } | { problem: string };

/** Longer than any number that a person or a spreadsheet writes. */
export const MAX_NUMBER_LENGTH = 60;

const NOT_A_NUMBER = { problem: "must be a number" };

/** Groups of three, or the Indian groups of two before a last three. */
const digitGroups = (separators: string) =>
  `[1-9]\\d{0,2}([${separators}])(?:(?:\\d{3}\\1)*|(?:\\d\\d\\1)+)\\d{3}`;

const grammar = (mark: DecimalMark, separators: string) =>
  new RegExp(
    `^[+-]?(?:${digitGroups(separators)}(?:[${mark}]\\d*)?` +
      `|(?:\\d+(?:[${mark}]\\d*)?|[${mark}]\\d+)(?:e[+-]?\\d+)?)$`,
    "i"
  );

const NOTATION = {
  ".": { valid: grammar(".", ", '"), grouping: /[, ']/g },
  ",": { valid: grammar(",", ". '"), grouping: /[. ']/g },
};

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a row, from zero to nine. */
function latinDigit(character: string): string {
  if (!DIGIT.test(character)) return character;
  const point = character.codePointAt(0) ?? 0;
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((point - zero) % 10);
}

/** Also without direction marks. */
export const withLatinDigits = (text: string): string =>
  text.replace(DIRECTION_MARKS, "").replace(/[^\0-~]/gu, latinDigit);

/** Not NFKC throughout, which would read "10²" as 102. */
function inAscii(text: string): string {
  if (!/[^ -~]/.test(text)) return text.trim();
  return (
    withLatinDigits(text)
      .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize("NFKC"))
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKC")}`)
      .replace(/\u2044/g, "/")
      // The Arabic separators leave no doubt, and a fourth decimal keeps it so.
      .replace(/\u066b(\d{3}\b)?/g, (_, three) => (three ? `.${three}0` : "."))
      .replace(/[\s\u066c]+/g, " ")
      .replace(/\u060c/g, ",")
      .replace(/[\u2212\u2013]/g, "-")
      .replace(/\u2019/g, "'")
      .trim()
  );
}

/** Spreadsheets also write -2 as (2) or 2-. */
const plainForm = (text: string) => inAscii(text).replace(/^(?:\((.*)\)|(.*)-)$/, "-$1$2");

function valueWith(mark: DecimalMark, ascii: string): number | undefined {
  const { valid, grouping } = NOTATION[mark];
  // Adding zero turns -0 into 0.
  return valid.test(ascii) ? Number(ascii.replace(grouping, "").replace(",", ".")) + 0 : undefined;
}

/** Only a part of one is a fraction, as "11/2" is more likely a date or "1 1/2" than 5.5. */
function fractionIn(ascii: string): number | undefined {
  const [, whole = 0, above, below] = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/.exec(ascii) ?? [];
  const part = Number(above) / Number(below);
  return part < 1 ? Number(whole) + part : undefined;
}

function ambiguity(a: number, b: number): Reading {
  // "1.234" would be refused again, and "1.2340" is not.
  const fraction = String(Math.min(Math.abs(a), Math.abs(b))).replace(/\.\d{3}$/, "$&0");
  const whole = Math.max(Math.abs(a), Math.abs(b));
  const sign = a < 0 ? "-" : "";
  return { problem: `could be read two ways. Write ${sign}${whole} or ${sign}${fraction}` };
}

/** `decimalMark` settles only what could be read two ways, such as "1,200". */
export function readNumber(text: string, decimalMark?: DecimalMark): Reading {
  if (text.trim().length > MAX_NUMBER_LENGTH) return NOT_A_NUMBER;
  const ascii = plainForm(text);
  if (ascii === "") return { problem: "is required" };
  const withPoint = valueWith(".", ascii);
  const withComma = valueWith(",", ascii);
  if (withPoint !== undefined && withComma !== undefined && withPoint !== withComma) {
    if (!decimalMark) return ambiguity(withPoint, withComma);
    return { value: decimalMark === "." ? withPoint : withComma };
  }
  const value = withPoint ?? withComma ?? fractionIn(ascii);
  if (value === undefined) return NOT_A_NUMBER;
  return Number.isFinite(value) ? { value } : { problem: "is too large" };
}

/** No coordinate reaches a thousand, so a lone separator is the decimal mark. */
export const readCoordinate = (text: string): Reading =>
  readNumber(text, /[,，\u060c]/.test(text) ? "," : ".");

/** The mark that a number gives away, as "2,5" does and "1,200" and "12" do not. */
export function decimalMarkShownBy(text: string): DecimalMark | undefined {
  if (text.length > MAX_NUMBER_LENGTH) return undefined;
  const ascii = plainForm(text);
  const point = NOTATION["."].valid.test(ascii);
  if (point === NOTATION[","].valid.test(ascii)) return undefined;
  return point ? "." : ",";
}

export const writeNumber = (value: number, decimalMark: DecimalMark): string =>
  String(value).replace(".", decimalMark);
