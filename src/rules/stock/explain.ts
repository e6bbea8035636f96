import { daysElapsed, outlookOn, runOutDay } from "./estimate";
import type { Day, Item, Stock } from "../model";
import {
  counted,
  describeAmount,
  describeFullRate,
  oneDecimal,
  shortDay,
  whenPhrase,
} from "../text/wording";

/** The estimate's working, in words that the shopper can check against the cupboard. */
export function explainEstimate(item: Item, stock: Stock, today: Day): string {
  const days = daysElapsed(stock, today);
  const base = describeAmount(stock.baseQuantity, item.unitLabel);
  const rate = describeFullRate(item);
  const left = oneDecimal(outlookOn(item, stock, today).estimate);
  return days === 0
    ? `${base} ${whenPhrase(stock.baseDate, today)}, used at ${rate}.`
    : `${base} on ${shortDay(stock.baseDate, today)}, less ${counted(days, "day")} at ${rate}, leaves ${left}.`;
}

export function explainRunOut(item: Item, stock: Stock, today: Day): string {
  const day = runOutDay(item, stock);
  if (day === undefined) return "Lasts over 10 years.";
  if (stock.baseQuantity === 0) return "Out of stock.";
  return `${outlookOn(item, stock, today).estimate === 0 ? "Ran" : "Runs"} out ${whenPhrase(day, today)}.`;
}
