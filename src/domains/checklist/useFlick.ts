import { useContext, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { makeMutable, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isStrayTap } from "@/components/doubleTap";
import { MOTION } from "@/theme";
import { SlotContext } from "./Slot";
import { type AxisHandlers, SLOP, stepOf, useAxisPan } from "./useAxisPan";

const FLICK_TRAVEL = 16;
/** How far a row can be pulled from its place. */
const REACH = 44;
const SETTLE_MS = 450;

/** Where the last flick was. Another row that arrives there ignores flicks until it has settled. */
const lastFlick = makeMutable({ rowKey: "", top: 0, bottom: 0 });
let settling: ReturnType<typeof setTimeout> | undefined;

function startSettling() {
  clearTimeout(settling);
  settling = setTimeout(() => lastFlick.set({ rowKey: "", top: 0, bottom: 0 }), SETTLE_MS);
}

export interface FlickOptions {
  /** Unique across both sections. */
  rowKey: string;
  height: number;
  canGoUp: boolean;
  onFlick: (step: 1 | -1) => void;
  onOpen: () => void;
}

/** One gesture is one step. `armed` is the step that letting go would take. */
export function useFlick({ rowKey, height, canGoUp, onFlick, onOpen }: FlickOptions) {
  const { pagePan, setLifted } = useContext(SlotContext);
  const [armed, setArmed] = useState<-1 | 0 | 1>(0);
  const offset = useSharedValue(0);
  const shown = useSharedValue(0);

  const handlers = useMemo((): AxisHandlers => {
    // The row is lowered only after release: on iOS a change of stacking can cancel the touch.
    function show(step: -1 | 0 | 1) {
      setArmed(step);
      setLifted(true);
    }
    function finish(step: -1 | 0 | 1) {
      setArmed(0);
      setLifted(false);
      if (step === 0) return;
      startSettling();
      onFlick(step);
    }
    const allowed = (step: -1 | 0 | 1) => {
      "worklet";
      return step < 0 && !canGoUp ? 0 : step;
    };
    return {
      accepts: (y) => {
        "worklet";
        const last = lastFlick.get();
        return last.rowKey === rowKey || y < last.top || y >= last.bottom;
      },
      onMove: (travel) => {
        "worklet";
        offset.set(REACH * Math.tanh(travel / REACH) * (travel < 0 && !canGoUp ? 0.2 : 1));
        const step = allowed(stepOf(travel, 0, FLICK_TRAVEL));
        if (step !== shown.get()) scheduleOnRN(show, step);
        shown.set(step);
      },
      onRelease: (travel, speed, top) => {
        "worklet";
        offset.set(withTiming(0, { duration: MOTION.quick }));
        shown.set(0);
        const step = allowed(stepOf(travel, speed, FLICK_TRAVEL));
        if (step !== 0) lastFlick.set({ rowKey, top: top - SLOP, bottom: top + height + SLOP });
        scheduleOnRN(finish, step);
      },
    };
  }, [rowKey, height, canGoUp, onFlick, setLifted, offset, shown]);

  const pan = useAxisPan("y", handlers);
  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId(`tap-${rowKey}`)
      .maxDistance(SLOP)
      .maxDuration(1000)
      .runOnJS(true)
      .onEnd(({ absoluteX: pageX, absoluteY: pageY }, finished) => {
        if (finished && !isStrayTap(rowKey, { pageX, pageY })) onOpen();
      });
    return Gesture.Exclusive(
      pan.withTestId(`flick-${rowKey}`).simultaneousWithExternalGesture(pagePan),
      tap
    );
  }, [pan, pagePan, rowKey, onOpen]);

  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, style, armed };
}
