import type { Day, DayRange } from "@/rules/model";
import { daysBetween } from "@/rules/text/days";
import { counted, describeRange, dotted } from "@/rules/text/wording";

/** "5 Jan – 14 Jan · 10 days" */
export const describeTrip = (range: DayRange, today: Day): string =>
  dotted(describeRange(range, today), counted(daysBetween(range.from, range.to) + 1, "day"));
