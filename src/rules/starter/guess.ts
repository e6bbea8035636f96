import { type ItemDetails, STARTER_DETAILS } from "../items";
import { knownThing } from "./known";
import type { Thing } from "./thing";

export const USUAL_PEOPLE = 2;

/** Days a unit, for the rates that people say: so many a day, so many a week, or one in so long. */
const SAYABLE_DAYS = [
  ...[6, 5, 4, 3, 2, 1].map((aDay) => 1 / aDay),
  ...[18, 12, 10, 8, 6, 5, 4, 3, 2].map((aWeek) => 7 / aWeek),
  ...[5, 7, 10, 14, 21, 30, 42, 60, 90, 120, 180, 240, 365],
];

/** A guess is no more exact than this, and should not look it. */
function nearestSayable(days: number): number {
  const error = (said: number) => Math.abs(Math.log(said / days));
  return SAYABLE_DAYS.reduce((best, said) => (error(said) < error(best) ? said : best));
}

export function detailsOf(thing: Thing, people = USUAL_PEOPLE): ItemDetails {
  const { name, category, unitLabel, daysForTwo, growth } = thing;
  return {
    ...STARTER_DETAILS,
    name,
    category,
    unitLabel,
    perishable: thing.perishable || undefined,
    consumptionValue: nearestSayable(daysForTwo * (2 / people) ** growth),
  };
}

/** For a name that the starter list knows. No emoji is stored, since the name gives it. */
export function guessedDetails(name: string, people?: number): ItemDetails | undefined {
  const thing = knownThing(name);
  return thing && { ...detailsOf(thing, people), name };
}

/** An item of which only the name is known. */
export const detailsFromName = (name: string, people: number | undefined): ItemDetails => ({
  ...(guessedDetails(name, people) ?? STARTER_DETAILS),
  name: name.trim(),
});

/** A guessed rate goes with its unit: an egg lasts a day, and a box of them lasts longer. */
export const inAnotherUnit = (guess: ItemDetails, unitLabel: string): ItemDetails => ({
  ...guess,
  unitLabel,
  consumptionValue: Math.max(guess.consumptionValue, STARTER_DETAILS.consumptionValue),
});
