import { bareElement } from "../bare/element.web";
import "./browserPress";
import type { SpringPressableProps } from "./SpringPressable";

/** The browser's own button, which takes Enter and Space whatever its role. */
export const SpringPressable = (props: SpringPressableProps) =>
  bareElement("button", props, props.style, {
    disabled: props.disabled,
    "aria-disabled": props.disabled,
    // Safari leaves a button out of the Tab order unless it is told.
    tabIndex: props.disabled ? -1 : 0,
    onClick(event) {
      event.stopPropagation();
      props.onPress(event);
    },
  });
