import { backup, daysAgo, item, shop } from "./support/backups";
import { expect, test } from "./support/test";
import { weeklyList, weeklyShop } from "./support/weeklyShop";

const rowsInView = (app) => app.id("check-row").and(app.page.locator('[tabindex="0"]'));

test("a usual shop of twenty lines takes 25 taps, and two more with last prices", async ({
  app,
}) => {
  await app.open(weeklyShop());
  let taps = 0;
  const tap = (target) => ((taps += 1), target.tap());

  await tap(app.id("add-all"));
  await tap(app.button("Expand Purchase check"));
  await expect(app.id("shop-chip")).toHaveText(["All 20", "Big Store 17", "Corner Market 3"]);
  const nextPage = app.button("Next page of Purchase check");
  for (;;) {
    await app.settle();
    for (const tick of await rowsInView(app).getByTestId("check-tick").all()) await tap(tick);
    if (await nextPage.isDisabled()) break;
    await tap(nextPage);
  }
  await expect(app.id("check-prices")).toHaveAccessibleName("About $57.06, 20 of 20 ticked");
  await tap(app.id("check-prices"));
  await tap(app.id("use-last-prices"));
  await expect(app.id("check-total")).toHaveText("$57.06");
  await tap(app.id("check-confirm"));
  expect(taps).toBe(25 + 2);

  const { purchases } = await app.backUp();
  const boughtOn = (ago) =>
    purchases
      .filter(({ date }) => date === daysAgo(ago))
      .map(({ itemName, quantity, unitPrice }) => [itemName, quantity, unitPrice])
      .sort();
  expect(boughtOn(0)).toHaveLength(20);
  expect(boughtOn(0)).toEqual(boughtOn(6));
});

test("Same as usual, in the order of the shop, one shop at a time", async ({ app }) => {
  await app.open(weeklyShop({ checks: weeklyList(11).slice(10) }));
  await app.id("add-to-check").tap();
  await app.id("usual-open").tap();
  await app.id("recent-shop").filter({ hasText: "17 items" }).first().tap();
  await app.noSheet();
  await app.id("check-options").tap();
  await app.id("category-order").tap();
  await app.button("Move Fridge earlier").tap();
  await app.save();
  await app.button("Expand Purchase check").tap();
  await app.id("shop-chip").getByText("Big Store 17").tap();
  await expect(app.id("group-heading")).toHaveText(["Fridge", "Fruit and veg"]);

  await app.row("check", "Milk").getByTestId("check-tick").tap();
  await expect(app.id("check-progress")).toHaveText("1 of 17 · all about $44");
  await expect(app.row("check", "Milk")).toHaveAccessibleName(/quantity 4, .*Big Store, ticked$/);
});

test("ten weeks of lists and later shops leave History equal to a ledger", async ({
  app,
  page,
  context,
}) => {
  const PLACES = { "Big Store": { lat: 51.6, lng: 0 }, "Corner Market": { lat: 51.5, lng: 0 } };
  const A_WEEK = { Milk: 4, Eggs: 6, Oats: 1, Bread: 2 };
  const ledger = [];
  let day = 0;

  const goTo = (name) =>
    context.setGeolocation({ latitude: PLACES[name].lat, longitude: PLACES[name].lng });

  async function pass(days) {
    day += days;
    await page.clock.fastForward(days * 86_400_000);
  }

  async function buy(shopName, names) {
    await goTo(shopName);
    for (const name of names) {
      const row = app.row("check", name);
      await row.getByTestId("check-tick").tap();
      await expect(row).toHaveAccessibleName(new RegExp(`${shopName}, ticked$`));
      ledger.push([daysAgo(-day), name, A_WEEK[name], shopName]);
    }
  }

  await context.grantPermissions(["geolocation"]);
  await app.open(
    backup({
      items: Object.entries(A_WEEK).map(([name, units]) =>
        item(name, { consumptionValue: 7 / units, have: 0, since: 0 })
      ),
      shops: Object.entries(PLACES).map(([name, place]) => shop(name, place)),
    })
  );
  for (let week = 0; week < 10; week += 1) {
    // Home is beside the corner shop, and that is where the list is made.
    await goTo("Corner Market");
    await app.id("add-all").tap();
    await expect(app.id("check-progress")).toHaveText("0 of 4 ticked");
    await pass(2);

    const soldOut = ["Milk", "Eggs", "Oats"].filter((_, at) => at === week % 4);
    await buy(
      "Big Store",
      ["Milk", "Eggs", "Oats"].filter((name) => !soldOut.includes(name))
    );
    // Every other week, midnight is left to do it.
    if (week % 2 === 0) await app.id("check-confirm").tap();
    await pass(1);
    await app.settle();
    await buy("Corner Market", ["Bread", ...(week % 3 === 0 ? soldOut : [])]);
    await pass(4);
    await app.id("receipt-dismiss").tap();
  }

  const { purchases } = await app.backUp();
  const history = purchases.map((entry) => [
    entry.date,
    entry.itemName,
    entry.quantity,
    entry.shopName,
  ]);
  expect(ledger).toHaveLength(35);
  expect(history.sort()).toEqual(ledger.sort());
});
