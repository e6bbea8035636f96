/** Longer than the wait between two flicks of a run. */
const QUIET_MS = 300;

let touchedAt = -Infinity;
let lastTurn = Promise.resolve();

const noteTouch = () => void (touchedAt = performance.now());

/** Props for the view that holds the whole app. */
export const TOUCH_WATCH: object = {
  onTouchStartCapture: noteTouch,
  onTouchMoveCapture: noteTouch,
  onTouchEndCapture: noteTouch,
};

const pause = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function nextQuietMoment(): Promise<void> {
  // A touch that came during the last piece of work is delivered before the next frame.
  await new Promise(requestAnimationFrame);
  const left = () => touchedAt + QUIET_MS - performance.now();
  do await pause(Math.max(0, left()));
  while (left() > 0);
}

/** A turn for one short piece of work that nobody waits for. Turns come a frame or more apart. */
export const whenQuiet = (): Promise<void> => (lastTurn = lastTurn.then(nextQuietMoment));
