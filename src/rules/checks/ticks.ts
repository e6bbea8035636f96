import type { Day, Household, PurchaseCheck } from "../model";
import type { Draft } from "../model/draft";
import { changeLine, inOrderAdded } from "./checks";

export const tickedLines = (checks: Household["checks"]): PurchaseCheck[] =>
  inOrderAdded(checks).filter((check) => !check.planned);

export const untickedLines = (checks: Household["checks"]): PurchaseCheck[] =>
  inOrderAdded(checks).filter((check) => check.planned);

/** A line is bought on the day of its tick. */
export function asTicked(check: PurchaseCheck, today: Day): PurchaseCheck {
  if (!check.planned) return check;
  // A shop that the app found on another day says only where the list was made.
  const shopId = check.shopChosen || check.createdDate === today ? check.shopId : undefined;
  return { ...check, planned: undefined, leftOver: undefined, createdDate: today, shopId };
}

/** Returns the lines that were not ticked before. */
export function tickLines(draft: Draft, itemIds: Iterable<string>): PurchaseCheck[] {
  return [...itemIds].flatMap((itemId) => {
    const check = draft.household.checks.get(itemId);
    if (!check?.planned) return [];
    changeLine(draft, itemId, asTicked(check, draft.today));
    return check;
  });
}

export function untickLines(draft: Draft, itemIds: Iterable<string>): void {
  for (const itemId of [...itemIds]) changeLine(draft, itemId, { planned: true });
}
