import type { Day, Item, Stock, StockEvent, Trip } from "../../model";
import { differences, type Draft, type Edit } from "../../model/draft";
import { oldestFirst } from "../../model/ledgers";
import { earlierDay } from "../../text/days";
import { dailyRate, withoutFloatError } from "../estimate";
import { daysAwayOf } from "./daysAway";
import { folded } from "./fold";
import { afterEvent, boughtOnOf, type Journal, pastDaysAway, replay } from "./replay";

// Every change to a stock's quantity goes through here, which keeps it the result of its journal.

type Fact = Pick<StockEvent, "kind" | "date" | "quantity" | "purchaseId" | "boughtOn">;

export const inJournalOrder = oldestFirst("events");

export const journalOf = (draft: Draft, itemId: string): Journal =>
  draft.recordsOf("events", itemId).slice().reverse();

/** The rate that was set for the stretch in which this place in the journal lies. */
export const rateInForce = (
  journal: Journal,
  item: Item,
  { date, sequence }: Pick<StockEvent, "date" | "sequence">
): number =>
  journal.find(
    (next) => !next.inBase && (next.date === date ? next.sequence >= sequence : next.date > date)
  )?.rate ?? dailyRate(item);

/** `change` gives the journal's new events, in any order. The stock is then replayed. */
export function rewriteJournal(
  draft: Draft,
  itemId: string,
  change: (journal: Journal, item: Item) => Journal = (journal) => journal
): void {
  const { items, stocks, trips } = draft.household;
  const [item, stock] = [items.get(itemId), stocks.get(itemId)];
  if (!item || !stock) return;
  const old = journalOf(draft, itemId);
  let journal = change(old, item);
  if (journal !== old) {
    journal = journal.slice().sort(inJournalOrder);
    const gone = new Set(old);
    const added = journal.filter((event) => !gone.delete(event));
    for (const before of gone) draft.log({ collection: "events", before });
    for (const after of added) draft.log({ collection: "events", after });
  }

  const away = daysAwayOf(item, trips.values());
  const replayed = pastDaysAway(
    { ...stock, ...replay(journal, away) },
    dailyRate(item),
    away,
    draft.today
  );
  const drift = withoutFloatError(1000 * (replayed.baseQuantity - stock.baseQuantity));
  if (drift === 0) replayed.baseQuantity = stock.baseQuantity;
  if (JSON.stringify(replayed.habit) === JSON.stringify(stock.habit)) replayed.habit = stock.habit;
  if (differences(stock, replayed)) draft.put("stocks", replayed);
}

/** True when the item's journal dates anything after today. */
export const isDatedAhead = ({ baseDate, lastCountDate, habit }: Stock, today: Day): boolean =>
  [baseDate, lastCountDate, habit?.date].some((day) => day !== undefined && day > today);

/** Gives today's date to whatever the item's journal dates later, and keeps its order. */
export function bringBackToToday(draft: Draft, itemId: string): void {
  const { today } = draft;
  const back = (day: Day | undefined) => day && earlierDay(day, today);
  rewriteJournal(draft, itemId, (journal) =>
    journal.map((event) => {
      if (event.date <= today)
        return boughtOnOf(event) > today ? { ...event, boughtOn: undefined } : event;
      return {
        ...event,
        date: today,
        sequence: draft.nextSequence(),
        boughtOn: event.boughtOn && event.boughtOn < today ? event.boughtOn : undefined,
        until: back(event.until),
        lastPurchaseDate: back(event.lastPurchaseDate),
        lastCountDate: back(event.lastCountDate),
        habit: event.habit && event.habit.date <= today ? event.habit : undefined,
      };
    })
  );
}

/** A fact of today follows all others, so it needs only the stock and never waits for the journal. */
export function recordFact(draft: Draft, itemId: string, fact: Fact): void {
  const { items, stocks, trips } = draft.household;
  const item = items.get(itemId);
  if (!item) return;
  if (fact.date < draft.today) {
    const event = { itemId, ...fact, sequence: draft.nextSequence() };
    rewriteJournal(draft, itemId, (journal) => [
      ...journal,
      { ...event, rate: rateInForce(journal, item, event) },
    ]);
    return;
  }

  const empty = { itemId, baseQuantity: 0, baseDate: fact.date };
  if (isDatedAhead(stocks.get(itemId) ?? empty, draft.today)) bringBackToToday(draft, itemId);
  const stock = draft.household.stocks.get(itemId) ?? empty;
  const event = { itemId, ...fact, sequence: draft.nextSequence(), rate: dailyRate(item) };
  draft.log({ collection: "events", after: event });
  draft.put("stocks", { ...stock, ...afterEvent(stock, event, daysAwayOf(item, trips.values())) });
}

export function catchUpWithTrips(draft: Draft, item: Item): void {
  const { stocks, trips } = draft.household;
  const stock = stocks.get(item.id);
  const moved =
    stock && pastDaysAway(stock, dailyRate(item), daysAwayOf(item, trips.values()), draft.today);
  if (moved && moved !== stock) draft.put("stocks", moved);
}

/** A trip that follows all of an item's events changes none of them, so it too needs no journal. */
export function recordTrip(draft: Draft, item: Item, { from }: Trip): void {
  const follows = (draft.household.stocks.get(item.id)?.baseDate ?? "") < from;
  if (follows) catchUpWithTrips(draft, item);
  else rewriteJournal(draft, item.id);
}

/**
 * Keeps the journals short, so that their cost does not grow with the years. Folding is for good, so
 * it leaves every item whose stock depends on an edit that can still be undone.
 */
export function foldJournals(draft: Draft, undoable: readonly Edit[] = []): void {
  const spared = new Set<string>();
  for (const { collection, before, after } of undoable) {
    if (collection === "trips") return;
    const record = before ?? after;
    if (record) spared.add("itemId" in record ? record.itemId : record.id);
  }
  for (const item of draft.household.items.values()) {
    const journal = journalOf(draft, item.id);
    const shorter = folded(journal, daysAwayOf(item, draft.household.trips.values()));
    if (shorter !== journal && !spared.has(item.id)) rewriteJournal(draft, item.id, () => shorter);
  }
}
