import { create } from "zustand";
import type { HistoryFilter } from "@/rules/history/filter";
import { engine } from "@/store";

// Both are outside the screen, so that sheets and links can set them.

/** Spending goes by the dates alone. The list goes by all of it. */
export const useHistoryFilter = create<HistoryFilter>(() => ({}));

export const useHistoryPart = create<{ part: "purchases" | "spending" }>(() => ({
  part: "purchases",
}));

export const narrowFilter = (change: HistoryFilter) => useHistoryFilter.setState(change);

/** Shows the entries that pass this filter, whatever was shown before. */
export function replaceFilter(filter: HistoryFilter): void {
  useHistoryFilter.setState(filter, true);
  useHistoryPart.setState({ part: "purchases" });
}

export const isFiltered = ({ text, ...rest }: HistoryFilter): boolean =>
  Boolean(text) || Object.values(rest).some((value) => value !== undefined);

// A filter means nothing once all data has been replaced.
engine.store.subscribe(({ ledgers }, before) => {
  if (ledgers !== before.ledgers) replaceFilter({});
});
