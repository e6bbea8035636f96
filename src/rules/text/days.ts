import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import type { Day, DayRange } from "../model";
import { onceEach } from "../onceEach";

/** A calendar month as YYYY-MM. */
export type Month = string;

export const dayOf = (instant: Date): Day => lightFormat(instant, "yyyy-MM-dd");

export function isDay(text: string): boolean {
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  return parts !== null && isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]));
}

// Parsing is the slow part of every estimate, and a household has few distinct days.
const dayNumber = onceEach((day: Day) =>
  differenceInCalendarDays(parseISO(day), new Date(2000, 0, 1))
);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(parseISO(day), days));

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(dayOf(addMonths(parseISO(month), months)));

export const monthRange = (month: Month): DayRange => ({
  from: `${month}-01`,
  to: shiftDay(`${shiftMonth(month, 1)}-01`, -1),
});

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day: Day): number => (parseISO(day).getDay() + 6) % 7;

export const millisecondsToMidnight = (now: Date): number =>
  startOfDay(addDays(now, 1)).getTime() - now.getTime();

/** `pattern` is a date-fns format string. */
export const formatDay = (day: Day | Month, pattern: string): string =>
  format(parseISO(day), pattern);
