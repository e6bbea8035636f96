let touchedAt = -Infinity;
let movedAt = -Infinity;

const noteTouch = () => void (touchedAt = performance.now());

/** Props for the view that holds the whole app. */
export const TOUCH_WATCH: object = {
  onTouchStartCapture: noteTouch,
  onTouchMoveCapture: () => void (movedAt = performance.now()),
  onTouchEndCapture: noteTouch,
};

/** Resolves, perhaps at once, when the last touch and the last swipe are this long ago. */
export async function untouchedFor(touchMs: number, swipeMs = touchMs): Promise<void> {
  const left = () => Math.max(touchedAt + touchMs, movedAt + swipeMs) - performance.now();
  while (left() > 0) await new Promise((resolve) => setTimeout(resolve, left()));
}
