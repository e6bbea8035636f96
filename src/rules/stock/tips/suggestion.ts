import type { Item, Stock } from "../../model";
import { RATE_RANGE } from "../../model/limits";
import { daysBetween } from "../../text/days";
import { describeRate } from "../../text/wording";
import { dailyRate } from "../estimate";
import { boughtOnOf } from "../journal/replay";
import { type Evidence, evidenceIn, fromPurchases } from "./evidence";
import { observedRate } from "./observed";
import type { Past } from "./past";

export interface RateSuggestion {
  /** In the item's own mode, to two significant figures. */
  consumptionValue: number;
  basis: Pick<Evidence, "kind" | "size">;
}

/** A dismissal also covers rates up to this many times further from the set one. */
const DISMISSAL_REACH = 2;
const REGULAR = { purchases: 3, days: 180 };

function suggestionOf(item: Item, rate: number, { kind, size }: Evidence) {
  const exact = item.consumptionMode === "daysPerUnit" ? 1 / rate : rate * item.usesPerUnit;
  const consumptionValue = Number(exact.toPrecision(2));
  const valid = consumptionValue >= RATE_RANGE.min && consumptionValue <= RATE_RANGE.max;
  return valid ? { consumptionValue, basis: { kind, size } } : undefined;
}

/** The rate at which the item has been bought up to today, however unsure that is. */
export function rateBoughtAt(item: Item, past: Past): RateSuggestion | undefined {
  const evidence = fromPurchases(past);
  const observed = observedRate(evidence, past.today);
  return observed && suggestionOf(item, observed.rate, evidence);
}

function isBoughtRegularly({ trackingDeclinedDate = "" }: Stock, { journal, today }: Past) {
  const days = journal
    .filter((event) => event.kind === "purchase")
    .map(boughtOnOf)
    .filter((day) => day > trackingDeclinedDate && daysBetween(day, today) <= REGULAR.days);
  return new Set(days).size >= REGULAR.purchases;
}

function wasDismissed(rate: number, set: number, { dismissedRate = set }: Stock): boolean {
  return rate > set
    ? dismissedRate > set && rate <= dismissedRate * DISMISSAL_REACH
    : dismissedRate < set && rate >= dismissedRate / DISMISSAL_REACH;
}

/**
 * The rate at which the item is really used, when that clearly differs from the set one. For an
 * untracked item that is bought regularly, it is the rate at which to track it.
 */
export function suggestRate(item: Item, stock: Stock, past: Past): RateSuggestion | undefined {
  if (!item.active) return isBoughtRegularly(stock, past) ? rateBoughtAt(item, past) : undefined;
  const evidence = evidenceIn(past);
  const observed = observedRate(evidence, past.today);
  if (!observed) return undefined;

  const { rate, doubt, atLeast } = observed;
  const set = dailyRate(item);
  const clear = Math.abs(set / rate - 1) > doubt && !(atLeast && rate < set);
  return clear && !wasDismissed(rate, set, stock) ? suggestionOf(item, rate, evidence) : undefined;
}

/** "Your last 5 purchases suggest 14 days a bag" */
export const describeSuggestion = (item: Item, { basis, consumptionValue }: RateSuggestion) =>
  `Your last ${basis.size} ${basis.kind} suggest ${describeRate({ ...item, consumptionValue })}`;
