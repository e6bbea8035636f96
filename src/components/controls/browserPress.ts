// How every button in a browser shows a press and takes Enter. None of it needs a render.
import { MOTION } from "@/theme";
import { addCss } from "../bare/element.web";

/** A finger that only starts a scroll has moved on by then, and a tap has made its click. */
const DELAY_MS = 50;
const BUTTON = "button.bare-box:enabled";

// Not `:active`, which a quick tap turns on at release, in the frame that must show its result.
// The `::after` keeps the shrunken button's edge under the finger.
addCss(`
${BUTTON} { cursor: pointer; touch-action: manipulation; }
${BUTTON}[data-pressed] { opacity: ${MOTION.pressOpacity}; }
@media (prefers-reduced-motion: no-preference) {
  ${BUTTON} { transition: scale ${MOTION.slow}ms cubic-bezier(0.3, 1.8, 0.6, 1); }
  ${BUTTON}[data-pressed] { scale: ${MOTION.pressScale}; }
  ${BUTTON}[data-pressed]::after {
    content: ""; position: absolute; inset: calc(${50 - 50 / MOTION.pressScale}% - 2px);
  }
}`);

function showPress({ target }: PointerEvent) {
  const button = target instanceof Element ? target.closest(BUTTON) : null;
  if (!button) return;
  const showing = setTimeout(() => button.setAttribute("data-pressed", ""), DELAY_MS);
  const listeners = new AbortController();
  const { signal } = listeners;
  const end = () => {
    listeners.abort();
    clearTimeout(showing);
    setTimeout(() => button.removeAttribute("data-pressed"), DELAY_MS);
  };
  button.addEventListener("pointerleave", end, { signal });
  // On the window, as the button may have left the document with its tab.
  for (const type of ["pointerup", "pointercancel"])
    addEventListener(type, end, { capture: true, signal });
}

/** Held down, Enter would answer one question after another. */
function dropRepeatedEnter(event: KeyboardEvent) {
  if (event.key !== "Enter" || !event.repeat || event.target instanceof HTMLTextAreaElement) return;
  event.preventDefault();
  event.stopPropagation();
}

addEventListener("pointerdown", showPress, { capture: true });
addEventListener("keydown", dropRepeatedEnter, { capture: true });
