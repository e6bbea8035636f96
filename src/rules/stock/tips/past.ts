import { countLeading } from "../../lists";
import type { Day, DayRange, Household, Item, StockEvent } from "../../model";
import { daysBetween, shiftDay } from "../../text/days";
import { daysAtHome, daysAwayOf, inStartOrder } from "../journal/daysAway";
import type { Journal } from "../journal/replay";

/** All that is known of an item's use. It holds nothing of history, where entries can be deleted. */
export interface Past {
  journal: Journal;
  /** The trips on which the item kept, in order of start. */
  away: readonly DayRange[];
  /** Days on which the household had stopped recording, so that purchases may be missing. */
  lapses: readonly DayRange[];
  today: Day;
}

const DAYS_SEARCHED = 365;

const dayBefore = (day: Day, newestFirst: readonly StockEvent[]): Day | undefined =>
  newestFirst[countLeading(newestFirst, ({ date }) => date >= day)]?.date;

/** The household's lapses in the last year. `events` are newest first. */
export function lapsesIn(
  events: readonly StockEvent[],
  { stocks, trips }: Household,
  longestSilence: number,
  today: Day
): DayRange[] {
  // When only one thing is bought regularly, a silence is that item's own.
  if ([...stocks.values()].filter(({ habit }) => habit?.gap).length < 2) return [];
  const away = inStartOrder(trips.values());
  const lapses: DayRange[] = [];
  let to = today;
  while (daysBetween(to, today) < DAYS_SEARCHED) {
    const from = dayBefore(to, events);
    if (!from) break;
    if (daysAtHome(from, to, away) > longestSilence) lapses.push({ from: shiftDay(from, 1), to });
    to = from;
  }
  return lapses;
}

/** `events` are the item's own, newest first. */
export function pastOf(
  item: Item,
  events: readonly StockEvent[],
  trips: Household["trips"],
  lapses: readonly DayRange[],
  today: Day
): Past {
  const earlierTrips = events.flatMap(({ date, until }) =>
    until ? { from: date, to: until } : []
  );
  const away = inStartOrder([...daysAwayOf(item, trips.values()), ...earlierTrips]);
  return { journal: events.slice().reverse(), away, lapses, today };
}
