const FRAME_SECONDS = 0.016;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch input, through the DevTools protocol, with the timestamps that a screen would give. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  let clock = 0;
  function send(type, point) {
    clock = Math.max(clock + FRAME_SECONDS, type === "touchStart" ? Date.now() / 1000 : 0);
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: point ? [point] : [],
      timestamp: clock,
    });
  }

  async function drag(from, dx, dy, steps = 4) {
    await send("touchStart", from);
    for (let step = 1; step <= steps; step += 1) {
      await send("touchMove", { x: from.x + (dx * step) / steps, y: from.y + (dy * step) / steps });
    }
  }
  const lift = () => send("touchEnd");

  async function swipe(from, dx, dy, steps = 4) {
    await drag(from, dx, dy, steps);
    await lift();
  }

  return {
    drag,
    lift,
    swipe,
    moveTo: (point) => send("touchMove", point),
    tapAt: (point) => swipe(point, 0, 0, 0),
    flickDown: async (locator) => swipe(await centreOf(locator), 0, 60),
    flickUp: async (locator) => swipe(await centreOf(locator), 0, -60),
    swipeLeft: async (locator) => swipe(await centreOf(locator), -130, 0, 6),
  };
}
