import { daysBetween, earlierDay } from "../text/days";
import type { Day, DayRange, Stock } from "../model";

/** In order of start. */
export const absencesOf = ({ absences = [] }: Stock): DayRange[] =>
  [...absences].sort((a, b) => daysBetween(b.from, a.from));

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
