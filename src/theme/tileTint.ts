import type { ColorName } from "./colors";

const USUAL = new Map<string, ColorName>([
  ["fridge", "tileBlue"],
  ["pantry", "tileYellow"],
  ["fruit and veg", "tileGreen"],
  ["meat and fish", "tileRose"],
  ["freezer", "tileCyan"],
  ["snacks and drinks", "tileOrange"],
  ["household", "tileViolet"],
  ["bathroom", "tilePink"],
]);
const TINTS = [...USUAL.values()];

/** The same lower-case category always gets the same tint, on any phone. */
export function tileTintOf(category: string): ColorName {
  const sum = [...category].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return USUAL.get(category) ?? TINTS[sum % TINTS.length] ?? "tileBlue";
}
