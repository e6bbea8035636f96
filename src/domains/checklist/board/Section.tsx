import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { BAR_HEIGHT, NOTE_HEIGHT, ROW_GAP, TOOLBAR_HEIGHT } from "./layout";
import { Pages } from "./Pages";
import { paginate, type Rows } from "./pagination";
import { SectionBar, type SectionBarProps } from "./SectionBar";
import { usePaging } from "./usePaging";

interface Props extends SectionBarProps, Rows {
  empty: ReactNode;
  /** A line of chips above the rows. It takes its height from them. */
  toolbar?: ReactNode;
  /** A `SectionNote`, shown under the rows when there is room for one. */
  note?: ReactNode;
  /** The rows go back to their first page when this changes. */
  topKey?: string;
}

/** A list to tick off that is longer than this is worth the whole screen, even on one page. */
const SHORT_LIST = 2;

export function Section({ ids, groups, empty, toolbar, note, topKey, ...props }: Props) {
  const { kind, rows, fills, noted, metrics, expanded } = props;
  const height = props.height - (toolbar ? TOOLBAR_HEIGHT : 0);
  const pagination = useMemo(
    () => paginate({ ids, groups }, { height, metrics, expanded }),
    [ids, groups, height, metrics, expanded]
  );
  const paging = usePaging({ ids, starts: pagination.starts, topKey }, kind.feed !== undefined);
  const bar = (
    <SectionBar
      {...props}
      paging={paging}
      expandable={paging.count > 1 || (kind.tick !== undefined && ids.length > SHORT_LIST)}
      oneLine={!metrics.stacked || ids.length === 0}
    />
  );
  if (rows === 0) return bar;

  const wholeHeight = metrics.headerHeight + props.height + (noted ? NOTE_HEIGHT : 0);
  return (
    <View
      role="region"
      aria-label={kind.title}
      style={fills ? styles.grow : [styles.upper, { height: wholeHeight }]}
    >
      {bar}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[styles.grow, styles.upper]}>
        {ids.length === 0 && <View style={StyleSheet.absoluteFill}>{empty}</View>}
        <Pages {...props} ids={ids} groups={groups} pagination={pagination} paging={paging} />
      </View>
      {noted && <View style={styles.note}>{note}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  // A row that is pulled down passes over what comes next.
  upper: { zIndex: 1 },
  toolbar: { height: TOOLBAR_HEIGHT },
  note: {
    height: BAR_HEIGHT,
    marginTop: -ROW_GAP,
    marginBottom: NOTE_HEIGHT + ROW_GAP - BAR_HEIGHT,
  },
});
