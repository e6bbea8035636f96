import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { createTurns } from "./turns";

const TAG = "shopping";
const { inTurn } = createTurns();

/** A phone that is saving its battery may refuse, and then the screen just dims as usual. */
const ask = (request: (tag: string) => Promise<void>) =>
  void inTurn(() => request(TAG).catch(() => undefined));

/** Returns the way to let it sleep again. */
export function keepScreenAwake(): () => void {
  ask(activateKeepAwakeAsync);
  // A browser drops the request whenever its page is hidden.
  const watch = AppState.addEventListener("change", (state) =>
    ask(state === "active" ? activateKeepAwakeAsync : deactivateKeepAwake)
  );
  return () => {
    watch.remove();
    ask(deactivateKeepAwake);
  };
}
