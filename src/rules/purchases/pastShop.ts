import { type ItemOrName, withItemIds } from "../checks/oneOffs";
import type { Day, PurchaseCheck, PurchaseDetails } from "../model";
import type { Draft } from "../model/draft";
import { recordPurchase } from "../stock/purchases";
import { estimatesAcross, type StockEffect, whyOutOfReach } from "./stockEffect";

export type PastShopLine = ItemOrName & Omit<PurchaseDetails, "shopId">;

/** A line that was waiting on the list on that day is what the shop was for. */
export const wasWaitingOn = (date: Day, check: PurchaseCheck | undefined): boolean =>
  check?.planned === true && check.createdDate <= date;

/** Gives each line's effect, in the lines' order. An item that is not tracked has none. */
export function addPastShop(
  draft: Draft,
  date: Day,
  lines: readonly PastShopLine[],
  shopId?: string
): (StockEffect | undefined)[] {
  return withItemIds(draft, lines)
    .map(({ itemId, quantity, unitPrice }) => {
      if (wasWaitingOn(date, draft.household.checks.get(itemId))) draft.remove("checks", itemId);
      return recordPurchase(draft, itemId, { quantity, unitPrice, shopId }, date);
    })
    .map((purchase) =>
      purchase && draft.household.items.get(purchase.itemId)?.active
        ? (whyOutOfReach(draft, purchase) ?? estimatesAcross(draft, purchase.itemId))
        : undefined
    );
}
