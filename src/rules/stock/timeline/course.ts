import type { Day, DayRange } from "../../model";
import { daysBetween } from "../../text/days";
import { leftAfter, withoutFloatError } from "../estimate";

/** A corner of the line that the stock follows. `day` counts from today, and may be fractional. */
export interface CoursePoint {
  day: number;
  quantity: number;
}

/**
 * The corners after `start` up to `end`: falling at `rate`, level while away and at zero. `away` is
 * in order, with no overlaps.
 */
export function fallFrom(
  start: CoursePoint,
  end: number,
  rate: number,
  away: readonly DayRange[],
  today: Day
): CoursePoint[] {
  const points: CoursePoint[] = [];
  function reach(day: number, speed: number) {
    const last = points.at(-1) ?? start;
    if (day <= last.day) return;
    const quantity = leftAfter(last.quantity, speed, day - last.day);
    if (quantity === 0 && last.quantity > 0)
      points.push({ day: Math.min(day, last.day + last.quantity / speed), quantity });
    points.push({ day, quantity });
  }
  for (const { from, to } of away) {
    // A day's use is the step from the day before it.
    reach(Math.min(end, daysBetween(today, from) - 1), rate);
    reach(Math.min(end, daysBetween(today, to)), 0);
  }
  reach(end, rate);
  return points;
}

/** When the course last comes down to this quantity, or its start if it is never above it. */
export function lastFallTo(course: readonly CoursePoint[], quantity: number): number {
  let day = course[0]?.day ?? 0;
  for (const [at, point] of course.entries()) {
    const next = course[at + 1];
    if (!next || withoutFloatError(point.quantity - quantity) <= 0) continue;
    const share = (point.quantity - quantity) / (point.quantity - next.quantity);
    day = point.day + (next.day - point.day) * share;
  }
  return withoutFloatError(day);
}
