import type { ViewProps } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { MOTION } from "@/theme";

/** A view that eases to each new transform. Its size must not depend on what is in it. */
export function Glide({ style, ...rest }: ViewProps) {
  const moves = !useReducedMotion();
  return <Animated.View style={[style, moves && motion.glide]} {...rest} />;
}

const motion = css.create({
  glide: {
    transitionProperty: "transform",
    transitionDuration: MOTION.quick,
    transitionTimingFunction: "ease-out",
  },
});
