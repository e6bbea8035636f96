import type { Day, Household, Stock } from "../../model";
import { onceEach } from "../../onceEach";
import { daysBetween, shiftDay } from "../../text/days";
import { outlookAfter } from "../estimate";
import { frequencyOn, lastBoughtDay } from "../habit";
import { daysAtHome, inStartOrder } from "../journal/daysAway";
import type { StockLine } from "../overview";
import { type Rhythm } from "./rhythm";

const GROUPS = ["neededNow", "later", "boughtToday", "notBoughtLately"] as const;

export interface LowLine extends StockLine {
  group: (typeof GROUPS)[number];
}

/** How long a count stays fresh, and how long an item may be out before it is doubted. */
const LATELY_DAYS = 14;

/** The day of a recent count that no purchase has followed. */
export function freshCountDay(stock: Stock, today: Day): Day | undefined {
  const day = stock.lastCountDate;
  const fresh =
    day && day >= (lastBoughtDay(stock) ?? "") && daysBetween(day, today) <= LATELY_DAYS;
  return fresh ? day : undefined;
}

/** Low lines in the order of the low list. Among equals they keep the order that they came in. */
export function inLowOrder(
  lines: readonly StockLine[],
  { shopGap, lastRecorded, lapses }: Rhythm,
  trips: Household["trips"],
  today: Day
): LowLine[] {
  const excused = inStartOrder([...trips.values(), ...lapses]);

  // Of the last so many days, those on which a purchase could have been recorded. Making a date is
  // slow, and many items ran out on the same day.
  const daysToBuyIn = onceEach((days: number) =>
    daysAtHome(shiftDay(today, -days), today, excused)
  );

  function notBoughtLately({ item, stock }: StockLine): boolean {
    // The shopper has seen that it is out, so that is no mere estimate.
    if (stock.baseQuantity === 0 && stock.lastCountDate === stock.baseDate) return false;
    const lasted = Math.floor(outlookAfter(item, stock.baseQuantity, 0).daysLeft);
    const daysOut = Math.min(
      daysBetween(stock.baseDate, today) - lasted,
      daysBetween(lastBoughtDay(stock) ?? stock.baseDate, today)
    );
    return (
      daysBetween(lastRecorded, today) < daysOut &&
      daysToBuyIn(daysOut) > Math.max(LATELY_DAYS, stock.habit?.gap ?? 0)
    );
  }

  function groupOf(line: StockLine): LowLine["group"] {
    if (line.estimate === 0) return notBoughtLately(line) ? "notBoughtLately" : "neededNow";
    if (lastBoughtDay(line.stock) === today) return "boughtToday";
    return Math.floor(line.daysLeft) <= shopGap ? "neededNow" : "later";
  }

  return lines
    .map((line) => {
      const group = groupOf(line);
      return {
        line: { ...line, group },
        rank: GROUPS.indexOf(group),
        seenOut: Number(line.estimate === 0 && freshCountDay(line.stock, today) !== undefined),
        frequency: group === "later" ? 0 : frequencyOn(line.stock, today),
      };
    })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        b.seenOut - a.seenOut ||
        b.frequency - a.frequency ||
        a.line.daysLeft - b.line.daysLeft
    )
    .map(({ line }) => line);
}

export const isNotBoughtLately = (line: LowLine): boolean => line.group === "notBoughtLately";
