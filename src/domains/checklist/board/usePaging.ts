import { useCallback, useState } from "react";

function firstAdded(before: readonly string[], after: readonly string[]): number {
  const known = new Set(before);
  return after.findIndex((id) => !known.has(id));
}

/**
 * Which page of a list is in view. It holds on to a row, not a page number, so that the shopper
 * keeps their place when the page size changes. With `followNew`, an added row is brought into view.
 */
export function usePaging(ids: readonly string[], perPage: number, followNew: boolean) {
  const size = Math.max(1, perPage);
  const [seen, setSeen] = useState({ ids, size, anchor: 0 });
  if (seen.ids !== ids) {
    const added = followNew ? firstAdded(seen.ids, ids) : -1;
    const anchor = added >= 0 ? added : Math.min(seen.anchor, Math.max(0, ids.length - 1));
    setSeen({ ids, size, anchor });
  } else if (seen.size !== size) setSeen({ ...seen, size });

  const count = Math.max(1, Math.ceil(ids.length / size));
  const showPage = useCallback(
    (page: number) => setSeen((now) => ({ ...now, anchor: Math.max(0, page) * now.size })),
    []
  );
  return {
    page: Math.min(count - 1, Math.floor(seen.anchor / size)),
    count,
    showPage,
  };
}

export type Paging = ReturnType<typeof usePaging>;
