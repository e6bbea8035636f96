import { useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/**
 * A scrolled page slides when its content gets shorter. `holdPlace`, called before such a change,
 * keeps the content long enough for what is under the finger to stay there.
 */
export function useSteadyScroll() {
  const reach = useRef(0);
  const [held, hold] = useState({ minHeight: 0 });
  return {
    held,
    holdPlace: () => hold({ minHeight: reach.current }),
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      reach.current = nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height;
    },
  };
}
