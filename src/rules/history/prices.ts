import { daysBetween } from "../text/days";
import { groupedBy } from "../groups";
import type { Day, Household, Purchase } from "../model";
import { formatPrice, toCents } from "../text/money";
import { shortDay } from "../text/wording";
import { NO_SHOP, shopDirectory } from "./shopDirectory";
import { type HasUnit, isInUnitOf } from "./units";

// Every function here takes one item's purchases, newest first.

export type PricedPurchase = Purchase & { unitPrice: number };

const RECENT_DAYS = 180;
const USUAL_OF_LAST = 5;
/** Prices further apart than this say more about the times than about the shops. */
const SAME_TIME_DAYS = 60;

const isPriced = (purchase: Purchase): purchase is PricedPurchase =>
  purchase.unitPrice !== undefined;

/** Given the item, it passes over what was bought in another unit. */
export const lastPriced = (purchases: readonly Purchase[], item?: HasUnit) =>
  purchases.find(
    (purchase): purchase is PricedPurchase => isPriced(purchase) && isInUnitOf(item, purchase)
  );

/** What one unit cost. An entry from elsewhere can have a total and no unit price. */
export const unitPriceOf = ({ unitPrice, total, quantity }: Purchase): number | undefined =>
  unitPrice ?? (total === undefined ? undefined : total / quantity);

/** Those that cost something. A free unit says nothing about what a shop charges. */
export const paidFor = (purchases: readonly Purchase[]): PricedPurchase[] =>
  purchases.flatMap((purchase) => {
    const unitPrice = unitPriceOf(purchase);
    if (!unitPrice) return [];
    return isPriced(purchase) ? purchase : { ...purchase, unitPrice };
  });

export interface CheapestShop {
  /** Each is a shop's latest price, with `shopName` as the shop is called now. */
  best: PricedPurchase;
  next: PricedPurchase;
}

/** None unless two shops that still exist have prices from about the same time, and one is lower. */
export function cheapestShop(
  purchases: readonly Purchase[],
  item: HasUnit,
  shops: Household["shops"]
): CheapestShop | undefined {
  const { keyOf, nameOf, isDeleted } = shopDirectory(shops);
  const paid = paidFor(purchases).filter(
    (price) => keyOf(price) !== NO_SHOP && !isDeleted(price) && isInUnitOf(item, price)
  );
  const [newest] = paid;
  if (!newest) return undefined;
  const byShop = groupedBy(paid, keyOf);
  const [best, ...rivals] = [...byShop.values()]
    .flatMap((prices) => prices.slice(0, 1))
    .filter(({ date }) => daysBetween(date, newest.date) <= SAME_TIME_DAYS)
    .sort((a, b) => a.unitPrice - b.unitPrice);
  const [next] = rivals;
  if (!best || !next) return undefined;

  // An older price must not win just because the others have gone up since.
  const daysOff = ({ date }: Purchase) => Math.abs(daysBetween(date, best.date));
  const atThatTime = (rival: PricedPurchase) =>
    (byShop.get(keyOf(rival)) ?? []).reduce((a, b) => (daysOff(b) < daysOff(a) ? b : a), rival);
  const isDearer = ({ unitPrice }: PricedPurchase) => toCents(unitPrice) > toCents(best.unitPrice);
  if (!rivals.every((rival) => isDearer(rival) && isDearer(atThatTime(rival)))) return undefined;
  return { best: { ...best, shopName: nameOf(best) }, next: { ...next, shopName: nameOf(next) } };
}

/** "Cheapest shop: Depot, $2.00 on 1 Dec. Next: Corner, $3.00 on 5 Jan." */
export function describeCheapestShop({ best, next }: CheapestShop, currency: string, today: Day) {
  const named = ({ shopName, unitPrice, date }: PricedPurchase) =>
    `${shopName}, ${formatPrice(unitPrice, currency)} on ${shortDay(date, today)}`;
  return `Cheapest shop: ${named(best)}. Next: ${named(next)}.`;
}

/** Among equals, the latest. */
const cheapest = (priced: readonly PricedPurchase[]) =>
  priced.reduce<PricedPurchase | undefined>(
    (best, purchase) => (best && best.unitPrice <= purchase.unitPrice ? best : purchase),
    undefined
  );

export function cheapestRecent(purchases: readonly Purchase[], today: Day) {
  const end = purchases.findIndex((purchase) => daysBetween(purchase.date, today) > RECENT_DAYS);
  return cheapest(purchases.slice(0, end < 0 ? undefined : end).filter(isPriced));
}

/** The commonest of the last few quantities; among equals, the latest. */
export function usualQuantity(purchases: readonly Purchase[], item?: HasUnit): number | undefined {
  const recent = purchases
    .slice(0, USUAL_OF_LAST)
    .filter((purchase) => isInUnitOf(item, purchase))
    .map((purchase) => purchase.quantity);
  const times = (quantity: number) => recent.filter((other) => other === quantity).length;
  return [...recent].sort((a, b) => times(b) - times(a))[0];
}

/** Weighted by quantity: what a unit cost on average. */
function averageCents(priced: readonly PricedPurchase[]): number {
  let cents = 0;
  let units = 0;
  for (const { unitPrice, quantity } of priced) {
    cents += toCents(unitPrice) * quantity;
    units += quantity;
  }
  return Math.round(cents / units);
}

export function priceSummary(purchases: readonly Purchase[]) {
  const priced = purchases.filter(isPriced);
  const [last] = priced;
  const lowest = cheapest(priced);
  if (!last || !lowest) return undefined;

  const byShop = new Map<string, PricedPurchase[]>();
  for (const purchase of priced) {
    if (purchase.shopName === undefined) continue;
    const key = purchase.shopId ?? purchase.shopName;
    const bought = byShop.get(key) ?? [];
    bought.push(purchase);
    byShop.set(key, bought);
  }
  const [cheapestShop] = [...byShop.values()]
    .map((bought) => ({ name: bought[0]?.shopName ?? "", cents: averageCents(bought) }))
    .sort((a, b) => a.cents - b.cents);
  return { priced, last, lowest, averageCents: averageCents(priced), cheapestShop };
}
