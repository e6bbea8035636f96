import { useEffect, useMemo, useState } from "react";
import type { Work } from "@/rules/work";
import { type Started, startWork } from "@/store/historyView";

/** Runs the rest of some work between frames, and gives the last work that reached its end. */
export function useFinished<T, Extras>(started: Started<T> & Extras) {
  const [finished, setFinished] = useState<{ started: typeof started; result?: T }>();
  useEffect(() => {
    let wanted = true;
    void started.finish(() => wanted).then((result) => wanted && setFinished({ started, result }));
    return () => {
      wanted = false;
    };
  }, [started]);
  return finished;
}

/** Nothing until the work is done. It starts again when the function changes. */
export function useWork<T>(work: () => Work<T>): T | undefined {
  const started = useMemo(() => startWork(work()), [work]);
  const finished = useFinished(started);
  return finished?.started === started ? finished.result : started.atOnce;
}
