import { Pressable, StyleSheet, type ViewStyle } from "react-native";
import { MOTION } from "@/theme";
import { useReducedMotion } from "../motion/reducedMotion";
import type { SpringPressableProps } from "./SpringPressable";

/** A browser would run a spring on the thread that answers the press, so CSS stands in for it. */
export function SpringPressable({ style, ...rest }: SpringPressableProps) {
  const moves = !useReducedMotion();
  return (
    <Pressable
      style={({ pressed }) => [
        style,
        styles.springy,
        pressed && styles.dimmed,
        pressed && moves && styles.shrunk,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  springy: {
    transitionProperty: "transform",
    transitionDuration: `${MOTION.slow}ms`,
    transitionTimingFunction: "cubic-bezier(0.3, 1.8, 0.6, 1)",
  } as ViewStyle,
  dimmed: { opacity: MOTION.pressOpacity },
  shrunk: { transform: [{ scale: MOTION.pressScale }] },
});
