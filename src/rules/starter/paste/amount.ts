import { type DecimalMark, readNumber } from "../../text/numbers";
import { nounOf } from "../../text/wording";
import { knownThing } from "../known";

/** A weight or volume, which says how many only for an item that is counted in its unit. */
export interface Measure {
  text: string;
  quantity: number;
  unit: string;
}

export interface Amount {
  quantity?: number;
  unitLabel?: string;
  measure?: Measure;
  /** A bare number, which could also be part of the name. */
  bare?: boolean;
}

const PARTS = /^([x×] ?)?(.+?) ?([×*]|[a-zа-я]+|[個个本袋개])?$/i;
const TIMES = /^(?:[x×*個个本袋개]|pcs?|шт)$/i;
const MEASURE = /^(?:[km]?g|[cdm]?l|oz|lbs?|(?:kilo|gram|pound|pint|gallon)s?|к?г|м?л)$/i;

/** Reads "12", "2x", "x 2", "1 1/2 bags" or "500g". Any other phrase is no amount. */
export function amountOf(phrase: string, decimalMark: DecimalMark): Amount | undefined {
  const [, times, figure = "", word] = PARTS.exec(phrase) ?? [];
  const reading = readNumber(figure, decimalMark);
  // "Flour 00" and "Formula +1" are names.
  if ("problem" in reading || reading.value < 0 || /^(?:0\d|\+)/.test(figure)) return undefined;
  const quantity = reading.value;
  if (word === undefined) return { quantity, bare: times === undefined };
  if (TIMES.test(word)) return { quantity };
  if (MEASURE.test(word)) return { measure: { text: phrase, quantity, unit: word } };
  // An egg is a unit too, but not in "2 egg noodles".
  const unitLabel = knownThing(word) ? undefined : nounOf(word);
  return unitLabel === undefined ? undefined : { quantity, unitLabel };
}
