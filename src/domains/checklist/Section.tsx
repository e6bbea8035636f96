import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useCardStyles } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/theme";
import { BAR_HEIGHT, type Metrics, NARROW_WIDTH, ROW_GAP, type SectionName } from "./layout";
import { Pages } from "./Pages";
import { PageTurner } from "./PageTurner";
import type { RowKind } from "./rowKind";
import { usePaging } from "./usePaging";

/** What Home decides for a section. */
export interface Placement {
  /** None folds the section into a bar. */
  rows: number;
  width: number;
  /** Whether the section takes the height that is left over. */
  fills: boolean;
  metrics: Metrics;
  roomForBoth: boolean;
  expanded: boolean;
  /** Gives the whole height to one section, or with no name shares it again. */
  onExpand: (name: SectionName | undefined) => void;
}

interface Props extends Placement {
  kind: RowKind;
  title: string;
  /** Makes the title a button that filters the rows. */
  onFilter?: () => void;
  action: ReactNode;
  ids: readonly string[];
  followNew?: boolean;
  empty: ReactNode;
}

export function Section(props: Props) {
  const { kind, ids, rows, width, metrics, roomForBoth, expanded, onExpand, onFilter } = props;
  const { ground } = useCardStyles();
  const paging = usePaging(ids, rows, props.followNew ?? false);
  const { page, count, showPage } = paging;
  const resize = useCallback(
    () => onExpand(expanded ? undefined : kind.name),
    [onExpand, expanded, kind]
  );
  const oneLine = !metrics.stacked || ids.length === 0;
  const titleStyle = [styles.title, oneLine && styles.grow];
  const title = (
    <Label
      type="label"
      color="secondary"
      testID={`${kind.name}-count`}
      numberOfLines={metrics.stacked ? 1 : 2}
      maxScale={1.8}
    >
      {/* A title that wraps keeps its count beside its last word. */}
      {width >= NARROW_WIDTH ? props.title : props.title.replace(/ · (?=\d+$)/, "\u00a0·\u00a0")}
    </Label>
  );

  if (rows === 0) {
    return (
      <Touchable
        aria-expanded={false}
        onPress={() => onExpand(roomForBoth ? undefined : kind.name)}
        style={[ground, styles.bar, styles.title, styles.folded]}
      >
        {title}
        <Icon name="chevron-expand" color="accent" />
      </Touchable>
    );
  }

  return (
    <View
      role="region"
      aria-label={kind.title}
      style={
        props.fills
          ? styles.grow
          : [styles.upper, { height: metrics.headerHeight + rows * (metrics.rowHeight + ROW_GAP) }]
      }
    >
      <View style={[ground, styles.bar, oneLine && styles.inLine]}>
        {onFilter ? (
          <Touchable
            aria-label={`${props.title}. Filter by category`}
            onPress={onFilter}
            style={titleStyle}
          >
            {title}
            <Icon name="funnel-outline" color="accent" size={16} />
          </Touchable>
        ) : (
          <View accessible role="heading" aria-level={2} style={titleStyle}>
            {title}
          </View>
        )}
        <Row justify="flex-end" style={styles.controls}>
          {props.action}
          {count > 1 && (
            <PageTurner subject={kind.title} page={page} count={count} showPage={showPage} />
          )}
          {roomForBoth && (count > 1 || expanded) && (
            <IconButton
              icon={expanded ? "contract" : "expand"}
              label={`${expanded ? "Shrink" : "Expand"} ${kind.title}`}
              onPress={resize}
            />
          )}
        </Row>
      </View>
      <View style={styles.grow}>
        <Pages
          kind={kind}
          ids={ids}
          perPage={rows}
          width={width}
          metrics={metrics}
          paging={paging}
        />
        {ids.length === 0 && <View style={StyleSheet.absoluteFill}>{props.empty}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: SPACE.sm, marginRight: SPACE.xs, paddingLeft: SPACE.sm },
  inLine: { flexDirection: "row" },
  title: { height: BAR_HEIGHT, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  grow: { flex: 1 },
  // A row that is pulled down passes over the next section's bar.
  upper: { zIndex: 1 },
  folded: { justifyContent: "space-between", paddingRight: 11 },
  controls: { gap: 0, height: BAR_HEIGHT },
});
