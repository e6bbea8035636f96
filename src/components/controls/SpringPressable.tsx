import { useState } from "react";
import { Animated, Pressable } from "react-native";
import { MOTION } from "@/theme";
import type { BoxProps } from "../bare/props";
import type { Spot } from "./doubleTap";
import { useReducedMotion } from "../motion/reducedMotion";

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends BoxProps {
  disabled?: boolean;
  onPress: (event?: { nativeEvent: Spot }) => void;
}

/** Dims, and shrinks on a spring, while it is pressed. */
export function SpringPressable({ style, ...rest }: SpringPressableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();

  function showPress(down: boolean) {
    setPressed(down);
    if (still) return;
    const toValue = down ? MOTION.pressScale : 1;
    Animated.spring(scale, { ...MOTION.spring, toValue, useNativeDriver: true }).start();
  }

  return (
    <ScalingPressable
      onPressIn={() => showPress(true)}
      onPressOut={() => showPress(false)}
      style={[style, { transform: [{ scale }] }, pressed && { opacity: MOTION.pressOpacity }]}
      {...rest}
    />
  );
}
