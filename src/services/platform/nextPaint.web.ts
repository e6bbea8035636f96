import { nextTask } from "./nextTask";

/** Resolves once what has been rendered is on the screen. */
export const nextPaint = (): Promise<void> => new Promise(requestAnimationFrame).then(nextTask);
