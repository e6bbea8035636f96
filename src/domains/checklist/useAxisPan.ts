import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

/** How far a finger moves before it is a swipe and not a tap. */
export const SLOP = 8;

/** All three are worklets, and must keep their identity between renders. */
export interface AxisHandlers {
  /** May turn the gesture down, given where on the screen it began. */
  accepts?: (y: number) => boolean;
  onMove: (travel: number) => void;
  /** Travel and speed are 0 when the gesture was cancelled or wandered off its axis. */
  onRelease: (travel: number, speed: number, top: number) => void;
}

/**
 * A pan that takes a gesture only if it sets out along its axis, and counts it only if it ends
 * along it too. Rows and pages watch the same finger, and this is why just one of them answers.
 */
export function useAxisPan(axis: "x" | "y", { accepts, onMove, onRelease }: AxisHandlers) {
  const start = useSharedValue({ x: 0, y: 0, top: 0 });
  const taken = useSharedValue(false);

  return useMemo(() => {
    // Measured from the first touch, because a pan's own translation starts only at activation.
    const travelOf = (event: { absoluteX: number; absoluteY: number }) => {
      "worklet";
      const dx = event.absoluteX - start.get().x;
      const dy = event.absoluteY - start.get().y;
      const vertical = Math.abs(dy) > Math.abs(dx);
      return { along: axis === "y" ? dy : dx, onAxis: vertical === (axis === "y") };
    };
    return Gesture.Pan()
      .minDistance(SLOP)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY, y }) => {
        start.set({ x: absoluteX, y: absoluteY, top: absoluteY - y });
      })
      .onStart((event) => {
        taken.set(travelOf(event).onAxis && (!accepts || accepts(start.get().y)));
      })
      .onUpdate((event) => {
        if (taken.get()) onMove(travelOf(event).along);
      })
      .onFinalize((event, finished) => {
        if (!taken.get()) return;
        taken.set(false);
        const { along, onAxis } = travelOf(event);
        const speed = axis === "y" ? event.velocityY : event.velocityX;
        if (finished && onAxis) onRelease(along, speed, start.get().top);
        else onRelease(0, 0, 0);
      });
  }, [axis, accepts, onMove, onRelease, start, taken]);
}

/** 1 or -1 when a release has gone far enough, or fast enough in the same direction. Otherwise 0. */
export function stepOf(travel: number, speed: number, enough: number): -1 | 0 | 1 {
  "worklet";
  const direction = travel > 0 ? 1 : -1;
  const fast = travel !== 0 && speed * direction >= 300;
  return Math.abs(travel) >= enough || fast ? direction : 0;
}
