import { memo } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { LiveLabel } from "@/components/LiveLabel";
import type { Paging } from "./usePaging";

type Props = Paging & { subject: string };

export const PageTurner = memo(function PageTurner({ subject, page, count, showPage }: Props) {
  return (
    <>
      <IconButton
        icon="chevron-back"
        label={`Previous page of ${subject}`}
        disabled={page === 0}
        onPress={() => showPage(page - 1)}
      />
      <LiveLabel
        type="meta"
        color="secondary"
        testID="page-count"
        maxScale={1.3}
        aria-label={`Page ${page + 1} of ${count}`}
        style={styles.count}
      >
        {`${page + 1}/${count}`}
      </LiveLabel>
      <IconButton
        icon="chevron-forward"
        label={`Next page of ${subject}`}
        disabled={page === count - 1}
        onPress={() => showPage(page + 1)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  // The arrows' targets are wider than their glyphs, so the count may lean into them.
  count: { marginHorizontal: -10, flexShrink: 0, pointerEvents: "none" },
});
