import { daysBetween } from "../text/days";
import type { Day, Purchase } from "../model";
import { counted, roundTo } from "../text/wording";

export interface PurchaseCycle {
  days: number;
  /** The two or three purchase dates behind the figure, oldest first. */
  dates: Day[];
}

/** The average gap between an item's last three purchases, given newest first. */
export function purchaseCycle(purchases: readonly Purchase[]): PurchaseCycle | undefined {
  const [latest, second, third] = purchases;
  if (!latest || !second) return undefined;
  const dates = third ? [third.date, second.date, latest.date] : [second.date, latest.date];
  return { days: daysBetween((third ?? second).date, latest.date) / (dates.length - 1), dates };
}

export const describeCycle = (cycle: PurchaseCycle | undefined): string =>
  cycle ? counted(roundTo(cycle.days, 1), "day") : "";
