import { backup, check, item, purchase, shop } from "./support/backups";
import { expect, test } from "./support/test";

const fortnightly = () =>
  backup({ purchases: [8, 22, 36, 50, 64].map((ago) => purchase("Rice", ago)) });

test("a wrong estimate on Home explains itself and is corrected in three taps", async ({ app }) => {
  await app.open(backup());
  await app.id("low-row").tap();
  await expect(app.id("stock-working")).toHaveText(
    "1 bag on 29 Dec, less 8 days at 10 days a bag, leaves 0.2. Runs out on Friday."
  );
  await expect(app.id("stock-chart")).toHaveAccessibleName(
    "Falls from 1 bag on 29 Dec to none on 8 Jan. Low from 1 Jan."
  );
  await app.button("2").tap();
  await app.save();
  await expect(app.id("low-row")).toHaveCount(0);
  await app.id("toast-undo").tap();
  await expect(app.id("low-row")).toContainText("0.2 bag");
});

test("figures move on at midnight, and inactive items are set apart", async ({ app, page }) => {
  await app.open(backup({ items: [item("Rice"), item("Aloe", { active: false, since: 99 })] }));
  await app.tab("stock");
  await expect(app.id("stock-row")).toContainText(["0.2Estimated2Days left", "Aloe"]);
  await expect(page.getByRole("heading", { name: "Inactive" })).toBeVisible();
  await page.clock.fastForward("06:00:30");
  await expect(app.row("stock", "Rice")).toContainText("0.1Estimated1Days left");
});

test("a suggestion is marked on the list, and applies only when tapped", async ({ app }) => {
  await app.open(fortnightly());
  await app.tab("stock");
  await expect(app.id("stock-row")).toContainText("Rate tip");
  await expect(app.id("stock-row")).toContainText("14 daysPurchase cycle");
  await app.id("stock-row").tap();
  await expect(app.id("rate-suggestion")).toContainText(
    "Your last 5 purchases suggest 14 days a bag"
  );
  await expect(app.id("field-quantity")).toHaveValue("0.2");
  await app.button("Use 14").tap();
  await expect(app.id("field-quantity")).toHaveValue("0.4");
  await app.id("toast-undo").tap();
  await app.button("Dismiss suggestion").tap();
  await expect(app.id("rate-suggestion")).toHaveCount(0);
  await expect(app.id("stock-working")).toContainText("10 days a bag");
});

test("replenishing adds to the estimate and to history", async ({ app, page }) => {
  await app.open(backup());
  await app.id("low-row").tap();
  await page.getByRole("radio", { name: "Replenish" }).tap();
  await app.id("field-quantity").fill("3");
  await app.id("field-unitPrice").fill("2");
  await app.save();
  const { stocks, purchases } = await app.backUp();
  expect(stocks[0].baseQuantity).toBeCloseTo(3.2);
  expect(purchases).toMatchObject([{ quantity: 3, unitPrice: 2, total: 6, date: "2027-01-06" }]);
});

test("a count that includes the checked purchase is not counted twice", async ({ app, page }) => {
  await app.open(backup({ checks: [check("Rice", { quantity: 6 })] }));
  await app.tab("stock");
  await app.id("stock-row").tap();
  await app.id("field-quantity").fill("8");
  await app.id("sheet-save").tap();
  await app.button("Yes, included").tap();
  await app.noSheet();
  await page.clock.fastForward("06:00:30");
  await expect(app.id("stock-row")).toContainText("7.9Estimated");
  expect((await app.backUp()).purchases).toMatchObject([{ quantity: 6 }]);
});

test("Count all goes oldest first, skips, steps back and resumes", async ({ app }) => {
  await app.open(
    backup({
      items: [item("Rice"), item("Tea", { have: 5, since: 30 }), item("Oats", { since: 2 })],
    })
  );
  await app.tab("stock");
  await app.button("Count all").tap();
  await expect(app.id("count-name")).toHaveText("Tea");
  await app.button("That's right").tap();
  await expect(app.id("count-name")).toHaveText("Rice");
  await app.id("toast-undo").tap();
  await expect(app.id("count-name")).toHaveText("Tea");
  await app.settle();
  await app.id("field-quantity").fill("7");
  await app.button("Save count").tap();
  await expect(app.id("field-quantity")).toHaveValue("0.2");
  await app.button("Skip").tap();
  await expect(app.id("field-quantity")).toHaveValue("0.8");
  await app.id("sheet-close").tap();
  await expect(app.row("stock", "Tea")).toContainText("7 bags on 6 Jan");
  await app.button("Count all").tap();
  await expect(app.text("1 of 2")).toBeVisible();
});

test("days away are given back to the ticked items, as one undo", async ({ app, page }) => {
  await app.open(backup({ items: [item("Rice"), item("Cat food"), item("Tea", { since: 3 })] }));
  await app.tab("stock");
  await app.button("We were away").tap();
  await page.getByRole("checkbox", { name: "Friday 1 January 2027" }).tap();
  await page.getByRole("checkbox", { name: "Monday 4 January 2027" }).tap();
  await expect(app.row("away", "Rice")).toContainText("0.2 becomes 0.6, 4 days back");
  await expect(app.row("away", "Tea")).toContainText("0.7 becomes 0.8, 1 day back");
  await app.row("away", "Cat food").tap();
  await app.save();
  await expect(app.row("stock", "Rice")).toContainText("0.6Estimated");
  await expect(app.row("stock", "Cat food")).toContainText("0.2Estimated");
  await app.id("toast-undo").tap();
  await expect(app.row("stock", "Tea")).toContainText("0.7Estimated");
});

test("a replenishment that replaces a check keeps its quantity, price and shop", async ({
  app,
  page,
}) => {
  const terms = { quantity: 6, unitPrice: 1.2, shopId: "Corner" };
  await app.open(backup({ shops: [shop("Corner")], checks: [check("Rice", terms)] }));
  await app.tab("stock");
  await app.id("stock-row").tap();
  await page.getByRole("radio", { name: "Replenish" }).tap();
  await app.id("sheet-save").tap();
  await app.button("Yes, included").tap();
  await app.noSheet();
  expect(await app.backUp()).toMatchObject({ checks: [], purchases: [terms] });
});

test("agreeing with the estimate leaves the open check still to come", async ({ app }) => {
  await app.open(backup({ checks: [check("Rice", { quantity: 6 })] }));
  await app.tab("stock");
  await app.id("stock-row").tap();
  await app.button("That's right").tap();
  await app.noSheet();
  await app.menu("confirm");
  await expect(app.id("stock-row")).toContainText("6.2Estimated");
});
