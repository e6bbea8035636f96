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

test("Space and Enter work on tabs, choices and tick boxes", async ({ app, page }) => {
  await app.open(backup({ items: [item("Rice")] }));
  await app.id("tab-items").press("Space");
  await app.id("item-row").press("Enter");

  await page.getByRole("radio", { name: "We use" }).press("Space");
  await expect(page.getByRole("radio", { name: "We use" })).toBeChecked();
  await page.getByRole("checkbox", { name: "Goes off" }).press("Space");
  await expect(page.getByRole("checkbox", { name: "Goes off" })).toBeChecked();
});
