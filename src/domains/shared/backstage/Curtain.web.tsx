import { useState } from "react";
import { createPortal } from "react-dom";
import type { SceneProps } from "./Scene";
import { LayOutContext } from "@/components/layout/stage";

function createPage() {
  const element = document.createElement("div");
  element.style.cssText =
    "position:absolute;inset:0;display:flex;flex-direction:column;contain:strict";
  // An element forgets how far it was scrolled when it leaves the document.
  const scrolled = new Map<Element, ScrollToOptions>();
  let hiddenFrom: HTMLElement | null = null;

  function noteScroll({ target }: Event) {
    if (target instanceof Element && target.isConnected)
      scrolled.set(target, { top: target.scrollTop, left: target.scrollLeft });
  }
  element.addEventListener("scroll", noteScroll, { capture: true, passive: true });

  function putIn(holder: HTMLElement) {
    holder.append(element);
    for (const [scroller, place] of scrolled) {
      if (scroller.isConnected) scroller.scroll(place);
      else scrolled.delete(scroller);
    }
  }

  return {
    element,
    show: (holder: HTMLElement | null) => (holder ? putIn(holder) : element.remove()),
    hide: (holder: HTMLElement | null) => void (hiddenFrom = holder),
    layOut() {
      if (!hiddenFrom || element.isConnected) return;
      putIn(hiddenFrom);
      queueMicrotask(() => hiddenFrom && element.remove());
    },
  };
}

/** A hidden scene is out of the document, where no search, screen reader or Tab key finds it. */
export function Curtain({ shown, children }: SceneProps) {
  const [{ element, show, hide, layOut }] = useState(createPage);
  return (
    <LayOutContext value={layOut}>
      {/* It comes first, so that the scene is in place before anything in it is measured. */}
      <div ref={shown ? show : hide} />
      {createPortal(children, element)}
    </LayOutContext>
  );
}
