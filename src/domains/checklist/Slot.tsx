import { createContext, memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";
import { Glide } from "./Glide";
import type { RowKind, RowProps } from "./rowKind";
import type { Step } from "./swipes";
import type { Pull } from "./useSectionGesture";

interface SlotState {
  kind: RowKind;
  /** On the page in view. Rows of other pages only peek in. */
  active: boolean;
  /** While the row is held, the step that letting go would take. */
  armed: Step | undefined;
}

export const SlotContext = createContext<SlotState | undefined>(undefined);

interface Props extends Omit<SlotState, "armed">, RowProps {
  left: number;
  top: number;
  width: number;
  landing: boolean;
  pull: Pull;
}

/** Always the same array, so that the rows at rest are not updated while another moves. */
const AT_REST = [{ translateY: 0 }];

/** A row's place. Moving a row re-renders only this, not the row inside it. */
export const Slot = memo(function Slot(props: Props) {
  const { kind, active, left, top, width, landing, pull, itemId, narrow, metrics } = props;
  const armed = useStore(pull.held, (held) => (held?.id === itemId ? held.step : undefined));
  // A worklet captures whole objects, and the store cannot go to the UI thread.
  const { id: pulledId, offset } = pull;
  const state = useMemo(() => ({ kind, active, armed }), [kind, active, armed]);
  const pulled = useAnimatedStyle(() => ({
    transform: pulledId.get() === itemId ? [{ translateY: offset.get() }] : AT_REST,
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
      landing={landing}
      style={[
        styles.slot,
        armed !== undefined && styles.lifted,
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
  fill: { flex: 1 },
});
