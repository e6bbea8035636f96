import type { Draft } from "./model/draft";
import type { Household, Item } from "./model";
import { LEDGERS } from "./model/ledgers";
import { recordFact } from "./stock/journal/write";
import { findByName } from "./text/names";
import { followItemEdit } from "./stock/rates";

export type ItemDetails = Omit<Item, "id" | "createdAt" | "updatedAt">;

/** What an item starts with when the shopper has given only its name. */
export const STARTER_DETAILS: Omit<ItemDetails, "name"> = {
  consumptionMode: "daysPerUnit",
  consumptionValue: 7,
  usesPerUnit: 1,
  unitLabel: "",
  active: true,
};

/** The caller has made sure that no item, not even a one-off, has the name. */
export function createItem(draft: Draft, details: ItemDetails, haveNow: number): Item {
  const { now, newId } = draft.moment;
  const item: Item = { id: newId(), ...details, createdAt: now, updatedAt: now };
  draft.put("items", item);
  // Zero is also what an untouched field says, so it is no count, and overrides no past shop.
  const kind = haveNow > 0 ? "count" : "rate";
  recordFact(draft, item.id, { kind, date: draft.today, quantity: haveNow });
  return item;
}

/** Adds an item, and gives its id. The one-off that has its name becomes it, history and all. */
export function trackItem(
  draft: Draft,
  details: ItemDetails,
  haveNow: number,
  oneOff: Item | undefined
): string {
  if (!oneOff) return createItem(draft, details, haveNow).id;
  updateItem(draft, oneOff.id, { ...details, oneOff: undefined });
  if (haveNow > 0)
    recordFact(draft, oneOff.id, { kind: "count", date: draft.today, quantity: haveNow });
  return oneOff.id;
}

/**
 * The other item that has this name. `id` is that of the item being renamed. Keeping a name is never
 * a clash, as a restored backup may hold the same one twice. Nor is a one-off's name for a new item.
 */
export function nameTakenBy(items: Household["items"], name: string, id?: string) {
  const item = items.get(id ?? "");
  if (item && findByName([item], name)) return undefined;
  const other = findByName(items.values(), name);
  return other?.oneOff && !item ? undefined : other;
}

export function updateItem(draft: Draft, id: string, details: Partial<ItemDetails>): void {
  const item = draft.household.items.get(id);
  if (!item) return;
  const updated = { ...item, ...details, updatedAt: draft.moment.now };
  if (updated.active) delete updated.oneOff;
  draft.put("items", updated);
  followItemEdit(draft, item, updated);
}

export function deleteItem(draft: Draft, id: string): void {
  for (const collection of LEDGERS) {
    for (const before of draft.recordsOf(collection, id)) draft.log({ collection, before });
  }
  for (const line of [...draft.household.receipt.values()]) {
    if (line.itemId === id) draft.remove("receipt", line.purchaseId);
  }
  draft.remove("checks", id);
  draft.remove("stocks", id);
  draft.remove("items", id);
}
