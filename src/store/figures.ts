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

type Stocked = { item: Item; stock: Stock };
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

function sourcesOf(state: Recorded, item: Item): unknown[] {
  const { purchases, events } = state.ledgers;
  const ofItem = [item, purchases.ofItem(item.id), events.ofItem(item.id)];
  return [...ofItem, state.household.trips, householdLapses(state), state.today];
}

/** Nothing if they were last worked out from other data, as a hidden screen's older state is. */
function knownFigures(state: Recorded, { item, stock }: Stocked): ItemFigures | undefined {
  const { purchases, events } = state.ledgers;
  if (!purchases.complete || !events.complete) return NO_FIGURES;
  const cached = figureCache.get(stock);
  const holds = cached && sourcesOf(state, item).every((one, at) => one === cached.sources[at]);
  return holds ? cached.figures : undefined;
}

function workOutFigures(state: Recorded, { item, stock }: Stocked): ItemFigures {
  const figures = {
    cycle: purchaseCycle(state.ledgers.purchases.ofItem(item.id)),
    suggestion: suggestRate(item, stock, pastIn(state, item)),
  };
  figureCache.set(stock, { sources: sourcesOf(state, item), figures });
  return figures;
}

/** What the ledgers say about an item. Empty until they have loaded. */
export function figuresOf(state: ShopperState, itemId: string): ItemFigures {
  const item = state.household.items.get(itemId);
  const stock = state.household.stocks.get(itemId);
  if (!item || !stock) return NO_FIGURES;
  return knownFigures(state, { item, stock }) ?? workOutFigures(state, { item, stock });
}

const tipsAmong = (
  state: ShopperState,
  figures: (line: Stocked) => ItemFigures | undefined
): Tip[] =>
  linesMostOftenBought(state).flatMap((line) => {
    const suggestion = figures(line)?.suggestion;
    return suggestion ? { item: line.item, suggestion } : [];
  });

/** The tips that have been worked out so far, most often bought first. */
export const knownTips = (state: ShopperState) =>
  tipsAmong(state, (line) => knownFigures(state, line));

/** Works out every item's figures ahead of need, so that no Stock row waits for its own. */
export function* warmFigures(getState: () => ShopperState): Work<void> {
  const itemIds = [...getState().household.items.keys()];
  for (const [at, itemId] of itemIds.entries()) {
    figuresOf(getState(), itemId);
    yield at / itemIds.length;
  }
}

/** Every tip for the data as it stands when the work ends, most often bought first. */
export function* findTips(getState: () => ShopperState): Work<Tip[]> {
  yield* warmFigures(getState);
  const state = getState();
  return tipsAmong(state, ({ item }) => figuresOf(state, item.id));
}
