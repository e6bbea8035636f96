import { emptyView, type HistoryFilter, queryHistory } from "@/rules/history/historyQuery";
import type { Household } from "@/rules/model";
import { nextTask, pacer } from "./slices";
import type { ShopperState } from "./state";

/** Does the first slice of a query now, which is enough for a screen, and the rest on `finish`. */
export function startHistoryQuery(
  { index }: ShopperState["history"],
  items: Household["items"],
  filter: HistoryFilter
) {
  const source =
    filter.itemId !== undefined && index.complete ? index.ofItem(filter.itemId) : index.entries;
  const view = emptyView();
  const work = queryHistory(source, filter, items, view);
  const doneAtOnce = work.next().done === true;

  async function finish(stillWanted: () => boolean): Promise<void> {
    await nextTask();
    const pause = pacer();
    while (stillWanted() && !work.next().done) await pause();
  }
  return { filter, view, doneAtOnce, ofWholeHistory: index.complete, finish };
}
