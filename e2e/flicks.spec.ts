import { backup, check, item, numbered } from "./support/backups";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

const NAMES = numbered(60);
const sixtyLow = () => backup({ items: NAMES.map((name) => item(name)) });
const sixtyChecked = (quantity) => ({
  ...sixtyLow(),
  checks: NAMES.map((name) => check(name, { quantity })),
});
const quantityOf = (app, name) => app.row("check", name).getByTestId("check-quantity");

/** Flicks on one spot, this many milliseconds apart. */
const flickRun = (app, spot, dy, count, apart) =>
  app.withClockStopped(async () => {
    for (let flick = 0; flick < count; flick += 1) {
      await app.swipe(spot, 0, dy, 2);
      await app.pass(apart);
    }
  });

test("twenty rapid flicks count once each", async ({ app }) => {
  await app.open(sixtyChecked(1));
  const spot = await centreOf(app.row("check", "Item 02"));
  for (let flick = 0; flick < 20; flick += 1)
    await app.swipe(spot, 0, 30 + flick * 10, 1 + (flick % 5));
  await expect(quantityOf(app, "Item 02")).toHaveText("21");
  await expect(app.id("check-total")).toHaveText("60 unpriced");
  expect((await app.backUp()).checks.reduce((sum, { quantity }) => sum + quantity, 0)).toBe(80);
});

test("a swipe at any angle flicks or pages, never both and never neither", async ({ app }) => {
  await app.open(sixtyChecked(1));
  const { y } = await centreOf(app.row("check", "Item 02"));
  const pageNumber = async () => parseInt(await app.id("page-count").innerText());
  const outcomes = [];
  for (const steps of [2, 16]) {
    for (let degrees = 0; degrees <= 90; degrees += 10) {
      const before = Number(await quantityOf(app, "Item 02").innerText());
      const angle = (degrees * Math.PI) / 180;
      await app.swipe({ x: 280, y }, -120 * Math.cos(angle), 120 * Math.sin(angle), steps);
      await app.pass(250);
      const paged = (await pageNumber()) - 1;
      const flicked = Number(await quantityOf(app, "Item 02").innerText()) - before;
      outcomes.push([degrees, paged, flicked]);
      if (paged) await app.button("Previous page of Purchase check").tap();
      await app.pass(250);
    }
  }
  expect(outcomes).toEqual(
    outcomes.map(([degrees]) => (degrees < 45 ? [degrees, 1, 0] : [degrees, 0, 1]))
  );
});

test("sideways swipes change no quantity, even when they curve", async ({ app }) => {
  await app.open(sixtyChecked(5));
  const { y } = await centreOf(app.row("check", "Item 02"));
  for (const drift of [0, 25, -25, 50]) await app.swipe({ x: 300, y }, -200, drift, 8);
  await expect(app.id("page-count")).toHaveText(/^5\//);
  await app.drag({ x: 300, y }, -40, 0);
  await app.moveTo({ x: 290, y: y + 90 });
  await app.lift();
  expect(new Set((await app.backUp()).checks.map(({ quantity }) => quantity))).toEqual(
    new Set([5])
  );
});

test("a double flick never reaches the row that slides into place", async ({ app }) => {
  await app.open(sixtyLow());
  const low = await centreOf(app.row("low", "Item 01"));
  await flickRun(app, low, 60, 2, 100);
  await app.settle();
  await expect(app.id("low-count")).toHaveText(/ 59$/);
  await app.swipe(low, 0, 60, 2);
  await expect(app.id("low-count")).toHaveText(/ 58$/);

  await app.restore(sixtyChecked(1));
  const checked = await centreOf(app.row("check", "Item 01"));
  await flickRun(app, checked, -60, 2, 100);
  await app.settle();
  await expect(app.id("check-count")).toHaveText(/ 59$/);
});

test("a run of flicks does what was meant, and is undone as a whole", async ({ app }) => {
  await app.open({ ...sixtyLow(), checks: NAMES.slice(50).map((name) => check(name)) });
  await flickRun(app, await centreOf(app.row("check", "Item 51")), -60, 3, 400);
  await expect(app.id("check-count")).toHaveText(/ 9$/);

  await flickRun(app, await centreOf(app.row("low", "Item 01")), 60, 5, 470);
  await expect(app.id("toast")).toContainText("5 items added");
  await app.id("toast-undo").tap();
  await expect(app.id("check-count")).toHaveText(/ 9$/);
});

test("Undo answers a tap 50 ms after a flick", async ({ app, page }) => {
  await app.open(sixtyChecked(1));
  await app.flickDown(app.row("check", "Item 01"));
  const undo = await centreOf(app.id("toast-undo"));
  const flickAndUndo = (name) =>
    app.withClockStopped(async () => {
      await app.swipe(await centreOf(app.row("check", name)), 0, 120, 3);
      await page.clock.runFor(50);
      await app.tapAt(undo);
    });
  await flickAndUndo("Item 02");
  await expect(app.id("toast")).toHaveText("Undone: Item 02: 2");
  await expect(quantityOf(app, "Item 02")).toHaveText("1");

  // This time the flick has to bring the button back.
  await app.settle();
  await flickAndUndo("Item 03");
  await expect(app.id("toast")).toHaveText("Undone: Item 03: 2");
});

test("the row follows the finger, says what release will do, and can be put back", async ({
  app,
}) => {
  await app.open(backup({ checks: [check("Rice")] }));
  const spot = await centreOf(app.id("check-row"));
  await app.drag(spot, 0, 40);
  await expect(app.id("flick-preview")).toHaveText("Make it 2");
  expect((await centreOf(app.id("check-row"))).y).toBeGreaterThan(spot.y + 20);
  for (const dy of [20, 0, -20, -40]) await app.moveTo({ ...spot, y: spot.y + dy });
  await expect(app.id("flick-preview")).toHaveText("Remove");
  for (const dy of [-20, -4]) await app.moveTo({ ...spot, y: spot.y + dy });
  await expect(app.id("flick-preview")).toHaveCount(0);
  await app.lift();
  await app.settle();
  await expect(app.id("check-quantity")).toHaveText("1");
});

test("a low row ignores an upward flick, and a new row is brought into view", async ({ app }) => {
  await app.open({ ...sixtyLow(), checks: NAMES.slice(1).map((name) => check(name)) });
  await app.flickUp(app.id("low-row"));
  await expect(app.id("low-count")).toHaveText(/ 1$/);
  await app.flickDown(app.id("low-row"));
  await expect(app.row("check", "Item 01")).toBeInViewport({ ratio: 1 });
  expect(await app.id("check-row").count()).toBeLessThan(25);
});

test("the toast goes after five seconds, and the menu still has the undo", async ({
  app,
  page,
}) => {
  await app.open(backup());
  await app.flickDown(app.id("low-row"));
  await expect(app.id("toast-undo")).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(app.id("toast-undo")).toHaveCount(0, { timeout: 4000 });
  await app.menu("undo");
  await expect(app.row("low", "Rice")).toBeVisible();
});

test("removing, adding again and undoing leaves the one original row", async ({ app }) => {
  await app.open(backup({ checks: [check("Rice", { unitPrice: 2.5 })] }));
  await app.flickUp(app.id("check-row"));
  await app.settle();
  await app.flickDown(app.id("low-row"));
  await expect(app.id("check-row")).toContainText("No price");
  await app.id("toast-undo").tap();
  await expect(app.id("check-row")).toContainText("$2.50 each");
});

test("the keyboard can flick, page, tick and open, and its undo waits", async ({ app, page }) => {
  await app.open(sixtyLow());
  await app.row("low", "Item 01").focus();
  await page.keyboard.press("ArrowDown");
  await expect(page.getByRole("status")).toHaveText("Item 01 added");
  await expect(app.row("low", "Item 02")).toBeFocused();
  await page.keyboard.press("ArrowRight");
  await expect(app.id("page-count")).toHaveText(/^2\//);
  await expect(page.locator(":focus")).toBeInViewport({ ratio: 1 });
  await page.clock.fastForward(20_000);
  await expect(app.id("toast-undo")).toBeVisible();
  await app.id("check-row").focus();
  await page.keyboard.press("Space");
  await expect(page.getByRole("status")).toHaveText("Item 01 unticked");
  await app.noSheet();
  await page.keyboard.press("Enter");
  await expect(app.id("field-unitPrice")).toBeVisible();
  await page.keyboard.press("Escape");
  await app.noSheet();
});

test("a flick and a tap on a later page reach that page's row", async ({ app, page }) => {
  await app.open(sixtyChecked(1));
  const spot = await centreOf(app.row("check", "Item 01"));
  await app.swipe(spot, -120, 0);
  await app.settle();
  await app.swipe(spot, 0, 60);
  await expect(quantityOf(app, "Item 07")).toHaveText("2");
  await expect(app.row("check", "Item 07")).toBeInViewport({ ratio: 1 });
  await app.tapAt(spot);
  await expect(page.getByRole("dialog")).toHaveAccessibleName("Item 07");
});

test("each flicked item stays in view on the check while the sections trade rows", async ({
  app,
}) => {
  const names = numbered(9);
  await app.open(backup({ items: names.map((name) => item(name)) }));
  for (const name of names) {
    await app.flickDown(app.row("low", name));
    await app.settle();
    await expect(app.row("check", name)).toBeInViewport({ ratio: 1 });
  }
});
