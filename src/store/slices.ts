import type { Work } from "@/rules/work";
import { nextTask } from "@/services/platform/nextTask";
import { untouchedFor } from "@/services/platform/touches";

const SLICE_MS = 8;
const FLICK_PAINTED_MS = 100;

export { nextTask };

/** Makes a function to await often. It lets the screen have a turn whenever a slice is used up. */
export function pacer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await nextTask();
    sliceStart = performance.now();
  };
}

/** For work that nobody asked for: it also waits under a finger, and until a flick is painted. */
export function backgroundPacer(): () => Promise<void> {
  const pause = pacer();
  return () => pause().then(() => untouchedFor(FLICK_PAINTED_MS));
}

export type OnProgress = (fraction: number) => void;

/** Runs long work without holding up the screen. */
export async function inSlices<T>(work: Work<T>, onProgress?: OnProgress, pause = pacer()) {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await pause();
  }
}

export const inBackground = <T>(work: Work<T>) => inSlices(work, undefined, backgroundPacer());
