import type { WriteLock } from "./keyValue";

// A phone runs one copy of the app, so nothing else writes its data.

export const writeLock: WriteLock = (work) => work();

/** Returns a function that stops watching. */
export const watchOtherWriters = (_onWrite: () => void) => (): void => undefined;
