/** Runs pieces of work one after another, whether or not those before them failed. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return {
    inTurn<T>(work: () => Promise<T>): Promise<T> {
      const turn = last.then(work);
      last = turn.catch(() => undefined);
      return turn;
    },

    /** Calls `read` at a moment when no work is running or waiting. */
    async whenIdle<T>(read: () => T): Promise<T> {
      let awaited;
      while (awaited !== last) await (awaited = last);
      return read();
    },
  };
}
