import { useCallback, useState } from "react";

interface Pages {
  ids: readonly string[];
  /** The index of each page's first row. */
  starts: readonly number[];
  /** The list goes back to its first page when this changes. */
  topKey?: string;
}

function firstAdded(before: readonly string[], after: readonly string[]): number {
  const known = new Set(before);
  return after.findIndex((id) => !known.has(id));
}

/**
 * Which page of a list is in view. It holds on to a row, not a page number, so that the shopper
 * keeps their place when the page size changes. With `followNew`, an added row is brought into view.
 */
export function usePaging({ ids, starts, topKey }: Pages, followNew: boolean) {
  const [seen, setSeen] = useState({ ids, starts, topKey, anchor: 0 });
  if (seen.ids !== ids || seen.starts !== starts) {
    const added = followNew && seen.ids !== ids ? firstAdded(seen.ids, ids) : -1;
    const kept = added >= 0 ? added : Math.min(seen.anchor, Math.max(0, ids.length - 1));
    setSeen({ ids, starts, topKey, anchor: seen.topKey === topKey ? kept : 0 });
  }

  const showPage = useCallback(
    (page: number) => setSeen((now) => ({ ...now, anchor: now.starts[page] ?? now.anchor })),
    []
  );
  return {
    page: starts.filter((start) => start <= seen.anchor).length - 1,
    count: starts.length,
    showPage,
  };
}

export type Paging = ReturnType<typeof usePaging>;
