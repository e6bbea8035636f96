import type { Day, Stock } from "../../model";
import { daysBetween } from "../../text/days";
import { shortDay, whenPhrase } from "../../text/wording";
import { lastBoughtDay } from "../habit";
import { freshCountDay } from "./lowOrder";

/** Two purchases weigh less than this, however close together. */
const HABIT_WEIGHT = 2;
/** A habit is no longer spoken of once this many of its gaps have passed. */
const MISSED_GAPS = 3;

function describeGap(days: number): string {
  const [weeks, months] = [Math.round(days / 7), Math.round(days / 30)];
  if (days < 1.5) return "daily";
  if (days < 5.5) return `every ${Math.round(days)} days`;
  if (weeks < 4) return weeks === 1 ? "weekly" : `every ${weeks} weeks`;
  return months === 1 ? "monthly" : `every ${months} months`;
}

/** What an item's place rests on: "counted on Monday", "bought weekly" or "bought 23 Dec". */
export function describeReason(stock: Stock, today: Day): string | undefined {
  const [counted, bought] = [freshCountDay(stock, today), lastBoughtDay(stock)];
  if (counted) return `counted ${whenPhrase(counted, today)}`;
  if (!bought) return stock.lastCountDate && `counted ${shortDay(stock.lastCountDate, today)}`;
  const since = daysBetween(bought, today);
  if (since === 0) return "bought today";
  const { weight = 0, gap = 0 } = stock.habit ?? {};
  const habitual = weight >= HABIT_WEIGHT && since <= MISSED_GAPS * gap;
  return `bought ${habitual ? describeGap(gap) : shortDay(bought, today)}`;
}
