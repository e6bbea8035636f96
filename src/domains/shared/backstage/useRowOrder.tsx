import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { RefObject } from "react";

export type UseRowOrder = <T>(
  list: RefObject<FlashListRef<T> | null>,
  data: unknown
) => Partial<FlashListProps<T>>;

/** A phone's screen reader goes by where rows are drawn, so nothing needs putting in order. */
export const useRowOrder: UseRowOrder = () => ({});
