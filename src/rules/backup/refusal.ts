import { MAX_NAME_LENGTH } from "../model/limits";
import { Refusal } from "../work";
import { isRecord } from "../model/schemas/parts";
import type { BackupList } from "./schema";

const RECORD_NOUN: Record<BackupList, string> = {
  items: "Item",
  stocks: "Stock record",
  shops: "Shop",
  checks: "Check",
  purchases: "Purchase",
  events: "Stock event",
  trips: "Trip",
  receiptLines: "Receipt line",
  receipt: "Receipt line",
};

export const badBackup = (cause: string): Refusal =>
  new Refusal(`This backup cannot be restored. ${cause}.`);

/** "Item 3 (Rice): consumptionValue must be more than 0" */
export function badRecord(list: BackupList, index: number, record: unknown, cause: string) {
  const known = isRecord(record) && (record.name ?? record.itemName ?? record.itemId);
  const name = known && typeof known === "string" ? ` (${known.slice(0, MAX_NAME_LENGTH)})` : "";
  return badBackup(`${RECORD_NOUN[list]} ${index + 1}${name}: ${cause}`);
}
