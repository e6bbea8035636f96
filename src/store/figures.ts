import type { Item, Stock } from "@/rules/model";
import { type PurchaseCycle, purchaseCycle } from "@/rules/stock/cycle";
import { daysAwayOf } from "@/rules/stock/journal/daysAway";
import { readJournal } from "@/rules/stock/tips/spans";
import { type RateSuggestion, suggestRate } from "@/rules/stock/tips/suggestion";
import type { Work } from "@/rules/work";
import { linesMostOftenBought } from "./selectors";
import type { ShopperState } from "./state";

interface ItemFigures {
  cycle?: PurchaseCycle;
  suggestion?: RateSuggestion;
}

const NO_FIGURES: ItemFigures = {};
const figureCache = new WeakMap<Stock, { sources: unknown[]; figures: ItemFigures }>();

/** What the ledgers say about an item. Empty until they have loaded. */
export function figuresOf({ household, ledgers }: ShopperState, itemId: string): ItemFigures {
  const item = household.items.get(itemId);
  const stock = household.stocks.get(itemId);
  if (!item || !stock || !ledgers.purchases.complete || !ledgers.events.complete) return NO_FIGURES;
  const purchases = ledgers.purchases.ofItem(itemId);
  const events = ledgers.events.ofItem(itemId);
  const sources = [item, purchases, events, household.trips];
  const cached = figureCache.get(stock);
  if (cached?.sources.every((source, at) => source === sources[at])) return cached.figures;
  const use = readJournal(events.slice().reverse(), daysAwayOf(item, household.trips.values()));
  const figures = {
    cycle: purchaseCycle(purchases),
    suggestion: suggestRate(item, { ...stock, ...use }, use.purchases),
  };
  figureCache.set(stock, { sources, figures });
  return figures;
}

/** Works out every item's figures ahead of need, so that no Stock row waits for its own. */
export function* warmFigures(getState: () => ShopperState): Work<void> {
  const itemIds = [...getState().household.items.keys()];
  for (const [at, itemId] of itemIds.entries()) {
    figuresOf(getState(), itemId);
    yield at / itemIds.length;
  }
}

/** For an untracked item, a tip is an offer to track it. */
export interface Tip {
  item: Item;
  suggestion: RateSuggestion;
}

/** The tips that have been worked out so far, most often bought first. */
export const knownTips = (state: ShopperState): Tip[] =>
  linesMostOftenBought(state).flatMap(({ item, stock }) => {
    const suggestion = figureCache.get(stock)?.figures.suggestion;
    return suggestion ? { item, suggestion } : [];
  });
