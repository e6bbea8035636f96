import { shopperOn } from "./support/app";
import { backup, check, item, numbered, purchase } from "./support/backups";
import { damageRoot, recoverWith } from "./support/damage";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

const PICTURE = "assets/icon.png";
const MEGABYTE = 1024 * 1024;

const storedImages = (page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const [{ name }] = await indexedDB.databases();
    const database = await answer(indexedDB.open(name));
    const [store] = database.objectStoreNames;
    return answer(database.transaction(store).objectStore(store).count());
  });

const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${key}`, "x".repeat(size));
        key += 1;
      } catch {
        size /= 2;
      }
    }
  });

test("images survive a backup, and their files go when nothing uses them", async ({
  app,
  page,
}) => {
  await app.open(backup());
  await app.menu("background");
  await app.choose(PICTURE, () => app.button("Gallery").tap());
  await expect(app.id("toast")).toHaveText("Background set");
  await app.save();
  await app.tab("items");
  await app.id("item-row").tap();
  await app.choose(PICTURE, () => app.button("Gallery").tap());
  await expect(app.button("Remove image")).toBeVisible();
  await app.save();

  const saved = await app.backUp();
  expect([saved.items[0].imageUri, saved.settings.backgroundUri]).toEqual(
    Array(2).fill(expect.stringMatching(/^data:image\/jpeg;base64,/))
  );
  await app.restore(backup());
  await expect.poll(() => storedImages(page)).toBe(0);
  await app.restore(saved);
  await page.reload();
  await expect(app.id("item-row").locator("img")).toHaveJSProperty("naturalWidth", 640);
  await app.menu("background");
  await app.button("Clear background").tap();
  await expect.poll(() => storedImages(page)).toBe(1);
});

test("an outside image address in a backup is dropped with a warning", async ({ app }) => {
  await app.open();
  const buffer = JSON.stringify(
    backup({ items: [item("Rice", { imageUri: "file:///elsewhere/rice.png" })] })
  );
  await app.choose({ name: "backup.json", buffer }, () => app.menu("restore"));
  await expect(app.id("warnings")).toContainText("The image for Rice was left out");
});

test("refused files say why and change nothing", async ({ app }) => {
  await app.open(backup());
  await app.id("action-menu").tap();
  const header = "name,category,mode,value,unit,quantity\n";
  const rows = (count) =>
    header +
    numbered(count)
      .map((name) => `${name},,daysPerUnit,9,bag,1`)
      .join("\n");
  for (const [action, buffer, message] of [
    ["restore", JSON.stringify({ ...backup(), version: 2 }), /version/],
    ["restore", JSON.stringify(backup({ checks: [check("Ghost")] })), /itemId/],
    ["import-items", Buffer.from(`${header}Müsli,,daysPerUnit,7,box,2`, "latin1"), /CSV UTF-8/],
    ["import-items", Buffer.alloc(5 * MEGABYTE + 1, "a"), /5 MB/],
    ["import-items", rows(20_001), /20,000 rows/],
    ["import-shops", header, /Import items/],
  ]) {
    await app.choose({ name: "file", buffer }, () => app.id(`action-${action}`).tap());
    await expect(app.id("error-message")).toContainText(message);
  }
  await app.choose({ name: "file", buffer: rows(20_000) }, () =>
    app.id("action-import-items").tap()
  );
  await expect(app.id("import-report")).toContainText("20000 new");
  await app.id("sheet-close").tap();
  expect((await app.backUp()).items).toEqual(backup().items);
});

test("the example files import, twice over, and counts can be kept", async ({ app, page }) => {
  await app.open(backup({ items: [item("Rice", { have: 40 })] }));
  await app.choose("examples/items.csv", () => app.menu("import-items"));
  await page.getByRole("checkbox", { name: "Keep my counts" }).tap();
  await app.save();
  for (const report of ["3 new", "0 new"]) {
    await app.choose("examples/shops.csv", () => app.menu("import-shops"));
    await expect(app.id("import-report")).toContainText(report);
    await app.save();
  }
  const { stocks, shops } = await app.backUp();
  expect(stocks.find(({ itemId }) => itemId === "Rice").baseQuantity).toBe(40);
  expect(shops).toHaveLength(3);
});

test("on a full store a change goes back with a message, and Backup and Initialise work", async ({
  app,
  page,
}) => {
  await app.open(backup({ checks: [check("Rice")] }));
  await fillStorage(page);
  await app.id("check-confirm").tap();
  await expect(app.id("error-message")).toContainText("could not be saved");
  await expect(app.id("check-row")).toHaveCount(1);
  expect(await app.backUp()).toMatchObject({ checks: [{ status: "open" }], purchases: [] });
  await app.menu("initialise");
  await app.id("field-confirmation").fill("DELETE");
  await app.id("dialog-confirm").tap();
  await expect(app.button("Add your first item")).toBeVisible();
});

test("unreadable data is kept, can be exported, and yields to a restore", async ({ app, page }) => {
  await app.open(backup());
  await damageRoot(page);
  await page.getByRole("button", { name: "Try again" }).tap();
  const raw = await app.downloaded(() =>
    page.getByRole("button", { name: "Export raw data" }).tap()
  );
  expect(JSON.parse(raw)["household/root"]).toBe("{broken");
  expect(raw).toContain("Rice");
  await recoverWith(app, backup());
  await expect(app.row("low", "Rice")).toBeVisible();
});

test("two tabs see each other's changes and book a purchase once", async ({
  app,
  context,
  origin,
}) => {
  await app.open(backup({ items: [item("Rice"), item("Tea")] }));
  const other = await shopperOn(await context.newPage(), origin);
  await other.open();
  await app.flickDown(app.row("low", "Rice"));
  await expect(other.row("check", "Rice")).toBeVisible();
  await other.settle();
  await other.flickDown(other.row("low", "Tea"));
  await expect(app.id("check-row")).toHaveCount(2);
  await context.clock.fastForward("06:00:30");
  for (const tab of [app, other]) await expect(tab.id("receipt")).toContainText("2 items");
  await app.settle();
  await app.page.reload();
  expect((await app.backUp()).purchases).toHaveLength(2);
});

test("a double tap on a button that writes, writes once", async ({ app, page }) => {
  async function doubleTap(locator) {
    await locator.scrollIntoViewIfNeeded();
    await app.settle();
    await app.doubleTapAt(await centreOf(locator), 90);
    await app.settle();
  }
  const names = numbered(12);
  await app.open(
    backup({
      items: names.map((name) => item(name)),
      purchases: [purchase("Item 01", 30), purchase("Item 01", 60)],
    })
  );
  await doubleTap(app.id("add-all"));
  await expect(app.id("check-count")).toHaveText(/ 12$/);
  await app.row("check", "Item 01").tap();
  await doubleTap(app.id("check-remove"));
  await doubleTap(app.id("toast-undo"));
  await expect(app.id("check-count")).toHaveText(/ 12$/);
  await app.id("tick-all").tap();
  await doubleTap(app.id("check-confirm"));
  await doubleTap(app.id("receipt-undo"));
  await expect(app.id("check-count")).toHaveText(/ 12$/);
  await doubleTap(app.id("check-confirm"));
  await doubleTap(app.id("dialog-confirm"));
  await app.id("receipt-review").tap();
  await doubleTap(app.button("Not bought yet: Item 01"));
  await app.id("sheet-close").tap();
  await expect(app.id("check-count")).toHaveText(/ 1$/);

  await app.tab("stock");
  await app.button("Count all").tap();
  await doubleTap(app.button("Skip"));
  await doubleTap(app.id("sheet-save"));
  await expect(app.text("3 of 12")).toBeVisible();
  await app.id("sheet-close").tap();
  await app.row("stock", "Item 02").tap();
  await page.getByRole("radio", { name: "Replenish" }).tap();
  await doubleTap(app.id("sheet-save"));
  await expect(app.id("tab-stock")).toHaveAttribute("aria-selected", "true");

  await app.tab("history");
  await app.swipeLeft(app.id("history-row").first());
  await app.id("history-delete").tap();
  await doubleTap(app.id("dialog-confirm"));
  await app.noSheet();
  for (const [tab, add] of [
    ["items", "Add item"],
    ["shops", "Add your first shop"],
  ]) {
    await app.tab(tab);
    await doubleTap(app.button(add));
    await expect(page.getByRole("alert")).toHaveCount(0);
    await app.id("field-name").fill("Twice");
    if (tab === "items") await app.id("field-consumptionValue").fill("5");
    await doubleTap(app.id("sheet-save"));
    await app.noSheet();
  }
  const { items, shops, purchases } = await app.backUp();
  expect([items.length, shops.length, purchases.length]).toEqual([13, 1, 13]);
});
