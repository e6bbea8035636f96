import { check, daysAgo } from "../support/backups";
import { livedIn } from "../support/household";

export async function tourHistory(app, look) {
  const { id, page } = app;
  const visit = id("history-shop").filter({ hasText: "unpriced" });
  const choose = (name) => page.getByRole("radio", { name }).tap();
  const toTop = (target) => target.first().evaluate((element) => element.scrollIntoView());
  // Booked on arrival, so that moving it to another day changes the stock.
  const checks = [check("Milk", { quantity: 3, shopId: "Corner Market", createdDate: daysAgo(1) })];
  await app.restore(livedIn({ checks, settings: { lastRolloverDate: daysAgo(1) } }));

  await app.tab("history");
  await look("history");
  await id("filter-dates").tap();
  await look("history-dates");
  await id("sheet-close").tap();
  await toTop(id("history-summary"));
  await visit.tap();
  await look("history-visit");
  await page.getByRole("button", { name: "Change shop" }).tap();
  await look("history-visit-shop");
  await id("sheet-close").last().tap();
  await app.settle();
  await id("visit-date").tap();
  await page.getByRole("checkbox", { name: "Saturday 2 January 2027" }).tap();
  await look("history-visit-date");
  await app.save();
  await app.button("Select").tap();
  await visit.tap();
  await look("history-select");
  await id("filter-item").tap();
  await look("history-picker");
  await id("sheet-close").tap();

  await choose("Spending");
  await look("spending");
  await toTop(id("price-changes"));
  await look("spending-prices");
  await id("price-change-row").first().tap();
  await toTop(id("item-prices"));
  await look("history-item");
  await app.tab("home");
}
