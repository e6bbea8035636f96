import { lastPriced, type PricedPurchase } from "../history/prices";
import { unitOf } from "../history/units";
import type { Day, Item, Purchase } from "../model";
import { formatPrice } from "../text/money";
import { shortDay } from "../text/wording";
import { isBooked, type Line } from "./lines";

/** The latest price from before this line, so that an old entry never gets a later price. */
export function lastPaidBefore(line: Line, item: Item, newestFirst: readonly Purchase[]) {
  if (!isBooked(line)) return lastPriced(newestFirst, item);
  const earlier = newestFirst.slice(newestFirst.indexOf(line) + 1);
  return lastPriced(earlier, { unitLabel: unitOf(line, item) });
}

/** "Last paid $2.50 each at Corner Market on 29 Dec." */
export function describeLastPaid(last: PricedPurchase, currency: string, today: Day): string {
  const where = last.shopName === undefined ? "" : ` at ${last.shopName}`;
  return `Last paid ${formatPrice(last.unitPrice, currency)} each${where} on ${shortDay(last.date, today)}.`;
}
