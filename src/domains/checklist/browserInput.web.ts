import { type KeyboardEvent, type MouseEvent, useEffect, useRef } from "react";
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

/** When the focused row leaves, focus goes to a row still in view and not to the top of the page. */
function passFocusOn(pages: HTMLElement, signal: AbortSignal): void {
  let byKey = false;
  const observer = new MutationObserver(() => {
    const focused = document.activeElement;
    const lost =
      focused === document.body || (pages.contains(focused) && focused?.matches('[tabindex="-1"]'));
    if (byKey && lost)
      pages.querySelector<HTMLElement>('[tabindex="0"]')?.focus({ preventScroll: true });
    byKey = false;
  });
  observer.observe(pages, { childList: true, subtree: true, attributeFilter: ["tabindex"] });
  pages.addEventListener("keydown", () => (byKey = true), { signal });
  signal.addEventListener("abort", () => observer.disconnect());
}

/** A ref for a section's pages, where gestures and not the browser decide what a touch means. */
export function usePagesRef() {
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    const pages = ref.current;
    if (!pages) return undefined;
    const listeners = new AbortController();
    const { signal } = listeners;
    passFocusOn(pages, signal);
    // Left alone, Chromium swallows taps just after a fast swipe, and follows a tap with a click
    // on whatever the tap has opened.
    for (const type of ["touchmove", "touchend"]) {
      pages.addEventListener(type, (event) => event.cancelable && event.preventDefault(), {
        passive: false,
        signal,
      });
    }
    return () => listeners.abort();
  }, []);
  return ref;
}
