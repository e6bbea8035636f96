import type { Day, Household } from "../../model";
import { isLow } from "../estimate";
import { frequencyOn } from "../habit";
import type { StockLine } from "../overview";

/** Lines that were never bought come last, in the order that they came in. */
export const mostOftenBoughtFirst = (lines: readonly StockLine[], today: Day): StockLine[] =>
  lines
    .map((line) => ({ line, frequency: frequencyOn(line.stock, today) }))
    .sort((a, b) => b.frequency - a.frequency)
    .map(({ line }) => line);

/** An untracked item must have been bought twice, and since the shopper last turned it down. */
function isUsual({ item, stock: { habit, trackingDeclinedDate = "" } }: StockLine): boolean {
  if (!habit) return false;
  return item.active || (habit.gap !== undefined && habit.date > trackingDeclinedDate);
}

/** Of lines sorted most often bought first, those worth offering. What was bought today goes last. */
export function usuallyBought(
  lines: readonly StockLine[],
  checks: Household["checks"],
  termDays: number,
  today: Day
): StockLine[] {
  const boughtToday = (line: StockLine) => Number(line.stock.habit?.date === today);
  return lines
    .filter((line) => isUsual(line) && !isLow(line.item, line, termDays))
    .filter((line) => !checks.has(line.item.id))
    .sort((a, b) => boughtToday(a) - boughtToday(b));
}
