import { daysBetween, earlierDay } from "../text/days";
import type { Draft } from "../model/draft";
import type {
  Day,
  Documents,
  Ledger,
  Purchase,
  PurchaseCheck,
  Settings,
  StockLevel,
} from "../model";

/** One day ahead is only a flight west. More means that the clock was, or is, wrong. */
export const hasFutureDates = (settings: Settings, today: Day): boolean =>
  daysBetween(today, settings.lastRolloverDate) > 1;

/** `future` holds the ledgers' records that are dated after today. */
export function bringDatesBack(draft: Draft, future: Pick<Documents, Ledger>): void {
  const { today } = draft;
  const { stocks, checks, receipt, settings } = draft.household;
  const back = (day: Day) => earlierDay(day, today);
  const level = <T extends StockLevel>(stock: T): T => ({
    ...stock,
    baseDate: back(stock.baseDate),
    lastPurchaseDate: stock.lastPurchaseDate && back(stock.lastPurchaseDate),
  });
  const purchase = (entry: Purchase) => ({ ...entry, date: back(entry.date) });
  const check = (entry: PurchaseCheck) => ({ ...entry, createdDate: back(entry.createdDate) });

  for (const stock of [...stocks.values()]) {
    draft.put("stocks", {
      ...level(stock),
      // Counts and absences on a wrong clock are no evidence of a rate.
      counts: stock.counts?.filter((count) => count.date <= today),
      absences: stock.absences?.filter((away) => away.to <= today),
    });
  }
  for (const open of [...checks.values()]) draft.put("checks", check(open));
  for (const line of [...receipt.values()]) {
    draft.put("receipt", {
      purchase: purchase(line.purchase),
      check: check(line.check),
      before: level(line.before),
      after: level(line.after),
    });
  }
  for (const before of future.purchases) {
    draft.log({ collection: "purchases", before, after: purchase(before) });
  }
  for (const before of future.confirmedChecks) {
    draft.log({ collection: "confirmedChecks", before, after: check(before) });
  }
  draft.configure({
    lastRolloverDate: today,
    lastBackupDate: settings.lastBackupDate && back(settings.lastBackupDate),
  });
}
