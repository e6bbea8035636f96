import type { Item } from "../model";
import { looseKey } from "../text/similarNames";
import { FOOD } from "./food";
import { SUPPLIES } from "./supplies";
import type { Thing } from "./thing";

/** The starter list, category by category, with the most widely kept first in each. */
export const THINGS: readonly Thing[] = [...FOOD, ...SUPPLIES];

const BY_NAME = new Map(
  THINGS.flatMap((thing) =>
    [thing.name, ...thing.synonyms, ...thing.relatives].map(
      (name) => [looseKey(name), thing] as const
    )
  )
);

/** The thing of this name, singular or plural, or of another of its names. */
export const knownThing = (name: string): Thing | undefined => BY_NAME.get(looseKey(name));

/** The known thing that this is a sort of: rice, for "Basmati rice 1kg" or "Rice, brown". */
function kindOfThing(name: string): Thing | undefined {
  const words = name.replace(/[,(].*|\s\d.*/, "").split(" ");
  for (let from = 0; from < words.length; from += 1) {
    const thing = knownThing(words.slice(from).join(" "));
    if (thing) return thing;
  }
  return undefined;
}

/** The emoji that the shopper chose, or else the one that the name suggests. */
export const emojiOf = ({ name, emoji }: Pick<Item, "name" | "emoji">): string | undefined =>
  emoji ?? kindOfThing(name)?.emoji;
