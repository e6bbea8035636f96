import { withoutFloatError } from "../stock/estimate";
import type { PurchaseDetails } from "../model";
import { type MoneyWriter, moneyWriter } from "./moneyStyle";

type Priced = PurchaseDetails & { total?: number };

export const toCents = (amount: number): number => Math.round(withoutFloatError(amount * 100));

/** None when the price is unknown, which is not the same as free. */
export function lineCents({ total, unitPrice, quantity }: Priced): number | undefined {
  if (total !== undefined) return toCents(total);
  return unitPrice === undefined ? undefined : toCents(unitPrice * quantity);
}

export interface Tally {
  count: number;
  cents: number;
  unpriced: number;
}

export const emptyTally = (): Tally => ({ count: 0, cents: 0, unpriced: 0 });

export function addToTally(tally: Tally, cents: number | undefined): void {
  tally.count += 1;
  if (cents === undefined) tally.unpriced += 1;
  else tally.cents += cents;
}

export function tallyOf(lines: Iterable<Priced>): Tally {
  const tally = emptyTally();
  for (const line of lines) addToTally(tally, lineCents(line));
  return tally;
}

let moneyLocale = "en";
let writeMoney: MoneyWriter | undefined;

/** Called once at start, with the phone's locale. */
export function showMoneyAsIn(locale: string): void {
  moneyLocale = locale;
  writeMoney = undefined;
}

/** "$1,234.50", "1.234,50 €". It holds no space at which a line may break. */
export function formatCents(cents: number, currency: string): string {
  writeMoney ??= moneyWriter(moneyLocale);
  return writeMoney(cents / 100, currency);
}

export const formatPrice = (amount: number, currency: string): string =>
  formatCents(toCents(amount), currency);

/** "$19.40" and "+ 4 unpriced" */
export function tallyParts(
  { count, cents, unpriced }: Tally,
  currency: string
): [main: string, rest?: string] {
  if (unpriced === 0) return [formatCents(cents, currency)];
  return unpriced === count
    ? [`${unpriced} unpriced`]
    : [formatCents(cents, currency), `+ ${unpriced} unpriced`];
}

export const describeTally = (tally: Tally, currency: string): string =>
  tallyParts(tally, currency).join(" ");
