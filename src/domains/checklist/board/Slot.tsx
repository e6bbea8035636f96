import { createContext, memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Glide } from "@/components/motion/Glide";
import type { Slide } from "@/components/motion/slide";
import { Sliding } from "@/components/motion/Sliding";
import { useHeld } from "./gestures/heldRow";
import type { RowKind, RowProps } from "./rowKind";
import type { FlickDirection } from "./gestures/swipes";

interface SlotState {
  kind: RowKind;
  /** On the page in view. Rows of other pages only peek in. */
  active: boolean;
  /** The step that letting go would take. */
  armed: FlickDirection;
}

export const SlotContext = createContext<SlotState | undefined>(undefined);

interface Props extends Pick<SlotState, "kind" | "active">, RowProps {
  left: number;
  top: number;
  /** Given to an arriving row. It comes off `top` with no glide, as the section will grow with none. */
  raise?: number;
  width: number;
  /** Which row is being pulled, and how far. */
  pull: Slide;
}

/** A row's place. Moving a row re-renders only this, not the row inside it. */
export const Slot = memo(function Slot(props: Props) {
  const { kind, active, left, top, raise, width, pull, itemId, narrow, metrics } = props;
  const step = useHeld(kind.name, (held) => (held.id === itemId ? held.step : undefined));
  const armed = step ?? 0;
  const state = useMemo(() => ({ kind, active, armed }), [kind, active, armed]);
  const row = useMemo(
    () => (
      <Sliding by={pull} axis="y" slideId={itemId} style={styles.fill}>
        <kind.Row itemId={itemId} narrow={narrow} metrics={metrics} />
      </Sliding>
    ),
    [kind, itemId, narrow, metrics, pull]
  );
  return (
    <Glide
      aria-hidden={!active}
      style={[
        styles.slot,
        step !== undefined && styles.lifted,
        raise !== undefined && [styles.arriving, { top: -raise }],
        {
          width,
          height: metrics.rowHeight,
          transform: [{ translateX: left }, { translateY: top }],
        },
      ]}
    >
      <SlotContext value={state}>{row}</SlotContext>
    </Glide>
  );
});

const styles = StyleSheet.create({
  slot: { position: "absolute", top: 0, left: 0 },
  arriving: { pointerEvents: "none" },
  lifted: { zIndex: 1 },
  fill: { flex: 1 },
});
