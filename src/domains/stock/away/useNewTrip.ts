import { useCallback, useDeferredValue, useState } from "react";
import type { DayRange } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { previewTrip } from "@/rules/stock/tripPreview";
import { usePreview } from "@/store";

/** A trip that is being entered: its days, the estimates that it changes and the items left out. */
export function useNewTrip() {
  const [range, setRange] = useState<DayRange>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  // The tapped day is painted first, as the preview replays every item.
  const previewed = useDeferredValue(range);
  const effects = usePreview(
    useCallback((draft: Draft) => previewed && previewTrip(draft, previewed), [previewed])
  );
  const changedIds = effects?.map(({ item }) => item.id) ?? [];
  const stillUsed = changedIds.filter((id) => leftOut.has(id));

  return {
    range,
    setRange,
    /** None until they are known. */
    effects,
    leftOut,
    givenBack: effects?.filter(({ item, today }) => today && !leftOut.has(item.id)).length ?? 0,
    trip: range && { ...range, stillUsed: stillUsed.length > 0 ? stillUsed : undefined },
    toggle(id: string) {
      const next = new Set(leftOut);
      if (!next.delete(id)) next.add(id);
      setLeftOut(next);
    },
    toggleAll: () => setLeftOut(new Set(stillUsed.length > 0 ? [] : changedIds)),
  };
}

export type NewTrip = ReturnType<typeof useNewTrip>;
