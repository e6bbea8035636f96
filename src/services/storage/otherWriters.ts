import type { WriteLock } from "./keyValue";

// A phone runs one copy of the app, so nothing else writes its data.

export const writeLock: WriteLock = (work) => work();

export function watchOtherWriters(_onWrite: () => void): void {}
