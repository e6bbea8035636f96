import { startTransition, useEffect, useRef, useState } from "react";
import type { StoreApi } from "zustand";
import { nextPaint } from "@/services/platform/nextPaint";

/** Filled while a change is made by `paintFirst`. */
let waiting: Set<() => void> | undefined;

/** Makes a change of which `useStoreSoon` hears only once the rest of it has been painted. */
export function paintFirst(change: () => void): void {
  const followers = (waiting = new Set());
  try {
    change();
  } finally {
    waiting = undefined;
  }
  if (followers.size === 0) return;
  void nextPaint().then(() => startTransition(() => followers.forEach((follow) => follow())));
}

/**
 * Like `useStore`, which always renders at once, except that it follows a change made by `paintFirst`
 * or in a transition at its leisure. With `urgent`, it waits for the paint and for nothing else.
 * The first render's selector is the one used.
 */
export function useStoreSoon<State, T>(
  store: StoreApi<State>,
  select: (state: State) => T,
  { urgent = false } = {}
): T {
  const [first] = useState(() => ({ select, value: select(store.getState()) }));
  const [value, setValue] = useState(first.value);
  const latest = useRef(first.value);
  useEffect(() => {
    function follow() {
      const next = first.select(store.getState());
      if (next === latest.current) return;
      latest.current = next;
      setValue(next);
    }
    follow();
    return store.subscribe(() => {
      if (!waiting) follow();
      else if (urgent) void nextPaint().then(follow);
      else waiting.add(follow);
    });
  }, [store, first, urgent]);
  return value;
}
