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
  const [anchor, setAnchor] = useState(0);
  const [seen, setSeen] = useState({ ids, newId: "" });
  if (seen.ids !== ids) {
    const added = followNew ? firstAdded(seen.ids, ids) : -1;
    setSeen({ ids, newId: ids[added] ?? "" });
    setAnchor(added >= 0 ? added : Math.min(anchor, Math.max(0, ids.length - 1)));
  }

  const size = Math.max(1, perPage);
  const count = Math.max(1, Math.ceil(ids.length / size));
  const showPage = useCallback((page: number) => setAnchor(Math.max(0, page) * size), [size]);
  return {
    page: Math.min(count - 1, Math.floor(anchor / size)),
    count,
    showPage,
    newId: seen.newId,
  };
}

export type Paging = ReturnType<typeof usePaging>;
