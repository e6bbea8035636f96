import { useState } from "react";
import { engine, useShopper } from "@/store";
import { type WalkScope, wholeCupboard } from "./walkScopes";

const walkOf = (scope: WalkScope) => ({
  scope,
  since: engine.store.getState().today,
  skipped: new Set<string>(),
});

/** The place in the walk is read from the data, so Undo steps back by itself. */
export function useWalk() {
  const [walk, setWalk] = useState(() => walkOf(wholeCupboard(engine.store.getState())));
  const { scope, since, skipped } = walk;
  const stocks = useShopper((state) => state.household.stocks);
  return {
    scope,
    skipped: skipped.size,
    nextId: scope.itemIds.find((id) => {
      const stock = stocks.get(id);
      return stock && !skipped.has(id) && (stock.lastCountDate ?? "") < since;
    }),
    skip: (id: string) => setWalk({ ...walk, skipped: new Set(skipped).add(id) }),
    start: (next: WalkScope) => setWalk(walkOf(next)),
  };
}
