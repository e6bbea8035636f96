let touchedAt = -Infinity;

const noteTouch = () => void (touchedAt = performance.now());

/** Props for the view that holds the whole app. */
export const TOUCH_WATCH: object = {
  onTouchStartCapture: noteTouch,
  onTouchMoveCapture: noteTouch,
  onTouchEndCapture: noteTouch,
};

/** Resolves once no finger has moved for this long, which may be at once. */
export async function untouchedFor(milliseconds: number): Promise<void> {
  const left = () => touchedAt + milliseconds - performance.now();
  while (left() > 0) await new Promise((resolve) => setTimeout(resolve, left()));
}
