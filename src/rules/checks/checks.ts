import { differences, type Draft } from "../model/draft";
import { MAX_BOUGHT } from "../model/limits";
import type { Household, PurchaseCheck, PurchaseDetails } from "../model";

/** What the shopper can say about a line. */
export type LineDetails = PurchaseDetails & Pick<PurchaseCheck, "note">;

/** An open check, or the one that an item is about to get. */
export type CheckLine = LineDetails & Pick<PurchaseCheck, "itemId" | "planned" | "shopChosen">;

export const ONE_UNIT: LineDetails = { quantity: 1 };

/** Whether a line added now would wait unticked. */
export function isListing({ checks, settings }: Pick<Household, "checks" | "settings">): boolean {
  if (settings.alwaysList) return true;
  for (const check of checks.values()) if (check.planned && !check.leftOver) return true;
  return false;
}

/** The item's line, or else the one that a flick would make. */
export const lineOrNext = (household: Household, itemId: string): CheckLine =>
  household.checks.get(itemId) ?? { ...ONE_UNIT, itemId, planned: isListing(household) };

/** Does nothing when the item is already on the check. */
export function addCheck(
  draft: Draft,
  itemId: string,
  details: Omit<CheckLine, "itemId"> = ONE_UNIT
): PurchaseCheck | undefined {
  if (draft.household.checks.has(itemId) || !draft.household.items.has(itemId)) return undefined;
  const { planned = isListing(draft.household), ...rest } = details;
  const check: PurchaseCheck = {
    id: draft.moment.newId(),
    itemId,
    ...rest,
    ...(planned && { planned }),
    createdDate: draft.today,
    status: "open",
    sequence: draft.nextSequence(),
  };
  draft.put("checks", check);
  return check;
}

/** Writes nothing unless a field differs. */
export function changeLine(draft: Draft, itemId: string, fields: Partial<PurchaseCheck>): void {
  const check = draft.household.checks.get(itemId);
  const changed = check && differences(check, { ...check, ...fields });
  if (check && changed) draft.put("checks", { ...check, ...changed });
}

/** A `shopId` that is present, even as undefined, was chosen unless `shopChosen` is false. */
export type LineEdit = Partial<LineDetails & Pick<PurchaseCheck, "shopChosen">>;

/** An edit's fields that a purchase shares, and those that only a check has. */
export function partsOf(edit: LineEdit) {
  const { note, shopChosen = true, ...details } = edit;
  const checkOnly = {
    ...("shopId" in edit && { shopChosen: shopChosen || undefined }),
    ...("note" in edit && { note: note?.trim() || undefined }),
  };
  return { details, checkOnly };
}

export function editCheck(draft: Draft, itemId: string, edit: LineEdit): void {
  const { details, checkOnly } = partsOf(edit);
  changeLine(draft, itemId, { ...details, ...checkOnly });
}

/** The app's idea of the shop, which never replaces the shopper's. */
export function guessShop(draft: Draft, itemId: string, shopId: string | undefined): void {
  if (!draft.household.checks.get(itemId)?.shopChosen) changeLine(draft, itemId, { shopId });
}

/** For a shop that is being deleted. Its lines are open to the location again. */
export function takeShopOffChecks(draft: Draft, shopId: string): void {
  for (const check of [...draft.household.checks.values()]) {
    if (check.shopId !== shopId) continue;
    changeLine(draft, check.itemId, { shopId: undefined, shopChosen: undefined });
  }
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
