import type { Item } from "../model";
import { searchKey } from "../text/names";
import { looseKey } from "../text/similarNames";
import { THINGS } from "./known";
import type { Thing } from "./thing";

/** The starter list without what the household tracks, under any name for the same thing. */
export function untrackedThings(tracked: readonly Item[]): Thing[] {
  const keys = new Set(tracked.map(({ name }) => looseKey(name)));
  return THINGS.filter(
    ({ name, synonyms }) => ![name, ...synonyms].some((known) => keys.has(looseKey(known)))
  );
}

/** "Diapers" finds Nappies, and "cheddar" Cheese. */
export function searchThings(things: readonly Thing[], query: string): Thing[] {
  const wanted = searchKey(query);
  return things.filter(({ name, synonyms, relatives }) =>
    [name, ...synonyms, ...relatives].some((known) => searchKey(known).includes(wanted))
  );
}
