import { createContext, type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { MOTION } from "@/theme";

export const SlotContext = createContext({
  pagePan: Gesture.Pan(),
  /** Raises the row above its neighbours while it is dragged. */
  setLifted: (_lifted: boolean): void => undefined,
});

interface Props {
  x: number;
  y: number;
  width: number;
  height: number;
  /** On the page in view. Rows of other pages only peek in. */
  active: boolean;
  /** Has just been added, and fades into place. */
  landing: boolean;
  pagePan: PanGesture;
  children: ReactNode;
}

/** A row's place. Moving a row re-renders only this, not the row inside it. */
export function Slot({ x, y, width, height, active, landing, pagePan, children }: Props) {
  const [lifted, setLifted] = useState(false);
  const context = useMemo(() => ({ pagePan, setLifted }), [pagePan]);
  const still = useReducedMotion();
  return (
    <Animated.View
      aria-hidden={!active}
      style={[
        styles.slot,
        !active && styles.idle,
        !still && motion.slide,
        !still && landing && motion.land,
        { width, height, left: x, zIndex: lifted ? 1 : 0, transform: [{ translateY: y }] },
      ]}
    >
      <SlotContext value={context}>{children}</SlotContext>
    </Animated.View>
  );
}

const motion = css.create({
  slide: { transitionProperty: "transform", transitionDuration: MOTION.quick },
  land: {
    animationName: css.keyframes({ from: { opacity: 0.35 } }),
    animationDuration: MOTION.slow,
  },
});

const styles = StyleSheet.create({
  slot: { position: "absolute", top: 0 },
  idle: { pointerEvents: "none" },
});
