import { backup, check, daysAgo, item, numbered, purchase, shop } from "./support/backups";
import { livedIn } from "./support/household";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

const checkNames = (app) =>
  app.id("check-row").evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(",")[0]));

test("twenty low items are on the check in one tap, and off it in another", async ({ app }) => {
  await app.open(backup({ items: numbered(20).map((name) => item(name)) }));
  await app.id("add-all").tap();
  await expect(app.id("check-count")).toHaveText(/ 20$/);
  await expect(app.text("apart from the 20 items on the check")).toBeVisible();
  await app.id("toast-undo").tap();
  await expect(app.id("low-count")).toHaveText(/ 20$/);
});

test("a repeat purchase gets its quantity and price in three taps", async ({ app }) => {
  const purchases = [20, 40].map((ago) => purchase("Rice", ago, { quantity: 2, unitPrice: 2.5 }));
  await app.open(backup({ purchases, checks: [check("Rice")] }));
  await expect(app.id("check-row")).toContainText("Last $2.50");
  await expect(app.id("check-total")).toHaveText("About $2.50");
  await app.id("check-row").tap();
  await app.button("Repeat 2 × $2.50").tap();
  await expect(app.text("Lasts until 28 Jan")).toBeVisible();
  await app.save();
  await expect(app.id("check-total")).toHaveText("$5.00");
});

test("the editor takes a decimal comma, and explains what it refuses", async ({ app }) => {
  await app.open(backup({ checks: [check("Rice")] }));
  await app.id("check-row").tap();
  await app.id("field-quantity").fill("1000");
  await app.id("field-unitPrice").fill("1.105");
  await app.id("sheet-save").tap();
  await expect(app.page.getByRole("alert")).toHaveText([
    "Quantity must be a whole number from 1 to 999",
    "Price can have at most two decimals",
  ]);
  await app.id("field-quantity").fill("3");
  await app.id("field-unitPrice").fill("1,10");
  await expect(app.id("line-total")).toHaveText("Total $3.30");
  await app.save();
  await expect(app.id("check-row")).toContainText("$3.30");
});

test("with nothing low, Home says what is next", async ({ app }) => {
  await app.open(backup({ items: [item("Rice", { since: 1 })] }));
  await expect(app.text("Next: Rice runs low on Friday")).toBeVisible();
});

test("a category narrows the low list and Add all", async ({ app, page }) => {
  await app.open(livedIn({ checks: [] }));
  await app.id("low-count").tap();
  await page.getByRole("radio", { name: "Dairy" }).tap();
  await expect(app.id("low-count")).toHaveText("Low: Dairy · 3");
  await app.id("add-all").tap();
  await expect.poll(() => checkNames(app)).toEqual(["Milk", "Eggs", "Butter"]);
  await expect(app.id("low-count")).toHaveText("Low stock · 8");
});

test("search forgives a typo and a slow double tap, and stays ready for a one-off", async ({
  app,
  page,
}) => {
  await app.open(livedIn({ checks: [] }));
  await app.id("add-to-check").tap();
  await expect(app.text("You usually buy")).toBeVisible();
  await app.id("picker-search").fill("shampo0");
  await app.settle();
  await app.doubleTapAt(await centreOf(app.row("option", "Shampoo")), 350);
  await page.keyboard.type("Candles");
  await app.settle();
  await app.id("create-item").tap();
  await page.keyboard.type("Balloons\nToilet-rolls\n");
  await app.id("sheet-close").tap();
  expect(await checkNames(app)).toEqual(["Shampoo", "Candles", "Balloons", "Toilet roll"]);
});

test("the check can be ordered, given a shop and shared", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.open(livedIn());
  await app.id("check-options").tap();
  await page.getByRole("radio", { name: "Shop", exact: true }).tap();
  await app.noSheet();
  expect(await checkNames(app)).toEqual(["Toilet roll", "Coffee", "Oats", "Olive oil"]);

  await app.id("check-options").tap();
  await page.getByRole("radio", { name: "Big Store" }).tap();
  await app.button("Set on 1 with no shop").tap();
  await app.noSheet();
  await page.clock.fastForward(5000);
  await app.id("check-options").tap();
  await app.button("Share as text").tap();
  await expect(app.id("toast")).toHaveText("List copied");
  expect((await page.evaluate(() => navigator.clipboard.readText())).split("\n")).toEqual([
    "Purchase check",
    "Big Store:",
    "- Toilet roll: 12 rolls · $0.55 each · Big Store",
    "- Olive oil: 1 bottle · Big Store",
    "Corner Market:",
    "- Coffee: 2 packs · $6.40 each · Corner Market",
    "- Oats: 1 bag · Corner Market",
    "Total: $19.40 + 2 unpriced",
  ]);
});

test("after Set on all, the options show that shop and not the nearest", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 51.5007, longitude: -0.1246 });
  await app.open(livedIn({ purchases: [] }));
  await app.id("check-options").tap();
  for (const name of [/^Big Store · \d+ m/, "No shop"]) {
    await page.getByRole("radio", { name }).tap();
    await app.button("Set on all 4").tap();
    await app.noSheet();
    await app.id("check-options").tap();
    await expect(page.getByRole("radio", { name: "Corner Market · 0 m" })).not.toBeChecked();
    await expect(page.getByRole("radio", { name })).toBeChecked();
  }
});

test("a large total is shown whole on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const purchases = [purchase("Rice", 9, { unitPrice: 1_234_567 })];
  await app.open(
    backup({ purchases, checks: [check("Rice", { quantity: 10 })], settings: { currency: "Rp" } })
  );
  await expect(app.id("check-prices")).toHaveText(/^About\s?Rp\s12,345,670\.00/);
  const fit = (text) => [text.scrollWidth - text.clientWidth, text.clientHeight <= 20];
  await expect.poll(() => app.id("check-total").evaluate(fit)).toEqual([0, true]);
});

test("a section expands to the whole screen, until it is empty", async ({ app }) => {
  await app.open(
    backup({ items: numbered(30).map((name) => item(name)), checks: [check("Item 30")] })
  );
  await app.button("Expand Low stock").tap();
  await expect(app.id("check-row")).toHaveCount(0);
  await expect(app.row("low", "Item 08")).toBeInViewport({ ratio: 1 });
  await app.id("check-count").tap();
  await expect(app.id("check-row")).toHaveCount(1);

  await app.button("Expand Low stock").tap();
  await app.id("add-all").tap();
  await app.button("Expand Purchase check").tap();
  await app.id("check-options").tap();
  await app.id("options-tick-all").tap();
  await app.id("check-confirm").tap();
  await expect(app.text("Nothing is running low")).toBeVisible();
});

test("midnight books the list, and after a restart one tap makes it a list again", async ({
  app,
  page,
}) => {
  const data = backup({
    shops: [shop("Corner")],
    checks: [check("Rice", { quantity: 3, unitPrice: 2, shopId: "Corner" })],
  });
  await app.open(data);
  await page.clock.fastForward("06:00:30");
  await expect(app.id("receipt")).toBeVisible();
  await app.settle();
  await page.reload();
  await app.id("receipt-undo").tap();
  await expect(app.id("check-row")).toContainText("$2.00 each · Corner");
  expect(await app.backUp()).toMatchObject({
    stocks: data.stocks,
    purchases: [],
    checks: [{ quantity: 3, status: "open", planned: true, createdDate: "2027-01-07" }],
  });
});

test("a late rollover offers the likelier stock", async ({ app }) => {
  await app.open(
    backup({
      items: [item("Rice", { have: 2, since: 21, consumptionValue: 2 })],
      checks: [check("Rice", { quantity: 6, createdDate: daysAgo(21) })],
      settings: { lastRolloverDate: daysAgo(21) },
    })
  );
  await expect(app.id("receipt")).toContainText(/0\.0.*6\.0/);
  await app.id("receipt-likelier").tap();
  await expect(app.row("low", "Rice")).toContainText("Out of stock");
});

test("neither Escape nor a stray tap outside the editor loses a typed price", async ({ app }) => {
  await app.open(backup({ checks: [check("Rice")] }));
  await app.id("check-row").tap();
  await app.id("field-unitPrice").fill("2.50");
  await app.tapAt({ x: 195, y: 80 });
  await app.button("Keep editing").tap();
  await app.settle();
  await app.page.keyboard.press("Escape");
  await app.button("Keep editing").tap();
  await app.save();
  await expect(app.id("check-total")).toHaveText("$2.50");
});

test("a restart lands on Home, and never on a sheet", async ({ app, page, origin }) => {
  await app.open(backup());
  await app.id("action-menu").tap();
  await expect(page).toHaveURL(/action-menu/);
  await page.reload();
  await expect(app.row("low", "Rice")).toBeVisible();
  await app.noSheet();
  await app.flickDown(app.id("low-row"));
  await expect(app.id("check-row")).toHaveCount(1);
  await expect.poll(() => page.evaluate(() => localStorage["household/root"])).toContain('"open"');
  await page.goto(`${origin}/nowhere`);
  await expect(page).toHaveURL(`${origin}/`);
  await expect(app.id("check-row")).toBeVisible();
});
