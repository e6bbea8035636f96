import { backup, check, daysAgo, item, numbered, purchase, shop, TODAY } from "./support/backups";
import { expect, test } from "./support/test";

const day = (app, name) => app.page.getByRole("checkbox", { name });
const choose = (app, name) => app.page.getByRole("radio", { name }).tap();

async function reopenOn(app, date) {
  await app.page.goto("about:blank");
  await app.page.clock.setSystemTime(`${date}T18:00:00-08:00`);
  await app.open();
}

test("a wrong estimate on Home explains itself and is corrected in three taps", async ({ app }) => {
  await app.open(backup());
  await app.id("low-row").tap();
  await expect(app.id("timeline-row")).toHaveText([
    "29 DecIn stock1.0",
    "TodayUsed at 10 days a bag. Runs out on Friday.0.2",
  ]);
  await expect(app.id("stock-chart")).toHaveAccessibleName(
    "Goes from 1 bag on 29 Dec to none on 8 Jan. Low from 1 Jan."
  );
  await app.button("2").tap();
  await app.save();
  await expect(app.id("low-row")).toHaveCount(0);
  await app.id("toast-undo").tap();
  await expect(app.id("low-row")).toContainText("0.2 bag");
});

test("a suggestion is marked on the list, and applies only when tapped", async ({ app }) => {
  await app.open(
    backup({ purchases: [8, 28, 48, 68, 88, 108].map((ago) => purchase("Rice", ago)) })
  );
  await app.tab("stock");
  await expect(app.id("stock-row")).toContainText("Rate tip");
  await expect(app.id("stock-row")).toContainText("20 daysPurchase cycle");
  await app.id("stock-row").tap();
  await expect(app.id("field-quantity")).toHaveValue("0.2");
  await app.button("Use 20").tap();
  await expect(app.id("field-quantity")).toHaveValue("0.6");
  await app.id("toast-undo").tap();
  await app.button("Dismiss the tip").tap();
  await expect(app.id("rate-suggestion")).toHaveCount(0);
  await expect(app.id("stock-working")).toContainText("10 days a bag");
});

test("a count that includes the checked purchase is not counted twice", async ({ app, page }) => {
  const items = [item("Rice"), item("Aloe", { active: false, since: 99 })];
  await app.open(backup({ items, checks: [check("Rice", { quantity: 6 })] }));
  await app.tab("stock");
  await expect(page.getByRole("heading", { name: "Not tracked" })).toBeVisible();
  await app.row("stock", "Rice").tap();
  await app.id("field-quantity").fill("8");
  await app.button("View history").tap();
  await app.button("Keep editing").tap();
  await app.id("sheet-save").tap();
  await app.button("Yes, included").tap();
  await app.noSheet();
  await page.clock.fastForward("06:00:30");
  await expect(app.id("stock-row")).toContainText(["7.9Estimated", "Aloe"]);
  expect((await app.backUp()).purchases).toMatchObject([{ quantity: 6 }]);
});

test("Replenish replaces a check, and corrects what the rollover booked", async ({ app }) => {
  const details = { quantity: 6, unitPrice: 1.2, shopId: "Corner" };
  await app.open(
    backup({
      items: [item("Rice"), item("Tea")],
      shops: [shop("Corner")],
      checks: [check("Rice", { quantity: 6, createdDate: daysAgo(1) }), check("Tea", details)],
      settings: { lastRolloverDate: daysAgo(1) },
    })
  );
  await app.button("All bought").tap();
  await app.tab("stock");
  await app.row("stock", "Tea").tap();
  await choose(app, "Replenish");
  await app.id("sheet-save").tap();
  await app.button("Yes, included").tap();
  await app.noSheet();

  await app.row("stock", "Rice").tap();
  await choose(app, "Replenish");
  await expect(app.id("just-booked")).toContainText("the 6 bags that you ticked yesterday");
  await app.id("field-quantity").fill("6");
  await app.id("field-total").fill("9");
  await app.id("sheet-save").tap();
  await app.button("Yes, correct it").tap();
  await app.noSheet();
  await expect(app.id("stock-row")).toContainText(["6.2Estimated", "6.2Estimated"]);
  expect((await app.backUp()).purchases).toMatchObject([
    { quantity: 6, total: 9, date: daysAgo(1) },
    { ...details, date: TODAY },
  ]);
});

test("a count leaves its row, and the list, where they were", async ({ app, page }) => {
  await app.open(backup({ items: numbered(40).map((name, at) => item(name, { have: 2 + at })) }));
  await app.tab("stock");
  await app.row("stock", "Item 02").hover();
  await page.mouse.wheel(0, 3000);
  const row = app.row("stock", "Item 25");
  await row.tap();
  const place = await row.boundingBox();
  await app.button("Out").tap();
  await app.save();
  await expect(row).toContainText("0.0Estimated");
  expect((await row.boundingBox()).y).toBeCloseTo(place.y, -1);
});

test("days away are given back after shopping, listed and removed", async ({ app }) => {
  const items = [
    item("Juice", { have: 6, since: 5, consumptionValue: 2 }),
    item("Rice", { have: 2, since: 5 }),
    item("Cat food", { have: 2, since: 5 }),
    item("Milk", { have: 2, since: 5, perishable: true }),
    item("Tea", { have: 0, since: 5 }),
  ];
  await reopenOn(app, "2027-01-15");
  const checks = ["Juice", "Rice"].map((name) => check(name, { createdDate: "2027-01-15" }));
  await app.restore(backup({ items, checks }));
  await app.id("check-confirm").tap();
  await app.tab("stock");
  await app.button("We were away").tap();
  await day(app, "Tuesday 5 January 2027").tap();
  await day(app, "Thursday 14 January 2027").tap();
  await expect(app.id("away-row")).toHaveCount(3);
  await expect(app.row("away", "Juice")).toContainText("1.0 becomes 5.0");
  await app.row("away", "Cat food").tap();
  await app.save();
  await expect(app.row("stock", "Juice")).toContainText("5.0Estimated");
  await expect(app.row("stock", "Rice")).toContainText("2.6Estimated");
  await expect(app.row("stock", "Cat food")).toContainText("0.6Estimated");

  await app.button("We were away").tap();
  await expect(app.id("trip-row")).toContainText("5 Jan – 14 Jan · 10 days");
  await app.id("trip-remove").tap();
  await day(app, "Saturday 16 January 2027").tap();
  await day(app, "Wednesday 20 January 2027").tap();
  await expect(app.id("away-effect")).toContainText("Nothing changes yet");
  await app.save();
  await reopenOn(app, "2027-01-22");
  await app.tab("stock");
  await expect(app.row("stock", "Rice")).toContainText("1.4Estimated");
});

test("a late rollover's likelier figure is offered on the stock sheet until a count", async ({
  app,
}) => {
  await app.open(
    backup({
      items: [item("Rice", { have: 2, since: 21, consumptionValue: 2 })],
      checks: [check("Rice", { quantity: 6, createdDate: daysAgo(21) })],
      settings: { lastRolloverDate: daysAgo(21) },
    })
  );
  await app.button("All bought").tap();
  await app.tab("stock");
  await app.id("stock-row").tap();
  await expect(
    app.text("You bought Rice on 16 Dec, so you probably have 0.0 left, not 6.0")
  ).toBeVisible();
  await app.button("Use 0.0").tap();
  await expect(app.id("field-quantity")).toHaveValue("0");
  await app.id("toast-undo").tap();
  await app.button("2").tap();
  await app.save();
  await app.id("stock-row").tap();
  await expect(app.id("stock-working")).toContainText("Counted6.0 → 2.0");
  await expect(app.id("receipt-likelier")).toHaveCount(0);
});

test("a clock that jumped ahead is fixed, and one that is behind only when told", async ({
  app,
}) => {
  await app.open(
    backup({
      items: [item("Rice", { have: 4, since: 0 })],
      checks: [check("Rice", { quantity: 2 })],
      purchases: [purchase("Rice", 9)],
    })
  );
  await reopenOn(app, "2032-01-06");
  await expect(app.id("receipt")).toBeVisible();
  await app.settle();
  await reopenOn(app, TODAY);
  await expect(app.id("clock-notice")).toContainText("1 purchase to re-date");
  await expect(app.id("receipt")).toHaveCount(0);
  await app.button("Fix").tap();
  await app.id("dialog-confirm").tap();
  await app.tab("stock");
  await expect(app.id("stock-row")).toContainText("6.0Estimated");

  await reopenOn(app, "2020-01-06");
  await expect(app.id("clock-notice")).toContainText("The phone's date looks wrong");
  await expect(app.button("Fix")).toHaveCount(0);
  await app.button("The phone's date is right").tap();
  await expect(
    app.text(/2 purchases.*recorded on 2 later days, will be dated 6 Jan 2020/)
  ).toBeVisible();
  await app.id("dialog-confirm").tap();
  await expect(app.id("clock-notice")).toHaveCount(0);
  await app.id("toast-undo").tap();
  expect((await app.backUp()).purchases).toMatchObject([{ date: daysAgo(9) }, { date: TODAY }]);
});
