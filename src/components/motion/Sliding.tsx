import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { Slide } from "./slide";

export interface SlidingProps<By = Slide> extends ViewProps {
  by: By;
  axis: "x" | "y";
  /** Given where views share a slide. */
  slideId?: string;
}

/** Always the same array, so that the views at rest are not updated while another moves. */
const AT_REST = [{ translateY: 0 }];

/** A view that follows a drag with no render. */
export function Sliding({ by, axis, slideId, style, ...rest }: SlidingProps) {
  const { id, offset } = by;
  const moved = useAnimatedStyle(() => {
    if (id.get() !== slideId) return { transform: AT_REST };
    return {
      transform: [axis === "x" ? { translateX: offset.get() } : { translateY: offset.get() }],
    };
  });
  return <Animated.View style={[style, moved]} {...rest} />;
}
