import type { Draft } from "./model/draft";
import type { Documents, Household, Item, Ledger } from "./model";
import { findByName } from "./text/names";
import { countStock } from "./stock/stock";

export type ItemDetails = Omit<Item, "id" | "createdAt" | "updatedAt">;

/** What an item starts with when the shopper has given only its name. */
export const STARTER_DETAILS: Omit<ItemDetails, "name"> = {
  consumptionMode: "daysPerUnit",
  consumptionValue: 7,
  usesPerUnit: 1,
  unitLabel: "",
  active: true,
};

/** The caller has made sure that the name is free. */
export function createItem(draft: Draft, details: ItemDetails, haveNow: number): Item {
  const { now, newId } = draft.moment;
  const item: Item = { id: newId(), ...details, createdAt: now, updatedAt: now };
  draft.put("items", item);
  draft.put("stocks", { itemId: item.id, baseQuantity: 0, baseDate: draft.today });
  // Zero is also what an untouched field says, so it is no evidence of use.
  if (haveNow > 0) countStock(draft, item.id, haveNow);
  return item;
}

/**
 * The other item that has this name. `id` is that of the item being renamed. Keeping a name is never
 * a clash, as a restored backup may hold the same one twice.
 */
export function nameTakenBy(items: Household["items"], name: string, id?: string) {
  const item = items.get(id ?? "");
  return item && findByName([item], name) ? undefined : findByName(items.values(), name);
}

export function updateItem(draft: Draft, id: string, details: Partial<ItemDetails>): void {
  const item = draft.household.items.get(id);
  if (item) draft.put("items", { ...item, ...details, updatedAt: draft.moment.now });
}

/** `past` holds the item's own purchases and confirmed checks. */
export function deleteItem(draft: Draft, id: string, past: Pick<Documents, Ledger>): void {
  for (const before of past.purchases) draft.log({ collection: "purchases", before });
  for (const before of past.confirmedChecks) draft.log({ collection: "confirmedChecks", before });
  for (const { purchase } of [...draft.household.receipt.values()]) {
    if (purchase.itemId === id) draft.remove("receipt", purchase.id);
  }
  draft.remove("checks", id);
  draft.remove("stocks", id);
  draft.remove("items", id);
}
