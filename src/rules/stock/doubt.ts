import type { Day } from "../model";
import { daysBetween, earlierDay } from "../text/days";
import { daysElapsed, outlookAfter } from "./estimate";
import type { StockLine } from "./overview";

const MOST_DOUBTED = 10;
/** No estimate is doubted for this long after a count. */
const TRUSTED_DAYS = 7;

/** An estimate drifts with each day uncounted, and that matters most near the day it runs out. */
function doubtOf({ item, stock }: StockLine, today: Day): number {
  const lastSeen = stock.lastCountDate ?? earlierDay(item.createdAt.slice(0, 10), stock.baseDate);
  const toRunOut = outlookAfter(item, stock.baseQuantity, 0).daysLeft - daysElapsed(stock, today);
  return daysBetween(lastSeen, today) / (Math.abs(toRunOut) + TRUSTED_DAYS);
}

/** The few lines whose count is likeliest to change what is bought, the likeliest first. */
export const mostInDoubt = (lines: readonly StockLine[], today: Day): StockLine[] =>
  lines
    .map((line) => ({ line, doubt: doubtOf(line, today) }))
    .filter(({ doubt }) => doubt >= 1)
    .sort((a, b) => b.doubt - a.doubt)
    .slice(0, MOST_DOUBTED)
    .map(({ line }) => line);
