import type { Draft } from "../../model/draft";
import { dailyRate } from "../estimate";
import { updateItem } from "../../items";
import { RATE_RANGE } from "../../model/limits";
import type { Item } from "../../model";
import { backdateRate } from "../rates";
import {
  type Counted,
  gatherEvidence,
  type Purchase,
  type Grain,
  type Span,
  type SuggestionBasis,
  totalOf,
} from "./spans";
import { describeRate } from "../../text/wording";

export interface RateSuggestion {
  /** In the item's own mode, to two significant figures. */
  consumptionValue: number;
  basis: SuggestionBasis;
}

/** A span is odd when it is this many times from its nearest neighbour, or from the median. */
const ODD = { fromNeighbour: 1.5, fromMedian: 3 };
/** Differences are logs of ratios, so that twice and half as fast are equally far. */
const SMALLEST_DIFFERENCE = 0.15;
const SMALLEST_CHANGE_OF_MIND = 0.25;
/** How far chance can move one counted week, one unit counted whole, and one purchase gap. */
const CHANCE = { week: 0.7, wholeUnit: 1.5, gap: 0.5 };
/** How many standard errors a difference must be, when the spans are scattered. */
const STANDARD_ERRORS = 2;
/** The share of the margin that must remain when any one span is left out. */
const SHARE_WITHOUT_ONE = 0.5;

const rateOver = ({ units, days }: Span): number => units / days;

/** Running out can show that use is faster than the other spans say, never that it is slower. */
function withoutSlowRunOuts(spans: Span[]): Span[] {
  const measured = spans.filter((span) => !span.ranOut);
  if (measured.length === 0) return spans;
  const floor = rateOver(totalOf(measured));
  return spans.filter((span) => !span.ranOut || rateOver(span) >= floor);
}

function withoutOddSpans(spans: Span[]): Span[] {
  const rates = spans.map(rateOver).sort((a, b) => a - b);
  const median = rates[rates.length >> 1] ?? 0;
  const slowest = Math.max((rates[1] ?? 0) / ODD.fromNeighbour, median / ODD.fromMedian);
  const fastest = Math.min((rates.at(-2) ?? 0) * ODD.fromNeighbour, median * ODD.fromMedian);
  return spans.filter((span) => rateOver(span) >= slowest && rateOver(span) <= fastest);
}

/** The standard error of the pooled rate, as a share of it. */
function scatterOf(spans: readonly Span[], total: Span): number {
  if (spans.length < 2) return 0;
  const rate = rateOver(total);
  let squares = 0;
  for (const { units, days } of spans) squares += (units - rate * days) ** 2;
  return Math.sqrt((squares * spans.length) / (spans.length - 1)) / total.units;
}

/** The difference that counts as clear. It narrows as evidence gathers. */
function marginFor(spans: readonly Span[], grain: Grain): number {
  const total = totalOf(spans);
  const chance =
    grain === "purchases"
      ? CHANCE.gap / Math.sqrt(spans.length)
      : CHANCE.week / Math.sqrt(total.days / 7);
  return Math.max(
    SMALLEST_DIFFERENCE,
    chance,
    grain === "wholeUnits" ? CHANCE.wholeUnit / Math.sqrt(total.units) : 0,
    STANDARD_ERRORS * scatterOf(spans, total)
  );
}

function differsClearly(spans: readonly Span[], grain: Grain, rate: number) {
  const faster = rateOver(totalOf(spans)) > rate;
  const clears = (some: readonly Span[], share: number) => {
    const total = totalOf(some);
    const difference = Math.log(rateOver(total) / rate);
    const margin = marginFor(some, grain) * share;
    return faster ? difference > margin : !total.ranOut && -difference > margin;
  };
  const without = (left: Span) => spans.filter((span) => span !== left);
  return clears(spans, 1) && spans.every((span) => clears(without(span), SHARE_WITHOUT_ONE));
}

/**
 * The rate at which the item is really used, when that clearly differs from the set one.
 * `purchases` are the item's own, newest first. The figure does not depend on the set rate, so
 * applying it ends the suggestion.
 */
export function suggestRate(
  item: Item,
  stock: Counted,
  purchases: readonly Purchase[]
): RateSuggestion | undefined {
  if (!item.active) return undefined;
  const { spans: gathered, basis, grain } = gatherEvidence(stock, purchases);
  const spans = withoutOddSpans(withoutSlowRunOuts(gathered));
  if (spans.length < 2 || !differsClearly(spans, grain, dailyRate(item))) return undefined;

  const rate = rateOver(totalOf(spans));
  if (stock.dismissedRate !== undefined) {
    const moved = Math.abs(Math.log(rate / stock.dismissedRate));
    if (moved <= Math.max(SMALLEST_CHANGE_OF_MIND, marginFor(spans, grain))) return undefined;
  }

  const exact = item.consumptionMode === "daysPerUnit" ? 1 / rate : rate * item.usesPerUnit;
  const consumptionValue = Number(exact.toPrecision(2));
  const valid = consumptionValue >= RATE_RANGE.min && consumptionValue <= RATE_RANGE.max;
  return valid ? { consumptionValue, basis } : undefined;
}

export function applySuggestion(draft: Draft, itemId: string, suggestion: RateSuggestion): void {
  updateItem(draft, itemId, { consumptionValue: suggestion.consumptionValue });
  backdateRate(draft, itemId);
  const stock = draft.household.stocks.get(itemId);
  if (stock?.dismissedRate === undefined) return;
  const { dismissedRate: _outdated, ...kept } = stock;
  draft.put("stocks", kept);
}

export function dismissSuggestion(
  draft: Draft,
  itemId: string,
  { consumptionValue }: RateSuggestion
): void {
  const item = draft.household.items.get(itemId);
  const stock = draft.household.stocks.get(itemId);
  if (!item || !stock) return;
  draft.put("stocks", { ...stock, dismissedRate: dailyRate({ ...item, consumptionValue }) });
}

/** "Your last 5 purchases suggest 14 days a bag" */
export const describeSuggestion = (item: Item, { basis, consumptionValue }: RateSuggestion) =>
  `Your last ${basis.size} ${basis.kind} suggest ${describeRate({ ...item, consumptionValue })}`;
