import * as z from "zod/mini";
import { fileText } from "../text/fileText";
import { MAX_BACKUP_BYTES } from "../model/limits";
import type { PurchaseCheck, Settings, Snapshot, Stock } from "../model";
import { stretch, visitEach } from "../progress";
import { Refusal, type Work } from "../work";
import { keepEmbeddedImages } from "./images";
import { type BackupLists, verifyLinks } from "./links";
import { numberChecks, orderPurchases } from "./order";
import { type BackupList, badBackup, badRecord } from "./refusal";
import { isRecord } from "../model/schemas/parts";
import { BACKUP_VERSION, OUTLINE_SCHEMA, RECORD_SCHEMA } from "./schema";

const NOT_A_BACKUP = "This file is not a backup made by this app.";

function parsedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal("This file is not valid JSON. It was cut short or edited, or is no backup.");
  }
}

function validated<T>(
  schema: z.ZodMiniType<T>,
  value: unknown,
  refusal: (cause: string) => Refusal
): T {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const problem = issue?.input === undefined ? "is missing" : issue.message;
  throw refusal(`${issue?.path.join(".") || "it"} ${problem}`);
}

function readOutline(bytes: Uint8Array) {
  const advice = "This file is not UTF-8 text. Choose the .json file that Backup made.";
  const file = parsedJson(fileText(bytes, MAX_BACKUP_BYTES, advice));
  if (!isRecord(file) || !("version" in file))
    throw new Refusal(`${NOT_A_BACKUP} It has no version.`);
  if (file.version !== BACKUP_VERSION) {
    const version = typeof file.version === "number" ? file.version : "not a number";
    throw badBackup(`Its version is ${version}, and this app reads version ${BACKUP_VERSION}`);
  }
  return validated(OUTLINE_SCHEMA, file, (cause) => badBackup(`The field ${cause}`));
}

function* readLists(unchecked: Record<BackupList, unknown[]>): Work<BackupLists> {
  const names = Object.keys(RECORD_SCHEMA) as BackupList[];
  const total = names.reduce((sum, list) => sum + unchecked[list].length, 0);
  let done = 0;

  function* read<T>(list: BackupList, schema: z.ZodMiniType<T>): Work<T[]> {
    const records: T[] = [];
    // Several times faster on a long list. Where code cannot be generated, zod returns the schema.
    const compiled = z.compile(schema);
    const work = visitEach(unchecked[list], (record, index) =>
      records.push(validated(compiled, record, (cause) => badRecord(list, index, record, cause)))
    );
    yield* stretch(done / total, (done + unchecked[list].length) / total, work);
    done += records.length;
    return records;
  }

  return {
    items: yield* read("items", RECORD_SCHEMA.items),
    stocks: yield* read("stocks", RECORD_SCHEMA.stocks),
    shops: yield* read("shops", RECORD_SCHEMA.shops),
    checks: yield* read("checks", RECORD_SCHEMA.checks),
    purchases: yield* read("purchases", RECORD_SCHEMA.purchases),
    receipt: yield* read("receipt", RECORD_SCHEMA.receipt),
  };
}

function stockForEveryItem({ items, stocks }: BackupLists, settings: Settings): Stock[] {
  const stocked = new Set(stocks.map((stock) => stock.itemId));
  const empty = items
    .filter((item) => !stocked.has(item.id))
    .map((item) => ({ itemId: item.id, baseQuantity: 0, baseDate: settings.lastRolloverDate }));
  return stocks.concat(empty);
}

function openChecks({ checks, shops }: BackupLists): PurchaseCheck[] {
  const shopIds = new Set<string | undefined>(shops.map((shop) => shop.id));
  return checks
    .filter((check) => check.status === "open")
    .map((check) => (shopIds.has(check.shopId) ? check : { ...check, shopId: undefined }));
}

function highestSequence({ checks, purchases, stocks }: BackupLists, floor: number): number {
  const counts = stocks.flatMap((stock) => stock.counts ?? []);
  let highest = floor;
  for (const records of [checks, purchases, counts]) {
    for (const { sequence } of records) if (sequence > highest) highest = sequence;
  }
  return highest;
}

/** Validates the whole file. Images that are kept stay `data:` URIs. */
export function* readBackup(
  bytes: Uint8Array
): Work<{ snapshot: Snapshot; exportedAt: string; warnings: string[] }> {
  const { exportedAt, settings, lastSequence, ...unchecked } = readOutline(bytes);
  const lists = yield* stretch(0.1, 0.8, readLists(unchecked));
  const receipt = yield* stretch(0.8, 0.9, verifyLinks(lists));
  yield* stretch(0.9, 0.9, numberChecks(lists.checks));
  const purchases = yield* stretch(0.9, 0.9, orderPurchases(lists.purchases));
  const snapshot: Snapshot = {
    settings,
    lastSequence: highestSequence(lists, lastSequence),
    items: lists.items,
    stocks: stockForEveryItem(lists, settings),
    shops: lists.shops,
    checks: openChecks(lists),
    receipt,
    purchases,
    confirmedChecks: lists.checks.filter((check) => check.status === "confirmed"),
  };
  return { exportedAt, ...(yield* stretch(0.9, 1, keepEmbeddedImages(snapshot))) };
}
