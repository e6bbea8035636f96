import { useCallback, useState } from "react";
import type { Purchase } from "@/rules/model";
import { useShopper } from "@/store";
import { useHistoryFilter } from "../filter";

/** The entries picked for deletion, by id. None while the list is not in selecting mode. */
export type Selection = ReadonlyMap<string, Purchase> | undefined;

/** Only what is shown can be selected, so a new filter or any change to history ends it. */
export function useSelection() {
  const filter = useHistoryFilter();
  const history = useShopper((state) => state.history);
  const [selection, setSelection] = useState<Selection>();
  const [shown, setShown] = useState({ filter, history });
  if (shown.filter !== filter || shown.history !== history) {
    setShown({ filter, history });
    setSelection(undefined);
  }

  /** Picks all of these, or drops them if they were all picked. Starts selecting if need be. */
  const toggle = useCallback((entries: readonly Purchase[]) => {
    setSelection((old) => {
      const next = new Map(old);
      const dropping = entries.every(({ id }) => next.has(id));
      for (const entry of entries) {
        if (dropping) next.delete(entry.id);
        else next.set(entry.id, entry);
      }
      return next;
    });
  }, []);

  const stop = useCallback(() => setSelection(undefined), []);
  return { selection, toggle, stop };
}
