import type { Day, DayRange, Item, Trip } from "../../model";
import { daysBetween, earlierDay } from "../../text/days";

export const inStartOrder = (ranges: Iterable<DayRange>): DayRange[] =>
  [...ranges].sort((a, b) => daysBetween(b.from, a.from));

/** The trips on which this item kept, in order of start. */
export const daysAwayOf = (item: Item, trips: Iterable<Trip>): DayRange[] =>
  item.perishable
    ? []
    : inStartOrder([...trips].filter((trip) => !trip.stillUsed?.includes(item.id)));

/** The days after `from`, up to `to`, outside every absence. `absences` are in order of start. */
export function daysAtHome(from: Day, to: Day, absences: readonly DayRange[]): number {
  let days = daysBetween(from, to);
  let passed = from;
  for (const away of absences) {
    const last = earlierDay(away.to, to);
    if (last <= passed || last < away.from) continue;
    days -= Math.min(daysBetween(passed, last), daysBetween(away.from, last) + 1);
    passed = last;
  }
  return days;
}
