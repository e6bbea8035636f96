import { useState } from "react";

/**
 * Which page of a list is in view. It holds on to a row, not a page number, so that the shopper
 * keeps their place when the page size changes. With `followNew`, an added row is brought into view.
 */
export function usePaging(ids: readonly string[], perPage: number, followNew: boolean) {
  const [anchor, setAnchor] = useState(0);
  const [seen, setSeen] = useState({ ids, newId: "" });
  if (followNew && seen.ids !== ids) {
    const known = new Set(seen.ids);
    const at = ids.findIndex((id) => !known.has(id));
    setSeen({ ids, newId: ids[at] ?? "" });
    if (at >= 0) setAnchor(at);
  }

  const size = Math.max(1, perPage);
  const count = Math.max(1, Math.ceil(ids.length / size));
  const page = Math.min(count - 1, Math.floor(anchor / size));
  const turn = (step: number) => setAnchor(Math.min(count - 1, Math.max(0, page + step)) * size);
  return { page, count, turn, showRow: setAnchor, newId: seen.newId };
}

export type Paging = ReturnType<typeof usePaging>;
