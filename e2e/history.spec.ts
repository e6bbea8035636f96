import { backup, item, numbered, purchase, shop } from "./support/backups";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

const small = () =>
  backup({
    items: [item("Rice"), item("=Tea")],
    shops: [shop("Corner")],
    purchases: [
      purchase("Rice", 40, { unitPrice: 2, shop: "Closed Down" }),
      purchase("Rice", 20, { unitPrice: 3, quantity: 2, shop: "Corner" }),
      purchase("=Tea", 1),
      purchase("Rice", 1, { unitPrice: 2.5, shop: "Corner" }),
    ],
  });

const long = () => {
  const names = numbered(50);
  return backup({
    items: names.map((name) => item(name)),
    purchases: Array.from({ length: 3000 }, (_, at) =>
      purchase(names[at % 50], Math.floor(at / 10), { unitPrice: 1 })
    ),
  });
};

async function openHistory(app, data) {
  await app.open(data);
  await app.tab("history");
  await expect(app.id("history-summary")).toContainText("entries");
}

test("entries are newest first with totals, and a tap shows one whole", async ({ app, page }) => {
  await openHistory(app, small());
  await expect(app.id("history-summary")).toHaveText("4 entries · $10.50 + 1 unpriced");
  await expect(app.id("history-row")).toContainText([
    "5 Jan · 1 × $2.50 · Corner",
    "=Tea",
    "$6.00",
    "27 Nov",
  ]);
  await expect(app.id("history-day").first()).toHaveText("Tuesday 5 January$2.50 + 1 unpriced");
  await app.row("history", "$6.00").tap();
  await expect(page.getByRole("dialog")).toContainText("Thursday 17 December 2026");
});

test("filters work together, show prices, and clear in one tap", async ({ app, page }) => {
  await openHistory(app, small());
  await app.id("filter-item").tap();
  await app.row("option", "Rice").tap();
  await expect(app.id("item-prices")).toContainText(
    "Last $2.50Corner · 5 JanLowest $2.00Closed Down · 27 NovAverage $2.63"
  );
  await expect(app.id("item-prices")).not.toContainText("Cheapest");
  await expect(app.id("item-prices")).toContainText("Purchase cycle: 19.5 days");
  await app.id("filter-dates").tap();
  await app.button("This year").tap();
  await expect(app.id("history-summary")).toHaveText("1 entry · $2.50");
  await app.id("filter-shop").tap();
  await app.row("option", "deleted").tap();
  await expect(app.text("No purchases match")).toBeVisible();
  await app.id("filter-clear").tap();
  await app.id("filter-dates").tap();
  await app.button("Last 30 days").tap();
  await app.id("search").fill("corner ric");
  await expect(app.id("history-summary")).toHaveText("2 entries · $8.50");
});

test("an item's stock sheet leads to its history, each time", async ({ app }) => {
  await app.open(small());
  for (const [name, summary] of [
    ["Rice", "3 entries"],
    ["=Tea", "1 entry"],
    ["=Tea", "1 entry"],
  ]) {
    await app.tab("home");
    await app.row("low", name).tap();
    await app.button("View history").tap();
    await app.noSheet();
    await expect(app.id("history-summary")).toContainText(summary);
    await app.id("filter-clear").tap();
    await expect(app.id("history-summary")).toContainText("4 entries");
  }
});

test("a swipe deletes after asking, leaves stock alone, and can be undone", async ({
  app,
  page,
}) => {
  await openHistory(app, small());
  await app.swipeLeft(app.row("history", "$6.00"));
  await app.id("history-delete").tap();
  await expect(page.getByRole("dialog")).toContainText("Rice, 2 × $3.00, 17 Dec");
  await expect(page.getByRole("dialog")).toContainText("Stock will not change");
  await app.id("dialog-confirm").tap();
  await expect(app.id("history-summary")).toContainText("3 entries");
  await app.id("toast-undo").tap();
  await expect(app.id("history-summary")).toContainText("4 entries");

  await app.row("history", "$6.00").tap();
  await app.id("entry-delete").tap();
  await app.id("dialog-confirm").tap();
  await app.noSheet();
  await app.tab("stock");
  await app.row("stock", "Rice").tap();
  await expect(app.id("field-quantity")).toHaveValue("0.2");
  await expect(app.id("stock-cycle")).toContainText("39 days");
});

test("a whole day and another entry are deleted together", async ({ app }) => {
  await openHistory(app, small());
  await app.button("Select").tap();
  await app.id("history-day").first().tap();
  await app.row("history", "27 Nov").tap();
  await app.button("Delete 3").tap();
  await app.id("dialog-confirm").tap();
  await expect(app.id("history-summary")).toHaveText("1 entry · $6.00");
  expect((await app.backUp()).stocks).toMatchObject(small().stocks);
});

test("the export holds what is shown, once for a double tap, and a formula stays text", async ({
  app,
  page,
}) => {
  await openHistory(app, small());
  await app.id("search").fill("tea");
  await expect(app.id("history-summary")).toContainText("1 entry");
  let files = 0;
  page.on("download", () => files++);
  const csv = await app.downloaded(() => app.id("history-export").dblclick({ delay: 40 }));
  expect(csv).toMatch(
    /^\uFEFFdate,item,quantity,unitPrice,total,shop.*\r\n2027-01-05,'=Tea,1,,,.*\r\n$/
  );
  await app.settle();
  expect(files).toBe(1);
});

test("a month's bar replaces a range, stays put, and leads to its entries", async ({
  app,
  page,
}) => {
  const data = small();
  data.purchases.push({ id: "early", ...purchase("=Tea", 35, { unitPrice: 4 }) });
  await openHistory(app, data);
  await app.id("filter-dates").tap();
  await app.button("Last 30 days").tap();
  await page.getByRole("radio", { name: "Spending" }).tap();
  await expect(app.id("month-chart")).toContainText("8 Dec 2026 – 6 Jan 2027$8.50");
  await expect(app.id("spending-unpriced")).toContainText("1 unpriced purchase");

  const december = page.getByRole("radio", { name: "December 2026: $10.00" });
  const place = await december.boundingBox();
  await december.tap();
  await expect(app.id("spending-comparison")).toContainText("$8.00 more than November 2026");
  await expect.poll(() => december.boundingBox()).toEqual(place);
  await app.tab("home");
  await app.tab("history");
  await expect(app.id("month-chart")).toContainText("December 2026$10.00");

  await app.id("spending-entries").tap();
  await expect(app.id("filter-dates")).toContainText("December 2026");
  await expect(app.id("history-summary")).toHaveText("2 entries · $10.00");
  expect(await app.downloaded(() => app.id("history-export").tap())).toContain("2026-12-02");

  await page.getByRole("radio", { name: "Spending" }).tap();
  await page.getByRole("radio", { name: "Shop" }).tap();
  await expect(app.id("share-row")).toHaveText(["Corner$6.00", "No shop$4.00"]);
  await app.row("share", "Corner").tap();
  await expect(app.id("history-summary")).toHaveText("1 entry · $6.00");
});

test("a shop's entries of a day change shop or date, or go, together", async ({ app, page }) => {
  await openHistory(app, small());
  await expect(app.id("history-shop")).toContainText(["Corner$2.50", "No shop1 unpriced"]);
  await app.id("history-shop").nth(1).tap();
  await app.id("visit-shop").tap();
  await app.row("option", "Corner").tap();
  const visit = app.id("history-shop").filter({ hasText: "Corner$2.50 + 1 unpriced" });
  await visit.tap();
  await app.id("visit-date").tap();
  await page.getByRole("checkbox", { name: "Saturday 2 January 2027" }).tap();
  await expect(app.id("visit-effect")).toHaveText("Stock will not change");
  await app.save();
  await expect(app.row("history", "2 Jan")).toHaveCount(2);
  await visit.tap();
  await app.id("visit-delete").tap();
  await app.id("dialog-confirm").tap();
  await expect(app.id("history-summary")).toHaveText("2 entries · $8.00");
});

test("Restore ends the filter and the selection", async ({ app }) => {
  await openHistory(app, small());
  await app.id("search").fill("tea");
  await expect(app.id("history-summary")).toContainText("1 entry");
  await app.button("Select").tap();
  await app.row("history", "=Tea").tap();
  await expect(app.button("Delete 1")).toBeVisible();
  await app.restore(small());
  await expect(app.id("history-summary")).toContainText("4 entries");
  await expect(app.id("history-delete-selected")).toHaveCount(0);
});

test("scrolling opens nothing, and a recycled row never shows another's swipe", async ({ app }) => {
  await openHistory(app, long());
  const list = app.id("history-list");
  await app.swipeLeft(app.id("history-row").nth(1));
  await expect(app.id("history-delete")).toBeVisible();
  const slidRows = () =>
    app
      .id("history-row")
      .evaluateAll(
        (rows) =>
          rows.filter((row) => row.lastChild.querySelector("button").getBoundingClientRect().x < 0)
            .length
      );
  await expect.poll(slidRows).toBe(1);

  const from = { ...(await centreOf(list)), y: 680 };
  for (const drift of [0, -30, 30, -60, -100, 0, -45, -80]) await app.swipe(from, drift, -500, 12);
  await app.settle();
  expect(await slidRows()).toBe(0);
  await expect(app.id("history-delete")).toHaveCount(0);
  await app.noSheet();
  await expect(app.id("history-day").filter({ hasText: "Wednesday 6 January" })).toHaveCount(0);
  expect(await app.id("history-row").count()).toBeLessThan(60);
  await expect(app.text("3,000 purchases")).toBeVisible();
});
