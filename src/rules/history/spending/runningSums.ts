import type { Day, DayRange, Purchase } from "../../model";
import { type Month, monthOf } from "../../text/days";
import { emptyTally, lineCents, type Tally } from "../../text/money";
import type { ShopMention } from "../shopDirectory";

export interface DaySums extends Tally {
  date: Day;
  /** One for each shop and each name that it was recorded under. */
  shops: Map<string, ShopMention & Tally>;
  categories: Map<string, Tally>;
}

export function addTally(sum: Tally, { count, cents, unpriced }: Tally): Tally {
  sum.count += count;
  sum.cents += cents;
  sum.unpriced += unpriced;
  return sum;
}

export const sumOf = (tallies: Iterable<Tally>): Tally =>
  [...tallies].reduce(addTally, emptyTally());

/** A sum that is left with no purchases goes. */
function adjust<T extends Tally>(sums: Map<string, T>, key: string, by: Tally, blank: () => T): T {
  let sum = sums.get(key);
  if (!sum) sums.set(key, (sum = blank()));
  if (addTally(sum, by).count === 0) sums.delete(key);
  return sum;
}

/** Spending for each day, kept up as purchases come and go, so that no total needs a scan. */
export class RunningSums {
  private readonly months = new Map<Month, Map<Day, DaySums>>();

  /** With a `count` of -1 it takes the purchase out again. */
  add(purchase: Purchase, category: string, count: 1 | -1): void {
    const { date, shopId, shopName } = purchase;
    const cents = lineCents(purchase);
    const by = { count, cents: (cents ?? 0) * count, unpriced: cents === undefined ? count : 0 };
    let days = this.months.get(monthOf(date));
    if (!days) this.months.set(monthOf(date), (days = new Map()));
    const day = adjust(days, date, by, () => ({
      date,
      shops: new Map(),
      categories: new Map(),
      ...emptyTally(),
    }));
    const mention = `${shopId ?? ""}\n${shopName ?? ""}`;
    adjust(day.shops, mention, by, () => ({ shopId, shopName, ...emptyTally() }));
    adjust(day.categories, category, by, emptyTally);
  }

  ofMonth(month: Month): Tally {
    return sumOf(this.months.get(month)?.values() ?? []);
  }

  /** The days that have purchases, newest first. With no range, all of them. */
  days({ from, to }: DayRange = { from: "0000-01-01", to: "9999-12-31" }): DaySums[] {
    const [first, last] = [monthOf(from), monthOf(to)];
    const found: DaySums[] = [];
    this.months.forEach((days, month) => {
      if (month >= first && month <= last) found.push(...days.values());
    });
    return found
      .filter(({ date }) => date >= from && date <= to)
      .sort((a, b) => (a.date < b.date ? 1 : -1));
  }
}
