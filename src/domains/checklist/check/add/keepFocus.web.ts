import type { MouseEvent } from "react";

/** A browser moves the focus to whatever is pressed, and puts the keyboard away. */
export const KEEP_FOCUS = { onMouseDown: (event: MouseEvent) => event.preventDefault() };
