import type { Day, Item, StockEvent } from "../model";
import type { Draft } from "../model/draft";
import { dailyRate } from "./estimate";
import { overrides } from "./journal/replay";
import { catchUpWithTrips, rateInForce, rewriteJournal } from "./journal/write";
import { keepUnitOnEntries } from "./purchases";

/** An event of its own, so that the rate keeps to its days whatever becomes of the purchases. */
function endOfRate(draft: Draft, itemId: string, date: Day, rate: number): StockEvent {
  return { itemId, kind: "rate", date, sequence: draft.nextSequence(), quantity: 0, rate };
}

/** Keeps stock and history true to an edited item. A new rate applies from the base date. */
export function followItemEdit(draft: Draft, before: Item, after: Item): void {
  const date = draft.household.stocks.get(before.id)?.baseDate;
  const rate = dailyRate(before);
  if (date && rate !== dailyRate(after)) {
    draft.log({ collection: "events", after: endOfRate(draft, before.id, date, rate) });
    catchUpWithTrips(draft, after);
  }
  if (before.unitLabel !== after.unitLabel) keepUnitOnEntries(draft, before, after.unitLabel);
  const stock = draft.household.stocks.get(after.id);
  if (stock && before.active && !after.active)
    draft.put("stocks", { ...stock, trackingDeclinedDate: draft.today });
  if (!before.perishable !== !after.perishable) rewriteJournal(draft, after.id);
}

/**
 * For a rate that has been wrong lately: the item's present one also applies to the days since its
 * last count or its purchase before last, whichever is later.
 */
export function backdateRate(draft: Draft, itemId: string): void {
  rewriteJournal(draft, itemId, (journal, item) => {
    const newestFirst = journal.filter((event) => !event.inBase).reverse();
    const beforeLast = newestFirst.filter((event) => event.kind === "purchase")[1];
    const since = newestFirst.find((event) => overrides(event) || event === beforeLast)?.date ?? "";
    const rate = dailyRate(item);
    const backdated = journal.map((event) =>
      event.date > since && !event.inBase ? { ...event, rate } : event
    );
    const oldRate = rateInForce(journal, item, { date: since, sequence: 0 });
    return since ? [...backdated, endOfRate(draft, itemId, since, oldRate)] : backdated;
  });
}
