import { useLayoutEffect, useMemo, useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import { easeTo, jumpTo, offsetOf, useNewSlide } from "@/components/motion/slide";
import { scheduleOnRN, useSharedValue } from "@/components/motion/threads";

export const REVEAL_WIDTH = 88;
const FLING_SPEED = 500;

interface Options {
  id: string;
  open: boolean;
  enabled: boolean;
  /** Told the id of the row that should now be open, if any. */
  onSwipe: (id: string | undefined) => void;
}

/** Slides a row aside. It gives way to a scroll before it has moved at all. */
export function useSwipeLeft({ id, open, enabled, onSwipe }: Options) {
  const slide = useNewSlide();
  const drag = useSharedValue({ id: "", from: 0 });
  /** A mouse that drags a row also clicks it, and that click must be ignored. */
  const slid = useSharedValue(false);
  const currentId = useSharedValue(id);

  const shownId = useRef(id);
  useLayoutEffect(() => {
    const rest = open ? -REVEAL_WIDTH : 0;
    // A recycled row must not be seen to close another entry's swipe.
    const recycled = shownId.current !== id;
    shownId.current = id;
    currentId.set(id);
    if (recycled) jumpTo(slide, rest);
    else easeTo(slide, rest);
  }, [id, open, slide, currentId]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX([-14, 14])
        .failOffsetY([-10, 10])
        .onBegin(({ absoluteX }) =>
          drag.set({ id: currentId.get(), from: absoluteX - offsetOf(slide) })
        )
        .onStart(() => slid.set(true))
        .onUpdate(({ absoluteX }) => {
          if (drag.get().id !== currentId.get()) return;
          jumpTo(slide, Math.max(-REVEAL_WIDTH, Math.min(0, absoluteX - drag.get().from)));
        })
        .onEnd(({ absoluteX, velocityX }, finished) => {
          if (drag.get().id !== currentId.get()) return;
          const far = absoluteX - drag.get().from < -REVEAL_WIDTH / 2;
          const opens = finished && (Math.abs(velocityX) > FLING_SPEED ? velocityX < 0 : far);
          easeTo(slide, opens ? -REVEAL_WIDTH : 0);
          scheduleOnRN(onSwipe, opens ? drag.get().id : undefined);
        }),
    [enabled, onSwipe, drag, slide, slid, currentId]
  );

  return { gesture, slide, slid };
}
