import type { Day } from "../../model";
import { daysBetween, earlierDay, shiftDay } from "../../text/days";
import { dailyRate, outlookAfter, runOutDay } from "../estimate";
import type { StockLine } from "../overview";
import { type CoursePoint, lastFallTo } from "./course";

/** The course up to the day that the stock runs out, or ran out. None if there is no line to draw. */
export function chartOf(
  { item, stock }: Pick<StockLine, "item" | "stock">,
  course: readonly CoursePoint[],
  termDays: number,
  today: Day
) {
  const out = runOutDay(item, stock);
  const lifetime = outlookAfter(item, stock.baseQuantity, 0).daysLeft;
  const end = { day: daysBetween(today, stock.baseDate) + lifetime, quantity: 0 };
  const past = course.map((point) => (point.day > end.day ? end : point));
  const [first, now] = [past[0], past.at(-1)];
  const peak = Math.max(...past.map((point) => point.quantity));
  if (!out || !first || !now || peak === 0 || end.day === first.day) return undefined;

  const lowFrom = lastFallTo([...past, end], dailyRate(item) * termDays);
  const start = shiftDay(today, first.day);
  const low = earlierDay(shiftDay(today, Math.ceil(lowFrom)), out);
  return { past, first, now, end, peak, lowFrom, dates: { start, low, out } };
}
