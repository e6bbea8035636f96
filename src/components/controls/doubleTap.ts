/** Long enough to cover the second half of a double tap. */
export const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 12;

export interface Spot {
  pageX?: number;
  pageY?: number;
}

let last: { x: number; y: number; control: unknown } | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;

/**
 * Notes a tap on `control`, and says whether to ignore it. A double tap's first half often opens or
 * closes something, and its second half must not press whatever is then under the finger.
 */
export function isStrayTap(control: unknown, { pageX: x, pageY: y }: Spot = {}): boolean {
  // Keys and screen readers have no spot.
  if (!x || !y) return false;
  if (last && last.control !== control && Math.hypot(x - last.x, y - last.y) < SAME_SPOT)
    return true;
  last = { x, y, control };
  clearTimeout(expiry);
  expiry = setTimeout(() => (last = undefined), DOUBLE_TAP_MS);
  return false;
}
