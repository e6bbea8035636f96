export type DecimalMark = "." | ",";

/** A problem completes "<Field> …". */
export type Reading = { value: number } | { problem: string };

/** Groups of three, or the Indian groups of two before a last three. */
const groupedBy = (separators: string) =>
  `[1-9]\\d{0,2}([${separators}])(?:(?:\\d{3}\\1)*|(?:\\d\\d\\1)+)\\d{3}`;

const grammar = (mark: DecimalMark, separators: string) =>
  new RegExp(
    `^[+-]?(?:${groupedBy(separators)}(?:[${mark}]\\d*)?` +
      `|(?:\\d+(?:[${mark}]\\d*)?|[${mark}]\\d+)(?:e[+-]?\\d+)?)$`,
    "i"
  );

const NOTATION = {
  ".": { valid: grammar(".", ", '"), grouping: /[, ']/g },
  ",": { valid: grammar(",", ". '"), grouping: /[. ']/g },
};

/** Not NFKC throughout, which would read "10²" as 102. */
function inAscii(text: string): string {
  const trimmed = text.trim();
  if (!/[^ -~]/.test(trimmed)) return trimmed;
  return trimmed
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize("NFKC"))
    .replace(/[\u00a0\u2007\u2009\u202f]/g, " ")
    .replace(/[\u2212\u2013]/g, "-")
    .replace(/\u2019/g, "'");
}

/** Spreadsheets also write -2 as (2) or 2-. */
const plainForm = (text: string) => inAscii(text).replace(/^(?:\((.*)\)|(.*)-)$/, "-$1$2");

function valueWith(mark: DecimalMark, ascii: string): number | undefined {
  const { valid, grouping } = NOTATION[mark];
  // Adding zero turns -0 into 0.
  return valid.test(ascii) ? Number(ascii.replace(grouping, "").replace(",", ".")) + 0 : undefined;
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
  const ascii = plainForm(text);
  if (ascii === "") return { problem: "is required" };
  const withPoint = valueWith(".", ascii);
  const withComma = valueWith(",", ascii);
  if (withPoint !== undefined && withComma !== undefined && withPoint !== withComma) {
    if (!decimalMark) return ambiguity(withPoint, withComma);
    return { value: decimalMark === "." ? withPoint : withComma };
  }
  const value = withPoint ?? withComma;
  if (value === undefined) return { problem: "must be a number" };
  return Number.isFinite(value) ? { value } : { problem: "is too large" };
}

/** No coordinate reaches a thousand, so a lone separator is the decimal mark. */
export const readCoordinate = (text: string): Reading =>
  readNumber(text, inAscii(text).includes(",") ? "," : ".");

/** The mark that a number gives away, as "2,5" does and "1,200" and "12" do not. */
export function decimalMarkShownBy(text: string): DecimalMark | undefined {
  const ascii = plainForm(text);
  const point = NOTATION["."].valid.test(ascii);
  if (point === NOTATION[","].valid.test(ascii)) return undefined;
  return point ? "." : ",";
}

export const writeNumber = (value: number, decimalMark: DecimalMark): string =>
  String(value).replace(".", decimalMark);
