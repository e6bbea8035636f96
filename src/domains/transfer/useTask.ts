import { useState } from "react";
import { actions } from "@/store";
import type { OnProgress } from "@/store/slices";
import { attempt } from "../shared/attempt";

/** Runs one long task at a time, with its progress and a plain message if it fails. */
export function useTask() {
  const [progress, setProgress] = useState<{ label: string; fraction: number }>();

  async function run<T>(label: string, failure: string, task: (report: OnProgress) => Promise<T>) {
    actions.notify(undefined);
    let shown = -1;
    const report: OnProgress = (fraction) => {
      // A render for every twentieth is enough to see it move.
      if (Math.floor(fraction * 20) === shown) return;
      shown = Math.floor(fraction * 20);
      setProgress({ label, fraction });
    };
    try {
      return await attempt(failure, () => task(report));
    } finally {
      setProgress(undefined);
    }
  }
  return { progress, run };
}

export type Task = ReturnType<typeof useTask>;
