import type { Day, Habit } from "../model";
import { daysBetween, laterDay } from "../text/days";

const HALF_LIFE_DAYS = 84;

const faded = (weight: number, from: Day, to: Day) =>
  weight * 0.5 ** (daysBetween(from, to) / HALF_LIFE_DAYS);

/** The habit once the item has been bought on this day. */
export function habitAfter(habit: Habit | undefined, boughtOn: Day): Habit {
  if (!habit) return { date: boughtOn, weight: 1 };
  if (habit.date === boughtOn) return habit;
  const date = laterDay(habit.date, boughtOn);
  return { date, weight: faded(habit.weight, habit.date, date) + faded(1, boughtOn, date) };
}
