import { useMemo } from "react";
import { useSceneChange } from "@/components/layout/stage";
import type { HistoryFilter } from "@/rules/history/filter";
import { engine, useShopper } from "@/store";
import { startHistoryQuery } from "@/store/historyView";
import { useCatalogue } from "../useCatalogue";
import { useFinished } from "../useWork";

/** Queries that history outgrew while the tab was hidden. They stand in for no newer one. */
const leftBehind = new WeakSet<object>();

/**
 * The entries that pass the filter. The newest are there at once; the rest, and the totals, are
 * worked out between frames.
 */
export function useHistoryView(filter: HistoryFilter) {
  const history = useShopper((state) => state.history);
  const catalogue = useCatalogue();
  const query = useMemo(
    () => startHistoryQuery(history, catalogue, filter),
    [history, catalogue, filter]
  );
  const finished = useFinished(query)?.started;
  useSceneChange(() => {
    if (finished && history !== engine.store.getState().history) leftBehind.add(finished);
  });

  // After a deletion the old view stays for a moment, so that the list keeps its length and place.
  const standsIn = !query.atOnce && finished?.filter === filter && !leftBehind.has(finished);
  const shown = standsIn ? finished : query;
  const done = shown.atOnce !== undefined || shown === finished;
  return useMemo(() => ({ ...shown.view, complete: done && shown.ofWholeHistory }), [shown, done]);
}

export type ShownHistory = ReturnType<typeof useHistoryView>;
