import { useMemo, useSyncExternalStore } from "react";
import { placeOnCheck } from "@/rules/checks/checkList";
import { justAdded } from "@/rules/checks/checks";
import { engine } from "@/store";
import { heldRow } from "./heldRow";
import type { RowKind } from "./rowKind";

function subscribe(listener: () => void) {
  const stops = [heldRow.subscribe(listener), engine.store.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/**
 * An item that is on its way to this section, and its index once it is in the list. Its row mounts
 * unseen when the finger comes down, so that letting go has only to show it.
 */
export function useArrival({ fedBy }: RowKind, ids: readonly string[]) {
  const itemId = useSyncExternalStore(subscribe, () => {
    if (!fedBy) return undefined;
    const held = heldRow.getState();
    const addedId = justAdded(engine.store.getState().household)?.itemId;
    const heldId = held?.section === fedBy ? held.id : undefined;
    return [addedId, heldId].find((id) => id !== undefined && !ids.includes(id));
  });
  return useMemo(() => {
    const { household } = engine.store.getState();
    return itemId === undefined ? undefined : { itemId, index: placeOnCheck(household, itemId) };
  }, [itemId]);
}
