import type { Item, Purchase, PurchaseCheck, ReceiptLine, Shop, Stock } from "../model";
import { stretch, visitEach } from "../progress";
import type { Work } from "../work";
import { type BackupList, badRecord } from "./refusal";

/** The file's lists, with every record valid by itself. `checks` holds open and confirmed. */
export interface BackupLists {
  items: Item[];
  stocks: Stock[];
  shops: Shop[];
  checks: PurchaseCheck[];
  purchases: Purchase[];
  receipt: ReceiptLine[];
}

function* uniquelyKeyed<T>(
  list: BackupList,
  records: readonly T[],
  field: string,
  keyOf: (record: T, index: number) => string
): Work<Map<string, T>> {
  const byKey = new Map<string, T>();
  yield* visitEach(records, (record, index) => {
    const key = keyOf(record, index);
    if (byKey.has(key)) throw badRecord(list, index, record, `${field} "${key}" is used twice`);
    byKey.set(key, record);
  });
  return byKey;
}

/** Sequences are left out, since a restore may number them afresh. */
function differingField<T extends object>(copy: T, original: T): string | undefined {
  const fields = Object.keys({ ...copy, ...original }) as (keyof T & string)[];
  return fields.find((field) => field !== "sequence" && copy[field] !== original[field]);
}

function* verifyChecks(checks: readonly PurchaseCheck[], items: Map<string, Item>): Work<void> {
  const withOpenCheck = new Set<Item>();
  yield* visitEach(checks, (check, index) => {
    const item = items.get(check.itemId);
    if (!item) throw badRecord("checks", index, check, "itemId matches no item");
    if (check.status !== "open") return;
    if (withOpenCheck.has(item)) {
      throw badRecord("checks", index, item, "itemId already has an open check");
    }
    withOpenCheck.add(item);
  });
}

/**
 * Refuses lists that contradict each other. Returns the receipt with each line pointing at the
 * lists' own purchase and check.
 */
export function* verifyLinks(lists: BackupLists): Work<ReceiptLine[]> {
  const byId = <T extends { id: string }>(list: BackupList, records: T[]) =>
    uniquelyKeyed(list, records, "id", (record) => record.id);

  const items = yield* stretch(0, 0.1, byId("items", lists.items));
  yield* stretch(0.1, 0.1, byId("shops", lists.shops));
  const purchases = yield* stretch(0.1, 0.4, byId("purchases", lists.purchases));
  const checks = yield* stretch(0.4, 0.7, byId("checks", lists.checks));
  yield* stretch(0.7, 0.9, verifyChecks(lists.checks, items));

  const stockKey = (stock: Stock, index: number) => {
    if (!items.has(stock.itemId)) throw badRecord("stocks", index, stock, "itemId matches no item");
    return stock.itemId;
  };
  yield* stretch(0.9, 0.95, uniquelyKeyed("stocks", lists.stocks, "itemId", stockKey));

  const receipt: ReceiptLine[] = [];
  const lineKey = (line: ReceiptLine, index: number) => {
    const refusal = (cause: string) => badRecord("receipt", index, line.purchase, cause);
    const original = <T extends { id: string }>(part: string, copy: T, all: Map<string, T>) => {
      const found = all.get(copy.id);
      if (!found) throw refusal(`${part}.id matches no ${part}`);
      const field = differingField(copy, found);
      if (field) throw refusal(`${part}.${field} differs from that of the ${part} itself`);
      return found;
    };
    const purchase = original("purchase", line.purchase, purchases);
    const check = original("check", line.check, checks);
    if (check.status !== "confirmed") throw refusal("check.status must be confirmed");
    if (check.itemId !== purchase.itemId) throw refusal("check.itemId differs from the purchase's");
    receipt.push({ ...line, purchase, check });
    return purchase.id;
  };
  yield* stretch(0.95, 1, uniquelyKeyed("receipt", lists.receipt, "purchase.id", lineKey));
  return receipt;
}
