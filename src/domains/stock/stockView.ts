import { create } from "zustand";
import {
  oldestCountFirst,
  searchLines,
  soonestOutFirst,
  type StockLine,
} from "@/rules/stock/overview";

export const ORDERS = [
  { value: "soonest", label: "Soonest out" },
  { value: "name", label: "Name" },
  { value: "oldest", label: "Oldest count" },
] as const;

type Order = (typeof ORDERS)[number]["value"];

/** Outside the screen, so that the order outlasts a visit to another tab. */
export const useStockOrder = create<{ order: Order }>(() => ({ order: "soonest" }));

export const INACTIVE_HEADING = "Inactive";

/** `byName` in the chosen order, with inactive items under a heading of their own. */
export function stockRows(byName: readonly StockLine[], order: Order, query: string) {
  const sort = { soonest: soonestOutFirst, oldest: oldestCountFirst, name: undefined }[order];
  const lines = searchLines(sort?.(byName) ?? byName, query);
  const active: (StockLine | typeof INACTIVE_HEADING)[] = lines.filter((line) => line.item.active);
  const inactive = lines.filter((line) => !line.item.active);
  return inactive.length === 0 ? active : active.concat([INACTIVE_HEADING], inactive);
}
