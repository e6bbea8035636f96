import type { Draft } from "../model/draft";
import { MAX_BOUGHT } from "../model/limits";
import type { Household, PurchaseCheck, PurchaseDetails } from "../model";

export const ONE_UNIT: PurchaseDetails = { quantity: 1 };

/** Does nothing when the item is already on the check. */
export function addCheck(
  draft: Draft,
  itemId: string,
  details: PurchaseDetails & Pick<PurchaseCheck, "planned" | "note"> = ONE_UNIT
): PurchaseCheck | undefined {
  if (draft.household.checks.has(itemId) || !draft.household.items.has(itemId)) return undefined;
  const check: PurchaseCheck = {
    id: draft.moment.newId(),
    itemId,
    ...details,
    createdDate: draft.today,
    status: "open",
    sequence: draft.nextSequence(),
  };
  draft.put("checks", check);
  return check;
}

export function editCheck(draft: Draft, itemId: string, details: Partial<PurchaseDetails>): void {
  const check = draft.household.checks.get(itemId);
  if (!check) return;
  const edited = { ...check, ...details };
  const differs = (field: keyof PurchaseDetails) => edited[field] !== check[field];
  if (differs("quantity") || differs("unitPrice") || differs("shopId")) draft.put("checks", edited);
}

/** One flick. A row that reaches 0 is removed. */
export function stepCheck(draft: Draft, itemId: string, step: 1 | -1): void {
  const check = draft.household.checks.get(itemId);
  if (!check) return;
  const quantity = Math.min(MAX_BOUGHT, check.quantity + step);
  if (quantity > 0) editCheck(draft, itemId, { quantity });
  else draft.remove("checks", itemId);
}

/** The open check, if any, that is the last record to have been made. */
export const justAdded = ({ checks, lastSequence }: Household) =>
  [...checks.values()].find(({ sequence }) => sequence === lastSequence);

export const inOrderAdded = (checks: ReadonlyMap<string, PurchaseCheck>): PurchaseCheck[] =>
  [...checks.values()].sort((a, b) => a.sequence - b.sequence);
