import type { Item } from "../model";
import type { Draft } from "../model/draft";
import { dailyRate } from "./estimate";
import { daysAwayOf } from "./journal/daysAway";
import { overrides } from "./journal/replay";
import { rewriteJournal } from "./journal/write";
import { keepUnitOnEntries } from "./purchases";
import { catchUpWithTrips } from "./trips";

/** Keeps stock and history true to an edited item. A new rate applies from the base date. */
export function followItemEdit(draft: Draft, before: Item, after: Item): void {
  const { stocks, trips } = draft.household;
  const date = stocks.get(before.id)?.baseDate;
  const rate = dailyRate(before);
  if (date && rate !== dailyRate(after)) {
    // Days away can move the base past the last event, and the old rate holds up to there.
    if (daysAwayOf(before, trips.values()).some(({ from, to }) => from <= date && date <= to)) {
      const sequence = draft.nextSequence();
      draft.log({
        collection: "events",
        after: { itemId: before.id, kind: "rate", date, sequence, quantity: 0, rate },
      });
    }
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
    const anchor = newestFirst.findIndex((event) => overrides(event) || event === beforeLast);
    const since = new Set(anchor < 0 ? newestFirst : newestFirst.slice(0, anchor));
    return journal.map((event) => (since.has(event) ? { ...event, rate: dailyRate(item) } : event));
  });
}
