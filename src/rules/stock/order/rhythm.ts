import { median } from "../../lists";
import type { Day, DayRange, Household, Settings, Stock } from "../../model";
import { daysBetween, laterDay, shiftDay } from "../../text/days";
import { frequencyOn, lastBoughtDay } from "../habit";
import { daysAtHome, inStartOrder } from "../journal/daysAway";

/** How the household as a whole shops and keeps its records. */
export interface Rhythm {
  /** The usual number of days from one shop to the next. */
  shopGap: number;
  /** The latest day with a purchase or a count. Empty when there are no items. */
  lastRecorded: Day;
  /** More days at home than this with nothing recorded are a lapse. */
  longestSilence: number;
  lapsed: boolean;
  /** The days of this lapse, and of recent ones in which the app was not even opened. */
  lapses: DayRange[];
}

const GUESSED_SHOP_GAP = 7;
const SHOPS_READ = 8;
const LAPSE = { days: 14, shops: 3 };

/**
 * Stocks hold only each item's latest purchase, which hides a shop where the same things were bought
 * as at the next. The gap of the item bought most often covers that case.
 */
function shopGapOf(stocks: Iterable<Stock>, shopDays: ReadonlySet<Day>, today: Day): number {
  const recent = [...shopDays].sort().slice(-SHOPS_READ);
  const gaps = recent.slice(1).map((day, at) => daysBetween(recent[at] ?? day, day));
  let staple = { frequency: 0, gap: Infinity };
  for (const stock of stocks) {
    const { habit } = stock;
    // A weight only fades, so most items are out of the running before any date is read.
    if (!habit?.gap || habit.weight <= staple.frequency) continue;
    const frequency = frequencyOn(stock, today);
    if (frequency > staple.frequency) staple = { frequency, gap: habit.gap };
  }
  const gap = Math.min(median(gaps) ?? Infinity, staple.gap);
  return gap === Infinity ? GUESSED_SHOP_GAP : gap;
}

/** `unseen` are the gaps between the days on which the app was opened. */
export function rhythmOf(
  stocks: Household["stocks"],
  trips: Household["trips"],
  unseen: Settings["clockJumps"] = [],
  today: Day
): Rhythm {
  const shopDays = new Set<Day>();
  const reopened = new Set(unseen.map((gap) => gap.to));
  let lastRecorded = "";
  for (const stock of stocks.values()) {
    const bought = lastBoughtDay(stock);
    if (bought) shopDays.add(bought);
    const stated = laterDay(bought ?? "", stock.lastCountDate ?? "");
    // A late rollover dates a stock by the day on which the app was opened again.
    const based = stated && reopened.has(stock.baseDate) ? "" : stock.baseDate;
    lastRecorded = laterDay(lastRecorded, laterDay(stated, based));
  }

  const shopGap = shopGapOf(stocks.values(), shopDays, today);
  const away = inStartOrder(trips.values());
  const longestSilence = Math.max(LAPSE.days, Math.round(LAPSE.shops * shopGap));
  const isLapse = ({ from, to }: DayRange) => daysAtHome(from, to, away) > longestSilence;
  const silence = { from: lastRecorded || today, to: today };
  const lapses = [...unseen, silence]
    .filter(isLapse)
    .map(({ from, to }) => ({ from: shiftDay(from, 1), to }));
  return { shopGap, lastRecorded, longestSilence, lapsed: isLapse(silence), lapses };
}
