import { useMemo, useSyncExternalStore } from "react";
import { engine } from "@/store";
import { heldRow } from "./gestures/heldRow";
import type { Placement } from "./layout";
import { paginate, type Rows } from "./pagination";
import type { RowKind } from "./rowKind";

function subscribe(listener: () => void) {
  const stops = [heldRow.subscribe(listener), engine.store.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

const inserted = (list: readonly string[], index: number, entry: string) =>
  list.slice(0, index).concat(entry, list.slice(index));

/**
 * A row that is on its way to this section, and its top once it is in the list. It mounts unseen
 * when the finger comes down, so that letting go has only to show it.
 */
export function useArrival(
  { feed }: RowKind,
  { ids, groups, nextHeight, metrics }: Rows & Placement
) {
  const itemId = useSyncExternalStore(subscribe, () => {
    if (!feed || nextHeight === undefined) return undefined;
    const held = heldRow.getState();
    const heldId = held?.section === feed.from ? held.id : undefined;
    const addedId = feed.justAdded(engine.store.getState());
    return [addedId, heldId].find((id) => id !== undefined && !ids.includes(id));
  });
  return useMemo(() => {
    if (!feed || nextHeight === undefined || itemId === undefined) return undefined;
    const { index, group } = feed.placeOf(engine.store.getState(), itemId);
    const { tops } = paginate(
      { ids: inserted(ids, index, itemId), groups: groups && inserted(groups, index, group) },
      { height: nextHeight, metrics, expanded: false }
    );
    return { itemId, top: tops[Math.min(index, ids.length)] ?? 0 };
  }, [feed, itemId, ids, groups, nextHeight, metrics]);
}
