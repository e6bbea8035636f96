import { lastPriced, type PricedPurchase } from "../history/prices";
import { unitOf } from "../history/units";
import type { Day, Item, Purchase } from "../model";
import { formatPrice } from "../text/money";
import { shortDay } from "../text/wording";
import { isBooked, type Line } from "./lines";

/** Any further back, a shop's own price says less than a newer one from elsewhere. */
const RECENT_PURCHASES = 10;

/** What this shop last charged, or else the latest price from anywhere. */
export function lastPaidAt(
  shopId: string | undefined,
  newestFirst: readonly Purchase[],
  item: Pick<Item, "unitLabel"> | undefined
) {
  const here = newestFirst
    .slice(0, RECENT_PURCHASES)
    .filter((purchase) => shopId !== undefined && purchase.shopId === shopId);
  return lastPriced(here, item) ?? lastPriced(newestFirst, item);
}

/** The latest price from before this line, so that an old entry never gets a later price. */
export function lastPaidBefore(line: Line, item: Item, newestFirst: readonly Purchase[]) {
  if (!isBooked(line)) return lastPaidAt(line.shopId, newestFirst, item);
  const earlier = newestFirst.slice(newestFirst.indexOf(line) + 1);
  return lastPaidAt(line.shopId, earlier, { unitLabel: unitOf(line, item) });
}

/** "Last paid $2.50 each at Corner Market on 29 Dec." */
export function describeLastPaid(last: PricedPurchase, currency: string, today: Day): string {
  const where = last.shopName === undefined ? "" : ` at ${last.shopName}`;
  return `Last paid ${formatPrice(last.unitPrice, currency)} each${where} on ${shortDay(last.date, today)}.`;
}
