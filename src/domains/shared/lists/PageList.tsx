import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import { ListScroller } from "../backstage/ListScroller";
import { useRowOrder } from "../backstage/useRowOrder";
import { useRowsAhead } from "../backstage/useRowsAhead";
import { PAGE_PADDING } from "./TabPage";

const NO_ANCHORING = { disabled: true };

interface Props<T> extends FlashListProps<T> {
  /** The list goes back to its top when this changes, as it should for a new search or order. */
  topKey?: unknown;
}

/** A long list, set up as every list here needs. */
export function PageList<T>({ topKey, ...rest }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  const limit = useRowsAhead();
  const rowOrder = useRowOrder(list, rest.data);
  useEffect(() => list.current?.scrollToTop(), [topKey]);
  return (
    <FlashList
      ref={list}
      contentContainerStyle={PAGE_PADDING}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, even the jump to the top while typing.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      // Rows arrive at the top, where they should be seen and not scrolled past.
      maintainVisibleContentPosition={NO_ANCHORING}
      renderScrollComponent={ListScroller}
      {...rowOrder}
      {...rest}
      {...(limit && { data: rest.data?.slice(0, limit), onEndReached: undefined })}
    />
  );
}
