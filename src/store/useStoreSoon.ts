import { useEffect, useRef, useState } from "react";
import type { StoreApi } from "zustand";

/**
 * Like `useStore`, which always renders at once, except that a change made inside `startTransition`
 * renders after the next paint. With `withinAFrame`, it does not wait for the rest of that
 * transition. The first render's selector is the one used.
 */
export function useStoreSoon<State, T>(
  store: StoreApi<State>,
  select: (state: State) => T,
  { withinAFrame = false } = {}
): T {
  const [first] = useState(() => ({ select, value: select(store.getState()) }));
  const [value, setValue] = useState(first.value);
  const latest = useRef(first.value);
  useEffect(() => {
    const catchUp = () => setValue(latest.current);
    function follow(state: State) {
      const next = first.select(state);
      if (next === latest.current) return;
      latest.current = next;
      catchUp();
      if (withinAFrame) requestAnimationFrame(catchUp);
    }
    follow(store.getState());
    return store.subscribe(follow);
  }, [store, first, withinAFrame]);
  return value;
}
