import { purchase } from "../support/backups";
import { livedIn } from "../support/household";

export async function tourHistory(app, look) {
  const { id, page } = app;
  const choose = (name) => page.getByRole("radio", { name }).tap();
  const toTop = (target) => target.first().evaluate((element) => element.scrollIntoView());
  const data = livedIn();
  data.purchases.push({ id: "unpriced", ...purchase("Tea", 1, { shop: "Corner Market" }) });
  await app.restore(data);

  await app.tab("history");
  await look("history");
  await id("filter-dates").tap();
  await look("history-dates");
  await id("sheet-close").tap();
  await toTop(id("history-summary"));
  await id("history-shop").first().tap();
  await look("history-visit");
  await id("visit-date").tap();
  await page.getByRole("checkbox", { name: "Saturday 2 January 2027" }).tap();
  await look("history-visit-date");
  await app.save();
  await app.button("Select").tap();
  await id("history-shop").first().tap();
  await look("history-select");
  await id("filter-item").tap();
  await look("history-picker");
  await id("sheet-close").tap();

  await choose("Spending");
  await look("spending");
  await toTop(id("spending-breakdown"));
  await look("spending-breakdown");
  await toTop(id("price-changes"));
  await look("spending-prices");
  await id("price-change-row").first().tap();
  await toTop(id("item-prices"));
  await look("history-item");
  await app.tab("home");
}
