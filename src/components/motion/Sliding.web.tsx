import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { MOTION } from "@/theme";
import { useReducedMotion } from "./reducedMotion";
import type { Slide, SlidePlace } from "./slide.web";
import type { SlidingProps } from "./Sliding";

const EASE = { duration: MOTION.quick, easing: "ease-out" };

/** The browser eases it by itself, where Reanimated would use the thread that answers a flick. */
export function Sliding({ by, axis, slideId, ...rest }: SlidingProps<Slide>) {
  const view = useRef<View & HTMLElement>(null);
  const moves = !useReducedMotion();

  useLayoutEffect(() => {
    const element = view.current;
    if (!element) return undefined;
    const shifted = (offset: number) => `translate${axis.toUpperCase()}(${offset}px)`;
    let easing: Animation | undefined;
    const draw = ({ id, offset, from }: SlidePlace) => {
      const mine = id === slideId;
      easing?.cancel();
      element.style.transform = mine && offset !== 0 ? shifted(offset) : "";
      if (mine && moves && from !== undefined)
        easing = element.animate({ transform: [shifted(from), shifted(offset)] }, EASE);
    };
    draw({ ...by.getState(), from: undefined });
    // Drawn with the frame, or the gesture library's measuring would work out each style early.
    return by.subscribe((now, before) => {
      if ([now.id, before.id].includes(slideId)) requestAnimationFrame(() => draw(now));
    });
  }, [by, axis, slideId, moves]);

  return <View ref={view} {...rest} />;
}
