import type { PointerEvent } from "react";
import { MOTION } from "@/theme";
import { addCss, bareElement } from "../bare/element.web";
import type { SpringPressableProps } from "./SpringPressable";

// Not `:active`, which a quick tap turns on at release, in the frame that must show its result.
addCss(`
button.bare-box:enabled { cursor: pointer; touch-action: manipulation; }
button.bare-box:enabled[data-pressed] { opacity: ${MOTION.pressOpacity}; }
@media (prefers-reduced-motion: no-preference) {
  button.bare-box { transition: scale ${MOTION.slow}ms cubic-bezier(0.3, 1.8, 0.6, 1); }
  button.bare-box:enabled[data-pressed] { scale: ${MOTION.pressScale}; }
}`);

/** A finger that only starts a scroll has moved on by then. */
const PRESS_DELAY_MS = 50;
let waiting: ReturnType<typeof setTimeout> | undefined;

function showPress({ currentTarget: button }: PointerEvent) {
  clearTimeout(waiting);
  waiting = setTimeout(() => button.setAttribute("data-pressed", ""), PRESS_DELAY_MS);
}

function endPress({ currentTarget: button }: PointerEvent) {
  clearTimeout(waiting);
  button.removeAttribute("data-pressed");
}

/** The browser's own button, which takes keys by itself and shows a press with no render. */
export const SpringPressable = (props: SpringPressableProps) =>
  bareElement("button", props, props.style, {
    disabled: props.disabled,
    // Safari leaves a button out of the Tab order unless it is told.
    tabIndex: props.disabled ? -1 : 0,
    onPointerDown: showPress,
    onPointerUp: endPress,
    onPointerLeave: endPress,
    onClick(event) {
      event.stopPropagation();
      props.onPress(event);
    },
  });
