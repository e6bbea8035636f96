import { useMemo } from "react";
import type { HistoryFilter } from "@/rules/history/filter";
import { useShopper } from "@/store";
import { startHistoryQuery } from "@/store/historyView";
import { useCatalogue } from "../useCatalogue";
import { useFinished } from "../useWork";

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

  // After a deletion the old view stays for a moment, so that the list keeps its length and place.
  const shown = !query.atOnce && finished?.filter === filter ? finished : query;
  const done = shown.atOnce !== undefined || shown === finished;
  return useMemo(() => ({ ...shown.view, complete: done && shown.ofWholeHistory }), [shown, done]);
}

export type ShownHistory = ReturnType<typeof useHistoryView>;
