import { shopperOn } from "./support/app";
import { backup, daysAgo, item, numbered, purchase, shop } from "./support/backups";
import { damageRice, recoverWith } from "./support/damage";
import { expect, test } from "./support/test";

test("Home asks once for a backup that is a month overdue, and one tap makes it", async ({
  app,
  page,
}) => {
  const old = {
    ...backup({ items: numbered(10).map((name) => item(name)) }),
    exportedAt: `${daysAgo(40)}T20:00:00.000Z`,
  };
  await app.open(old);
  await expect(app.id("backup-reminder")).toContainText("Last backup made on 27 Nov");
  await app
    .id("backup-reminder")
    .getByRole("button", { name: /Dismiss/ })
    .tap();
  await app.settle();
  await page.reload();
  await expect(app.id("low-count")).toBeVisible();
  await expect(app.id("backup-reminder")).toHaveCount(0);

  await app.restore(old);
  const file = await app.downloaded(() => app.id("backup-now").tap());
  expect(JSON.parse(file).items).toHaveLength(10);
  await expect(app.id("backup-reminder")).toHaveCount(0);
});

test("after the site's data is cleared under the app, Backup saves what is on screen", async ({
  app,
  page,
  context,
  origin,
}) => {
  await app.open(backup({ purchases: [purchase("Rice", 3)] }));
  await app.settle();
  const session = await context.newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
  expect(await app.backUp()).toMatchObject({
    items: [{ name: "Rice" }],
    purchases: [{ date: daysAgo(3) }],
  });
});

test("with data, the browser is asked to keep it, and a Safari tab suggests installing once", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.standalone = false;
    navigator.storage.persist = async () => !(window.askedToKeep = true);
  });
  const asked = () => page.evaluate(() => window.askedToKeep);
  await app.open();
  expect([await asked(), await app.id("install-suggestion").count()]).toEqual([undefined, 0]);
  await app.restore(backup());
  expect(await asked()).toBe(true);
  await app.button("Show me how").tap();
  await expect(app.text(/installed app starts empty/)).toBeVisible();
  await app.save();
  await expect(app.id("install-suggestion")).toHaveCount(0);
});

test("a damaged item can be exported, found, corrected and restored, or else deleted", async ({
  app,
  page,
}) => {
  await app.open(backup());
  await damageRice(page);
  await page.getByRole("button", { name: "Try again" }).tap();
  await expect(app.text("Something went wrong")).toBeVisible();
  const exportRaw = () => page.getByRole("button", { name: "Export raw data" }).tap();
  expect(await app.downloaded(exportRaw)).toContain("Rice");
  const rescued = JSON.parse(await app.downloaded(() => app.id("action-backup").tap()));
  await expect(app.id("error-message")).toContainText(/name.*Correct that in the file/);
  rescued.items[0].name = "Rice";
  await recoverWith(app, rescued);
  await expect(app.row("low", "Rice")).toBeVisible();

  await damageRice(page);
  await app.id("action-initialise").tap();
  await app.id("field-confirmation").fill("DELETE");
  await app.settle();
  await app.id("dialog-confirm").tap();
  await expect(app.id("low-count")).toHaveText(/ 0$/);
});

test("a form left open in one tab keeps the other tab's edits", async ({
  app,
  context,
  origin,
}) => {
  await app.open(backup({ shops: [shop("Corner")] }));
  const other = await shopperOn(await context.newPage(), origin);
  await other.open();
  for (const [tab, row, theirs, mine] of [
    ["items", "item-row", { consumptionValue: "20" }, { name: "Brown rice" }],
    ["shops", "shop-row", { note: "Open late" }, { name: "Market" }],
    ["system", "setting-termDays", { termDays: "14" }, {}],
  ]) {
    for (const [shopper, values] of [
      [app, mine],
      [other, theirs],
    ]) {
      await shopper.page.bringToFront();
      await shopper.tab(tab);
      await shopper.id(row).tap();
      for (const [name, value] of Object.entries(values))
        await shopper.id(`field-${name}`).fill(value);
    }
    await other.save();
    await app.page.bringToFront();
    await app.settle();
    await app.save();
  }
  expect(await app.backUp()).toMatchObject({
    items: [{ name: "Brown rice", consumptionValue: 20 }],
    shops: [{ name: "Market", note: "Open late" }],
    settings: { termDays: 14 },
  });
});
