import * as z from "zod/mini";
import { fileText } from "../text/fileText";
import { MAX_BACKUP_BYTES } from "../model/limits";
import type { PurchaseCheck, Snapshot } from "../model";
import { migrate } from "../migrate/migrate";
import { stretch, visitEach } from "../progress";
import { Refusal, type Work } from "../work";
import { keepEmbeddedImages } from "./images";
import { verifyLinks } from "./links";
import { numberChecks, orderPurchases } from "./order";
import { badBackup, badRecord } from "./refusal";
import { isRecord } from "../model/schemas/parts";
import { type BackupList, type BackupLists, OUTLINE_SCHEMA, RECORD_SCHEMA } from "./schema";
import { BACKUP_VERSION } from "./write";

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
    events: yield* read("events", RECORD_SCHEMA.events),
    trips: yield* read("trips", RECORD_SCHEMA.trips),
    receiptLines: yield* read("receiptLines", RECORD_SCHEMA.receiptLines),
    receipt: yield* read("receipt", RECORD_SCHEMA.receipt),
  };
}

function openChecks({ checks, shops }: BackupLists): PurchaseCheck[] {
  const shopIds = new Set<string | undefined>(shops.map((shop) => shop.id));
  const open = checks.filter((check) => check.status === "open");
  for (const check of open) if (!shopIds.has(check.shopId)) delete check.shopId;
  return open;
}

function highestSequence({ checks, purchases, events }: BackupLists, floor: number): number {
  let highest = floor;
  for (const records of [checks, purchases, events]) {
    for (const { sequence } of records) if (sequence > highest) highest = sequence;
  }
  return highest;
}

/** Validates the whole file. Images that are kept stay `data:` URIs. */
export function* readBackup(
  bytes: Uint8Array
): Work<{ snapshot: Snapshot; exportedAt: string; warnings: string[] }> {
  const { exportedAt, settings, lastSequence, ...unchecked } = readOutline(bytes);
  const lists = yield* stretch(0.1, 0.7, readLists(unchecked));
  yield* stretch(0.7, 0.8, verifyLinks(lists));
  const checks = openChecks(lists);
  const confirmedChecks = lists.checks.filter((check) => check.status === "confirmed");
  for (const list of [checks, confirmedChecks]) yield* stretch(0.8, 0.8, numberChecks(list));
  const purchases = yield* stretch(0.8, 0.8, orderPurchases(lists.purchases));
  const migration = migrate({
    ...lists,
    settings,
    lastSequence: highestSequence(lists, lastSequence),
    checks,
    receipt: lists.receiptLines,
    firstReceipt: lists.receipt,
    purchases,
    confirmedChecks,
  });
  const snapshot = yield* stretch(0.8, 0.9, migration);
  return { exportedAt, ...(yield* stretch(0.9, 1, keepEmbeddedImages(snapshot))) };
}
