import { type DecimalMark, readNumber } from "../../text/numbers";
import { capitalised, nounOf } from "../../text/wording";
import { withoutOuterEmoji } from "../glyphs";
import { type Amount, amountOf, type Measure } from "./amount";
import type { ListLine } from "./lines";

/** One way to read a line. */
export interface Meaning {
  name: string;
  quantity?: number;
  unitLabel?: string;
  measure?: Measure;
  note?: string;
  unitPrice?: number;
  shopName?: string;
}

/** Room for the longest name, unit, note, price and shop. Any longer line is a name too long. */
const LONGEST_LINE = 500;
/** "1 1/2 bags" */
const WORDS_IN_AMOUNT = [3, 2, 1];

/** "Milk: 4 bottles (semi-skimmed) · $1.25 each · Big Store" */
const SHARED_LINE = /^(.+?): (\d+) (.+?)(?: \((.*?)\))?(?: · ([^·]+) each)?(?: · ([^·]+))?$/;
const FIGURE_IN_PRICE = /\p{Nd}.*\p{Nd}/u;

function asShared(line: string): Meaning[] {
  const [, name, quantity, unit = "", note, price = "", shopName] = SHARED_LINE.exec(line) ?? [];
  if (name === undefined) return [];
  // With its two decimals, a price reads the same whatever the locale of the phone that shared it.
  const reading = readNumber(FIGURE_IN_PRICE.exec(price)?.[0] ?? "");
  const unitPrice = "value" in reading ? reading.value : undefined;
  const noun = nounOf(unit) ?? unit;
  const unitLabel = noun === nounOf("") ? undefined : noun;
  return [{ name, quantity: Number(quantity), unitLabel, note, unitPrice, shopName }];
}

/** Without whatever joined the name to its amount. */
const tidied = (words: readonly string[]) =>
  words.join(" ").replace(/^(?:of|[-–—]) |(?<![-–—:,;= ])[-–—:,;= ]+$/gi, "");

/** The amounts at the start and at the end of a text, each with the name that it leaves. */
function amountsAround(text: string, mark: DecimalMark): (Amount & { name: string })[] {
  const words = text.replace(/ ?× ?/g, " × ").trim().split(" ");
  const atOneEnd = (split: (count: number) => [amount: string[], rest: string[]]) =>
    WORDS_IN_AMOUNT.flatMap((count) => {
      const [phrase, rest] = split(count);
      const name = tidied(rest);
      const amount = name === "" ? undefined : amountOf(phrase.join(" "), mark);
      return amount ? { ...amount, name } : [];
    });
  return [
    ...atOneEnd((count) => [words.slice(0, count), words.slice(count)]),
    ...atOneEnd((count) => [words.slice(-count), words.slice(0, -count)]),
  ].sort((a, b) => Number(a.bare ?? false) - Number(b.bare ?? false));
}

/** A line may hold both a count and a measure: "2 x 500g flour". */
function withAmounts(text: string, mark: DecimalMark): Meaning[] {
  return amountsAround(text, mark).flatMap((outer) => {
    const inner = amountsAround(outer.name, mark).find(
      ({ measure }) => !measure !== !outer.measure
    );
    return inner ? [{ ...outer, ...inner }, outer] : outer;
  });
}

/** "Eggs (12)", "2 butter (unsalted)" */
function withBrackets(line: string, mark: DecimalMark): Meaning[] {
  const [, text, aside = ""] = /^(.+?) ?\(([^()]+)\)$/.exec(line) ?? [];
  if (text === undefined) return [];
  const { quantity, unitLabel } = amountOf(aside, mark) ?? {};
  if (quantity !== undefined) return [{ name: text, quantity, unitLabel }];
  const meanings: Meaning[] = [...withAmounts(text, mark), { name: text }];
  return meanings.map((meaning) => ({ ...meaning, note: aside }));
}

/** "milk" becomes "Milk", and "iPhone cable" stays. */
const asName = (text: string) => (text === text.toLowerCase() ? capitalised(text) : text);

/** Every way to read a line, the likeliest first. */
export function meaningsOf({ text: line, shared }: ListLine, mark: DecimalMark): Meaning[] {
  if (line.length > LONGEST_LINE) return [];
  const text = withoutOuterEmoji(line.replace(/[,;]$/, "")) || line;
  const written = [...withBrackets(text, mark), ...withAmounts(text, mark), { name: text }];
  return [
    ...(shared ? asShared(line) : []),
    ...written.map((meaning) => ({ ...meaning, name: asName(meaning.name) })),
  ];
}
