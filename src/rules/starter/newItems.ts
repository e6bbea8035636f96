import { type ItemDetails, trackItem } from "../items";
import type { Draft } from "../model/draft";
import { indexByName, nameKey } from "../text/names";
import { ASSUMED_LEVEL, setLevel } from "./levels";

export interface NewItem {
  details: ItemDetails;
  /** Guessed when left out. */
  haveNow?: number;
}

/** Tracks those that are not tracked yet, each of which has a different name. */
export function trackItems(draft: Draft, wanted: readonly NewItem[]) {
  const byName = indexByName(draft.household.items.values());
  return wanted.flatMap(({ details, haveNow }) => {
    const namesake = byName.get(nameKey(details.name));
    if (namesake && !namesake.oneOff) return [];
    const id = trackItem(draft, details, haveNow ?? 0, namesake);
    if (haveNow === undefined) setLevel(draft, id, ASSUMED_LEVEL);
    return { id, stockGuessed: haveNow === undefined };
  });
}
