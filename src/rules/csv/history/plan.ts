import { createItem } from "../../items";
import type { Day, Item } from "../../model";
import type { Draft } from "../../model/draft";
import { stretch, visitEach } from "../../progress";
import { importPurchases } from "../../stock/purchases";
import { formatDay } from "../../text/days";
import { addToTally, describeTally, emptyTally, formatCents } from "../../text/money";
import { nameKey } from "../../text/names";
import { counted, dotted } from "../../text/wording";
import type { Work } from "../../work";
import { HISTORY_LAYOUT } from "../layouts";
import { newItemDetails } from "../newItem";
import { type Holdings, type ImportPlan, type Matching, planImport } from "../plan";
import { readEntries } from "../rows";
import { openOrders } from "./dateOrder";
import { compareWithHistory, type KnownEntry } from "./known";
import { type Customs, type PurchaseEntry, purchaseRowReader } from "./row";

/** A record's own spelling, unless the row has a former name of it. */
const spelling = (written: string, record: { name: string } | undefined) =>
  record && nameKey(record.name) === nameKey(written) ? record.name : written;

function addToHistory(draft: Draft, rows: readonly KnownEntry[]): void {
  const created = new Map<string, Item>();
  function itemFor({ itemId = "", itemKey, name, category, unitLabel = "" }: KnownEntry): Item {
    const known = draft.household.items.get(itemId) ?? created.get(itemKey);
    if (known) return known;
    const given = { category, unitLabel, active: false };
    const item = createItem(draft, newItemDetails(name, given, draft.household.settings.people), 0);
    created.set(itemKey, item);
    return item;
  }

  // Within a day, History lists the entry recorded last first, and so does its export.
  const oldestFirst = (rows[0]?.date ?? "") < (rows.at(-1)?.date ?? "");
  const purchases = rows.map((row) => {
    const { date, quantity, cents, shopId, shopName, unitLabel } = row;
    const item = itemFor(row);
    return {
      itemId: item.id,
      itemName: spelling(row.name, item),
      date,
      quantity,
      unitLabel: unitLabel === item.unitLabel ? undefined : unitLabel,
      unitPrice: cents === undefined ? undefined : cents / quantity / 100,
      total: cents === undefined ? undefined : cents / 100,
      shopId,
      shopName: shopName && spelling(shopName, draft.household.shops.get(shopId ?? "")),
    };
  });
  importPurchases(draft, oldestFirst ? purchases : purchases.reverse());
}

function* matchPurchases(entries: readonly PurchaseEntry[], holdings: Holdings): Work<Matching> {
  const { currency } = holdings.household.settings;
  const { rows, surplus } = yield* stretch(0, 0, compareWithHistory(entries, holdings));
  const outcomes: Matching["outcomes"] = [];
  const unknown = new Set<string>();
  const spent = emptyTally();
  yield* visitEach(rows, (row) => {
    const { line, name, date, quantity, cents, shopName } = row;
    const describe = () =>
      dotted(
        formatDay(date, "d MMM yyyy"),
        cents === undefined
          ? `${quantity}, no price`
          : `${quantity} for ${formatCents(cents, currency)}`,
        shopName
      );
    outcomes.push({ line, name, effect: surplus.has(row) ? "added" : "unchanged", describe });
    if (!surplus.has(row)) return;
    addToTally(spent, cents);
    if (row.itemId === undefined) unknown.add(row.itemKey);
  });

  const adds = `Adds ${counted(spent.count, "purchase")}: ${describeTally(spent, currency)}.`;
  const arrivals = `${counted(unknown.size, "new item is", "new items are")} added, but not tracked.`;
  return {
    outcomes,
    warnings: [],
    upshot:
      spent.count > 0
        ? [adds, ...(unknown.size > 0 ? [arrivals] : []), "No stock changes."].join(" ")
        : undefined,
    write: (draft) => addToHistory(draft, [...surplus]),
  };
}

function* readPurchases(bytes: Uint8Array, today: Day, customs: Customs) {
  const read = yield* readEntries(bytes, HISTORY_LAYOUT, purchaseRowReader(customs));
  const { orders, question } = openOrders(read.entries);
  const preferred = customs.dateOrder ? [customs.dateOrder, ...orders] : orders;
  const entries: PurchaseEntry[] = [];
  const dateEach = visitEach(read.entries, (row) => {
    const date = preferred.map((order) => row.written[order]).find(Boolean);
    if (date && date <= today) return void entries.push({ ...row, date });
    const cause = date
      ? `is in the future (${formatDay(date, "d MMMM yyyy")})`
      : "is not written like the other dates";
    read.skipped.push({ line: row.line, name: row.name, column: "date", cause });
  });
  yield* stretch(1, 1, dateEach);
  return { ...read, entries, question };
}

/** A plan with a `question` is made again with the shopper's answer. */
export const planHistoryImport = (
  bytes: Uint8Array,
  holdings: Holdings,
  customs: Customs = {}
): Work<ImportPlan> =>
  planImport(readPurchases(bytes, holdings.today, customs), matchPurchases, holdings);
