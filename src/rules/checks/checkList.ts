import { groupedBy } from "../groups";
import { shopDirectory } from "../history/shopDirectory";
import type { CheckOrder, Household, PurchaseCheck, Settings } from "../model";
import { compareNames, nameKey } from "../text/names";
import { inOrderAdded, type CheckLine, lineOrNext } from "./checks";

/** The shop that a line counts under. */
export type ShopOf = (line: CheckLine) => string | undefined;

interface Group<L> {
  name: string;
  lines: L[];
}

const BLANK_GROUP: Record<CheckOrder, string> = { added: "", shop: "No shop", category: "Other" };

export const ownShop: ShopOf = (line) => line.shopId;

/** Beside the low list, a flicked row is looked for at the end. In the shop, it is in its aisle. */
export const checkOrderOf = ({ checkOrder }: Settings, where: "besideLow" | "alone"): CheckOrder =>
  checkOrder ?? (where === "alone" ? "category" : "added");

/** Those that the shopper has placed come first, then the rest by name, then a blank. */
export function inWalkingOrder<T extends { name: string }>(
  groups: Iterable<T>,
  placed: readonly string[] = []
): T[] {
  const ranks = new Map(placed.map((name, at) => [nameKey(name), at]));
  const rankOf = (name: string) =>
    name === "" ? placed.length + 1 : (ranks.get(nameKey(name)) ?? placed.length);
  return [...groups]
    .map((group) => ({ group, rank: rankOf(group.name) }))
    .sort((a, b) => a.rank - b.rank || compareNames(a.group.name, b.group.name))
    .map(({ group }) => group);
}

/** Lines in the order given, gathered under their headings. */
export function inGroups<L extends CheckLine>(
  { items, shops, settings }: Household,
  lines: readonly L[],
  shopOf = ownShop,
  order = checkOrderOf(settings, "alone")
): Group<L>[] {
  function nameOf(line: CheckLine): string {
    if (order === "category") return items.get(line.itemId)?.category ?? "";
    const shopId = order === "shop" ? shopOf(line) : undefined;
    return shopId === undefined ? "" : shopDirectory(shops).nameOf({ shopId });
  }
  // "Dairy" and "dairy" are one group.
  const spellings = groupedBy(new Set(lines.map(nameOf)), nameKey);
  const firstSpelling = new Map(
    [...spellings.values()].flatMap((names) => names.map((name) => [name, names[0]] as const))
  );
  const groups = [...groupedBy(lines, (line) => firstSpelling.get(nameOf(line)) ?? "")];
  return inWalkingOrder(
    groups.map(([name, own]) => ({ name, lines: own })),
    order === "category" ? settings.categoryOrder : []
  ).map((group) => ({ ...group, name: group.name || BLANK_GROUP[order] }));
}

export const orderedChecks = (household: Household): PurchaseCheck[] =>
  inGroups(household, inOrderAdded(household.checks)).flatMap(({ lines }) => lines);

/** Where an item lands when it is flicked from the low list. */
export function placeOnCheck(household: Household, itemId: string, shopOf?: ShopOf) {
  const own = lineOrNext(household, itemId);
  const others = [...household.checks.values()].filter((check) => check !== own);
  const order = checkOrderOf(household.settings, "besideLow");
  let index = -1;
  for (const { name, lines } of inGroups(household, [...others, own], shopOf, order)) {
    index += lines.length;
    if (lines.at(-1) === own) return { index, group: name };
  }
  throw new Error("A line is always in a group.");
}
