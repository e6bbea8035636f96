import { useEffect, useState } from "react";
import { engine, useShopper } from "@/store";

/** Lets every change made on this screen be undone in turn, and says whether one is left. */
export function useUndoSteps(): boolean {
  const [onOpening] = useState(() => engine.store.getState().undo);
  useEffect(() => engine.keepUndoSteps(), []);
  return useShopper(({ undo }) => undo !== undefined && undo !== onOpening);
}
