import type { Size } from "./measureNow";

/** Here a view's own `measure` waits for a timer. */
export const measureNow = (view: HTMLElement, report: (size: Size) => void): void =>
  report({ width: view.offsetWidth, height: view.offsetHeight });
