import type { ViewProps } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { MOTION } from "@/theme";

export interface GlideProps extends ViewProps {
  /** Has just been added, and fades into place. */
  landing?: boolean;
}

/** A view that eases to each new transform. */
export function Glide({ landing, style, ...rest }: GlideProps) {
  const moves = !useReducedMotion();
  return (
    <Animated.View
      style={[style, moves && motion.glide, moves && landing && motion.land]}
      {...rest}
    />
  );
}

const motion = css.create({
  glide: {
    transitionProperty: "transform",
    transitionDuration: MOTION.quick,
    transitionTimingFunction: "ease-out",
  },
  land: {
    animationName: css.keyframes({ from: { opacity: MOTION.landOpacity } }),
    animationDuration: MOTION.slow,
  },
});
