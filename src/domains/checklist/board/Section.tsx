import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BAR_HEIGHT, ROW_GAP } from "./layout";
import { Pages } from "./Pages";
import { SectionBar, type SectionBarProps } from "./SectionBar";
import { usePaging } from "./usePaging";

interface Props extends SectionBarProps {
  ids: readonly string[];
  empty: ReactNode;
  /** A `SectionNote`, shown under the rows when Home has left room for one. */
  note?: ReactNode;
}

export function Section({ ids, empty, note, ...props }: Props) {
  const { kind, rows, fills, metrics } = props;
  const paging = usePaging(ids, rows, kind.fedBy !== undefined);
  const bar = (
    <SectionBar {...props} paging={paging} oneLine={!metrics.stacked || ids.length === 0} />
  );
  if (rows === 0) return bar;

  const height = metrics.headerHeight + rows * (metrics.rowHeight + ROW_GAP);
  return (
    <View
      role="region"
      aria-label={kind.title}
      style={fills ? styles.grow : [styles.upper, { height }]}
    >
      {bar}
      {ids.length === 0 && <View style={styles.empty}>{empty}</View>}
      <Pages {...props} ids={ids} paging={paging} />
      {note}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  // A row that is pulled down passes over the next section's bar.
  upper: { zIndex: 1 },
  empty: { ...StyleSheet.absoluteFill, top: BAR_HEIGHT },
});
