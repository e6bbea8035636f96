import { backup, item, numbered } from "./support/backups";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

test("a held button shows the press, and a scroll ends it with nothing opened", async ({ app }) => {
  await app.open(backup({ items: numbered(30).map((name) => item(name)) }));
  await app.tab("stock");
  const row = app.id("stock-row").nth(2);
  const spot = await centreOf(row);

  await app.drag(spot, 0, 0, 0);
  await expect(row).toHaveCSS("opacity", "0.8");
  await expect(row).toHaveCSS("scale", "0.97");
  await app.moveTo({ ...spot, y: spot.y - 40 });
  await app.moveTo({ ...spot, y: spot.y - 80 });
  await expect(row).toHaveCSS("opacity", "1");
  await app.lift();
  await app.settle();
  await app.noSheet();
});

test("a press at the very edge counts, and one cut short by Back leaves no trace", async ({
  app,
  page,
}) => {
  await app.open(backup({ items: [item("Rice")] }));
  await app.tab("stock");
  await expect(page).toHaveURL(/stock/);
  const row = app.id("stock-row");
  const { x, y, height } = await row.boundingBox();
  const holdEdge = async () => {
    await page.mouse.move(x + 2, y + height / 2);
    await page.mouse.down();
    await expect(row).toHaveCSS("scale", "0.97");
  };

  await holdEdge();
  await page.goBack();
  await expect(app.id("low-count")).toBeVisible();
  await page.mouse.up();
  await app.tab("stock");
  await expect(row).toHaveCSS("scale", "none");

  await app.settle();
  await holdEdge();
  await page.mouse.up();
  await expect(app.id("field-quantity")).toBeVisible();
});

test("Enter, held down, answers once", async ({ app, page }) => {
  await app.open(backup({ items: numbered(5).map((name) => item(name)) }));
  await app.tab("stock");
  await app.button("Count all").tap();
  await app.button("Out").focus();
  for (let repeat = 0; repeat < 3; repeat++) {
    await page.keyboard.down("Enter");
    await app.settle();
  }
  await expect(app.text("2 of 5")).toBeVisible();
});

test("Space and Enter work on tabs, choices and tick boxes", async ({ app, page }) => {
  await app.open(backup({ items: [item("Rice")] }));
  await app.id("tab-items").press("Space");
  await app.id("item-row").press("Enter");

  await page.getByRole("radio", { name: "We use" }).press("Space");
  await expect(page.getByRole("radio", { name: "We use" })).toBeChecked();
  await page.getByRole("checkbox", { name: "Goes off" }).press("Space");
  await expect(page.getByRole("checkbox", { name: "Goes off" })).toBeChecked();
});
