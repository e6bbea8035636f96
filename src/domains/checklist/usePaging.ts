import { useState } from "react";

/**
 * Which page of a list is in view. The shopper keeps their place when the page size changes, and
 * with `followNew` an added row is brought into view.
 */
export function usePaging(ids: readonly string[], perPage: number, followNew: boolean) {
  const size = Math.max(1, perPage);
  const count = Math.max(1, Math.ceil(ids.length / size));
  const [asked, showPage] = useState(0);
  const [seen, setSeen] = useState({ ids, size, newId: "" });

  let page = asked;
  if (seen.size !== size || (followNew && seen.ids !== ids)) {
    const known = new Set(seen.ids);
    const added = followNew ? ids.findIndex((id) => !known.has(id)) : -1;
    setSeen({ ids, size, newId: ids[added] ?? "" });
    page = Math.floor((added >= 0 ? added : asked * seen.size) / size);
  }
  page = Math.min(count - 1, Math.max(0, page));
  if (page !== asked) showPage(page);
  return { page, count, showPage, newId: seen.newId };
}

export type Paging = ReturnType<typeof usePaging>;
