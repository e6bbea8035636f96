import type { Household } from "@/rules/model";
import {
  inNameOrder,
  lowLines,
  soonestOutFirst,
  type StockLine,
  stockLines,
} from "@/rules/stock/overview";
import { receiptOf } from "@/rules/checks/receipt";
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
const receipt = rememberLast(receiptOf);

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

export const latestReceipt = ({ household }: ShopperState) => receipt(household.receipt);
