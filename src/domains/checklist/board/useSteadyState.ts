import { useCallback, useState } from "react";
import { engine, useShopperSoon } from "@/store";
import type { ShopperState } from "@/store/state";

type StillServes = (then: ShopperState, now: ShopperState) => boolean;

function steady(stillServes: StillServes) {
  let held: ShopperState | undefined;
  return (now: ShopperState) => (held = held && stillServes(held, now) ? held : now);
}

/**
 * The state to arrange rows by. It stays as it was for as long as it still serves, or until
 * `refresh`, so that no row moves under a finger.
 */
export function useSteadyState(stillServes: StillServes) {
  const held = useShopperSoon(steady(stillServes));
  const [refreshed, setRefreshed] = useState<{ from: ShopperState; to: ShopperState }>();
  const refresh = useCallback(
    () => setRefreshed({ from: held, to: engine.store.getState() }),
    [held]
  );
  return { state: refreshed?.from === held ? refreshed.to : held, refresh };
}
