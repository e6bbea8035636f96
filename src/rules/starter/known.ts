import type { Item } from "../model";
import { nameKey } from "../text/names";
import { FOOD } from "./food";
import { SUPPLIES } from "./supplies";
import type { Thing } from "./thing";

/** The starter list, category by category, with the most widely kept first in each. */
export const THINGS: readonly Thing[] = [...FOOD, ...SUPPLIES];

/** The same for an English noun and its plural, though it need not be a word. */
export const stemKey = (name: string): string =>
  nameKey(name)
    .replace(/-/g, " ")
    .replace(/(?:ies|ie|y)$/, "i")
    .replace(/(o|ch|sh|x)es$|([^s])s$/, "$1$2");

const BY_STEM = new Map(
  THINGS.flatMap((thing) =>
    [thing.name, ...thing.otherNames].map((name) => [stemKey(name), thing] as const)
  )
);

/** The thing of this name, singular or plural, or of another of its names. */
export const knownThing = (name: string): Thing | undefined => BY_STEM.get(stemKey(name));

/** The known thing that this is a sort of: rice, for "Basmati rice 1kg" or "Rice, brown". */
export function kindOfThing(name: string): Thing | undefined {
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
