import { type ReactNode, useState } from "react";
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MOTION } from "@/theme";
import { useReducedMotion } from "../motion/reducedMotion";

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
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
