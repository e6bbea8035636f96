import { startTransition, useEffect, useEffectEvent, useState } from "react";
import { createStore } from "zustand";
import type { SectionName } from "./layout";
import type { Step } from "./swipes";

interface Held {
  section: SectionName;
  id: string;
  /** What letting go would do. */
  step: Step;
}

/** The row under the finger. A store, so that holding a row renders no other. */
const heldRow = createStore<Held | undefined>(() => undefined);

export const holdRow = (held: Held): void => heldRow.setState(held);

export function releaseRow(section: SectionName): void {
  if (heldRow.getState()?.section === section) heldRow.setState(undefined);
}

/**
 * Something about this section's held row. It renders in a transition, which a store's own hook
 * cannot, so it holds up neither the drag nor the result of the flick.
 */
export function useHeld<T>(section: SectionName | undefined, select: (held: Held) => T) {
  const [value, setValue] = useState<T>();
  const valueOf = useEffectEvent((held: Held | undefined) =>
    held && held.section === section ? select(held) : undefined
  );
  useEffect(
    () =>
      heldRow.subscribe((now, before) => {
        if (valueOf(now) !== valueOf(before)) startTransition(() => setValue(valueOf(now)));
      }),
    []
  );
  return value;
}
