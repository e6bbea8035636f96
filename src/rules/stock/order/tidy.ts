import type { Item, Stock } from "../../model";
import type { Draft } from "../../model/draft";
import { dailyRate } from "../estimate";
import { recordFact } from "../journal/write";
import { estimateIn } from "../overview";
import { applySuggestion } from "../tips/answers";
import type { Past } from "../tips/past";
import { rateBoughtAt, type RateSuggestion } from "../tips/suggestion";

/** What "some" is taken to be: half of what there last was, in whole units. */
export const someOf = (stock: Stock): number => Math.max(1, Math.round(stock.baseQuantity / 2));

/** The rate at which the item has been bought, when that is slower than the set one. */
export function slowerRateOf(item: Item, past: Past): RateSuggestion | undefined {
  const bought = rateBoughtAt(item, past);
  return bought && dailyRate({ ...item, ...bought }) < dailyRate(item) ? bought : undefined;
}

export function buyLessOften(draft: Draft, itemId: string, slower: RateSuggestion): void {
  applySuggestion(draft, itemId, slower);
  // The household still buys it, so one that is out even at this rate counts as out from today.
  if (estimateIn(draft.household, itemId, draft.today) === 0) {
    recordFact(draft, itemId, { kind: "rate", date: draft.today, quantity: 0 });
  }
}
