import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { PAGE_PADDING } from "./TabPage";

const NO_ANCHORING = { disabled: true };

/** A long list, set up as every list here needs. */
export function PageList<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }) {
  return (
    <FlashList
      contentContainerStyle={PAGE_PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Rows arrive at the top, where they should be seen and not scrolled past.
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}
