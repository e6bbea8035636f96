import { useContext, useState } from "react";
import { useStore } from "zustand";
import { StageContext } from "@/components/layout/stage";
import { useQuietSteps } from "./useQuietSteps";

const ROWS_A_STEP = 3;
const STEPS = 4;

/**
 * How many rows a list may have so far. A list mounts and measures its rows in one go, so in a
 * hidden scene it is given a few at a time. No limit once the scene has been shown.
 */
export function useRowsAhead(): number | undefined {
  const [whole, setWhole] = useState(false);
  const needed = useStore(useContext(StageContext), (shown) => shown || whole);
  const step = useQuietSteps(needed ? 0 : STEPS);
  const done = needed || step === STEPS;
  if (done && !whole) setWhole(true);
  return done ? undefined : 1 + step * ROWS_A_STEP;
}
