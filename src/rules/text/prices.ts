import currencyOfRegion from "country-to-currency";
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
  /** Its names in letters, such as "kr". Signs and ISO codes need not be listed. */
  names: readonly string[];
  /** A dinar has a thousand parts, so "2.750" can be under three. */
  threeDecimals: boolean;
}

const ISO_CODES = new Set<string>(Object.values(currencyOfRegion));
/** "€", "R$", "$US". A cent sign would be a hundred times off. */
const A_SIGN = /^(?:(?!¢)\p{Sc}|[A-Z]{1,3}\$|\$ ?[A-Z]{1,3})$/u;
/** "12,-" and "12:-" are a round twelve. */
const NO_CENTS = /(\d)[.,:/][-\u2013\u2014=]{1,2}(?!\d)/;
/** A point after a letter, as in "Rs.20", is no part of the figure, and that of "$.99" is. */
const ABBREVIATION_POINT = /([a-z\u0400-\u04ff\u0620-\u064a])\./gi;
const AROUND_THE_FIGURE =
  /^([(+\u2212-]?)([^\d.,(\u066b\u2212-]*)(.*[\d¼-¾⅐-⅞][.,]?)(\D*?)([)-]?)$/;

const currencyKey = (text: string) => nameKey(text).replace(/[ .]/g, "");

function isCurrency(text: string, { names }: Coinage): boolean {
  const key = currencyKey(text);
  return (
    A_SIGN.test(text) || ISO_CODES.has(text) || names.some((name) => currencyKey(name) === key)
  );
}

/** The figure alone. Other letters stay, so that "2 kg" is no price. */
function withoutCurrency(text: string, coinage: Coinage): string {
  if (text.length > MAX_NUMBER_LENGTH || /^[\d.,]*$/.test(text)) return text;
  const plain = withLatinDigits(text).replace(NO_CENTS, "$1").replace(ABBREVIATION_POINT, "$1");
  const [, opening, before = "", figure, after = "", closing] =
    AROUND_THE_FIGURE.exec(plain.trim()) ?? [];
  return figure && [before, after].every((side) => !side.trim() || isCurrency(side.trim(), coinage))
    ? `${opening}${figure}${closing}`
    : text;
}

export function readPrice(text: string, coinage: Coinage, decimalMark?: DecimalMark): Reading {
  const figure = withoutCurrency(text, coinage);
  const asThousands = decimalMark !== undefined && !figure.includes(decimalMark);
  return readNumber(figure, coinage.threeDecimals && asThousands ? undefined : decimalMark);
}
