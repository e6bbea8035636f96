import { confirmCheck, recordPurchase } from "../checks/confirm";
import { daysBetween, earlierDay, laterDay, shiftDay } from "../text/days";
import type { Draft } from "../model/draft";
import { daysElapsed, outlookAfter, outlookOn } from "./estimate";
import { KEPT_ABSENCES, KEPT_COUNTS } from "../model/limits";
import type { Consumption, Day, DayRange, Stock, PurchaseDetails } from "../model";

/** `includesCheck` is the shopper's answer to "is the purchase on the check part of this?". */
export function countStock(draft: Draft, itemId: string, quantity: number, includesCheck = false) {
  const check = draft.household.checks.get(itemId);
  if (check && includesCheck) confirmCheck(draft, check);
  const stock = draft.household.stocks.get(itemId);
  if (!stock) return;
  // A second count on one day corrects the first.
  const earlier = (stock.counts ?? []).filter((count) => count.date < draft.today);
  const count = { date: draft.today, quantity, sequence: draft.nextSequence() };
  draft.put("stocks", {
    ...stock,
    baseQuantity: quantity,
    baseDate: draft.today,
    counts: [...earlier, count].slice(-KEPT_COUNTS),
  });
}

export function replenish(
  draft: Draft,
  itemId: string,
  details: PurchaseDetails,
  replacesCheck = false
) {
  if (replacesCheck) draft.remove("checks", itemId);
  recordPurchase(draft, itemId, details, draft.today);
}

export const lastCountDay = (stock: Stock): Day => stock.counts?.at(-1)?.date ?? stock.baseDate;

interface AbsenceEffect {
  days: number;
  before: number;
  after: number;
}

/** Only days after the base date, up to today, have been charged to the estimate. */
export function absenceEffect(item: Consumption, stock: Stock, away: DayRange, today: Day) {
  const first = laterDay(away.from, shiftDay(stock.baseDate, 1));
  const days = Math.max(0, daysBetween(first, earlierDay(away.to, today)) + 1);
  const after = outlookAfter(item, stock.baseQuantity, daysElapsed(stock, today) - days).estimate;
  return { days, before: outlookOn(item, stock, today).estimate, after } satisfies AbsenceEffect;
}

/** Says how many items got days back. All keep the absence, so that it never reads as slower use. */
export function giveBackAbsence(draft: Draft, itemIds: readonly string[], away: DayRange): number {
  let corrected = 0;
  for (const itemId of itemIds) {
    const item = draft.household.items.get(itemId);
    const stock = draft.household.stocks.get(itemId);
    if (!item || !stock) continue;
    const { days, after } = absenceEffect(item, stock, away, draft.today);
    if (days > 0) corrected += 1;
    draft.put("stocks", {
      ...stock,
      ...(days > 0 && { baseQuantity: after, baseDate: draft.today }),
      absences: [...(stock.absences ?? []), away].slice(-KEPT_ABSENCES),
    });
  }
  return corrected;
}
