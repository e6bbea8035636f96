import type { Day, DayRange, Purchase } from "../model";
import { onceEach } from "../onceEach";
import { daysBetween, earlierDay, laterDay, shiftDay } from "../text/days";
import { toCents } from "../text/money";
import { roundTo } from "../text/wording";
import type { Work } from "../work";
import type { Catalogue } from "./filter";
import { purchasesIn } from "./periods";
import { type DatedPrice, unitPriceOf } from "./prices";
import { scan } from "./scan";
import { NO_SHOP, shopDirectory } from "./shopDirectory";
import { unitKey, unitOf } from "./units";

const HALF_A_YEAR = 183;
const FEWEST_DAYS_APART = 28;
const FEWEST_BASKET_ITEMS = 3;
/** A price that has moved by more is likelier a slip, or another size of pack. */
const LARGEST_BELIEVED_FACTOR = 3;

/** One item's first and last price at one shop, in one unit. */
export interface PriceChange {
  id: string;
  itemId: string;
  shopName: string;
  first: DatedPrice;
  last: DatedPrice;
  /** How many were bought there in the half year. */
  units: number;
}

interface Basket {
  /** 0.041 for a rise of 4.1%. */
  rise: number;
  itemCount: number;
  range: DayRange;
}

export const riseOf = ({ first, last }: PriceChange): number =>
  last.unitPrice / first.unitPrice - 1;

const daysApart = ({ first, last }: PriceChange) => daysBetween(first.date, last.date);

/** What the change means to the household in money. */
const weightOf = ({ first, last, units }: PriceChange) =>
  Math.abs(last.unitPrice - first.unitPrice) * units;

const rangeOf = (pairs: readonly PriceChange[]): DayRange => ({
  from: pairs.map(({ first }) => first.date).reduce(earlierDay),
  to: pairs.map(({ last }) => last.date).reduce(laterDay),
});

/** What the household's own quantities cost at the last prices, against the first. */
function basketOf(pairs: readonly PriceChange[]): Basket | undefined {
  const longest = pairs.reduce((most, pair) => Math.max(most, daysApart(pair)), 0);
  const counted = pairs.filter((pair) => {
    const factor = riseOf(pair) + 1;
    // A price watched for a short while has had little time to move, and would water the rest down.
    return (
      daysApart(pair) >= longest / 2 && Math.max(factor, 1 / factor) <= LARGEST_BELIEVED_FACTOR
    );
  });
  const itemCount = new Set(counted.map(({ itemId }) => itemId)).size;
  if (itemCount < FEWEST_BASKET_ITEMS) return undefined;
  const costAt = (end: "first" | "last") =>
    counted.reduce((sum, pair) => sum + pair[end].unitPrice * pair.units, 0);
  return { rise: costAt("last") / costAt("first") - 1, itemCount, range: rangeOf(counted) };
}

/** What got dearer or cheaper in the half year up to `day`, from all purchases newest first. */
export function* priceChanges(
  purchases: readonly Purchase[],
  day: Day,
  { items, shops }: Catalogue
): Work<{ changes: PriceChange[]; basket?: Basket }> {
  // The totals above the prices are painted first.
  yield 0;
  const { keyOf, nameOf } = shopDirectory(shops);
  const keyOfUnit = onceEach(unitKey);
  const pairs = new Map<string, PriceChange>();
  yield* scan(purchasesIn(purchases, { from: shiftDay(day, -HALF_A_YEAR), to: day }), (bought) => {
    const { itemId, date, quantity } = bought;
    const unitPrice = unitPriceOf(bought);
    if (!unitPrice || keyOf(bought) === NO_SHOP) return;
    const id = `${itemId}\n${keyOf(bought)}\n${keyOfUnit(unitOf(bought, items.get(itemId)))}`;
    const first = { date, unitPrice };
    const pair = pairs.get(id);
    if (pair) Object.assign(pair, { first, units: pair.units + quantity });
    else
      pairs.set(id, { id, itemId, shopName: nameOf(bought), first, last: first, units: quantity });
  });

  const compared: PriceChange[] = [];
  const moved: { change: PriceChange; weight: number }[] = [];
  yield* scan([...pairs.values()], (change) => {
    if (daysApart(change) < FEWEST_DAYS_APART) return;
    compared.push(change);
    if (toCents(change.first.unitPrice) === toCents(change.last.unitPrice)) return;
    moved.push({ change, weight: weightOf(change) });
  });
  const changes = moved.sort((a, b) => b.weight - a.weight).map(({ change }) => change);
  return { changes, basket: basketOf(compared) };
}

/** "up 15%", "down 4.1%", "unchanged" */
export function describeRise(rise: number): string {
  const size = Math.abs(rise) * 100;
  const shown = roundTo(size, size < 10 ? 1 : 0);
  return shown === 0 ? "unchanged" : `${rise > 0 ? "up" : "down"} ${shown}%`;
}
