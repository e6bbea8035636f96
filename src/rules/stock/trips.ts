import type { Item, Trip } from "../model";
import type { Draft } from "../model/draft";
import { earlierDay, laterDay } from "../text/days";
import { daysAwayOf } from "./journal/daysAway";
import { catchUpWithTrips, recordTrip, rewriteJournal } from "./journal/write";

function forEachReached(draft: Draft, trip: Trip, update: (item: Item) => void): void {
  if (trip.from > draft.household.settings.lastRolloverDate && trip.from > draft.today) return;
  for (const item of draft.household.items.values()) {
    if (daysAwayOf(item, [trip]).length > 0) update(item);
  }
}

export function addTrip(draft: Draft, details: Omit<Trip, "id">): void {
  const trip = { id: draft.moment.newId(), ...details };
  draft.put("trips", trip);
  forEachReached(draft, trip, (item) => recordTrip(draft, item, trip));
}

export function removeTrip(draft: Draft, id: string): void {
  const trip = draft.household.trips.get(id);
  if (!trip) return;
  draft.remove("trips", id);
  forEachReached(draft, trip, (item) => rewriteJournal(draft, item.id));
}

/** Brings the stocks up to date for the days away that have passed. */
export function passDaysAway(draft: Draft): void {
  const { household, today } = draft;
  const lastDayAway = [...household.trips.values()]
    .filter(({ from }) => from <= today)
    .reduce((last, { to }) => laterDay(last, earlierDay(to, today)), "");
  for (const { itemId, baseDate } of household.stocks.values()) {
    const item = baseDate < lastDayAway && household.items.get(itemId);
    if (item) catchUpWithTrips(draft, item);
  }
}
