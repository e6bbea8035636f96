import type { DayRange, Household, Purchase } from "../model";
import { onceEach } from "../onceEach";
import { nameKey, searchKey } from "../text/names";
import { searchWords } from "../text/search";
import { shopDirectory, type ShopMention } from "./shopDirectory";

export interface HistoryFilter {
  itemId?: string;
  /** As given by the shop directory's `keyOf`. */
  shopKey?: string;
  /** The item's present one. Empty for items that have none. */
  category?: string;
  range?: DayRange;
  text?: string;
}

export type Catalogue = Pick<Household, "items" | "shops">;

type Test = (purchase: Purchase) => boolean;

export const categoryName = (category: string): string => category || "No category";

function textTest(words: readonly string[], { items, shops }: Catalogue): Test {
  // One bit for each word, set when the name holds it.
  const all = words.reduce((bits, _, at) => bits | (1 << at), 0);
  const maskOf = onceEach((name: string = "") => {
    const key = searchKey(name);
    return words.reduce((bits, word, at) => (key.includes(word) ? bits | (1 << at) : bits), 0);
  });
  // An item's entries mostly share a name, and a day's a shop, so an entry needs one look-up.
  const lastOfItem = new Map<string, { name: string; mask: number }>();
  let shop: ShopMention & { mask: number } = { mask: 0 };
  return ({ itemId, itemName, shopId, shopName }) => {
    let item = lastOfItem.get(itemId);
    if (item?.name !== itemName) {
      const now = items.get(itemId);
      item = { name: itemName, mask: maskOf(itemName) | maskOf(now?.name) | maskOf(now?.category) };
      lastOfItem.set(itemId, item);
    }
    if (shop.shopId !== shopId || shop.shopName !== shopName) {
      shop = { shopId, shopName, mask: maskOf(shopName) | maskOf(shops.get(shopId ?? "")?.name) };
    }
    return (item.mask | shop.mask) === all;
  };
}

function categoryTest(category: string, { items }: Catalogue): Test {
  const isIt = onceEach((other: string = "") => nameKey(other) === nameKey(category));
  return ({ itemId }) => isIt(items.get(itemId)?.category);
}

/** Tests for all but the dates, which `purchasesIn` finds without a scan. */
export function filterTest(filter: HistoryFilter, catalogue: Catalogue): Test {
  const { itemId, shopKey, category, text = "" } = filter;
  const { keyOf } = shopDirectory(catalogue.shops);
  const words = searchWords(text);
  const inCategory = category === undefined ? undefined : categoryTest(category, catalogue);
  const hasWords = words.length === 0 ? undefined : textTest(words, catalogue);
  return (purchase) =>
    (itemId === undefined || purchase.itemId === itemId) &&
    (shopKey === undefined || keyOf(purchase) === shopKey) &&
    (!inCategory || inCategory(purchase)) &&
    (!hasWords || hasWords(purchase));
}

/** Whether each shop's purchases of a day are shown all or none, as on a till receipt. */
export const keepsVisitsWhole = ({ itemId, category, text = "" }: HistoryFilter): boolean =>
  itemId === undefined && category === undefined && text.trim() === "";
