import { backup, check, item, shop } from "./support/backups";
import { expect, test } from "./support/test";

const HERE = { latitude: 51.5, longitude: -0.12 };
const north = (meters) => ({ lat: HERE.latitude + meters / 111_195, lng: HERE.longitude });
const SHOPS = [shop("B", north(800)), shop("A", north(300))];

test("1. an empty app says that nothing is low", async ({ app }) => {
  await app.open();
  await expect(app.text("Nothing is running low")).toBeVisible();
  await expect(app.button("Add your first item")).toBeVisible();
  await expect(app.id("check-row")).toHaveCount(0);
});

test("2, 3. a low item appears, and a flick puts it on the check", async ({ app }) => {
  await app.open(backup());
  await expect(app.row("low", "Rice")).toContainText("0.2 bag");
  await expect(app.row("low", "Rice")).toContainText("2 days left");
  await app.flickDown(app.row("low", "Rice"));
  await expect(app.row("check", "Rice").getByTestId("check-quantity")).toHaveText("1");
  await expect(app.id("low-row")).toHaveCount(0);
});

test("4. two flicks up remove a row of 2, and undo restores 1", async ({ app }) => {
  await app.open(backup({ checks: [check("Rice", { quantity: 2 })] }));
  await app.flickUp(app.id("check-row"));
  await expect(app.id("check-quantity")).toHaveText("1");
  await app.flickUp(app.id("check-row"));
  await expect(app.id("check-row")).toHaveCount(0);
  await app.id("toast-undo").tap();
  await expect(app.id("check-quantity")).toHaveText("1");
});

test("5, 6. direct entry, then confirm, reaches stock and history for good", async ({
  app,
  page,
}) => {
  await app.open(backup({ checks: [check("Rice")] }));
  await app.id("check-row").tap();
  await app.id("field-quantity").fill("3");
  await app.id("field-unitPrice").fill("2.50");
  await app.save();
  await expect(app.id("check-quantity")).toHaveText("3");
  await expect(app.id("check-row")).toContainText("$7.50");

  await app.menu("confirm");
  await app.noSheet();
  await page.reload();
  await app.tab("stock");
  await expect(app.id("stock-row")).toContainText("3.2 bags on 6 Jan");
  await app.tab("history");
  await expect(app.id("history-row")).toContainText("6 Jan · 3 × $2.50");
});

test("7. a check from yesterday is confirmed on opening, dated yesterday", async ({
  app,
  page,
}) => {
  await app.open(backup({ checks: [check("Rice")] }));
  await page.goto("about:blank");
  await page.clock.setSystemTime("2027-01-07T09:00:00-08:00");
  await app.open();
  await expect(app.id("receipt")).toContainText("Checked yesterday");
  await expect(app.id("check-row")).toHaveCount(0);
  await app.tab("history");
  await expect(app.id("history-row")).toContainText("6 Jan");
});

test.describe("with a position", () => {
  test.use({ geolocation: HERE, permissions: ["geolocation"] });

  test("8. the nearest shop is selected", async ({ app }) => {
    await app.open(backup({ shops: SHOPS }));
    await app.flickDown(app.id("low-row"));
    await expect(app.id("check-row")).toContainText("No price · A");
  });

  test("8. no shop is selected beyond the nearby distance", async ({ app, page }) => {
    await app.open(backup({ shops: SHOPS, settings: { nearbyMeters: 200 } }));
    await app.flickDown(app.id("low-row"));
    await app.id("check-row").tap();
    await expect(page.getByRole("radio")).toHaveText(["A · 300 m", "B · 800 m", "No shop"]);
    await expect(page.getByRole("radio", { name: "No shop" })).toBeChecked();
  });
});

test("9. with location denied the check is made with no shop and no error", async ({ app }) => {
  await app.open(backup({ shops: SHOPS }));
  await app.flickDown(app.id("low-row"));
  await app.settle();
  await expect(app.id("check-row")).toContainText("No shop");
  await expect(app.id("error-message")).toHaveCount(0);
});

test("10. a count sets the estimate and the base date", async ({ app }) => {
  await app.open(backup({ items: [item("Rice", { since: 5 })] }));
  await app.tab("stock");
  await expect(app.id("stock-row")).toContainText("0.5Estimated");
  await app.id("stock-row").tap();
  await app.id("field-quantity").fill("4");
  await app.save();
  await expect(app.id("stock-row")).toContainText("4.0Estimated");
  await expect(app.id("stock-row")).toContainText("4 bags on 6 Jan");
});

test("11. back up, initialise and restore gives the same items and shop", async ({ app }) => {
  const data = backup({ items: [item("Rice"), item("Tea")], shops: [SHOPS[0]] });
  await app.open(data);
  const saved = await app.backUp();
  expect(saved).toMatchObject({
    version: 1,
    items: data.items,
    stocks: data.stocks,
    shops: data.shops,
  });

  await app.menu("initialise");
  await app.id("field-confirmation").fill("delete");
  await expect(app.id("dialog-confirm")).toBeDisabled();
  await app.id("field-confirmation").fill("DELETE");
  await app.id("dialog-confirm").tap();
  await expect(app.button("Add your first item")).toBeVisible();

  await app.restore(saved);
  await app.tab("items");
  await expect(app.id("item-row")).toContainText(["Rice", "Tea"]);
  await app.tab("shops");
  await expect(app.id("shop-row")).toHaveCount(1);
});

test("12. a bad row is skipped and reported, and the others are imported", async ({ app }) => {
  const buffer = [
    "name,category,mode,value,unit,quantity",
    "Rice,,daysPerUnit,10,bag,1",
    "Salt,,daysPerUnit,-1,box,1",
    "Soap,,daysPerUnit,30,bar,0.5",
  ].join("\n");
  await app.open();
  await app.choose({ name: "items.csv", buffer }, () => app.menu("import-items"));
  await expect(app.id("import-report")).toContainText("2 new · 0 updated · 1 skipped");
  await expect(app.id("import-report")).toContainText("Line 3, value: must be more than 0");
  await app.save();
  await app.tab("items");
  await expect(app.id("item-row")).toContainText(["Rice", "Soap"]);
  await expect(app.id("item-row")).toHaveCount(2);
});
