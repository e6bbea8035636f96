import { useDeferredValue, useState } from "react";
import { useShopper } from "@/store";

/** A tab's search. `query` lags while a long list renders. Replacing all data clears it. */
export function useSearch() {
  const ledgers = useShopper((state) => state.ledgers);
  const [search, setSearch] = useState({ text: "", ledgers });
  if (search.ledgers !== ledgers) setSearch({ text: "", ledgers });
  return {
    typed: search.text,
    query: useDeferredValue(search.text),
    setTyped: (text: string) => setSearch({ text, ledgers }),
  };
}
