import { startTransition, useEffect, useState } from "react";
import { whenQuiet } from "./quiet";

/** Counts up to `last`, one step in each quiet moment. It starts again when `round` changes. */
export function useQuietSteps(last: number, round?: unknown): number {
  const [reached, setReached] = useState({ round, step: 0 });
  const step = reached.round === round ? reached.step : 0;
  useEffect(() => {
    if (step >= last) return undefined;
    let wanted = true;
    void whenQuiet().then(() => {
      if (wanted) startTransition(() => setReached({ round, step: step + 1 }));
    });
    return () => {
      wanted = false;
    };
  }, [step, last, round]);
  return step;
}
