import { useEffect } from "react";
import { AppState } from "react-native";
import { millisecondsToMidnight } from "@/rules/text/days";
import { watchOtherWriters } from "@/services/storage/otherWriters";
import { actions, engine } from "@/store";

/** The clock or the time zone can be changed while the app is open. */
const LONGEST_WAIT_MS = 60_000;

/** Opens the store, and rolls it over on foreground and at midnight. */
export function useStoreLifecycle(): void {
  useEffect(() => {
    void engine.open();
    const stopWatching = watchOtherWriters(() => void engine.open());
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") engine.keepUp();
      if (state === "background") void actions.foldJournals();
    });

    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      engine.keepUpIfNewDay();
      timer = setTimeout(tick, Math.min(LONGEST_WAIT_MS, millisecondsToMidnight(new Date())));
    }
    tick();

    return () => {
      stopWatching();
      foreground.remove();
      clearTimeout(timer);
    };
  }, []);
}
