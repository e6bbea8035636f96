import { createContext, memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useShopper } from "@/store";
import { Glide } from "./Glide";
import { useHeld } from "./heldRow";
import type { RowKind, RowProps } from "./rowKind";
import type { Step } from "./swipes";
import type { Pull } from "./useSectionGesture";

export interface Place {
  itemId: string;
  /** On the page in view. Rows of other pages only peek in. */
  active: boolean;
  left: number;
  top: number;
  width: number;
}

interface SlotState {
  kind: RowKind;
  /** False for a row that is mounted unseen, because it is about to come or has just gone. */
  present: boolean;
  active: boolean;
  /** The step that letting go would take. */
  armed: Step;
}

export const SlotContext = createContext<SlotState | undefined>(undefined);

interface Props extends Place, RowProps {
  kind: RowKind;
  landing: boolean;
  pull: Pull;
}

/** Always the same array, so that the rows at rest are not updated while another moves. */
const AT_REST = [{ translateY: 0 }];

/** A row's place. Moving a row re-renders only this, not the row inside it. */
export const Slot = memo(function Slot(props: Props) {
  const { kind, left, top, width, landing, pull, itemId, narrow, metrics } = props;
  const checked = useShopper(({ household }) => household.checks.has(itemId));
  const present = checked === (kind.name === "check");
  const active = present && props.active;
  const step = useHeld(kind.name, (held) => (held.id === itemId ? held.step : undefined));
  const armed = step ?? 0;
  const state = useMemo(() => ({ kind, present, active, armed }), [kind, present, active, armed]);
  const pulled = useAnimatedStyle(() => ({
    transform: pull.id.get() === itemId ? [{ translateY: pull.offset.get() }] : AT_REST,
  }));
  const row = useMemo(
    () => (
      <Animated.View style={[styles.fill, pulled]}>
        <kind.Row itemId={itemId} narrow={narrow} metrics={metrics} />
      </Animated.View>
    ),
    [kind, itemId, narrow, metrics, pulled]
  );
  return (
    <Glide
      aria-hidden={!active}
      landing={landing && present}
      style={[
        styles.slot,
        step !== undefined && styles.lifted,
        !present && styles.unseen,
        { left, width, height: metrics.rowHeight, transform: [{ translateY: top }] },
      ]}
    >
      <SlotContext value={state}>{row}</SlotContext>
    </Glide>
  );
});

const styles = StyleSheet.create({
  slot: { position: "absolute", top: 0 },
  lifted: { zIndex: 1 },
  unseen: { opacity: 0 },
  fill: { flex: 1 },
});
