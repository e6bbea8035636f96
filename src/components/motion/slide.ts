import { useMemo } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION } from "@/theme";

const EASE = { duration: MOTION.quick, easing: Easing.out(Easing.quad) };

/** How far a finger has dragged a `Sliding` view. Views that share one are told apart by id. */
export interface Slide {
  id: SharedValue<string | undefined>;
  offset: SharedValue<number>;
}

export function useNewSlide(): Slide {
  const id = useSharedValue<string | undefined>(undefined);
  const offset = useSharedValue(0);
  return useMemo(() => ({ id, offset }), [id, offset]);
}

export function offsetOf(slide: Slide): number {
  "worklet";
  return slide.offset.get();
}

export function jumpTo(slide: Slide, offset: number): void {
  "worklet";
  slide.offset.set(offset);
}

export function easeTo(slide: Slide, offset: number): void {
  "worklet";
  slide.offset.set(withTiming(offset, EASE));
}

/** For a release whose result must not wait for the easing. Here the two have a thread each. */
export function easeSoonTo(slide: Slide, offset: number): void {
  "worklet";
  easeTo(slide, offset);
}

/** From now on it moves the view with this id, which starts from its place. */
export function passTo(slide: Slide, id: string): void {
  "worklet";
  slide.offset.set(0);
  slide.id.set(id);
}
