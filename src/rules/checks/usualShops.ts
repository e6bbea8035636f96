import { USUAL_OF_LAST } from "../history/prices";
import { shopDirectory } from "../history/shopDirectory";
import { isInUnitOf } from "../history/units";
import { commonest } from "../lists";
import type { Day, Household, Purchase } from "../model";
import { shiftDay } from "../text/days";
import type { CheckLine } from "./checks";

// Purchases are given newest first.

const RECENT_DAYS = 60;
const SHOPS_OFFERED = 8;

/** The commonest shop of an item's last few purchases; among equals, the latest. */
function usualShopId(purchases: readonly Purchase[], shops: Household["shops"]) {
  const recent = purchases.slice(0, USUAL_OF_LAST).map(shopDirectory(shops).keyOf);
  return commonest(recent.filter((id) => shops.has(id)));
}

/** Until a line is ticked, the location says only where it was listed, so habit outranks it. */
export function shopOfLine(
  line: CheckLine,
  purchases: readonly Purchase[],
  shops: Household["shops"]
) {
  if (!line.planned || line.shopChosen) return line.shopId;
  return usualShopId(purchases, shops) ?? line.shopId;
}

/** What was bought in one shop on one day. */
export interface RecentShop {
  key: string;
  date: Day;
  shopName: string;
  lines: { itemId: string; name: string; quantity: number }[];
}

/** The largest of the latest shops, newest first. What was bought just once is left out. */
export function recentShops(
  purchases: readonly Purchase[],
  { items, shops }: Pick<Household, "items" | "shops">
): RecentShop[] {
  const { keyOf, nameOf } = shopDirectory(shops);
  const since = purchases[0] ? shiftDay(purchases[0].date, -RECENT_DAYS) : "";
  const found = new Map<string, Omit<RecentShop, "lines"> & { bought: Map<string, number> }>();
  for (const purchase of purchases) {
    const { date, itemId, quantity } = purchase;
    if (date < since) break;
    const item = items.get(itemId);
    if (!item || item.oneOff) continue;
    const key = `${date} ${keyOf(purchase)}`;
    const shop = found.get(key) ?? { key, date, shopName: nameOf(purchase), bought: new Map() };
    const units = isInUnitOf(item, purchase) ? quantity : 1;
    shop.bought.set(itemId, (shop.bought.get(itemId) ?? 0) + units);
    found.set(key, shop);
  }
  const all = [...found.values()];
  const largest = [...all].sort((a, b) => b.bought.size - a.bought.size).slice(0, SHOPS_OFFERED);
  return all
    .filter((shop) => largest.includes(shop))
    .map(({ bought, ...shop }) => ({
      ...shop,
      lines: [...bought]
        .reverse()
        .map(([itemId, quantity]) => ({ itemId, name: items.get(itemId)?.name ?? "", quantity })),
    }));
}
