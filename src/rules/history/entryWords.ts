import type { Purchase } from "../model";
import { formatPrice } from "../text/money";
import { describeAmount } from "../text/wording";
import { unitPriceOf } from "./prices";
import { type HasUnit, isInUnitOf, unitOf } from "./units";

/** "2 bags, no price", "2 × $6.40", or "2 bags × $6.40" once the item has another unit. */
export function describeEntryAmount(entry: Purchase, item: HasUnit | undefined, currency: string) {
  const { quantity } = entry;
  const amount = describeAmount(quantity, unitOf(entry, item));
  const price = unitPriceOf(entry);
  if (price === undefined) return `${amount}, no price`;
  return `${isInUnitOf(item, entry) ? quantity : amount} × ${formatPrice(price, currency)}`;
}
