import { type ReactNode, useLayoutEffect, useState } from "react";
import { createStore } from "zustand";
import { engine, StoreContext } from ".";
import type { ShopperState } from "./state";

/** While paused, the hooks below it see no change. They catch up before the next paint. */
export function PausableStore({ paused, children }: { paused: boolean; children: ReactNode }) {
  const [copy] = useState(() => createStore(engine.store.getState));
  useLayoutEffect(() => {
    if (paused) return undefined;
    const follow = (state: ShopperState) => copy.setState(state, true);
    follow(engine.store.getState());
    return engine.store.subscribe(follow);
  }, [copy, paused]);
  return <StoreContext value={copy}>{children}</StoreContext>;
}
