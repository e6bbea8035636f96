import type { PricedPurchase } from "../history/prices";
import type { Day } from "../model";
import { formatPrice } from "../text/money";
import { shortDay } from "../text/wording";

/** "Last paid $2.50 each at Corner Market on 29 Dec." */
export function describeLastPaid(last: PricedPurchase, currency: string, today: Day): string {
  const where = last.shopName === undefined ? "" : ` at ${last.shopName}`;
  return `Last paid ${formatPrice(last.unitPrice, currency)} each${where} on ${shortDay(last.date, today)}.`;
}
