import type { Catalogue, HistoryFilter } from "@/rules/history/filter";
import { emptyView, queryHistory } from "@/rules/history/historyQuery";
import { whileWanted, type Work } from "@/rules/work";
import { inSlices, nextTask } from "./slices";
import type { ShopperState } from "./state";

export interface Started<T> {
  /** The result, if one slice was enough. */
  atOnce?: T;
  /** Gives nothing when it was given up. */
  finish: (stillWanted: () => boolean) => Promise<T | undefined>;
}

/** Does the first slice of some work now, and the rest between frames on `finish`. */
export function startWork<T>(work: Work<T>): Started<T> {
  const first = work.next();
  let result = first.done ? first.value : undefined;
  async function finish(stillWanted: () => boolean) {
    await nextTask();
    const reached = await inSlices(whileWanted(work, stillWanted));
    return (result ??= reached);
  }
  return { atOnce: result, finish };
}

/** `view` fills as the work goes on, and its first slice is enough for a screen. */
export function startHistoryQuery(
  { index }: ShopperState["history"],
  catalogue: Catalogue,
  filter: HistoryFilter
) {
  const source =
    filter.itemId !== undefined && index.complete ? index.ofItem(filter.itemId) : index.entries;
  const view = emptyView();
  const started = startWork(queryHistory(source, filter, catalogue, view));
  return { ...started, filter, view, ofWholeHistory: index.complete };
}
