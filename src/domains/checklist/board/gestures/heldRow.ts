import { createStore } from "zustand";
import { useStoreSoon } from "@/store/useStoreSoon";
import type { SectionName } from "../layout";
import type { FlickDirection } from "./swipes";

interface Held {
  section: SectionName;
  id: string;
  /** What letting go would do, once the row has moved. */
  step: FlickDirection | undefined;
}

/** The row under the finger. A store, so that holding a row renders no other. */
export const heldRow = createStore<Held | undefined>(() => undefined);

export const holdRow = (held: Held): void => heldRow.setState(held);

export function releaseRow(section: SectionName): void {
  if (heldRow.getState()?.section === section) heldRow.setState(undefined);
}

/** Something about this section's held row. It holds up neither the drag nor the flick's result. */
export const useHeld = <T>(section: SectionName | undefined, select: (held: Held) => T) =>
  useStoreSoon(heldRow, (held) => (held && held.section === section ? select(held) : undefined));
