import { daysBetween, shiftDay } from "../text/days";
import type { Consumption, Day, Item, StockLevel } from "../model";

export interface Outlook {
  estimate: number;
  /** Not rounded down: the low test needs the fraction. */
  daysLeft: number;
}

export type Urgency = "out" | "today" | "soon" | "fine";

/** Beyond this a run-out date means nothing. */
export const HORIZON_DAYS = 3650;

/** Removes float error, so that a value which is exactly on a boundary stays on it. */
export const withoutFloatError = (value: number): number => Math.round(value * 1e6) / 1e6;

/** Units used in a day. */
export function dailyRate({ consumptionMode, consumptionValue, usesPerUnit }: Consumption): number {
  return consumptionMode === "daysPerUnit" ? 1 / consumptionValue : consumptionValue / usesPerUnit;
}

export const daysElapsed = (stock: StockLevel, today: Day): number =>
  Math.max(0, daysBetween(stock.baseDate, today));

export function leftAfter(quantity: number, rate: number, days: number): number {
  if (days <= 0 || rate === 0) return quantity;
  const left = quantity - rate * days;
  // What subtraction leaves of a used-up stock is float error.
  return withoutFloatError(left / rate) > 0 ? left : 0;
}

export function outlookAfter(item: Consumption, quantity: number, days: number): Outlook {
  const rate = dailyRate(item);
  const estimate = leftAfter(quantity, rate, days);
  return { estimate, daysLeft: rate === 0 ? Infinity : withoutFloatError(estimate / rate) };
}

export const outlookOn = (item: Consumption, stock: StockLevel, today: Day): Outlook =>
  outlookAfter(item, stock.baseQuantity, daysElapsed(stock, today));

export const isLow = (item: Item, { daysLeft }: Outlook, termDays: number): boolean =>
  item.active && daysLeft <= termDays;

export function urgencyOf({ estimate, daysLeft }: Outlook, termDays: number): Urgency {
  if (estimate === 0) return "out";
  if (daysLeft < 1) return "today";
  return daysLeft <= termDays ? "soon" : "fine";
}

/** The day on which the stock reaches zero, past or future. None beyond the horizon. */
export function runOutDay(item: Consumption, stock: StockLevel): Day | undefined {
  const { daysLeft } = outlookAfter(item, stock.baseQuantity, 0);
  return daysLeft > HORIZON_DAYS ? undefined : shiftDay(stock.baseDate, Math.floor(daysLeft));
}
