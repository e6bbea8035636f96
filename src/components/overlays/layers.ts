// The browser's open sheets and dialogs. Only the top one has the keyboard and the screen reader.

const layers: HTMLElement[] = [];
/** Safari ends a composition before it sends the key, so only this code tells. */
const TAKEN_BY_INPUT_METHOD = 229;

function exposeTop() {
  const all = [...document.querySelectorAll("#root"), ...layers];
  for (const layer of all) layer.ariaHidden = layer === all.at(-1) ? null : "true";
}

function keepTabInside(layer: HTMLElement, event: KeyboardEvent) {
  const stops = [...layer.querySelectorAll<HTMLElement>(":not(:disabled)")].filter(
    (stop) => stop.tabIndex >= 0 && stop.getClientRects().length > 0
  );
  if (event.shiftKey) stops.reverse();
  const focused = document.activeElement;
  if (focused !== stops.at(-1) && focused !== layer && layer.contains(focused)) return;
  event.preventDefault();
  stops[0]?.focus();
}

/** Gives a function that takes the layer off again, and returns the focus to `opener`. */
export function addLayer(layer: HTMLElement, opener: Element | null, onEscape: () => void) {
  function onKey(event: KeyboardEvent) {
    const composing = event.isComposing || event.keyCode === TAKEN_BY_INPUT_METHOD;
    if (layer !== layers.at(-1) || composing) return;
    if (event.key === "Tab") keepTabInside(layer, event);
    if (event.key === "Escape" && !event.repeat) onEscape();
  }
  document.addEventListener("keydown", onKey, true);
  layers.push(layer);
  if (!layer.contains(document.activeElement)) layer.focus({ preventScroll: true });
  exposeTop();

  return () => {
    document.removeEventListener("keydown", onKey, true);
    layers.splice(layers.indexOf(layer), 1);
    exposeTop();
    if (opener instanceof HTMLElement && document.activeElement === document.body)
      opener.focus({ preventScroll: true });
  };
}
