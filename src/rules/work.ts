/**
 * A long computation that pauses often, yielding how far it has come (0 to 1). The store runs it
 * in slices so that the screen keeps answering.
 */
export type Work<Result> = Generator<number, Result, void>;

/** Runs work to its end with no pause. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** The same work, given up with no result once it is not wanted. */
export function* whileWanted<Result>(
  work: Work<Result>,
  wanted: () => boolean
): Work<Result | undefined> {
  while (wanted()) {
    const step = work.next();
    if (step.done) return step.value;
    yield step.value;
  }
  return undefined;
}

/** A file or value that the app will not take. The message is for the shopper. */
export class Refusal extends Error {
  override name = "Refusal";
}
