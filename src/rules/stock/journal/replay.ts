import type { Day, DayRange, Stock, StockEvent } from "../../model";
import { earlierDay, laterDay } from "../../text/days";
import { leftAfter } from "../estimate";
import { habitAfter } from "../habit";
import { daysAtHome } from "./daysAway";

/** One item's events, oldest first. */
export type Journal = readonly StockEvent[];

/** The part of a stock record that follows from the journal. */
export type Standing = Pick<
  Stock,
  "baseQuantity" | "baseDate" | "lastPurchaseDate" | "lastCountDate" | "habit"
>;

export const boughtOnOf = (event: StockEvent): Day => event.boughtOn ?? event.date;

/** True of an event that sets the stock, whatever came before it. */
export const overrides = ({ kind, inBase }: StockEvent): boolean =>
  !inBase && (kind === "count" || kind === "opening");

const latest = (a: Day | undefined, b: Day | undefined) => (a && b ? laterDay(a, b) : (a ?? b));

export function afterEvent(
  before: Standing,
  event: StockEvent,
  away: readonly DayRange[]
): Standing {
  let { baseQuantity, baseDate, lastPurchaseDate, lastCountDate, habit } = before;
  const { kind, date, quantity, inBase } = event;
  if (kind === "count") lastCountDate = latest(lastCountDate, date);
  if (kind === "purchase") {
    habit = habitAfter(habit, boughtOnOf(event));
    if (!inBase) lastPurchaseDate = latest(lastPurchaseDate, boughtOnOf(event));
  }
  if (kind === "opening") {
    habit = event.habit ?? habit;
    lastCountDate = latest(lastCountDate, event.lastCountDate);
    lastPurchaseDate = latest(lastPurchaseDate, event.lastPurchaseDate);
  }
  if (!inBase) {
    const left = overrides(event)
      ? 0
      : leftAfter(baseQuantity, event.rate, daysAtHome(baseDate, date, away));
    baseQuantity = left + quantity;
    baseDate = date;
  }
  return { baseQuantity, baseDate, lastPurchaseDate, lastCountDate, habit };
}

/**
 * Moves the base to the latest day away that has passed, so that the estimate's plain formula
 * charges none of them. A stock that ran out before them stays as it is.
 */
export function pastDaysAway<T extends Standing>(
  before: T,
  rate: number,
  away: readonly DayRange[],
  today: Day
): T {
  let standing = before;
  for (const { from, to } of away) {
    const baseDate = earlierDay(to, today);
    if (baseDate < from || baseDate <= standing.baseDate) continue;
    const baseQuantity = leftAfter(
      standing.baseQuantity,
      rate,
      daysAtHome(standing.baseDate, baseDate, away)
    );
    if (baseQuantity > 0) standing = { ...standing, baseQuantity, baseDate };
  }
  return standing;
}

/** The standing just after the last event. */
export function replay(journal: Journal, away: readonly DayRange[]): Standing | undefined {
  if (!journal[0]) return undefined;
  let standing: Standing = { baseQuantity: 0, baseDate: journal[0].date };
  for (const event of journal) standing = afterEvent(standing, event, away);
  return standing;
}
