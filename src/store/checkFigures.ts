import type { ShopOf } from "@/rules/checks/checkList";
import { shopOfLine } from "@/rules/checks/usualShops";
import { lastPriced } from "@/rules/history/prices";
import type { ShopperState } from "./state";

export const shopOfIn =
  ({ household, history }: ShopperState): ShopOf =>
  (line) =>
    shopOfLine(line, history.index.ofItem(line.itemId), household.shops);

export const lastPriceIn =
  ({ household, history }: Pick<ShopperState, "household" | "history">) =>
  (itemId: string) =>
    lastPriced(history.index.ofItem(itemId), household.items.get(itemId))?.unitPrice;

/** How many of these items' lines are ticked. */
export function countTicked(
  { household: { checks } }: Pick<ShopperState, "household">,
  itemIds: Iterable<string> = checks.keys()
): number {
  let count = 0;
  for (const itemId of itemIds) if (checks.has(itemId) && !checks.get(itemId)?.planned) count += 1;
  return count;
}

export const hasShopped = ({ history }: ShopperState): boolean => history.index.entries.length > 0;
