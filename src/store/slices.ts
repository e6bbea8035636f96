import type { Work } from "@/rules/work";
import { nextTask } from "@/services/platform/nextTask";

const SLICE_MS = 8;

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

export type OnProgress = (fraction: number) => void;

/** Runs long work without holding up the screen. */
export async function inSlices<T>(work: Work<T>, onProgress?: OnProgress) {
  const pause = pacer();
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await pause();
  }
}
