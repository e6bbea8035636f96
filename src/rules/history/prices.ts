import { daysBetween } from "../text/days";
import type { Day, Purchase } from "../model";
import { toCents } from "../text/money";

// Every function here takes one item's purchases, newest first.

export type PricedPurchase = Purchase & { unitPrice: number };

const RECENT_DAYS = 180;
const USUAL_OF_LAST = 5;

const isPriced = (purchase: Purchase): purchase is PricedPurchase =>
  purchase.unitPrice !== undefined;

export const lastPriced = (purchases: readonly Purchase[]) => purchases.find(isPriced);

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
export function usualQuantity(purchases: readonly Purchase[]): number | undefined {
  const recent = purchases.slice(0, USUAL_OF_LAST).map((purchase) => purchase.quantity);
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
