import { type PurchaseCycle, purchaseCycle } from "@/rules/stock/cycle";
import type { Household, Item, Purchase, Stock } from "@/rules/model";
import {
  inNameOrder,
  lowLines,
  soonestOutFirst,
  type StockLine,
  stockLines,
} from "@/rules/stock/overview";
import { receiptDays } from "@/rules/checks/receipt";
import { type RateSuggestion, suggestRate } from "@/rules/stock/tips/suggestion";
import type { Work } from "@/rules/work";
import type { ShopperState } from "./state";

/** Remembers the last result, so that an unrelated change recomputes and re-renders nothing. */
export function rememberLast<Args extends unknown[], T>(compute: (...args: Args) => T) {
  let last: { args: Args; result: T } | undefined;
  return (...args: Args): T => {
    if (!last?.args.every((arg, at) => arg === args[at])) last = { args, result: compute(...args) };
    return last.result;
  };
}

const sortedItems = rememberLast((items: Household["items"]) => inNameOrder(items.values()));
const sortedShops = rememberLast((shops: Household["shops"]) => inNameOrder(shops.values()));
const lines = rememberLast(stockLines);
const soonest = rememberLast(soonestOutFirst);
const low = rememberLast(lowLines);
const days = rememberLast(receiptDays);

let lastUnchecked: readonly StockLine[] = [];
const unchecked = rememberLast((all: readonly StockLine[], checks: Household["checks"]) => {
  const left = all.filter(({ item }) => !checks.has(item.id));
  const same =
    left.length === lastUnchecked.length && left.every((line, at) => line === lastUnchecked[at]);
  return same ? lastUnchecked : (lastUnchecked = left);
});

export const itemsByName = ({ household }: ShopperState) => sortedItems(household.items);

export const shopsByName = ({ household }: ShopperState) => sortedShops(household.shops);

export const linesByName = (state: ShopperState) =>
  lines(itemsByName(state), state.household.stocks, state.today);

export const linesSoonestOut = (state: ShopperState) => soonest(linesByName(state));

/** Every low item, on the check or not. */
export const allLowLines = (state: ShopperState) =>
  low(linesSoonestOut(state), state.household.settings.termDays);

/** Home's low list. It stays the same array while only the checks' details change. */
export const lowLinesToCheck = (state: ShopperState) =>
  unchecked(allLowLines(state), state.household.checks);

export const receiptByDay = ({ household }: ShopperState) => days(household.receipt);

interface ItemFigures {
  cycle?: PurchaseCycle;
  suggestion?: RateSuggestion;
}

const NO_FIGURES: ItemFigures = {};
const figureCache = new WeakMap<
  Stock,
  { item: Item; purchases: readonly Purchase[]; figures: ItemFigures }
>();

/** What history says about an item. Empty until the history index is complete. */
export function figuresOf({ household, history }: ShopperState, itemId: string): ItemFigures {
  const item = household.items.get(itemId);
  const stock = household.stocks.get(itemId);
  if (!item || !stock || !history.index.complete) return NO_FIGURES;
  const purchases = history.index.ofItem(itemId);
  const cached = figureCache.get(stock);
  if (cached?.item === item && cached.purchases === purchases) return cached.figures;
  const figures = {
    cycle: purchaseCycle(purchases),
    suggestion: suggestRate(item, stock, purchases),
  };
  figureCache.set(stock, { item, purchases, figures });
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
