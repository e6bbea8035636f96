import { useEffect, useMemo, useState } from "react";
import type { HistoryFilter } from "@/rules/history/historyQuery";
import { useShopper } from "@/store";
import { startHistoryQuery } from "@/store/historyView";

/**
 * The entries that pass the filter. The newest are there at once; the rest, and the totals, are
 * worked out between frames.
 */
export function useHistoryView(filter: HistoryFilter) {
  const history = useShopper((state) => state.history);
  const items = useShopper((state) => state.household.items);
  const query = useMemo(() => startHistoryQuery(history, items, filter), [history, items, filter]);
  const [finished, setFinished] = useState<typeof query>();

  useEffect(() => {
    let wanted = true;
    void query.finish(() => wanted).then(() => wanted && setFinished(query));
    return () => {
      wanted = false;
    };
  }, [query]);

  // After a deletion the old view stays for a moment, so that the list keeps its length and place.
  const shown = !query.doneAtOnce && finished?.filter === filter ? finished : query;
  const done = shown.doneAtOnce || shown === finished;
  return useMemo(() => ({ ...shown.view, complete: done && shown.ofWholeHistory }), [shown, done]);
}

export type ShownHistory = ReturnType<typeof useHistoryView>;
