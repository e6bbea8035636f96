import type { Purchase } from "../model";
import { formatPrice } from "../text/money";
import { describeAmount } from "../text/wording";
import { unitPriceOf } from "./prices";
import { type HasUnit, isInUnitOf, unitOf } from "./units";

/** "2 × $6.40", or "2 bags × $6.40" once the item is counted in something else. */
export function describeEntryAmount(entry: Purchase, item: HasUnit | undefined, currency: string) {
  const { quantity } = entry;
  const amount = isInUnitOf(item, entry) ? quantity : describeAmount(quantity, unitOf(entry, item));
  const price = unitPriceOf(entry);
  return `${amount} × ${price === undefined ? "no price" : formatPrice(price, currency)}`;
}
