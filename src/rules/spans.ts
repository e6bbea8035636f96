import { daysBetween, earlierDay, laterDay } from "./days";
import { withoutFloatError } from "./estimate";
import type { Count, Day, DayRange, Purchase, Stock } from "./model";

/** A stretch of days at home over which a known amount was used. */
export interface Span {
  units: number;
  days: number;
  /** It ran out on some unknown day, so use was at least this fast. */
  ranOut: boolean;
}

export interface SuggestionBasis {
  kind: "counts" | "purchases";
  /** How many of the latest counts or purchases were read. */
  size: number;
}

export interface UseEvidence {
  spans: Span[];
  basis: SuggestionBasis;
}

const PURCHASES_READ = 120;
const PURCHASE_GAPS = 8;
/** Closer counts are joined, so that a rough count or a "That's right" cancels out. */
const SPAN_DAYS = { preferred: 28, shortest: 14 };
/** Reading stops once both are reached, so that old habits fade. */
const ENOUGH = { days: 140, spans: 4 };
/** Counts that cover less than this say less than purchases do. */
const FEWEST_COUNTED_DAYS = 21;

export function totalOf(spans: readonly Span[]): Span {
  const total = { units: 0, days: 0, ranOut: true };
  for (const span of spans) {
    total.units += span.units;
    total.days += span.days;
    total.ranOut &&= span.ranOut;
  }
  return total;
}

/** The days after `from`, up to `to`, outside every absence. `absences` are in order of start. */
function daysAtHome(from: Day, to: Day, absences: readonly DayRange[]): number {
  let days = daysBetween(from, to);
  let passed = from;
  for (const away of absences) {
    const last = earlierDay(away.to, to);
    if (last <= passed || last < away.from) continue;
    days -= Math.min(daysBetween(passed, last), daysBetween(away.from, last) + 1);
    passed = last;
  }
  return days;
}

function spanBetween(
  start: Count,
  end: Count,
  purchases: readonly Purchase[],
  absences: readonly DayRange[]
): Span {
  let units = start.quantity - end.quantity;
  let firstBought = end.date;
  for (const { sequence, quantity, date } of purchases) {
    if (sequence <= start.sequence || sequence >= end.sequence) continue;
    units += quantity;
    if (date < firstBought) firstBought = date;
  }
  // Nothing is used while the cupboard is empty.
  const from = start.quantity === 0 ? laterDay(start.date, firstBought) : start.date;
  const days = daysAtHome(from, end.date, absences);
  return { units: withoutFloatError(units), days, ranOut: end.quantity === 0 };
}

function fromCounts(
  counts: readonly Count[],
  purchases: readonly Purchase[],
  absences: readonly DayRange[],
  spanDays: number
): UseEvidence {
  const [latest, ...earlier] = [...counts].reverse();
  const spans: Span[] = [];
  const basis: SuggestionBasis = { kind: "counts", size: 0 };
  if (!latest) return { spans, basis };

  let end = latest;
  for (const [index, start] of earlier.entries()) {
    const span = spanBetween(start, end, purchases, absences);
    const complete = span.days >= spanDays && span.units > 0;
    if (!complete && start.quantity > 0 && index < earlier.length - 1) continue;
    end = start;
    if (span.days <= 0 || span.units <= 0) continue;
    spans.push(span);
    basis.size = index + 2;
    if (spans.length >= ENOUGH.spans && totalOf(spans).days >= ENOUGH.days) break;
  }
  return { spans, basis };
}

/** What was bought on one day is taken to have lasted until the next day of buying. */
function fromPurchases(
  counts: readonly Count[],
  purchases: readonly Purchase[],
  absences: readonly DayRange[]
): UseEvidence {
  const spans: Span[] = [];
  const basis: SuggestionBasis = { kind: "purchases", size: 0 };
  const emptyCounts = counts.filter((count) => count.quantity === 0);
  let next: Purchase | undefined;
  let units = 0;
  for (const purchase of purchases) {
    if (spans.length === PURCHASE_GAPS) break;
    units += purchase.quantity;
    if (purchases[++basis.size]?.date === purchase.date) continue;
    if (next) {
      const until = next.sequence;
      const days = daysAtHome(purchase.date, next.date, absences);
      const ranOut = emptyCounts.some(
        ({ sequence }) => sequence > purchase.sequence && sequence < until
      );
      if (days > 0 && units > 0) spans.push({ units, days, ranOut });
    }
    next = purchase;
    units = 0;
  }
  return { spans, basis };
}

/** Spans of use, newest first: from counts while they are enough and current, else purchases. */
export function gatherEvidence(stock: Stock, history: readonly Purchase[]): UseEvidence {
  const purchases = history.slice(0, PURCHASES_READ);
  const absences = [...(stock.absences ?? [])].sort((a, b) => daysBetween(b.from, a.from));
  // A count from before the purchases that were read would start a span with some missing.
  const firstUnread = history[PURCHASES_READ]?.sequence ?? -Infinity;
  const counts = (stock.counts ?? []).filter((count) => count.sequence > firstUnread);

  const lastCounted = counts.at(-1)?.date ?? "";
  const bought = fromPurchases(counts, purchases, absences);
  const oldestBought = purchases[bought.basis.size - 1]?.date ?? "";
  if (bought.spans.length === PURCHASE_GAPS && lastCounted < oldestBought) return bought;

  let counted = fromCounts(counts, purchases, absences, SPAN_DAYS.preferred);
  if (counted.spans.length === 1) {
    counted = fromCounts(counts, purchases, absences, SPAN_DAYS.shortest);
  }
  return totalOf(counted.spans).days >= FEWEST_COUNTED_DAYS ? counted : bought;
}
