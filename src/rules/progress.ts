import type { Work } from "./work";

const RECORDS_PER_PAUSE = 200;

/** Visits each record in turn, with pauses. A short list is done in one step. */
export function* visitEach<T>(
  records: readonly T[],
  visit: (record: T, index: number) => void,
  perPause = RECORDS_PER_PAUSE
): Work<void> {
  for (let index = 0; index < records.length; index++) {
    if (index > 0 && index % perPause === 0) yield index / records.length;
    visit(records[index] as T, index);
  }
}

/** Runs `work` as the stretch from `start` to `end` of a longer computation. */
export function* stretch<Result>(start: number, end: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield start + (end - start) * step.value;
  }
}
