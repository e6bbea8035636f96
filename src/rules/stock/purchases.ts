import { unitPriceOf } from "../history/prices";
import type { Day, Household, Item, Purchase, PurchaseDetails, StockEvent } from "../model";
import { differences, type Draft } from "../model/draft";
import { groupedBy } from "../groups";
import { isSameUnit } from "../history/units";
import { earlierDay } from "../text/days";
import { lineCents } from "../text/money";
import { dailyRate } from "./estimate";
import { daysAwayOf } from "./journal/daysAway";
import { folded } from "./journal/fold";
import { type Journal, overrides } from "./journal/replay";
import { inJournalOrder, rateInForce, recordFact, rewriteJournal } from "./journal/write";

/** Enough to find a purchase as it now stands. */
export type PurchaseKey = Pick<Purchase, "id" | "itemId">;

/** A field that is left out stays as it is. */
export type PurchaseChanges = Partial<PurchaseDetails & { date: Day }>;

function totalOf(quantity: number, unitPrice: number | undefined): number | undefined {
  const cents = lineCents({ quantity, unitPrice });
  return cents === undefined ? undefined : cents / 100;
}

function shopFields(shops: Household["shops"], id: string | undefined) {
  const shop = shops.get(id ?? "");
  return { shopId: shop?.id, shopName: shop?.name };
}

/**
 * Adds a purchase to history and to the stock, both on `day`. One that books a check goes into the
 * stock today, as the specification says.
 */
export function recordPurchase(
  draft: Draft,
  itemId: string,
  { quantity, unitPrice, shopId }: PurchaseDetails,
  day: Day,
  checkId?: string
): Purchase | undefined {
  const { items, shops } = draft.household;
  const item = items.get(itemId);
  if (!item) return undefined;
  const purchase: Purchase = {
    id: draft.moment.newId(),
    itemId,
    itemName: item.name,
    date: day,
    quantity,
    unitPrice,
    total: totalOf(quantity, unitPrice),
    ...shopFields(shops, shopId),
    checkId,
    sequence: draft.nextSequence(),
  };
  draft.log({ collection: "purchases", after: purchase });
  const date = checkId === undefined ? earlierDay(day, draft.today) : draft.today;
  const boughtOn = day === date ? undefined : day;
  recordFact(draft, itemId, {
    kind: "purchase",
    date,
    quantity,
    purchaseId: purchase.id,
    boughtOn,
  });
  return purchase;
}

/** A new quantity or date corrects the stock too. */
export function editPurchase(draft: Draft, key: PurchaseKey, changes: PurchaseChanges): void {
  const [before] = draft.purchases([key]);
  if (!before) return;
  const after = { ...before, ...changes };
  if ("unitPrice" in changes) after.total = totalOf(after.quantity, after.unitPrice);
  else if (after.quantity !== before.quantity)
    after.total = totalOf(after.quantity, unitPriceOf(before));
  // The same shop keeps the name that it had, also once it has been deleted.
  if ("shopId" in changes && (!after.shopId || after.shopId !== before.shopId)) {
    Object.assign(after, shopFields(draft.household.shops, after.shopId));
  }
  const changed = differences(before, after);
  if (!changed) return;
  draft.log({ collection: "purchases", before, after });

  if (changed.quantity === undefined && changed.date === undefined) return;
  rewriteJournal(draft, after.itemId, (journal, item) =>
    journal.map((event) => {
      if (event.purchaseId !== after.id) return event;
      const placed = changed.date ? movedTo(changed.date, event, journal, item) : event;
      return { ...placed, quantity: after.quantity };
    })
  );
}

/** A purchase's event, bought and put in stock on this day. */
export const movedTo = (
  date: Day,
  event: StockEvent,
  journal: Journal,
  item: Item
): StockEvent => ({
  ...event,
  date,
  boughtOn: undefined,
  rate: rateInForce(journal, item, { date, sequence: event.sequence }),
});

/** An entry keeps the unit that it was bought in. Naming a unit for the first time changes none. */
export function keepUnitOnEntries(draft: Draft, item: Item, newUnit: string): void {
  for (const before of draft.recordsOf("purchases", item.id)) {
    const boughtIn = before.unitLabel ?? item.unitLabel;
    const unitLabel = isSameUnit(boughtIn, newUnit) || !boughtIn ? undefined : boughtIn;
    if (unitLabel !== before.unitLabel)
      draft.log({ collection: "purchases", before, after: { ...before, unitLabel } });
  }
}

/** Never touches stock. A confirmed check goes with its entry. Returns those that were there. */
export function deletePurchases(draft: Draft, keys: readonly PurchaseKey[]): Purchase[] {
  const purchases = draft.purchases(keys);
  for (const purchase of purchases) {
    draft.log({ collection: "purchases", before: purchase });
    draft.remove("receipt", purchase.id);
  }
  return purchases;
}

/** "Not bought": out of history, and out of the stock. Returns those that were there. */
export function takeBackPurchases(draft: Draft, keys: readonly PurchaseKey[]): Purchase[] {
  const purchases = deletePurchases(draft, keys);
  const ids = new Set<string | undefined>(purchases.map(({ id }) => id));
  for (const itemId of new Set(purchases.map((purchase) => purchase.itemId))) {
    rewriteJournal(draft, itemId, (journal) =>
      journal.filter((event) => !ids.has(event.purchaseId))
    );
  }
  return purchases;
}

/** Why a change to a purchase would leave the stock alone. */
export type HistoryOnly = { cause: "counted" | "set"; date: Day } | { cause: "noEvent" };

export function whyHistoryOnly(journal: Journal, purchaseId: string): HistoryOnly | undefined {
  const at = journal.findIndex((event) => event.purchaseId === purchaseId && !event.inBase);
  if (at < 0) return { cause: "noEvent" };
  const later = journal.slice(at).filter(overrides).at(-1);
  return later && { cause: later.kind === "count" ? "counted" : "set", date: later.date };
}

/** A purchase that the stock already holds, as evidence of habits. */
export const asEvidence = (
  { id, itemId, date, quantity, sequence }: Purchase,
  item: Item
): StockEvent => ({
  itemId,
  kind: "purchase",
  date,
  sequence,
  quantity,
  rate: dailyRate(item),
  inBase: true,
  purchaseId: id,
});

/** Adds entries from elsewhere to history. No stock's quantity or date changes. */
export function importPurchases(
  draft: Draft,
  entries: readonly Omit<Purchase, "id" | "sequence">[]
): void {
  const purchases = entries.map((entry) => ({
    id: draft.moment.newId(),
    ...entry,
    sequence: draft.nextSequence(),
  }));
  for (const after of purchases) draft.log({ collection: "purchases", after });
  for (const [itemId, own] of groupedBy(purchases, (purchase) => purchase.itemId)) {
    rewriteJournal(draft, itemId, (journal, item) =>
      folded(
        journal.concat(own.map((purchase) => asEvidence(purchase, item))).sort(inJournalOrder),
        daysAwayOf(item, draft.household.trips.values())
      )
    );
  }
}
