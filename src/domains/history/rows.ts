import type { HistoryDay } from "@/rules/history/historyQuery";
import type { Purchase } from "@/rules/model";

type HistoryListRow = HistoryDay | { entry: Purchase; first: boolean; last: boolean };

/** Headings and entries in one list, cut at `limit` rows so that its cost follows the scrolling. */
export function listRows(days: readonly HistoryDay[], limit: number): HistoryListRow[] {
  const rows: HistoryListRow[] = [];
  for (const day of days) {
    if (rows.length >= limit) break;
    rows.push(day);
    day.entries.slice(0, limit).forEach((entry, at) => {
      rows.push({ entry, first: at === 0, last: at === day.entries.length - 1 });
    });
  }
  return rows;
}
