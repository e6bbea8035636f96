import { confirmCheck } from "../checks/confirm";
import type { Day, PurchaseDetails, Stock } from "../model";
import type { Draft } from "../model/draft";
import { recordFact } from "./journal/write";
import { recordPurchase } from "./purchases";

/** `includesCheck` is the shopper's answer to "is the purchase on the check part of this?". */
export function countStock(draft: Draft, itemId: string, quantity: number, includesCheck = false) {
  const check = draft.household.checks.get(itemId);
  if (check && includesCheck) confirmCheck(draft, check);
  recordFact(draft, itemId, { kind: "count", date: draft.today, quantity });
}

export function replenish(
  draft: Draft,
  itemId: string,
  details: PurchaseDetails,
  replacesCheck = false
) {
  if (replacesCheck) draft.remove("checks", itemId);
  recordPurchase(draft, itemId, details, draft.today);
}

export const lastCountDay = (stock: Stock): Day => stock.lastCountDate ?? stock.baseDate;
