import { create } from "zustand";
import type { HistoryFilter } from "@/rules/history/historyQuery";

/** Outside the screen, so that it outlasts a visit to another tab. */
export const useHistoryFilter = create<HistoryFilter>(() => ({}));

export const narrowFilter = (change: HistoryFilter) => useHistoryFilter.setState(change);

export const replaceFilter = (filter: HistoryFilter) => useHistoryFilter.setState(filter, true);

export const isFiltered = ({ text, ...rest }: HistoryFilter): boolean =>
  Boolean(text) || Object.values(rest).some((value) => value !== undefined);
