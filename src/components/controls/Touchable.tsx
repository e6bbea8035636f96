import { useRef } from "react";
import { StyleSheet } from "react-native";
import { DOUBLE_TAP_MS, isStrayTap, type Spot } from "./doubleTap";
import { SpringPressable, type SpringPressableProps } from "./SpringPressable";

export interface TouchableProps extends Omit<SpringPressableProps, "onPress"> {
  /**
   * Return a promise to ignore presses until it settles. If it gives `true`, meaning that a step was
   * taken, they are ignored a moment longer.
   */
  onPress: () => unknown;
}

export function Touchable({ onPress, style, ...rest }: TouchableProps) {
  const busy = useRef(false);

  async function press(event?: { nativeEvent: Spot }) {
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
    <SpringPressable
      role="button"
      onPress={press}
      style={[style, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
