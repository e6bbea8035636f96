import { StyleSheet, View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION } from "@/theme";
import type { GlideProps } from "./Glide";

/** The browser's own transitions, which Reanimated would set up again on every render. */
export function Glide({ landing, style, ...rest }: GlideProps) {
  const moves = !useReducedMotion();
  return <View style={[moves && motion.glide, moves && landing && motion.land, style]} {...rest} />;
}

const motion = StyleSheet.create({
  glide: {
    transitionProperty: "transform",
    transitionDuration: `${MOTION.quick}ms`,
    transitionTimingFunction: "ease-out",
  } as ViewStyle,
  land: {
    animationKeyframes: [{ from: { opacity: MOTION.landOpacity } }],
    animationDuration: `${MOTION.slow}ms`,
  } as ViewStyle,
});
