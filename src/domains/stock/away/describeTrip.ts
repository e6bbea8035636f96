import type { Day, DayRange } from "@/rules/model";
import type { TripEffect } from "@/rules/stock/tripPreview";
import { daysBetween } from "@/rules/text/days";
import { counted, describeRange, dotted, oneDecimal } from "@/rules/text/wording";

/** "5 Jan – 14 Jan · 10 days" */
export const describeTrip = (range: DayRange, today: Day): string =>
  dotted(describeRange(range, today), counted(daysBetween(range.from, range.to) + 1, "day"));

export function describeEffect({ today }: TripEffect, keeps: boolean): string {
  if (!today) return keeps ? "Stands still while you are away" : "Used while you are away";
  const before = oneDecimal(today.before);
  return keeps ? `${before} becomes ${oneDecimal(today.after)}` : `Stays ${before}`;
}
