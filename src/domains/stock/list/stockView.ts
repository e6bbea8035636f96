import { oldestCountFirst, soonestOutFirst, type StockLine } from "@/rules/stock/overview";
import { searchLines } from "@/rules/stock/searchLines";

export const ORDERS = [
  { value: "soonest", label: "Soonest out" },
  { value: "name", label: "Name" },
  { value: "oldest", label: "Oldest count" },
] as const;

export type StockOrder = (typeof ORDERS)[number]["value"];

export const INACTIVE_HEADING = "Not tracked";

/**
 * `byName` in the chosen order, with inactive items under a heading of their own. An item in
 * `asOpened` takes the place of that earlier line.
 */
export function stockRows(
  byName: readonly StockLine[],
  asOpened: ReadonlyMap<string, StockLine>,
  order: StockOrder,
  query: string
) {
  const sort = { soonest: soonestOutFirst, oldest: oldestCountFirst, name: undefined }[order];
  const present = new Map(byName.map((line) => [asOpened.get(line.item.id) ?? line, line]));
  const sorted = sort?.([...present.keys()]).map((line) => present.get(line) ?? line);
  const lines = searchLines(sorted ?? byName, query);
  const active: (StockLine | typeof INACTIVE_HEADING)[] = lines.filter((line) => line.item.active);
  const inactive = lines.filter((line) => !line.item.active);
  return inactive.length === 0 ? active : active.concat([INACTIVE_HEADING], inactive);
}
