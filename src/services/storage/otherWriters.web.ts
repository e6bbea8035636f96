import { ROOT_KEY } from "./format";
import type { WriteLock } from "./keyValue";

// Tabs see each other's localStorage writes a moment late. The lock is held this long after the
// last write, so that the next tab to take it reads the true root.
const LINGER_MS = 250;

let lease: Promise<() => void> | undefined;
let linger: ReturnType<typeof setTimeout> | undefined;

function acquire(): Promise<() => void> {
  const waiting = new AbortController();
  return new Promise<() => void>((granted, refused) => {
    const { signal } = waiting;
    // A page that is closing would never get its turn, so it saves on the check of the root alone.
    addEventListener("pagehide", () => granted(() => undefined), { signal });
    navigator.locks.request(ROOT_KEY, { signal }, () => new Promise<void>(granted)).catch(refused);
  }).finally(() => waiting.abort());
}

export const writeLock: WriteLock = async (work) => {
  // A page served over plain HTTP has no locks. The check of the root before each save remains.
  if (!navigator.locks) return work();
  clearTimeout(linger);
  const release = await (lease ??= acquire()).catch((error: unknown) => {
    lease = undefined;
    throw error;
  });
  try {
    return await work();
  } finally {
    linger = setTimeout(() => {
      lease = undefined;
      release();
    }, LINGER_MS);
  }
};

export function watchOtherWriters(onWrite: () => void): () => void {
  const listener = ({ key }: StorageEvent) => key === ROOT_KEY && onWrite();
  addEventListener("storage", listener);
  return () => removeEventListener("storage", listener);
}
