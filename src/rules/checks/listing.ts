import { usualQuantity } from "../history/prices";
import type { PurchaseCheck } from "../model";
import type { Draft } from "../model/draft";
import { MAX_BOUGHT } from "../model/limits";
import { dailyRate, withoutFloatError } from "../stock/estimate";
import { addCheck, changeLine, type LineEdit } from "./checks";
import { type ItemOrName, withItemIds } from "./oneOffs";

/** With no quantity, it gets the usual one. */
export type ListedLine = ItemOrName & LineEdit;

/** What the household usually buys, or else what it uses in a term. */
function quantityToList(draft: Draft, itemId: string): number {
  const item = draft.household.items.get(itemId);
  if (!item) return 1;
  const termsUse = withoutFloatError(dailyRate(item) * draft.household.settings.termDays);
  return (
    usualQuantity(draft.recordsOf("purchases", itemId), item) ?? Math.max(1, Math.ceil(termsUse))
  );
}

/**
 * Puts unticked lines on the check, and returns those that are new. An item that is there already
 * keeps its tick and its details, and the larger quantity stands.
 */
export function listLines(draft: Draft, lines: readonly ListedLine[]): PurchaseCheck[] {
  return withItemIds(draft, lines).flatMap((line) => {
    const { itemId, unitPrice, shopId, shopChosen } = line;
    const quantity = Math.min(MAX_BOUGHT, line.quantity ?? quantityToList(draft, itemId));
    const note = line.note?.trim() || undefined;
    const open = draft.household.checks.get(itemId);
    if (!open) {
      const details = { quantity, unitPrice, shopId, shopChosen, note, planned: true };
      return addCheck(draft, itemId, details) ?? [];
    }
    changeLine(draft, itemId, {
      quantity: Math.max(open.quantity, quantity),
      unitPrice: open.unitPrice ?? unitPrice,
      shopId: open.shopChosen ? open.shopId : (open.shopId ?? shopId),
      note: open.note ?? note,
      leftOver: undefined,
    });
    return [];
  });
}
