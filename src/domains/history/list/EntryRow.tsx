import { memo, useRef } from "react";
import { type GestureResponderEvent, Pressable, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Box } from "@/components/bare/Box";
import { isStrayTap } from "@/components/controls/doubleTap";
import { TickBox } from "@/components/controls/TickBox";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Sliding } from "@/components/motion/Sliding";
import { Touchable } from "@/components/controls/Touchable";
import { useOwnedSwipes } from "@/components/controls/useOwnedSwipes";
import { describeEntryAmount } from "@/rules/history/entryWords";
import type { Purchase } from "@/rules/model";
import { formatCents, lineCents } from "@/rules/text/money";
import { dotted, shortDay } from "@/rules/text/wording";
import { useCurrency, useItem, useToday } from "@/store";
import { RADIUS, SPACE, themed, useStacked } from "@/theme";
import { goTo } from "../../shared/navigation";
import { Thumb } from "../../shared/Thumb";
import { REVEAL_WIDTH, useSwipeLeft } from "./useSwipeLeft";

interface Props {
  entry: Purchase;
  first: boolean;
  last: boolean;
  /** Given, true or false, while selecting. */
  selected: boolean | undefined;
  swiped: boolean;
  onSwipe: (id: string | undefined) => void;
  onToggle: (entries: readonly Purchase[]) => void;
  onDelete: (entries: readonly Purchase[]) => void;
}

const ACTIONS = [
  { name: "delete", label: "Delete" },
  { name: "select", label: "Select" },
];

export const EntryRow = memo(function EntryRow({
  entry,
  first,
  last,
  selected,
  swiped,
  onSwipe,
  onToggle,
  onDelete,
}: Props) {
  const styles = useStyles();
  const stacked = useStacked();
  const today = useToday();
  const currency = useCurrency();
  const item = useItem(entry.itemId);
  const selecting = selected !== undefined;
  const { gesture, slide, slid } = useSwipeLeft({
    id: entry.id,
    open: swiped,
    enabled: !selecting,
    onSwipe,
  });

  const area = useRef<View>(null);
  useOwnedSwipes(area, "sideways");

  const cents = lineCents(entry);
  function press(event?: GestureResponderEvent) {
    if (slid.get()) return slid.set(false);
    if (isStrayTap(entry.id, event?.nativeEvent)) return;
    onSwipe(undefined);
    if (selecting) onToggle([entry]);
    else if (!swiped) goTo.historyEntry(entry.id);
  }
  function remove() {
    onSwipe(undefined);
    onDelete([entry]);
  }

  return (
    <View
      ref={area}
      testID="history-row"
      style={[styles.frame, first && styles.first, last && styles.last]}
    >
      <View style={styles.behind}>
        {swiped && (
          <Touchable
            testID="history-delete"
            aria-label={`Delete ${entry.itemName}`}
            onPress={remove}
            style={styles.delete}
          >
            <Label type="strong" color="onSolid" maxScale={1.5}>
              Delete
            </Label>
          </Touchable>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Sliding by={slide} axis="x" style={styles.sliding}>
          <Pressable
            role={selecting ? "checkbox" : "button"}
            aria-checked={selected}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" ? remove() : onToggle([entry])
            }
            onPress={press}
            onPressIn={() => slid.set(false)}
            style={({ pressed }) => [
              styles.content,
              swiped && styles.swiped,
              pressed && styles.pressed,
            ]}
          >
            {selecting && <TickBox ticked={selected} />}
            {!selecting && !stacked && !swiped && <Thumb name={entry.itemName} {...item} />}
            <Box style={styles.text}>
              <Row wrap justify="space-between" style={styles.head}>
                <Label type="title" style={styles.name}>
                  {entry.itemName}
                </Label>
                {cents !== undefined && <Label type="strong">{formatCents(cents, currency)}</Label>}
              </Row>
              <Label type="meta" color="secondary">
                {dotted(
                  shortDay(entry.date, today),
                  describeEntryAmount(entry, item, currency),
                  entry.shopName
                )}
              </Label>
            </Box>
          </Pressable>
        </Sliding>
      </GestureDetector>
    </View>
  );
});

const useStyles = themed((colors) => ({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: SPACE.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  // Inset, so that no red shows round a closed row's corners.
  behind: {
    position: "absolute",
    top: SPACE.xs,
    bottom: SPACE.xs,
    right: SPACE.xs,
    width: REVEAL_WIDTH - SPACE.sm,
    borderRadius: 14,
    backgroundColor: colors.danger,
  },
  delete: { flex: 1, alignItems: "center", justifyContent: "center" },
  sliding: { backgroundColor: colors.card },
  content: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
  },
  // Keeps the name in sight beside the Delete button.
  swiped: { paddingLeft: REVEAL_WIDTH + 12 },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1 },
  head: { rowGap: 0 },
  // A long name wraps beside its total, unless the total leaves it less than this.
  name: { flexGrow: 1, flexBasis: "60%" },
}));
