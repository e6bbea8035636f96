import type { Item, Purchase, Shop } from "../../model";
import { addToGroup } from "../../groups";
import { visitEach } from "../../progress";
import { lineCents } from "../../text/money";
import { nameKey } from "../../text/names";
import type { Work } from "../../work";
import { groupedByName, type Holdings } from "../plan";
import type { PurchaseEntry } from "./row";

export type KnownEntry = PurchaseEntry & { itemId?: string; shopId?: string };

/** A record by its name, or else by a name that it was once bought under. */
function* lookUpByName<T extends Item | Shop>(
  records: ReadonlyMap<string, T>,
  purchases: readonly Purchase[],
  mention: (purchase: Purchase) => [name?: string, id?: string]
): Work<Map<string, T[]>> {
  const byName = yield* groupedByName(records.values());
  const seen = new Set<string>();
  yield* visitEach(purchases, (purchase) => {
    const [name = "", id = ""] = mention(purchase);
    const record = records.get(id);
    if (!record || record.name === name || seen.has(name)) return;
    seen.add(name);
    if (!byName.has(nameKey(name))) byName.set(nameKey(name), [record]);
  });
  return byName;
}

/** What a row and an entry in history can be compared by. */
type Traits = Pick<PurchaseEntry, "date" | "quantity" | "itemKey" | "cents" | "shopName"> & {
  itemId?: string;
};

/** The closest likeness first, so that of two rows the one that is really new is left over. */
const LIKENESSES: ((traits: Traits) => unknown[])[] = [
  ({ itemKey, cents, shopName }) => [itemKey, cents, shopName],
  ({ itemId, cents }) => [itemId, cents],
  ({ itemKey }) => [itemKey],
  ({ itemId }) => [itemId],
];

/** Pairs rows with purchases one to one, and returns the rows that have no partner. */
function* unpaired<Row extends Traits>(rows: readonly Row[], purchases: readonly Traits[]) {
  const rowsLeft = new Set(rows);
  const purchasesLeft = new Set(purchases);
  for (const likeness of LIKENESSES) {
    if (purchasesLeft.size === 0) break;
    const keyOf = (traits: Traits) =>
      [traits.date, traits.quantity, ...likeness(traits)].join("\n");
    const waiting = new Map<string, Traits[]>();
    yield* visitEach([...purchasesLeft], (traits) => addToGroup(waiting, keyOf(traits), traits));
    yield* visitEach([...rowsLeft], (row) => {
      const partner = waiting.get(keyOf(row))?.pop();
      if (partner && purchasesLeft.delete(partner)) rowsLeft.delete(row);
    });
  }
  return rowsLeft;
}

/** The rows with the items and shops that they name, and which of them history lacks. */
export function* compareWithHistory(entries: readonly PurchaseEntry[], holdings: Holdings) {
  const { items, shops } = holdings.household;
  const purchases = holdings.purchases();
  const itemsNamed = yield* lookUpByName(items, purchases, (old) => [old.itemName, old.itemId]);
  const shopsNamed = yield* lookUpByName(shops, purchases, (old) => [old.shopName, old.shopId]);

  const rows: KnownEntry[] = [];
  yield* visitEach(entries, (entry) => {
    const namesakes = itemsNamed.get(entry.itemKey) ?? [];
    const item = namesakes.find(({ name }) => name === entry.name) ?? namesakes[0];
    const [shop, branch] = shopsNamed.get(nameKey(entry.shopName ?? "")) ?? [];
    rows.push({ ...entry, itemId: item?.id, shopId: branch ? undefined : shop?.id });
  });

  const days = new Set(entries.map((entry) => entry.date));
  const onThoseDays: Traits[] = [];
  yield* visitEach(purchases, (purchase) => {
    if (!days.has(purchase.date)) return;
    const { date, quantity, itemId, shopName } = purchase;
    const [itemKey, cents] = [nameKey(purchase.itemName), lineCents(purchase)];
    onThoseDays.push({ date, quantity, itemId, shopName, itemKey, cents });
  });
  return { rows, surplus: yield* unpaired(rows, onThoseDays) };
}
