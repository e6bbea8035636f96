import { backup, check, daysAgo, item, numbered, purchase, shop, TODAY } from "./support/backups";
import { expect, test } from "./support/test";

const SHOPS = [shop("Corner"), shop("Depot")];
const entries = ({ purchases }) =>
  purchases.map(({ itemName, date, quantity, total, shopName }) => [
    itemName,
    date,
    quantity,
    total,
    shopName,
  ]);

/** Counts the touches that reach the page from now on. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("touchstart", () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}

async function pickDay(app, name) {
  await app.id("pick-day").tap();
  if (name.includes("December")) await app.button("Previous month").tap();
  await app.page.getByLabel(name).tap();
}

test("a total is kept to the cent, and a wrong one is put right in four taps", async ({
  app,
  page,
}) => {
  await app.open(backup({ checks: [check("Rice")] }));
  await app.id("check-row").tap();
  await app.id("field-total").fill("10.505");
  await app.id("sheet-save").tap();
  await expect(app.text("Total can have at most two decimals")).toBeVisible();
  await app.id("field-total").fill("10.50");
  await app.id("field-quantity").fill("24");
  await expect(app.id("field-unitPrice")).toHaveValue("0.44");
  await app.save();

  await app.id("check-row").tap();
  await expect(app.id("field-total")).toHaveValue("10.50");
  await app.id("field-quantity").fill("48");
  await expect(app.id("field-total")).toHaveValue("21.00");
  await app.save();
  await app.id("check-confirm").tap();
  await app.tab("history");
  await expect(app.id("history-row")).toContainText("$21.00");

  const taps = await countTaps(page);
  await app.id("history-row").tap();
  await app.id("entry-edit").tap();
  await app.id("field-total").tap();
  await app.settle();
  await page.keyboard.type("20");
  await app.save();
  await expect(app.id("history-row")).toContainText("$20.00");
  expect(await taps()).toBe(4);
  await app.id("toast-undo").tap();
  await expect(app.id("history-row")).toContainText("$21.00");
});

test("an entry's quantity, date and “Not bought” correct the stock, and Delete does not", async ({
  app,
}) => {
  const rice = item("Rice", { consumptionValue: 2, since: 10 });
  await app.open(
    backup({ items: [rice], checks: [check("Rice", { quantity: 6, unitPrice: 7.77 })] })
  );
  await app.id("check-confirm").tap();
  await app.tab("history");
  await app.id("history-row").tap();
  await app.id("entry-edit").tap();
  await app.id("field-quantity").fill("3");
  await expect(app.id("stock-effect")).toHaveText("Stock goes from 6.0 to 3.0 bags");
  await pickDay(app, "Monday 4 January 2027");
  await expect(app.id("stock-effect")).toHaveText("Stock goes from 6.0 to 2.0 bags");
  await app.save();

  await app.id("history-row").tap();
  await app.id("entry-not-bought").tap();
  await expect(app.text(/Stock goes from 2.0 to 0.0/)).toBeVisible();
  await app.id("dialog-confirm").tap();
  await app.noSheet();
  await expect(app.id("history-row")).toHaveCount(0);
  await app.id("toast-undo").tap();

  await app.id("history-row").tap();
  await app.id("entry-delete").tap();
  await expect(app.text(/Stock will not change/)).toBeVisible();
  await expect(app.id("dialog-other")).toHaveText("Not bought");
  await app.id("dialog-confirm").tap();
  await app.noSheet();
  const data = await app.backUp();
  expect(data.stocks).toMatchObject([{ baseQuantity: 3, baseDate: daysAgo(2) }]);
  expect(JSON.stringify([data.checks, data.purchases])).not.toContain("7.77");
});

test("a five-line paper receipt from last week takes at most 15 taps", async ({ app, page }) => {
  const old = { since: 20 };
  await app.open(
    backup({
      items: [item("Eggs", old), item("Milk", old), item("Rice", old), item("Tea", { since: 1 })],
      purchases: [purchase("Milk", 30), purchase("Milk", 20), purchase("Rice", 20)],
      shops: SHOPS,
    })
  );
  const taps = await countTaps(page);
  await app.tab("history");
  await app.id("add-past-shop").tap();
  await expect(app.id("past-item")).toHaveText(["Milk", "Rice", "Eggs", "Tea"]);
  await pickDay(app, "Wednesday 30 December 2026");
  await page.getByRole("radio", { name: "Depot" }).tap();

  async function typeLine(figures) {
    await expect(app.id("field-quantity")).toBeFocused();
    await page.keyboard.type(figures, { delay: 40 });
    await expect(app.id("picker-search")).toBeFocused();
  }
  for (const [name, figures] of [
    ["Milk", "2\n2.70\n"],
    ["Rice", "3\n2\n"],
    ["Eggs", "24\n10.50\n"],
    ["Tea", "\n\n"],
  ]) {
    await app.id("past-item").filter({ hasText: name }).tap();
    await typeLine(figures);
  }
  await page.keyboard.type("Candles\n");
  await typeLine("\n4\n");
  await expect(app.id("past-line")).toContainText([
    "Stock goes from 0.0 to 1.3 bags",
    "Stock goes from 0.0 to 2.3 bags",
    "Stock goes from 0.0 to 23.3 bags",
    "Only history changes",
    "Not tracked",
  ]);
  await app.save();
  expect(await taps()).toBe(11);

  const day = "2026-12-30";
  expect(entries(await app.backUp()).slice(3)).toEqual([
    ["Milk", day, 2, 2.7, "Depot"],
    ["Rice", day, 3, 2, "Depot"],
    ["Eggs", day, 24, 10.5, "Depot"],
    ["Tea", day, 1, undefined, "Depot"],
    ["Candles", day, 1, 4, "Depot"],
  ]);
});

test("one sheet prices a shop, with the keyboard staying up", async ({ app, page }) => {
  const names = ["Beans", "Eggs", "Milk", "Oats", "Rice", "Tea"];
  await app.open(
    backup({
      items: names.map((name) => item(name)),
      checks: names.map((name) => check(name, { quantity: 3 })),
      purchases: ["Eggs", "Milk", "Oats", "Tea"].map((name) =>
        purchase(name, 9, { unitPrice: 1.1 })
      ),
    })
  );
  await app.id("check-confirm").tap();
  await app.id("receipt-review").tap();
  await app.id("review-prices").tap();
  async function expectAt(name) {
    await expect(app.id("price-line")).toContainText(name);
    await expect(app.id("field-total")).toBeFocused();
    await expect(app.id("field-total")).toHaveValue("");
  }
  await expectAt("Beans");
  await page.keyboard.type("2\n");
  await expectAt("Eggs");
  await app.id("price-skip").tap();
  await expectAt("Milk");
  await app.button("Last $1.10").tap();
  await expectAt("Oats");
  await app.id("use-last-prices").tap();
  await expectAt("Rice");
  await page.keyboard.type("5\n");
  await expect(app.id("price-line")).toHaveCount(0);
  await app.save();

  const bought = (await app.backUp()).purchases.filter(({ date }) => date === TODAY);
  expect(bought.map(({ total }) => total)).toEqual([2, undefined, 3.3, 3.3, 5, 3.3]);
});

test("last prices take two taps for a whole trolley, and spare a line that waits", async ({
  app,
  page,
}) => {
  const names = numbered(20);
  await app.open(
    backup({
      items: names.map((name) => item(name)),
      checks: names.map((name) => check(name)),
      purchases: names.map((name) => purchase(name, 9, { unitPrice: 1.1 })),
    })
  );
  await app.row("check", "Item 01").tap();
  await app.id("editor-tick").tap();
  await app.save();
  const taps = await countTaps(page);
  await app.id("check-total").tap();
  await app.id("use-last-prices").tap();
  await app.noSheet();
  expect(await taps()).toBe(2);
  const { checks } = await app.backUp();
  expect(checks.filter(({ unitPrice }) => unitPrice !== 1.1)).toMatchObject([
    { itemId: "Item 01", planned: true },
  ]);
});

test("“No shop” stays chosen, and is not dropped without a question", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 51.5, longitude: 0 });
  const shops = [shop("Corner", { lat: 51.5, lng: 0 })];
  await app.open(backup({ shops, checks: [check("Rice", { shopId: "Corner" })] }));
  const noShop = page.getByRole("radio", { name: "No shop" });
  await app.id("check-row").tap();
  await noShop.tap();
  await page.touchscreen.tap(100, 20);
  await app.button("Keep editing").tap();
  await app.save();

  await app.id("check-row").tap();
  await expect(page.getByRole("radio", { name: "Corner · 0 m" })).not.toBeChecked();
  await expect(noShop).toBeChecked();
  await app.id("field-unitPrice").fill("2");
  await app.save();
  await expect(app.id("check-row")).toContainText("$2.00");
  await expect(app.id("check-row")).not.toContainText("Corner");
});

test("figures typed at 23:59 reach the purchase, and its receipt asks about it", async ({
  app,
  page,
}) => {
  const names = ["Rice", "Milk"];
  await app.open(
    backup({
      items: names.map((name) => item(name)),
      checks: [check("Rice", { unitPrice: 1, note: "Any" }), check("Milk")],
    })
  );
  await app.row("check", /Rice/).tap();
  await app.id("field-quantity").fill("3");
  await app.id("field-unitPrice").fill("2.50");
  await app.id("field-note").fill("Basmati");
  await page.clock.fastForward("06:01:00");
  await expect(app.text(/now counts as bought/)).toBeVisible();
  await app.save();
  expect(entries(await app.backUp())).toContainEqual(["Rice", TODAY, 3, 7.5, undefined]);

  await expect(app.id("receipt")).toContainText("Checked yesterday · Did you buy them?");
  await app.id("receipt-review").tap();
  const spot = await app.button("Not bought yet: Rice").boundingBox();
  for (let taps = 0; taps < 2; taps += 1) {
    await app.settle();
    await page.touchscreen.tap(spot.x + 20, spot.y + 20);
  }
  await expect(app.id("receipt-line")).toHaveCount(2);
  await expect(app.text("Back on the check")).toHaveCount(1);
  await app.save();
  await expect(app.id("receipt")).toHaveCount(0);
  const { checks } = await app.backUp();
  expect(checks.filter(({ status }) => status === "open")).toMatchObject([
    { itemId: "Rice", quantity: 3, note: "Basmati", planned: true },
  ]);
});

test("on a small phone a late receipt is one line, and leads to the likelier figure", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(
    backup({
      items: [item("Rice", { consumptionValue: 2, have: 2, since: 21 })],
      checks: [check("Rice", { quantity: 6, createdDate: daysAgo(21) })],
      settings: { lastRolloverDate: daysAgo(21) },
    })
  );
  await expect(app.id("receipt")).toContainText("Used some since?");
  expect((await app.id("receipt").boundingBox()).height).toBeLessThan(50);
  await app.id("receipt-review").tap();
  await app.id("receipt-likelier").tap();
  await app.save();
  await expect(app.id("low-row")).toContainText("Out of stock");
});
