import type { Household, ReceiptLine } from "../model";
import type { Draft } from "../model/draft";
import { type StockEffect, withdrawPurchases } from "../purchases/stockEffect";
import type { PurchaseKey } from "../stock/purchases";
import { listLines } from "./listing";

export const purchaseKeyOf = ({ purchaseId, itemId }: ReceiptLine): PurchaseKey => ({
  id: purchaseId,
  itemId,
});

/** The latest booking, with its lines in the order of booking. */
export function receiptOf(receipt: Household["receipt"]) {
  const lines = [...receipt.values()].sort((a, b) => a.sequence - b.sequence);
  return lines[0] && { bookedOn: lines[0].bookedOn, bookedBy: lines[0].bookedBy, lines };
}

/** "Not bought yet": takes these purchases of the receipt back, and lists them again. */
export function markNotBought(draft: Draft, purchaseIds: readonly string[]): StockEffect[] {
  const wanted = new Set(purchaseIds);
  const lines =
    receiptOf(draft.household.receipt)?.lines.filter((line) => wanted.has(line.purchaseId)) ?? [];
  const { receipt, shops } = draft.original;
  const purchases = draft.purchases(lines.map(purchaseKeyOf));
  const effects = withdrawPurchases(draft, purchases);
  listLines(
    draft,
    purchases.map(({ id, itemId, quantity, unitPrice, shopId }) => {
      const { note, shopChosen } = receipt.get(id) ?? {};
      const shopIsGone = shopId !== undefined && !shops.has(shopId);
      return { itemId, quantity, unitPrice, note, ...(!shopIsGone && { shopId, shopChosen }) };
    })
  );
  return effects;
}

export function dismissReceipt(draft: Draft): void {
  for (const id of [...draft.household.receipt.keys()]) draft.remove("receipt", id);
}
