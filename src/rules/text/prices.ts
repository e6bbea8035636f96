import { nameKey } from "./names";
import {
  type DecimalMark,
  MAX_NUMBER_LENGTH,
  type Reading,
  readNumber,
  withLatinDigits,
} from "./numbers";

/** What is known of the money that a price is written in. */
export interface Coinage {
  /** Its names in letters, such as "kr" and "SEK". A sign such as "$" need not be listed. */
  names: readonly string[];
  /** A dinar has a thousand parts, so "2.750" can be under three. */
  threeDecimals: boolean;
}

/** "$", "R$", "US$", "$U" */
const A_SIGN = /^[a-z]{0,3}\p{Sc}[a-z]{0,3}$/u;
/** The point of "Rs.20" belongs to the name, and that of "$.99" to the figure. */
const PARTS = /^([(+\u2212-]?)((?:[^\d.,\u066b\u2212-]*[a-z\u0600-\u065f]\.)*[^\d.,\u066b\u2212-]*)(.*[\d¼-¾⅐-⅞])(\D*?)([)-]?)$/i;
/** "12,-" and "12:-" are a round twelve. */
const NO_CENTS = /(\d)[.,:/][-\u2013\u2014=]{1,2}(?!\d)/;

const currencyKey = (text: string) => nameKey(text).replace(/[ .]/g, "");

/** The figure alone. Other letters stay, so that "2 kg" is no price. */
export function withoutCurrency(text: string, { names }: Coinage): string {
  if (text.length > MAX_NUMBER_LENGTH || /^[\d.,]*$/.test(text)) return text;
  const parts = PARTS.exec(withLatinDigits(text).trim().replace(NO_CENTS, "$1"));
  if (!parts) return text;
  const [, opening, before = "", figure, after = "", closing] = parts;
  const isCurrency = (key: string) =>
    key === "" || A_SIGN.test(key) || names.some((name) => currencyKey(name) === key);
  return [before, after].map(currencyKey).every(isCurrency)
    ? `${opening}${figure}${closing}`
    : text;
}

export function readPrice(text: string, coinage: Coinage, decimalMark?: DecimalMark): Reading {
  const figure = withoutCurrency(text, coinage);
  const asThousands = decimalMark !== undefined && !figure.includes(decimalMark);
  return readNumber(figure, coinage.threeDecimals && asThousands ? undefined : decimalMark);
}
