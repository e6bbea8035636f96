import { useSyncExternalStore } from "react";
import { justAdded } from "@/rules/checks";
import { engine } from "@/store";
import { heldRow } from "./heldRow";
import type { RowKind } from "./rowKind";

function subscribe(listener: () => void) {
  const stops = [heldRow.subscribe(listener), engine.store.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/**
 * An item that is on its way to this section, and not yet in its list. Its row mounts unseen when
 * the finger comes down, so that letting go has only to show it.
 */
export function useArrivingId({ fedBy }: RowKind, ids: readonly string[]) {
  return useSyncExternalStore(subscribe, () => {
    if (!fedBy) return undefined;
    const held = heldRow.getState();
    const addedId = justAdded(engine.store.getState().household)?.itemId;
    const heldId = held?.section === fedBy ? held.id : undefined;
    return [addedId, heldId].find((id) => id !== undefined && !ids.includes(id));
  });
}
