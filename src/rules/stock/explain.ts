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
import type { Happening } from "./timeline/timeline";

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

/** "Counted", "Bought 2 bags", "Away 4 days, none used" */
export function describeHappening(happening: Happening, item: Item, today: Day): string {
  if ("daysAway" in happening) return `Away ${counted(happening.daysAway, "day")}, none used`;
  const { kind, quantity, boughtOn } = happening.event;
  if (kind === "count") return "Counted";
  if (kind === "purchase") {
    const amount = describeAmount(quantity, item.unitLabel);
    return boughtOn ? `Added ${amount},\nbought ${shortDay(boughtOn, today)}` : `Bought ${amount}`;
  }
  return kind === "rate" && happening.before !== undefined ? "Rate set" : "In stock";
}
