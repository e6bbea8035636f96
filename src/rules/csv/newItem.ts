import { type ItemDetails, STARTER_DETAILS } from "../items";
import { guessedDetails } from "../starter/guess";
import { looseKey } from "../text/similarNames";
import { changesTo } from "./plan";

/** What the file says of an item, and a guess for the rest where the name is known. */
export function newItemDetails(
  name: string,
  given: Partial<ItemDetails>,
  people: number | undefined
): ItemDetails {
  const guess = guessedDetails(name, people) ?? { ...STARTER_DETAILS, name };
  // A rate and its unit go together: an egg lasts a day, and a box of them does not.
  const unitLabel = given.unitLabel ?? (given.consumptionValue ? "" : guess.unitLabel);
  const consumptionValue =
    looseKey(unitLabel) === looseKey(guess.unitLabel)
      ? guess.consumptionValue
      : Math.max(guess.consumptionValue, STARTER_DETAILS.consumptionValue);
  const guessed = { ...guess, unitLabel, consumptionValue };
  return { ...guessed, ...changesTo(guessed, given) };
}
