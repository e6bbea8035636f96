import { lastPaidBefore } from "@/rules/purchases/lastPaid";
import { findLine, type LineKey } from "@/rules/purchases/lines";
import type { ShopperState } from "./state";

type Sources = Pick<ShopperState, "household" | "history">;

/** A line as it now stands: an open check, or a purchase. */
export const lineOf = ({ household, history }: Sources, key: LineKey) =>
  findLine(key, household.checks.get(key.itemId), () => history.index.loadedOfItem(key.itemId));

/** A line with its item and what was last paid for it. None once the line has gone. */
export function lineToPrice(sources: Sources, key: LineKey) {
  const line = lineOf(sources, key);
  const item = sources.household.items.get(key.itemId);
  if (!line || !item) return undefined;
  return {
    key,
    line,
    item,
    last: lastPaidBefore(line, item, sources.history.index.ofItem(item.id)),
  };
}

export type LineToPrice = NonNullable<ReturnType<typeof lineToPrice>>;
