import type { Locator, Page } from "@playwright/test";

const FRAME_SECONDS = 0.016;

interface Point {
  x: number;
  y: number;
}

export async function centreOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touch input, through the DevTools protocol, with the timestamps that a screen would give. */
export async function fingerOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let clock = 0;
  function send(type: "touchStart" | "touchMove" | "touchEnd", point?: Point) {
    clock = Math.max(clock + FRAME_SECONDS, type === "touchStart" ? Date.now() / 1000 : 0);
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: point ? [point] : [],
      timestamp: clock,
    });
  }

  async function drag(from: Point, dx: number, dy: number, steps = 4) {
    await send("touchStart", from);
    for (let step = 1; step <= steps; step += 1) {
      await send("touchMove", { x: from.x + (dx * step) / steps, y: from.y + (dy * step) / steps });
    }
  }
  const lift = () => send("touchEnd");

  async function swipe(from: Point, dx: number, dy: number, steps = 4) {
    await drag(from, dx, dy, steps);
    await lift();
  }

  return {
    drag,
    lift,
    swipe,
    moveTo: (point: Point) => send("touchMove", point),
    tapAt: (point: Point) => swipe(point, 0, 0, 0),
    flickDown: async (locator: Locator) => swipe(await centreOf(locator), 0, 60),
    flickUp: async (locator: Locator) => swipe(await centreOf(locator), 0, -60),
    swipeLeft: async (locator: Locator) => swipe(await centreOf(locator), -130, 0, 6),
  };
}
