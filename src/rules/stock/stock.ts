import { confirmCheck } from "../checks/confirm";
import type { Day, Purchase, PurchaseDetails, Stock } from "../model";
import type { Draft } from "../model/draft";
import { journalOf, recordFact } from "./journal/write";
import { editPurchase, recordPurchase } from "./purchases";

/** `includesCheck` is the shopper's answer to "is the purchase on the check part of this?". */
export function countStock(draft: Draft, itemId: string, quantity: number, includesCheck = false) {
  const check = draft.household.checks.get(itemId);
  if (check && includesCheck) confirmCheck(draft, check);
  recordFact(draft, itemId, { kind: "count", date: draft.today, quantity });
}

/** The item's purchase that the latest rollover booked. Only a rollover books on a later day. */
export function justBooked(draft: Draft, itemId: string): Purchase | undefined {
  const { lastRolloverDate } = draft.household.settings;
  const id = journalOf(draft, itemId).find(
    (event) => event.boughtOn !== undefined && event.date === lastRolloverDate
  )?.purchaseId;
  return id === undefined ? undefined : draft.purchases([{ id, itemId }])[0];
}

export function replenish(
  draft: Draft,
  itemId: string,
  details: PurchaseDetails,
  replacesCheck = false
): void {
  if (replacesCheck) {
    // Midnight can book the check between the question and its answer.
    const booked = !draft.household.checks.has(itemId) && justBooked(draft, itemId);
    if (booked) return editPurchase(draft, booked, details);
    draft.remove("checks", itemId);
  }
  recordPurchase(draft, itemId, details, draft.today);
}

export const lastCountDay = (stock: Stock): Day => stock.lastCountDate ?? stock.baseDate;
