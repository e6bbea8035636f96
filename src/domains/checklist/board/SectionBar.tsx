import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useCardStyles } from "@/components/layout/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Touchable } from "@/components/controls/Touchable";
import { SPACE } from "@/theme";
import { BAR_HEIGHT, NARROW_WIDTH, type Placement } from "./layout";
import { PageTurner } from "./PageTurner";
import type { RowKind } from "./rowKind";
import type { Paging } from "./usePaging";

export interface SectionBarProps extends Placement {
  kind: RowKind;
  title: string;
  /** Makes the title a button that filters the rows. */
  onFilter?: () => void;
  action: ReactNode;
}

interface Props extends SectionBarProps {
  paging: Paging;
  expandable: boolean;
  oneLine: boolean;
}

/** A section's title and controls. For a folded section, it is a button that opens it. */
export function SectionBar(props: Props) {
  const { kind, width, metrics, roomForBoth, expanded, onExpand, onFilter } = props;
  const { page, count, showPage } = props.paging;
  const { ground } = useCardStyles();
  const resize = useCallback(
    () => onExpand(expanded ? undefined : kind.name),
    [onExpand, expanded, kind]
  );
  const narrow = width < NARROW_WIDTH;
  const titleStyle = [styles.title, props.oneLine && styles.grow];
  const title = (
    <Label
      type="label"
      color="secondary"
      testID={`${kind.name}-count`}
      numberOfLines={metrics.stacked ? 1 : 2}
      maxScale={1.8}
      style={narrow && styles.compact}
    >
      {/* A title that wraps keeps its count beside its last word. */}
      {narrow ? props.title.replace(/ · (?=\d+$)/, "\u00a0·\u00a0") : props.title}
    </Label>
  );

  if (props.rows === 0) {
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
    <View style={[ground, styles.bar, props.oneLine && styles.inLine]}>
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
        {roomForBoth && (props.expandable || expanded) && (
          <IconButton
            icon={expanded ? "contract" : "expand"}
            label={`${expanded ? "Shrink" : "Expand"} ${kind.title}`}
            onPress={resize}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: SPACE.sm, marginRight: SPACE.xs, paddingLeft: SPACE.sm },
  inLine: { flexDirection: "row" },
  title: { height: BAR_HEIGHT, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  compact: { textTransform: "none", letterSpacing: 0 },
  // It leans into the padding of the control beside it.
  grow: { flex: 1, marginRight: -SPACE.xs },
  folded: { justifyContent: "space-between", paddingRight: 11 },
  controls: { gap: 0, height: BAR_HEIGHT },
});
