import type { Day, Habit, Stock } from "../model";
import { daysBetween, laterDay } from "../text/days";
import { withoutFloatError } from "./estimate";

export const HALF_LIFE_DAYS = 84;

/** How much of its weight a fact keeps at this age. */
export const fadeAfter = (days: number): number => 0.5 ** (Math.max(0, days) / HALF_LIFE_DAYS);

/** The habit once the item has been bought on this day. */
export function habitAfter(habit: Habit | undefined, boughtOn: Day): Habit {
  if (!habit) return { date: boughtOn, weight: 1 };
  const days = daysBetween(habit.date, boughtOn);
  if (days === 0) return habit;
  if (days < 0) return { ...habit, weight: withoutFloatError(habit.weight + fadeAfter(-days)) };
  const weight = habit.weight * fadeAfter(days) + 1;
  const { gap = days } = habit;
  return {
    date: boughtOn,
    weight: withoutFloatError(weight),
    // Each earlier purchase opened one gap, so the old weight is also that of the gaps.
    gap: withoutFloatError(gap + (days - gap) / Math.max(1, habit.weight)),
  };
}

/** How often the item has been bought lately. It only compares items with each other. */
export const frequencyOn = ({ habit }: Stock, today: Day): number =>
  habit ? habit.weight * fadeAfter(daysBetween(habit.date, today)) : 0;

/** Imported history is in the habit alone, and a backup without history has only the date. */
export function lastBoughtDay({ habit, lastPurchaseDate }: Stock): Day | undefined {
  return habit ? laterDay(habit.date, lastPurchaseDate ?? "") : lastPurchaseDate;
}
