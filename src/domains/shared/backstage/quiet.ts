import { nextPaint } from "@/services/platform/nextPaint";
import { untouchedFor } from "@/services/platform/touches";

const AFTER_TAP_MS = 300;
/** Longer than the wait between two flicks of a run. */
const AFTER_SWIPE_MS = 1200;

let lastTurn = Promise.resolve();

/**
 * A turn for one short piece of work that nobody waits for. A paint comes between two turns, and
 * with it any touch that the last one held up.
 */
export const whenQuiet = (): Promise<void> =>
  (lastTurn = lastTurn.then(nextPaint).then(() => untouchedFor(AFTER_TAP_MS, AFTER_SWIPE_MS)));
