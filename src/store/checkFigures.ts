import type { ShopOf } from "@/rules/checks/checkList";
import { lineOrNext } from "@/rules/checks/checks";
import { shopOfLine } from "@/rules/checks/usualShops";
import { lastPaidAt } from "@/rules/purchases/lastPaid";
import type { ShopperState } from "./state";

type Sources = Pick<ShopperState, "household" | "history">;

export const shopOfIn =
  ({ household, history }: Sources): ShopOf =>
  (line) =>
    shopOfLine(line, history.index.ofItem(line.itemId), household.shops);

export const lastPriceIn = (sources: Sources) => (itemId: string) => {
  const { household, history } = sources;
  const shopId = shopOfIn(sources)(lineOrNext(household, itemId));
  return lastPaidAt(shopId, history.index.ofItem(itemId), household.items.get(itemId))?.unitPrice;
};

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
