import type { Household, Purchase, ReceiptLine } from "../model";
import type { Draft } from "../model/draft";
import { type PurchaseKey, takeBackPurchases } from "../stock/purchases";
import { addCheck } from "./checks";

export const purchaseKeyOf = ({ purchaseId, itemId }: ReceiptLine): PurchaseKey => ({
  id: purchaseId,
  itemId,
});

/** The latest booking, with its lines in the order of booking. */
export function receiptOf(receipt: Household["receipt"]) {
  const lines = [...receipt.values()].sort((a, b) => a.sequence - b.sequence);
  return lines[0] && { bookedOn: lines[0].bookedOn, bookedBy: lines[0].bookedBy, lines };
}

function putBackOnList(draft: Draft, purchase: Purchase, note: string | undefined): void {
  const { itemId, quantity, unitPrice } = purchase;
  const shopId = draft.household.shops.get(purchase.shopId ?? "")?.id;
  const open = draft.household.checks.get(itemId);
  if (!open) {
    addCheck(draft, itemId, { quantity, unitPrice, shopId, note, planned: true });
    return;
  }
  draft.put("checks", {
    ...open,
    quantity: Math.max(open.quantity, quantity),
    unitPrice: open.unitPrice ?? unitPrice,
    shopId: open.shopId ?? shopId,
    note: open.note ?? note,
  });
}

/** "Not bought yet": takes these purchases of the receipt back, and lists them again. Counts them. */
export function markNotBought(draft: Draft, purchaseIds: readonly string[]): number {
  const wanted = new Set(purchaseIds);
  const lines =
    receiptOf(draft.household.receipt)?.lines.filter((line) => wanted.has(line.purchaseId)) ?? [];
  const notes = new Map(lines.map((line) => [line.purchaseId, line.note]));
  const purchases = takeBackPurchases(draft, lines.map(purchaseKeyOf));
  for (const purchase of purchases) putBackOnList(draft, purchase, notes.get(purchase.id));
  return purchases.length;
}

export function dismissReceipt(draft: Draft): void {
  for (const id of [...draft.household.receipt.keys()]) draft.remove("receipt", id);
}
