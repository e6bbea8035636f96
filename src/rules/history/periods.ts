import { countLeading } from "../lists";
import type { Day, DayRange, Purchase } from "../model";
import {
  daysBetween,
  earlierDay,
  formatDay,
  type Month,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
} from "../text/days";

const yearOf = (day: Day | Month) => Number(day.slice(0, 4));
const monthNumber = (day: Day | Month) => yearOf(day) * 12 + Number(day.slice(5, 7));
const startsMonth = (day: Day) => day.endsWith("-01");
const endsMonth = (day: Day) => startsMonth(shiftDay(day, 1));

/** Negative when `to` is in the earlier month. */
export const monthsBetween = (from: Day | Month, to: Day | Month): number =>
  monthNumber(to) - monthNumber(from);

/** "December 2026" only for all of it. Otherwise "9 – 31 Dec 2026". */
export function periodName({ from, to }: DayRange): string {
  const oneMonth = monthOf(from) === monthOf(to);
  if (oneMonth && startsMonth(from) && endsMonth(to)) return formatDay(from, "MMMM yyyy");
  const end = formatDay(to, "d MMM yyyy");
  if (from === to) return end;
  const start = oneMonth ? "d" : yearOf(from) === yearOf(to) ? "d MMM" : "d MMM yyyy";
  return `${formatDay(from, start)} – ${end}`;
}

/** How far back a period's twin is, if it follows the calendar. */
function monthsBack({ from, to }: DayRange): number | undefined {
  if (!startsMonth(from)) return undefined;
  const months = monthsBetween(from, to) + 1;
  if (months === 1 || endsMonth(to)) return months;
  return from === `${yearOf(to)}-01-01` ? 12 : undefined;
}

/** Like for like: the same part of the month or year before, or else as many days before. */
export function periodBefore(range: DayRange): DayRange {
  const { from, to } = range;
  const back = monthsBack(range);
  if (!back) return { from: shiftDay(from, daysBetween(to, from) - 1), to: shiftDay(from, -1) };
  const lastMonth = shiftMonth(monthOf(to), -back);
  const itsEnd = monthRange(lastMonth).to;
  return {
    from: `${shiftMonth(monthOf(from), -back)}-01`,
    to: endsMonth(to) ? itsEnd : earlierDay(lastMonth + to.slice(7), itsEnd),
  };
}

/** Takes and gives purchases newest first, without reading those outside the period. */
export const purchasesIn = (purchases: readonly Purchase[], { from, to }: DayRange): Purchase[] =>
  purchases.slice(
    countLeading(purchases, ({ date }) => date > to),
    countLeading(purchases, ({ date }) => date >= from)
  );
