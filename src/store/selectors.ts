import type { Household, Item } from "@/rules/model";
import {
  inNameOrder,
  lowLines,
  soonestOutFirst,
  type StockLine,
  stockLines,
} from "@/rules/stock/overview";
import { inLowOrder, isNotBoughtLately, type LowLine } from "@/rules/stock/order/lowOrder";
import { rhythmOf } from "@/rules/stock/order/rhythm";
import { mostOftenBoughtFirst, usuallyBought } from "@/rules/stock/order/usual";
import { receiptOf } from "@/rules/checks/receipt";
import type { ShopperState } from "./state";

/** All that Home has before any ledger has loaded. */
type Shown = Pick<ShopperState, "household" | "today">;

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
const lowOrder = rememberLast(inLowOrder);
const rhythm = rememberLast(rhythmOf);
const oftenBought = rememberLast(mostOftenBoughtFirst);
const usual = rememberLast(usuallyBought);
const keptItems = rememberLast((items: readonly Item[]) => items.filter((item) => !item.oneOff));
const keptLines = rememberLast((all: readonly StockLine[]) =>
  all.filter(({ item }) => !item.oneOff)
);
const notBoughtLately = rememberLast(
  (all: readonly LowLine[]) => new Set(all.filter(isNotBoughtLately).map(({ item }) => item.id))
);
const receipt = rememberLast(receiptOf);

let lastUnchecked: readonly LowLine[] = [];
const unchecked = rememberLast((all: readonly LowLine[], checks: Household["checks"]) => {
  const left = all.filter(({ item }) => !checks.has(item.id));
  const same =
    left.length === lastUnchecked.length && left.every((line, at) => line === lastUnchecked[at]);
  return same ? lastUnchecked : (lastUnchecked = left);
});

export const itemsByName = ({ household }: Shown) => sortedItems(household.items);

export const shopsByName = ({ household }: Shown) => sortedShops(household.shops);

export const linesByName = (state: Shown) =>
  lines(itemsByName(state), state.household.stocks, state.today);

/** In name order, without the one-offs. */
export const listedItems = (state: Shown) => keptItems(itemsByName(state));

/** In name order, without the one-offs. */
export const listedLines = (state: Shown) => keptLines(linesByName(state));

export const linesSoonestOut = (state: Shown) => soonest(listedLines(state));

export const linesMostOftenBought = (state: Shown) => oftenBought(linesByName(state), state.today);

/** The likeliest items that are neither low nor on the check. */
export const usualLines = (state: Shown) =>
  usual(
    linesMostOftenBought(state),
    state.household.checks,
    state.household.settings.termDays,
    state.today
  );

export const householdRhythm = ({ household: { stocks, trips, settings }, today }: Shown) =>
  rhythm(stocks, trips, settings.clockJumps, today);

/** Every low item, on the check or not, in the low list's order. */
export const allLowLines = (state: Shown) =>
  lowOrder(
    low(linesByName(state), state.household.settings.termDays),
    householdRhythm(state),
    state.household.trips,
    state.today
  );

export const notBoughtLatelyIds = (state: Shown) => notBoughtLately(allLowLines(state));

/** Home's low list. It stays the same array while only the checks' details change. */
export const lowLinesToCheck = (state: Shown) =>
  unchecked(allLowLines(state), state.household.checks);

export const latestReceipt = ({ household }: Shown) => receipt(household.receipt);
