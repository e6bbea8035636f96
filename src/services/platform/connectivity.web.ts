/** NetInfo listens only for a change in the connection's quality, and going offline may be none. */
export function watchOnline(listener: (online: boolean) => void): () => void {
  const watch = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const type of ["online", "offline"])
    addEventListener(type, report, { signal: watch.signal });
  report();
  return () => watch.abort();
}
