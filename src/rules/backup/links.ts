import type { Item, Purchase, PurchaseCheck } from "../model";
import { stretch, visitEach } from "../progress";
import type { Work } from "../work";
import { badRecord } from "./refusal";
import type { BackupList, BackupLists } from "./schema";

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

/** A `checkId` is only a link, so one that leads to no confirmed check of its own is dropped. */
const dropStrayCheckIds = (purchases: Purchase[], unclaimed: Map<string, PurchaseCheck>) =>
  visitEach(purchases, (purchase) => {
    if (purchase.checkId === undefined) return;
    const check = unclaimed.get(purchase.checkId);
    if (check?.status === "confirmed" && check.itemId === purchase.itemId)
      unclaimed.delete(check.id);
    else delete purchase.checkId;
  });

/** Refuses lists that contradict each other. */
export function* verifyLinks(lists: BackupLists): Work<void> {
  const byId = <T extends { id: string }>(list: BackupList, records: T[]) =>
    uniquelyKeyed(list, records, "id", (record) => record.id);

  const items = yield* stretch(0, 0.1, byId("items", lists.items));
  yield* stretch(0.1, 0.1, byId("shops", lists.shops));
  yield* stretch(0.1, 0.1, byId("trips", lists.trips));
  const purchases = yield* stretch(0.1, 0.4, byId("purchases", lists.purchases));
  const checks = yield* stretch(0.4, 0.6, byId("checks", lists.checks));
  yield* stretch(0.6, 0.7, verifyChecks(lists.checks, items));
  yield* stretch(0.7, 0.8, dropStrayCheckIds(lists.purchases, checks));

  const ofItems = <T extends { itemId: string }>(
    list: BackupList,
    records: T[],
    key: keyof T & string
  ) =>
    uniquelyKeyed(list, records, key, (record, index) => {
      if (!items.has(record.itemId)) throw badRecord(list, index, record, "itemId matches no item");
      return String(record[key]);
    });
  yield* stretch(0.8, 0.9, ofItems("stocks", lists.stocks, "itemId"));
  yield* stretch(0.9, 1, ofItems("events", lists.events, "sequence"));
  yield* stretch(1, 1, ofItems("receiptLines", lists.receiptLines, "purchaseId"));
  lists.receiptLines.forEach((line, index) => {
    if (purchases.get(line.purchaseId)?.itemId === line.itemId) return;
    throw badRecord("receiptLines", index, line, "purchaseId matches no purchase of its item");
  });
}
