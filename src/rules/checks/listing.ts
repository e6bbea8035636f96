import type { PurchaseCheck } from "../model";
import type { Draft } from "../model/draft";
import { MAX_BOUGHT } from "../model/limits";
import { addCheck, changeLine, type LineDetails } from "./checks";
import { type ItemOrName, withItemIds } from "./oneOffs";

export type ListedLine = ItemOrName & LineDetails;

/**
 * Puts unticked lines on the check, and returns those that are new. An item that is there already
 * keeps its tick and its details, and the larger quantity stands.
 */
export function listLines(draft: Draft, lines: readonly ListedLine[]): PurchaseCheck[] {
  return withItemIds(draft, lines).flatMap((line) => {
    const { itemId, unitPrice, shopId } = line;
    const quantity = Math.min(MAX_BOUGHT, line.quantity);
    const note = line.note?.trim() || undefined;
    const open = draft.household.checks.get(itemId);
    if (!open) {
      return addCheck(draft, itemId, { quantity, unitPrice, shopId, note, planned: true }) ?? [];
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
