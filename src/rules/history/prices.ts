import { commonest } from "../lists";
import { daysBetween, shiftDay } from "../text/days";
import { groupedBy } from "../groups";
import type { Day, Household, Purchase } from "../model";
import { formatPrice, tallyOf, toCents } from "../text/money";
import { shortDay } from "../text/wording";
import { NO_SHOP, shopDirectory } from "./shopDirectory";
import { type HasUnit, isInUnitOf, isSameUnit, unitOf } from "./units";

// Every function here takes one item's purchases, newest first.

export type PricedPurchase = Purchase & { unitPrice: number };
export type DatedPrice = Pick<PricedPurchase, "date" | "unitPrice">;

/** What is "usual" for an item is read from this many of its purchases. */
export const USUAL_OF_LAST = 5;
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
const paidFor = (purchases: readonly Purchase[]): PricedPurchase[] =>
  purchases.flatMap((purchase) => {
    const unitPrice = unitPriceOf(purchase);
    if (!unitPrice) return [];
    return isPriced(purchase) ? purchase : { ...purchase, unitPrice };
  });

interface CheapestShop {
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
  const comparable = (among: readonly Purchase[]) =>
    paidFor(among).filter(
      (price) => keyOf(price) !== NO_SHOP && !isDeleted(price) && isInUnitOf(item, price)
    );
  const newest = purchases.find((purchase) => comparable([purchase]).length > 0);
  if (!newest) return undefined;
  // The best can be that long before the newest, and a rival's nearest price that long before it.
  const since = shiftDay(newest.date, -2 * SAME_TIME_DAYS);
  const paid = comparable(purchases.filter(({ date }) => date >= since));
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

/** "$2.00 on 1 Dec" */
export const describeDatedPrice = ({ unitPrice, date }: DatedPrice, currency: string, today: Day) =>
  `${formatPrice(unitPrice, currency)} on ${shortDay(date, today)}`;

/** "Cheapest shop: Depot, $2.00 on 1 Dec. Next: Corner, $3.00 on 5 Jan." */
export function describeCheapestShop({ best, next }: CheapestShop, currency: string, today: Day) {
  const named = (price: PricedPurchase) =>
    `${price.shopName}, ${describeDatedPrice(price, currency, today)}`;
  return `Cheapest shop: ${named(best)}. Next: ${named(next)}.`;
}

/** The commonest of the last few quantities; among equals, the latest. */
export function usualQuantity(purchases: readonly Purchase[], item?: HasUnit): number | undefined {
  const recent = purchases
    .slice(0, USUAL_OF_LAST)
    .filter((purchase) => isInUnitOf(item, purchase))
    .map((purchase) => purchase.quantity);
  return commonest(recent);
}

/** What the item has cost, in the unit that it was last paid for in. */
export function priceSummary(purchases: readonly Purchase[], item: HasUnit) {
  const everyPrice = paidFor(purchases);
  const [last] = everyPrice;
  if (!last) return undefined;
  const unit = unitOf(last, item);
  const paid = everyPrice.filter((price) => isSameUnit(unitOf(price, item), unit));
  const units = paid.reduce((sum, { quantity }) => sum + quantity, 0);
  return {
    unit,
    paid,
    range: { from: (paid.at(-1) ?? last).date, to: last.date },
    inOtherUnits: everyPrice.length - paid.length,
    last,
    /** Among equals, the latest. */
    lowest: paid.reduce((best, price) => (price.unitPrice < best.unitPrice ? price : best)),
    averageCents: Math.round(tallyOf(paid).cents / units),
  };
}
