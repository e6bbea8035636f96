import { createItem, deleteItem } from "../items";
import type { Item } from "../model";
import type { Draft } from "../model/draft";
import { detailsFromName } from "../starter/guess";
import { indexByName, nameKey } from "../text/names";

/** An item, or a valid name that may be new. `unitLabel` serves only a new one. */
export type ItemOrName = { itemId: string } | { name: string; unitLabel?: string };

function createOneOff(draft: Draft, name: string, unitLabel?: string): Item {
  const guess = detailsFromName(name, draft.household.settings.people);
  const details = { ...guess, active: false, oneOff: true };
  return createItem(draft, { ...details, unitLabel: unitLabel ?? details.unitLabel }, 0);
}

/** Finds the item that each line means. A name that no item has becomes a one-off. */
export function withItemIds<Line extends ItemOrName>(
  draft: Draft,
  lines: readonly Line[]
): (Line & { itemId: string })[] {
  let known: Map<string, Item> | undefined;
  function idOf(line: ItemOrName): string {
    if ("itemId" in line) return line.itemId;
    known ??= indexByName(draft.household.items.values());
    const key = nameKey(line.name);
    const item = known.get(key) ?? createOneOff(draft, line.name, line.unitLabel);
    known.set(key, item);
    return item.id;
  }
  return lines.map((line) => ({ ...line, itemId: idOf(line) }));
}

/**
 * Deletes each one-off that this draft has left with no line and no purchase. It goes by the edits,
 * so that a flick or a booking never waits for history.
 */
export function dropUnusedOneOffs(draft: Draft): void {
  const { items, checks } = draft.household;
  const inDoubt = new Set<string>();
  const itemOfPurchase = new Map<string, string>();
  for (const edit of draft.edits) {
    if (edit.collection !== "checks" && edit.collection !== "purchases") continue;
    const record = edit.after ?? edit.before;
    if (!record || !items.get(record.itemId)?.oneOff || checks.has(record.itemId)) continue;
    inDoubt.add(record.itemId);
    if (edit.collection === "checks") continue;
    if (edit.after) itemOfPurchase.set(record.id, record.itemId);
    else itemOfPurchase.delete(record.id);
  }
  for (const itemId of itemOfPurchase.values()) inDoubt.delete(itemId);
  for (const itemId of inDoubt) {
    const unused = !items.get(itemId)?.active && draft.recordsOf("purchases", itemId).length === 0;
    if (unused) deleteItem(draft, itemId);
  }
}
