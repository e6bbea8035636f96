/** Not a timer: those stop in the background, and with them any work and the saves behind it. */
export const nextTask = (): Promise<void> =>
  new Promise((resolve) => requestIdleCallback(() => resolve()));
