import { type ReactNode, useRef, useState } from "react";
import {
  Animated,
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION } from "@/theme";
import { DOUBLE_TAP_MS, isStrayTap } from "./doubleTap";

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /**
   * Return a promise to ignore presses until it settles. If it gives `true`, meaning that a step was
   * taken, they are ignored a moment longer.
   */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ onPress, style, disabled, ...rest }: TouchableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const busy = useRef(false);
  const still = useReducedMotion();

  function showPress(down: boolean) {
    setPressed(down);
    if (still) return;
    Animated.spring(scale, {
      ...MOTION.spring,
      toValue: down ? MOTION.pressScale : 1,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }

  async function press(event?: GestureResponderEvent) {
    if (isStrayTap(busy, event?.nativeEvent) || busy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    busy.current = true;
    const free = () => (busy.current = false);
    let wrote = false;
    try {
      wrote = (await result) === true;
    } finally {
      if (wrote) setTimeout(free, DOUBLE_TAP_MS);
      else free();
    }
  }

  return (
    <ScalingPressable
      role="button"
      disabled={disabled}
      onPress={press}
      onPressIn={() => showPress(true)}
      onPressOut={() => showPress(false)}
      style={[style, { transform: [{ scale }], opacity: disabled ? 0.45 : pressed ? 0.8 : 1 }]}
      {...rest}
    />
  );
}
