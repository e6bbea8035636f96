import type { HistoryDay } from "@/rules/history/historyQuery";
import { type Visit, visitsOf } from "@/rules/history/visits";
import type { Household, Purchase } from "@/rules/model";

export type HistoryListRow = { key: string } & (
  | { kind: "day"; day: HistoryDay; summed: boolean }
  | { kind: "visit"; visit: Visit }
  | { kind: "entry"; entry: Purchase; first: boolean; last: boolean }
);

/**
 * Headings and entries in one list, cut at `limit` rows so that its cost follows the scrolling.
 * Given the shops, each day is grouped by them.
 */
export function listRows(days: readonly HistoryDay[], limit: number, shops?: Household["shops"]) {
  const rows: HistoryListRow[] = [];
  const addEntries = ({ entries }: HistoryDay) =>
    entries.slice(0, limit).forEach((entry, at) => {
      const [first, last] = [at === 0 && !shops, at === entries.length - 1];
      rows.push({ kind: "entry", key: entry.id, entry, first, last });
    });

  for (const day of days) {
    if (rows.length >= limit) break;
    const visits = shops && visitsOf(day, shops);
    rows.push({ kind: "day", key: day.date, day, summed: (visits ?? day.entries).length > 1 });
    if (!visits) addEntries(day);
    for (const visit of visits ?? []) {
      rows.push({ kind: "visit", key: `${day.date} at ${visit.shopKey}`, visit });
      addEntries(visit);
    }
  }
  return rows;
}
