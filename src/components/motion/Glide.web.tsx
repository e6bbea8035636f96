import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { MOTION } from "@/theme";
import { useReducedMotion } from "./reducedMotion";

/** The browser's own transitions, which Reanimated would set up again on every render. */
export function Glide({ style, ...rest }: ViewProps) {
  const moves = !useReducedMotion();
  return <View style={[motion.apart, moves && motion.glide, style]} {...rest} />;
}

const motion = StyleSheet.create({
  // A change inside it then lays out nothing around it.
  apart: { contain: "size layout style" } as ViewStyle,
  glide: {
    transitionProperty: "transform",
    transitionDuration: `${MOTION.quick}ms`,
    transitionTimingFunction: "ease-out",
  } as ViewStyle,
});
