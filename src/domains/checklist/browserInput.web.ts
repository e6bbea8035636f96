import { type KeyboardEvent, type MouseEvent, useCallback } from "react";
import type { Keys } from "./browserInput";

/** A screen reader activates with a click that no pointer made, which gestures never see. */
export const keyProps = (keys: Keys) => ({
  onKeyDown(event: KeyboardEvent) {
    const action = keys[event.key === " " ? "Enter" : event.key];
    if (!action) return;
    event.preventDefault();
    if (!event.repeat) action();
  },
  onClick: (event: MouseEvent) => event.detail === 0 && keys.Enter?.(),
});

/**
 * A ref for a section's pages. When the focused row leaves, focus goes to a row still in view, so
 * that the keyboard is not thrown back to the top of the page.
 */
export function usePagesRef() {
  return useCallback((pages: HTMLElement) => {
    let byKey = false;
    const note = (event: Event) => (byKey = event.type === "keydown");
    const observer = new MutationObserver(() => {
      const focused = document.activeElement;
      const lost =
        focused === document.body ||
        (pages.contains(focused) && focused?.matches('[tabindex="-1"]'));
      if (byKey && lost)
        pages.querySelector<HTMLElement>('[tabindex="0"]')?.focus({ preventScroll: true });
      byKey = false;
    });
    observer.observe(pages, { childList: true, subtree: true, attributeFilter: ["tabindex"] });
    pages.addEventListener("keydown", note);
    // Chromium swallows taps for a moment after a fast swipe unless its moves are cancelled.
    pages.addEventListener("touchmove", (event) => event.cancelable && event.preventDefault(), {
      passive: false,
    });
    return () => observer.disconnect();
  }, []);
}
