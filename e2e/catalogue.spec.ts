import { backup, check, purchase, shop } from "./support/backups";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

test("items are added one after another, with messages beside the fields", async ({
  app,
  page,
}) => {
  await app.open();
  await app.button("Add your first item").tap();
  await app.id("sheet-save").tap();
  await expect(page.getByRole("alert")).toHaveText(["Name is required", "The number is required"]);
  await app.id("field-name").fill("Shampoo");
  await app.id("field-unitLabel").fill("bottle");
  await page.getByRole("radio", { name: "Uses per day" }).tap();
  await app.id("field-consumptionValue").fill("2");
  await app.id("field-usesPerUnit").fill("60");
  await expect(app.id("rate-preview")).toContainText("1 bottle lasts 30 days");
  await app.id("field-quantity").fill("0,2");
  await app.button("Save and add another").tap();
  await expect(app.id("field-name")).toHaveValue("");

  await app.id("field-name").fill(" shampoo");
  await app.id("field-consumptionValue").fill("10");
  await app.id("sheet-save").tap();
  await expect(page.getByRole("alert")).toHaveText("Name is taken by “Shampoo”");
  await app.id("field-name").fill("Rice");
  await app.save();
  await expect(app.id("low-row")).toContainText(["Out of stock", "6 days left"]);
});

test("a changed rate shows its effect, and leaving asks first", async ({ app }) => {
  await app.open(backup());
  await app.tab("items");
  await app.id("item-row").tap();
  await app.id("field-consumptionValue").fill("20");
  await expect(app.id("rate-preview")).toContainText("the estimate goes from 0.2 to 0.6");
  await app.id("sheet-close").tap();
  await app.button("Keep editing").tap();
  await expect(app.id("field-consumptionValue")).toHaveValue("20");
  await app.id("sheet-close").tap();
  await app.button("Discard").tap();
  await app.noSheet();
  await expect(app.id("item-row")).toContainText("1 bag in 10 days");
});

test("deleting an item says what goes with it; reactivating offers a count", async ({
  app,
  page,
}) => {
  await app.open(
    backup({ checks: [check("Rice")], purchases: [purchase("Rice", 3), purchase("Rice", 9)] })
  );
  await app.tab("items");
  await app.id("item-row").tap();
  await app.id("item-delete").tap();
  await expect(page.getByText("2 purchases in History go with it")).toBeVisible();
  await app.button("Deactivate instead").tap();
  await expect(app.id("item-row")).toContainText("Not tracked");

  await app.id("item-row").tap();
  await app.id("field-active").tap();
  await app.id("sheet-save").tap();
  await app.id("dialog-confirm").tap();
  await expect(app.id("stock-working")).toBeVisible();
  await app.id("sheet-close").tap();
  await app.noSheet();

  await app.id("item-row").tap();
  await app.id("item-delete").tap();
  await app.id("dialog-confirm").tap();
  await app.noSheet();
  expect(await app.backUp()).toMatchObject({ items: [], stocks: [], checks: [], purchases: [] });
});

test.describe("with a position", () => {
  test.use({ geolocation: { latitude: 51.5, longitude: -0.12 }, permissions: ["geolocation"] });

  test("a shop is placed by location, by typing and by dragging its pin", async ({
    app,
    page,
    context,
  }) => {
    await app.open();
    await app.tab("shops");
    await app.button("Add your first shop").tap();
    await app.id("field-name").fill("Corner");
    await app.id("field-lat").fill("95");
    await app.id("sheet-save").tap();
    await expect(page.getByRole("alert")).toHaveText([
      "Latitude must be from -90 to 90",
      "Longitude is required",
    ]);
    await app.button("Use current location").tap();
    await expect(app.id("field-lng")).toHaveValue("-0.12");

    const pin = page.getByLabel(/This shop/);
    await pin.scrollIntoViewIfNeeded();
    await app.swipe(await centreOf(pin), 60, 0, 10);
    await expect(app.id("field-lng")).toHaveValue(/^-0\.11[78]/);
    await app.save();
    await context.setOffline(true);
    await expect(app.text("Map unavailable offline")).toBeVisible();
    await expect(app.id("shop-row")).toContainText("51.5000");
  });
});

test("a deleted shop leaves open checks and stays in history", async ({ app }) => {
  const purchases = [purchase("Rice", 3, { shop: "Corner" })];
  await app.open(
    backup({ shops: [shop("Corner")], purchases, checks: [check("Rice", { shopId: "Corner" })] })
  );
  await app.tab("shops");
  await app.id("shop-row").tap();
  await app.id("shop-delete").tap();
  await app.id("dialog-confirm").tap();
  await app.noSheet();
  await app.tab("home");
  await expect(app.id("check-row")).toContainText("No shop");
  await app.tab("history");
  await expect(app.id("history-row")).toContainText("Corner");
});

test("a setting is checked against its range, takes effect and resets", async ({ app, page }) => {
  await app.open(backup());
  await app.tab("system");
  await app.id("setting-termDays").tap();
  await app.id("field-termDays").fill("91");
  await app.id("sheet-save").tap();
  await expect(page.getByRole("alert")).toHaveText("Term must be a whole number from 1 to 90");
  await app.id("field-termDays").fill("1");
  await app.save();
  await app.tab("home");
  await expect(app.id("low-count")).toHaveText(/ 0$/);
  await app.tab("system");
  await app.id("setting-termDays").tap();
  await app.button("Reset to 7 days").tap();
  await expect(app.id("setting-termDays")).toContainText("7 days");
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("the currency is the euro, and a price goes back into its field with a comma", async ({
    app,
  }) => {
    await app.open();
    await expect(app.id("check-total")).toHaveText("0,00 €");
    await app.restore(backup({ checks: [check("Rice", { unitPrice: 1.2 })] }));
    await app.id("check-row").tap();
    await expect(app.id("field-unitPrice")).toHaveValue("1,20");
    await app.id("field-unitPrice").fill("1.200");
    await expect(app.id("line-total")).toHaveText("Total 1.200,00 $");
  });
});
