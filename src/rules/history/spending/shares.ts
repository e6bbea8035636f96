import { groupedBy } from "../../groups";
import type { Household, Purchase } from "../../model";
import { onceEach } from "../../onceEach";
import { addToTally, emptyTally, lineCents, type Tally } from "../../text/money";
import { nameKey } from "../../text/names";
import type { Work } from "../../work";
import { type Catalogue, categoryName, type HistoryFilter } from "../filter";
import { purchasesIn } from "../periods";
import { scan } from "../scan";
import { shopDirectory, type ShopMention } from "../shopDirectory";
import { addTally, type DaySums, sumOf } from "./runningSums";
import type { Spending } from "./spending";

export type Division = "category" | "shop" | "item";

/** One part of what was spent. */
export interface Share extends Tally {
  id: string;
  name: string;
  /** Finds its entries. */
  filter: HistoryFilter;
  deleted?: boolean;
}

const blankShare = (id: string, name: string, filter: HistoryFilter): Share => ({
  id,
  name,
  filter,
  ...emptyTally(),
});

const largestFirst = (a: Tally, b: Tally) => b.cents - a.cents || b.count - a.count;

/** By each item's present category, however it is capitalised. */
function* sharesByCategory(days: readonly DaySums[]): Work<Share[]> {
  const keyOf = onceEach(nameKey);
  const shares = new Map<string, Share>();
  yield* scan(days, ({ categories }) =>
    categories.forEach((sum, category) => {
      const id = keyOf(category);
      let share = shares.get(id);
      if (!share) shares.set(id, (share = blankShare(id, categoryName(category), { category })));
      addTally(share, sum);
    })
  );
  return [...shares.values()].sort(largestFirst);
}

/** Every shop that those days mention, deleted or not, with the names it was recorded under. */
export function sharesByShop(days: readonly DaySums[], shops: Household["shops"]) {
  const { keyOf, nameOf, isDeleted } = shopDirectory(shops);
  const sums = days.flatMap((day) => [...day.shops.values()]);
  return [...groupedBy(sums, keyOf)]
    .map(([id, own]): Share & { recordedAs: string[] } => ({
      id,
      name: nameOf(own[0] as ShopMention),
      deleted: own.some(isDeleted),
      recordedAs: [...new Set(own.flatMap(({ shopName }) => shopName ?? []))],
      filter: { shopKey: id },
      ...sumOf(own),
    }))
    .sort(largestFirst);
}

function* sharesByItem(purchases: readonly Purchase[], items: Household["items"]): Work<Share[]> {
  const shares = new Map<string, Share>();
  yield* scan(purchases, (purchase) => {
    const { itemId } = purchase;
    let share = shares.get(itemId);
    if (!share) {
      const name = items.get(itemId)?.name ?? purchase.itemName;
      shares.set(itemId, (share = blankShare(itemId, name, { itemId })));
    }
    addToTally(share, lineCents(purchase));
  });
  return [...shares.values()].sort(largestFirst);
}

/** A period's spending in parts, the largest first. Only items need its purchases to be read. */
export function* sharesOf(
  by: Division,
  { range, days }: Spending,
  purchases: readonly Purchase[],
  { items, shops }: Catalogue
): Work<Share[]> {
  if (by === "item") return yield* sharesByItem(purchasesIn(purchases, range), items);
  return by === "shop" ? sharesByShop(days, shops) : yield* sharesByCategory(days);
}
