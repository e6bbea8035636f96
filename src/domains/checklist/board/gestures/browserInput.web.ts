import { type KeyboardEvent, type MouseEvent, type RefObject, useEffect } from "react";
import type { Keys } from "./browserInput";

/** A screen reader activates with a click that no pointer made, which gestures never see. */
export const keyProps = (keys: Keys) => ({
  onKeyDown(event: KeyboardEvent) {
    const action = event.key === " " ? (keys.Space ?? keys.Enter) : keys[event.key];
    if (!action) return;
    event.preventDefault();
    if (!event.repeat) action();
  },
  onClick: (event: MouseEvent) => event.detail === 0 && keys.Enter?.(),
});

/** When the focused row leaves, focus goes to a row still in view and not to the top of the page. */
export function usePassFocusOn(area: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const pages = area.current;
    if (!pages) return undefined;
    // Lasts until the shopper goes elsewhere, as one key can move the rows in several renders.
    let byKey = false;
    const listeners = new AbortController();
    const { signal } = listeners;
    pages.addEventListener("keydown", () => (byKey = true), { signal });
    addEventListener("pointerdown", () => (byKey = false), { capture: true, signal });
    addEventListener("focusin", () => (byKey &&= pages.contains(document.activeElement)), {
      signal,
    });
    const observer = new MutationObserver(() => {
      const focused = document.activeElement;
      const lost =
        focused === document.body ||
        (pages.contains(focused) && focused?.matches('[tabindex="-1"]'));
      if (byKey && lost)
        pages.querySelector<HTMLElement>('[tabindex="0"]')?.focus({ preventScroll: true });
    });
    observer.observe(pages, { childList: true, subtree: true, attributeFilter: ["tabindex"] });
    return () => {
      observer.disconnect();
      listeners.abort();
    };
  }, [area]);
}
