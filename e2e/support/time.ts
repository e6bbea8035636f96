// The app's guards and toasts run on timers. Tests move the page's clock and never sleep, so that
// a fast machine and a slow one see the same thing.

const DOUBLE_TAP_MS = 300;
/** Longer than the app ignores a second flick on the same spot. */
const SETTLED_MS = 500;

/** Runs in the page. Resolves once nothing has rendered or moved for a few frames. */
async function atRest() {
  let stillFrames = 0;
  const changes = new MutationObserver(() => (stillFrames = 0));
  changes.observe(document, { subtree: true, childList: true, attributes: true });
  while (stillFrames++ < 3) {
    // It ends with the next real frame, which the test's clock has no say in.
    document.body.animate(null, 1);
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    await scheduler.postTask(() => {}, { priority: "background" });
  }
  changes.disconnect();
}

export async function timeOn(page) {
  const { clock } = page;

  async function pass(milliseconds) {
    await clock.runFor(milliseconds);
    await page.evaluate(atRest);
  }

  // No person finds their next target within a double tap's time, so that much passes after a touch.
  await page.addInitScript(() =>
    addEventListener("pointerup", () => (document.documentElement.dataset.touched = ""), true)
  );
  await page.addLocatorHandler(
    page.locator("html[data-touched]"),
    async () => {
      await page.evaluate(() => delete document.documentElement.dataset.touched);
      await clock.fastForward(DOUBLE_TAP_MS);
    },
    { noWaitAfter: true }
  );

  return {
    pass,
    settle: () => pass(SETTLED_MS),
    atRest: () => page.evaluate(atRest),

    /** During these steps no time goes by but what they `pass`. */
    async withClockStopped(steps) {
      const now = await page.evaluate(() => Date.now());
      // A running clock would be past `now` by the time that it was told to pause there.
      await clock.setFixedTime(now);
      await clock.pauseAt(now);
      await clock.setSystemTime(now);
      await steps();
      await clock.resume();
    },
  };
}
