import { backup, check, item, numbered } from "./support/backups";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

const NAMES = numbered(12);
const CATEGORIES = ["Pantry", "Dairy", "Bathroom"];
const allLow = (settings = {}) =>
  backup({
    items: NAMES.map((name, at) => item(name, { category: CATEGORIES[at % 3] })),
    settings,
  });

/** Runs in the page. Gives the named check row's box in every frame after the next release. */
function filmRow(name) {
  const frames = [];
  const done = new Promise((resolve) => {
    function shoot() {
      const row = document.querySelector(`[data-testid="check-row"][aria-label^="${name},"]`);
      const seen = row?.checkVisibility({ opacityProperty: true });
      frames.push(seen ? row.getBoundingClientRect().toJSON() : null);
      if (frames.length < 30) requestAnimationFrame(shoot);
      else resolve(frames);
    }
    addEventListener("pointerup", () => requestAnimationFrame(shoot), { once: true });
  });
  return { done };
}

for (const checkOrder of ["added", "category"]) {
  test(`ordered by ${checkOrder}, a flicked row is in its place from the first frame`, async ({
    app,
    page,
  }) => {
    await app.open(allLow({ checkOrder }));
    // Twelve rows take the check through filling, growing and turning its page.
    for (const name of NAMES) {
      const film = await page.evaluateHandle(filmRow, name);
      await app.flickDown(app.row("low", name));
      const frames = await film.evaluate(({ done }) => done);
      await app.settle();
      const rest = await app.row("check", name).boundingBox();
      const strays = frames.filter(
        (box) => !box || Math.abs(box.x - rest.x) > 1 || Math.abs(box.y - rest.y) > rest.height / 2
      );
      expect(strays, name).toEqual([]);
    }
  });
}

test("a row takes a flick as soon as it shows", async ({ app }) => {
  await app.open(allLow());
  for (const name of NAMES) {
    await app.withClockStopped(async () => {
      await app.flickDown(app.row("low", name));
      await app.flickDown(app.row("check", name));
    });
    await app.settle();
  }
  const { checks } = await app.backUp();
  expect(checks.map(({ quantity }) => quantity)).toEqual(NAMES.map(() => 2));
});

test("a low row that is held and put back leaves no trace on the check", async ({ app, page }) => {
  await app.open({ ...allLow(), checks: [check("Item 11"), check("Item 12")] });
  const checkList = page.getByRole("region", { name: "Purchase check" });
  const before = await checkList.ariaSnapshot();
  const spot = await centreOf(app.row("low", "Item 01"));
  await app.drag(spot, 0, 40);
  await expect(app.id("flick-preview")).toHaveText("Add to check");
  expect(await checkList.ariaSnapshot()).toBe(before);
  await expect(app.id("check-quantity")).toHaveCount(2);

  for (const dy of [20, 4, 2]) await app.moveTo({ ...spot, y: spot.y + dy });
  await app.lift();
  await expect(checkList).not.toContainText("Item 01");
  await app.flickDown(app.row("check", "Item 12"));
  await expect(app.id("check-quantity")).toHaveText(["1", "2"]);
});

test("a thumb resting on a low row keeps no check row from being flicked", async ({
  app,
  page,
}) => {
  await app.open({ ...allLow(), checks: [check("Item 11"), check("Item 12")] });
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const thumb = { id: 0, ...(await centreOf(app.row("low", "Item 01"))) };
  // The thumb's own row would land on this one.
  const finger = { id: 1, ...(await centreOf(app.row("check", "Item 12"))) };
  await touch("touchStart", thumb);
  await touch("touchStart", thumb, finger);
  for (const dy of [15, 30, 45]) await touch("touchMove", thumb, { ...finger, y: finger.y + dy });
  await touch("touchEnd");
  await expect(app.id("check-quantity")).toHaveText(["1", "2"]);
});

test("Undo puts a flicked row back exactly where it was", async ({ app }) => {
  await app.open(allLow());
  const row = app.row("low", "Item 02");
  const before = await row.boundingBox();
  await app.flickDown(row);
  await app.id("toast-undo").tap();
  await expect.poll(() => row.boundingBox()).toEqual(before);
  await expect(app.id("check-row")).toHaveCount(0);
});
