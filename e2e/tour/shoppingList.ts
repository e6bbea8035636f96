import { daysAgo } from "../support/backups";
import { weeklyList, weeklyShop } from "../support/weeklyShop";

const TICKED = { planned: false, shopId: "Big Store" };

export async function tourShoppingList(app, look) {
  await app.restore(
    weeklyShop({
      checks: weeklyList(14, {
        Bananas: { ...TICKED, unitPrice: 0.23 },
        Carrots: { ...TICKED, unitPrice: 1_250_000 },
        Apples: { note: "Small, red" },
        // Booked overnight, which brings up a receipt.
        Onions: { ...TICKED, createdDate: daysAgo(1) },
      }),
      settings: { lastRolloverDate: daysAgo(1) },
    })
  );
  await look("home-mixed");
  await app.page.getByRole("button", { name: "Filter by category" }).tap();
  await look("low-category");
  await close();

  const folded = (await app.id("check-row").count()) === 0;
  await (folded ? app.id("check-count") : app.button("Expand Purchase check")).tap();
  await look("home-in-the-shop");

  async function close() {
    await app.id("sheet-close").last().tap();
    await app.settle();
  }

  await app.id("check-options").tap();
  await look("list-options");
  await app.id("category-order").tap();
  await look("category-order");
  await close();
  await close();

  await app.id("add-to-check").tap();
  await look("add-to-check");
  await app.id("usual-open").tap();
  await look("same-as-usual");
  await close();
  await app.button("Paste a list").tap();
  await look("paste-to-check");
  await close();
  await app.id("picker-search").fill("Toma");
  await look("add-something-new");
  await close();

  await app.id("keep-as-list").tap();
  await app.id("check-confirm").tap();
  await look("nothing-ticked");
  await app.id("dialog-cancel").tap();
  await app.noSheet();
}
