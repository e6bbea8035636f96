import { type ItemDetails } from "../items";
import { detailsFromName, inAnotherUnit } from "../starter/guess";
import { looseKey } from "../text/similarNames";
import { changesTo } from "./plan";

/** What the file says of an item, and a guess for the rest where the name is known. */
export function newItemDetails(
  name: string,
  given: Partial<ItemDetails>,
  people: number | undefined
): ItemDetails {
  const guess = detailsFromName(name, people);
  const unitLabel = given.unitLabel ?? (given.consumptionValue ? "" : guess.unitLabel);
  const sameUnit = looseKey(unitLabel) === looseKey(guess.unitLabel);
  const guessed = sameUnit ? { ...guess, unitLabel } : inAnotherUnit(guess, unitLabel);
  return { ...guessed, ...changesTo(guessed, given) };
}
