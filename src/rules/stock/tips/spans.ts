import { daysAtHome } from "../journal/daysAway";
import { boughtOnOf, type Journal } from "../journal/replay";
import { daysBetween, earlierDay, laterDay } from "../../text/days";
import { withoutFloatError } from "../estimate";
import type { DayRange, Stock, StockEvent } from "../../model";

type Count = Pick<StockEvent, "date" | "quantity" | "sequence">;
export type Purchase = Count;

/** Counts are oldest first. */
export type Counted = Pick<Stock, "dismissedRate"> & { counts?: Count[]; absences?: DayRange[] };

/** What a journal says of use. Purchases are newest first. */
export function readJournal(journal: Journal, away: readonly DayRange[]) {
  const facts = journal.map((event, sequence) => ({ ...event, date: boughtOnOf(event), sequence }));
  const ofKind = (kind: StockEvent["kind"]) => facts.filter((fact) => fact.kind === kind);
  return {
    counts: ofKind("count").filter((count, at, all) => all[at + 1]?.date !== count.date),
    purchases: ofKind("purchase").reverse(),
    absences: [
      ...away,
      ...ofKind("away").map(({ date, until = date }) => ({ from: date, to: until })),
    ],
  };
}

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

/** How finely use was measured. */
export type Grain = "fractions" | "wholeUnits" | "purchases";

interface UseEvidence {
  spans: Span[];
  basis: SuggestionBasis;
  grain: Grain;
}

const PURCHASES_READ = 120;
const PURCHASE_GAPS = 8;
/**
 * Close counts are joined, so that a rough count or a "That's right" cancels out. The first of
 * these lengths that gives two spans is used.
 */
const SPAN_DAYS = [28, 14, 7];
/** Reading stops once both are reached, so that old habits fade. */
const ENOUGH = { days: 140, spans: 4 };
/** Counts that cover less than this say less than purchases do. */
const FEWEST_COUNTED_DAYS = 21;
/** After this long with no count, a full set of newer purchases takes over. */
const COUNTS_LAPSE_DAYS = 90;

export function totalOf(spans: readonly Span[]): Span {
  const total = { units: 0, days: 0, ranOut: true };
  for (const span of spans) {
    total.units += span.units;
    total.days += span.days;
    total.ranOut &&= span.ranOut;
  }
  return total;
}

/** One span for each pair of neighbouring counts, newest first. A miscount can make one negative. */
function betweenCounts(
  counts: readonly Count[],
  purchases: readonly Purchase[],
  absences: readonly DayRange[]
): Span[] {
  const oldest = counts[0]?.sequence ?? Infinity;
  const unplaced = purchases
    .filter((purchase) => purchase.sequence > oldest)
    .sort((a, b) => b.sequence - a.sequence);
  const spans: Span[] = [];
  let placed = 0;
  let end: Count | undefined;
  for (const start of [...counts].reverse()) {
    let bought = 0;
    let firstBought = end?.date ?? start.date;
    let purchase = unplaced[placed];
    while (purchase && purchase.sequence > start.sequence) {
      bought += purchase.quantity;
      firstBought = earlierDay(firstBought, purchase.date);
      purchase = unplaced[++placed];
    }
    if (end) {
      // Nothing is used while the cupboard is empty.
      const from = start.quantity === 0 ? laterDay(start.date, firstBought) : start.date;
      const units = start.quantity + bought - end.quantity;
      spans.push({ units, days: daysAtHome(from, end.date, absences), ranOut: end.quantity === 0 });
    }
    end = start;
  }
  return spans;
}

function joinSteps(steps: readonly Span[], spanDays: number): Omit<UseEvidence, "grain"> {
  const spans: Span[] = [];
  const basis: SuggestionBasis = { kind: "counts", size: 0 };
  let open: Span = { units: 0, days: 0, ranOut: false };
  for (const [index, step] of steps.entries()) {
    open.units += step.units;
    open.days += step.days;
    open.ranOut ||= step.ranOut && step.days > 0;
    const needed = index === steps.length - 1 ? spanDays / 2 : spanDays;
    if (open.days < needed || withoutFloatError(open.units) <= 0) continue;
    spans.push(open);
    open = { units: 0, days: 0, ranOut: false };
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
  return { spans, basis, grain: "purchases" };
}

function stillCounted(counts: readonly Count[], purchases: readonly Purchase[]): boolean {
  const last = counts.at(-1);
  if (!last || counts.length < 2) return false;
  const since = (purchase?: Purchase) => (purchase ? daysBetween(last.date, purchase.date) : 0);
  return since(purchases[PURCHASE_GAPS]) <= 0 || since(purchases[0]) <= COUNTS_LAPSE_DAYS;
}

/** Spans of use, newest first: from counts while they are enough and current, else purchases. */
export function gatherEvidence(stock: Counted, history: readonly Purchase[]): UseEvidence {
  const purchases = history.slice(0, PURCHASES_READ);
  const absences = [...(stock.absences ?? [])].sort((a, b) => daysBetween(b.from, a.from));
  // A count from before the purchases that were read would start a span with some missing.
  const firstUnread = history[PURCHASES_READ]?.sequence ?? -Infinity;
  const counts = (stock.counts ?? []).filter((count) => count.sequence > firstUnread);

  const steps = stillCounted(counts, purchases) ? betweenCounts(counts, purchases, absences) : [];
  if (totalOf(steps).days < FEWEST_COUNTED_DAYS) return fromPurchases(counts, purchases, absences);

  const whole = counts.every((count) => Number.isInteger(count.quantity));
  const grain = whole ? "wholeUnits" : "fractions";
  for (const spanDays of SPAN_DAYS) {
    const counted = joinSteps(steps, spanDays);
    if (counted.spans.length >= 2) return { ...counted, grain };
  }
  return { spans: [], basis: { kind: "counts", size: 0 }, grain };
}
