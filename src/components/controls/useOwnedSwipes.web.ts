import { type RefObject, useEffect } from "react";

/**
 * The gesture library drops the move that crosses a view's edge, and in a fast flick that can be
 * the only move. Saying it again lets the flick count.
 */
function repeatEdgeMoves(area: HTMLElement, signal: AbortSignal): void {
  let wasInside = true;
  function onMove(move: PointerEvent) {
    const { left, right, top, bottom } = area.getBoundingClientRect();
    const inside = move.x >= left && move.x <= right && move.y >= top && move.y <= bottom;
    if (inside === wasInside) return;
    wasInside = inside;
    move.target?.dispatchEvent(new PointerEvent("pointermove", move));
  }
  area.addEventListener("pointerdown", () => (wasInside = true), { signal });
  area.addEventListener("pointermove", onMove, { signal });
}

/**
 * Tells the browser which touches in this area are the app's own. Left alone, Chromium swallows taps
 * just after a fast swipe, and follows a tap gesture with a click on whatever the tap has opened.
 */
export function useOwnedSwipes(area: RefObject<HTMLElement | null>, which: "all" | "sideways") {
  useEffect(() => {
    const listeners = new AbortController();
    let start: Touch | undefined;
    function cancel(event: TouchEvent) {
      const [now] = event.touches;
      const sideways =
        start &&
        now &&
        Math.abs(now.clientX - start.clientX) > Math.abs(now.clientY - start.clientY);
      if (event.cancelable && (which === "all" || sideways)) event.preventDefault();
    }
    const { signal } = listeners;
    area.current?.addEventListener("touchstart", ({ touches }) => (start = touches[0]), {
      passive: true,
      signal,
    });
    area.current?.addEventListener("touchmove", cancel, { passive: false, signal });
    area.current?.addEventListener("touchend", cancel, { signal });
    // Nothing above such an area has a use for its touches, and each costs a walk of the tree.
    for (const type of which === "all" ? ["touchstart", "touchmove", "touchend"] : [])
      area.current?.addEventListener(type, (event) => event.stopPropagation(), {
        passive: true,
        signal,
      });
    if (area.current) repeatEdgeMoves(area.current, signal);
    return () => listeners.abort();
  }, [area, which]);
}
