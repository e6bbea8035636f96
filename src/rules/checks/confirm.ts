import type { Purchase, PurchaseCheck, ReceiptLine } from "../model";
import { clockJumpsOn } from "../model/calendar";
import type { Draft } from "../model/draft";
import { recordPurchase } from "../stock/purchases";
import { passDaysAway } from "../stock/trips";
import { changeLine } from "./checks";
import { dismissReceipt, receiptOf } from "./receipt";
import { asTicked, tickedLines, untickedLines } from "./ticks";

/** The purchase is also the record that the check was confirmed. */
export function confirmCheck(draft: Draft, open: PurchaseCheck): Purchase | undefined {
  draft.remove("checks", open.itemId);
  if (open.quantity === 0) return undefined;
  const ticked = asTicked(open, draft.today);
  return recordPurchase(draft, ticked.itemId, ticked, ticked.createdDate, ticked.id);
}

/** One booking, whose receipt replaces the last. */
function book(draft: Draft, checks: readonly PurchaseCheck[], bookedBy: ReceiptLine["bookedBy"]) {
  if (checks.some((check) => check.quantity > 0)) {
    dismissReceipt(draft);
    for (const { itemId } of untickedLines(draft.household.checks)) {
      changeLine(draft, itemId, { leftOver: true });
    }
  }
  for (const check of checks) {
    const purchase = confirmCheck(draft, check);
    if (!purchase) continue;
    const { id: purchaseId, itemId, sequence } = purchase;
    draft.put("receipt", {
      purchaseId,
      itemId,
      sequence,
      bookedOn: draft.today,
      bookedBy,
      note: check.note,
      shopChosen: check.shopChosen,
    });
  }
}

/** Check confirm: books every ticked line. */
export const confirmAll = (draft: Draft): void =>
  book(draft, tickedLines(draft.household.checks), "hand");

export function rollOver(draft: Draft): void {
  const { today } = draft;
  const { settings, receipt } = draft.household;
  passDaysAway(draft);
  if (today <= settings.lastRolloverDate) return;
  if (receiptOf(receipt)?.bookedBy === "hand") dismissReceipt(draft);
  book(
    draft,
    tickedLines(draft.household.checks).filter((check) => check.createdDate < today),
    "rollover"
  );
  draft.configure({ lastRolloverDate: today, clockJumps: clockJumpsOn(settings, today) });
}
