import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCardStyles } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/theme";
import { BAR_HEIGHT, type Metrics, ROW_GAP } from "./layout";
import { Pages, type RowProps } from "./Pages";
import { usePaging } from "./usePaging";

/** What Home decides for a section. */
export interface Placement {
  /** None folds the section into a bar. */
  rows: number;
  width: number;
  /** Whether the section takes the height that is left over. */
  fills: boolean;
  metrics: Metrics;
  /** Left out when there is no room to show both sections. */
  onResize?: () => void;
  expanded: boolean;
  onUnfold: () => void;
}

interface Props extends Placement {
  name: string;
  title: string;
  titleID: string;
  /** Makes the title a button that filters the rows. */
  onFilter?: () => void;
  action: ReactNode;
  ids: readonly string[];
  followNew?: boolean;
  renderRow: (index: number, props: RowProps) => ReactNode;
  empty: ReactNode;
}

export function Section(props: Props) {
  const { name, ids, rows, width, metrics, expanded, onResize, onFilter } = props;
  const { ground } = useCardStyles();
  const paging = usePaging(ids, rows, props.followNew ?? false);
  const { page, count, turn } = paging;
  const oneLine = !metrics.stacked || ids.length === 0;
  const titleStyle = [styles.title, oneLine && styles.grow];
  const title = (
    <Label
      type="label"
      color="secondary"
      testID={props.titleID}
      numberOfLines={metrics.stacked ? 1 : 2}
      maxScale={1.8}
    >
      {props.title}
    </Label>
  );

  if (rows === 0) {
    return (
      <Touchable
        aria-expanded={false}
        onPress={props.onUnfold}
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
      aria-label={name}
      style={
        props.fills
          ? styles.grow
          : { height: metrics.headerHeight + rows * (metrics.rowHeight + ROW_GAP) }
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
          <View role="heading" aria-level={2} style={titleStyle}>
            {title}
          </View>
        )}
        <Row justify="flex-end" style={styles.controls}>
          {props.action}
          {count > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={`Previous page of ${name}`}
                disabled={page === 0}
                onPress={() => turn(-1)}
              />
              <Label
                type="meta"
                color="secondary"
                testID="page-count"
                maxScale={1.3}
                aria-live="polite"
                aria-label={`Page ${page + 1} of ${count}`}
                style={styles.count}
              >
                {page + 1}/{count}
              </Label>
              <IconButton
                icon="chevron-forward"
                label={`Next page of ${name}`}
                disabled={page === count - 1}
                onPress={() => turn(1)}
              />
            </>
          )}
          {onResize && (count > 1 || expanded) && (
            <IconButton
              icon={expanded ? "contract" : "expand"}
              label={`${expanded ? "Shrink" : "Expand"} ${name}`}
              onPress={onResize}
            />
          )}
        </Row>
      </View>
      <View style={styles.grow}>
        {ids.length === 0 ? (
          props.empty
        ) : (
          <Pages
            ids={ids}
            perPage={rows}
            width={width}
            metrics={metrics}
            paging={paging}
            renderRow={props.renderRow}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: SPACE.sm, marginRight: SPACE.xs, paddingLeft: SPACE.sm },
  inLine: { flexDirection: "row" },
  title: { height: BAR_HEIGHT, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  grow: { flex: 1 },
  folded: { justifyContent: "space-between", paddingRight: 11 },
  controls: { gap: 0, height: BAR_HEIGHT },
  // The arrows' targets are wider than their glyphs, so the count may lean into them.
  count: { marginHorizontal: -10, flexShrink: 0, pointerEvents: "none" },
});
