import type { Purchase, PurchaseCheck } from "../model";
import { addToGroup } from "../groups";
import { visitEach } from "../progress";
import type { Work } from "../work";

// A confirmed check is stored as its purchase's `checkId`, so that a price and a shop stand in one
// place and go with the entry. A backup spells the checks out, as the specification does.

export function confirmedCheckOf(purchase: Purchase): PurchaseCheck | undefined {
  const { checkId: id, itemId, quantity, unitPrice, shopId, date, sequence } = purchase;
  if (id === undefined) return undefined;
  return {
    id,
    itemId,
    quantity,
    unitPrice,
    shopId,
    createdDate: date,
    status: "confirmed",
    sequence,
  };
}

/**
 * Gives each spelt-out check to its purchase, which it changes in place. Returns the checks whose
 * entries were deleted, without their prices and shops.
 */
export function* mergeConfirmedChecks(
  purchases: readonly Purchase[],
  checks: readonly PurchaseCheck[]
): Work<PurchaseCheck[]> {
  const keyOf = ({ itemId, quantity, unitPrice }: Purchase | PurchaseCheck, date: string) =>
    `${date} ${quantity} ${unitPrice} ${itemId}`;
  const merged = new Set<string>();
  const waiting = new Map<string, Purchase[]>();
  yield* visitEach(purchases, (purchase) => {
    if (purchase.checkId !== undefined) merged.add(purchase.checkId);
    else addToGroup(waiting, keyOf(purchase, purchase.date), purchase);
  });

  const alone: PurchaseCheck[] = [];
  yield* visitEach(checks.slice().reverse(), (check) => {
    if (merged.has(check.id)) return;
    const { id, itemId, quantity, createdDate, status, sequence } = check;
    const purchase = waiting.get(keyOf(check, createdDate))?.pop();
    if (purchase) purchase.checkId = id;
    else alone.push({ id, itemId, quantity, createdDate, status, sequence });
  });
  return alone.reverse();
}
