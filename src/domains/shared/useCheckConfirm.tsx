import { useState } from "react";
import { Dialog } from "@/components/overlays/Dialog";
import { counted } from "@/rules/text/wording";
import { haptics } from "@/services/haptics";
import { actions, engine } from "@/store";
import { countTicked } from "@/store/checkFigures";
import type { ShopperState } from "@/store/state";

/** What Check confirm would do now. */
export function confirmHint(state: ShopperState): string {
  const ticked = countTicked(state);
  if (ticked > 0) return `Adds ${counted(ticked, "item")} to stock now`;
  return state.household.checks.size === 0 ? "Nothing is on the check" : "Nothing is ticked yet";
}

/** Check confirm. With nothing ticked it asks first, so render `question`. */
export function useCheckConfirm(onDone?: () => void) {
  const [waiting, setWaiting] = useState(0);

  async function finish(saving: Promise<boolean>, anyBooked: boolean) {
    setWaiting(0);
    const saved = await saving;
    if (saved && anyBooked) haptics.success();
    if (saved) onDone?.();
    return saved;
  }

  function confirm() {
    engine.keepUpIfNewDay();
    const state = engine.store.getState();
    const lines = state.household.checks.size;
    if (lines > 0 && countTicked(state) === 0) return setWaiting(lines);
    return finish(actions.confirmChecks(), lines > 0);
  }

  const question = waiting > 0 && (
    <Dialog
      title="Nothing is ticked"
      message={
        waiting === 1
          ? "Confirm the one line as bought today?"
          : `Confirm all ${counted(waiting, "line")} as bought today?`
      }
      confirm={{
        label: waiting === 1 ? "Confirm it" : "Confirm all",
        onPress: () => finish(actions.tickAllAndConfirm(), true),
      }}
      onCancel={() => setWaiting(0)}
    />
  );
  return { confirm, question };
}
