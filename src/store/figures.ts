import type { DayRange, Item, Stock } from "@/rules/model";
import { type PurchaseCycle, purchaseCycle } from "@/rules/stock/cycle";
import { lapsesIn, type Past, pastOf } from "@/rules/stock/tips/past";
import { type RateSuggestion, suggestRate } from "@/rules/stock/tips/suggestion";
import type { Work } from "@/rules/work";
import { householdRhythm, linesMostOftenBought, rememberLast } from "./selectors";
import type { ShopperState } from "./state";

interface ItemFigures {
  cycle?: PurchaseCycle;
  /** For an untracked item, an offer to track it. */
  suggestion?: RateSuggestion;
}

export interface Tip {
  item: Item;
  suggestion: RateSuggestion;
}

type Recorded = Pick<ShopperState, "household" | "ledgers" | "today">;

const NO_FIGURES: ItemFigures = {};
const figureCache = new WeakMap<Stock, { sources: unknown[]; figures: ItemFigures }>();

let lastLapses: readonly DayRange[] = [];
/** It stays the same array while the days do, so that one purchase does not redo every item's tip. */
const steadyLapses = rememberLast((_loaded: boolean, ...given: Parameters<typeof lapsesIn>) => {
  const lapses = lapsesIn(...given);
  return JSON.stringify(lapses) === JSON.stringify(lastLapses) ? lastLapses : (lastLapses = lapses);
});

function householdLapses(state: Recorded) {
  const { complete, entries } = state.ledgers.events;
  const { longestSilence } = householdRhythm(state);
  return steadyLapses(complete, entries, state.household, longestSilence, state.today);
}

export function pastIn(state: Recorded, item: Item): Past {
  const events = state.ledgers.events.ofItem(item.id);
  return pastOf(item, events, state.household.trips, householdLapses(state), state.today);
}

/** What the ledgers say about an item. Empty until they have loaded. */
export function figuresOf(state: ShopperState, itemId: string): ItemFigures {
  const { household, ledgers, today } = state;
  const item = household.items.get(itemId);
  const stock = household.stocks.get(itemId);
  if (!item || !stock || !ledgers.purchases.complete || !ledgers.events.complete) return NO_FIGURES;
  const purchases = ledgers.purchases.ofItem(itemId);
  const events = ledgers.events.ofItem(itemId);
  const sources = [item, purchases, events, household.trips, householdLapses(state), today];
  const cached = figureCache.get(stock);
  if (cached?.sources.every((source, at) => source === sources[at])) return cached.figures;
  const figures = {
    cycle: purchaseCycle(purchases),
    suggestion: suggestRate(item, stock, pastIn(state, item)),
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

/** The tips that have been worked out so far, most often bought first. */
export const knownTips = (state: ShopperState): Tip[] =>
  linesMostOftenBought(state).flatMap(({ item, stock }) => {
    const suggestion = figureCache.get(stock)?.figures.suggestion;
    return suggestion ? { item, suggestion } : [];
  });
