import { useMemo, useState } from "react";
import type { StockLine } from "@/rules/stock/overview";

const noneOpened = () => new Map<string, StockLine>();

/** A row that has been opened keeps its place, or a count would carry it, and the focus, far away. */
export function useHeldPlaces() {
  const [asOpened, setAsOpened] = useState(noneOpened);
  return useMemo(
    () => ({
      asOpened,
      /** Renders nothing: the row is already in that place, and its sheet needs the time. */
      holdPlace(line: StockLine) {
        if (!asOpened.has(line.item.id)) asOpened.set(line.item.id, line);
      },
      sortAfresh() {
        if (asOpened.size > 0) setAsOpened(noneOpened);
      },
    }),
    [asOpened]
  );
}
