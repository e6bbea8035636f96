import type { Day, DayRange, Household, Item, StockEvent } from "../../model";
import { daysAwayOf } from "../journal/daysAway";
import type { Journal } from "../journal/replay";
import { inStartOrder } from "../order/rhythm";

/** All that is known of an item's use. It holds nothing of history, where entries can be deleted. */
export interface Past {
  journal: Journal;
  /** The trips on which the item kept, in order of start. */
  away: readonly DayRange[];
  /** Days on which the household recorded nothing, so that purchases may be missing. */
  lapses: readonly DayRange[];
  today: Day;
}

/** `events` are the item's own, newest first. */
export function pastOf(
  item: Item,
  events: readonly StockEvent[],
  { trips, items }: Household,
  lapses: readonly DayRange[],
  today: Day
): Past {
  const earlierTrips = events.flatMap(({ date, until }) =>
    until ? { from: date, to: until } : []
  );
  return {
    journal: events.slice().reverse(),
    away: inStartOrder([...daysAwayOf(item, trips.values()), ...earlierTrips]),
    // With nothing else to record, a silence is the item's own.
    lapses: items.size > 1 ? lapses : [],
    today,
  };
}
