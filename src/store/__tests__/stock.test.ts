import { aCheck, aPurchase, aShop, aStock, TODAY } from "@/rules/__tests__/support";
import { figuresOf } from "../figures";
import { linesByName } from "../selectors";
import { dayAfter, detailsOf } from "./support/households";
import { aPhone, phoneWith } from "./support/phone";

const TOMORROW = dayAfter(TODAY, 1);
const estimate = (phone) => linesByName(phone.state)[0].estimate;

it.each([0, 2.5])('starts a new item with "Have now" of %d, dated today', async (haveNow) => {
  const phone = await aPhone().open();
  await phone.actions.addItem(detailsOf("Oats"), haveNow);
  expect(phone.shown().stocks).toMatchObject([{ baseQuantity: haveNow, baseDate: TODAY }]);
});

it("sets a counted stock, dated today, with no purchase", async () => {
  const phone = await phoneWith({ stocks: [aStock({ baseDate: "2027-01-01" })] });
  expect(estimate(phone)).toBe(0.5);
  await phone.actions.countStock("rice", 4);
  expect([estimate(phone), phone.stock().baseDate, phone.history]).toEqual([4, TODAY, []]);
});

it("adds a replenishment to the estimate, with one history entry", async () => {
  const phone = await phoneWith({ shops: [aShop()] });
  await phone.replenish("rice", { quantity: 3, unitPrice: 2, shopId: "corner" });
  expect(phone.shown()).toMatchObject({
    stocks: [{ baseQuantity: expect.closeTo(3.2, 9), baseDate: TODAY, lastPurchaseDate: TODAY }],
    purchases: [{ date: TODAY, quantity: 3, total: 6, shopName: "Corner Market" }],
  });
});

it.each([
  ["count of 8 that includes it", (p) => p.actions.countStock("rice", 8, true), 7.9, [6]],
  ["count of 8 that does not", (p) => p.actions.countStock("rice", 8, false), 13.9, [6]],
  ["replenishment of 5 in its place", (p) => p.replenish("rice", { quantity: 5 }, true), 5.1, [5]],
  ["replenishment of 5 beside it", (p) => p.replenish("rice", { quantity: 5 }), 11.1, [6, 5]],
])("counts a check of 6 rightly tomorrow after a %s", async (_, act, expected, bought) => {
  const phone = await phoneWith({ checks: [aCheck({ quantity: 6 })] });
  await act(phone);
  await phone.foregroundOn(TOMORROW);
  expect(estimate(phone)).toBeCloseTo(expected, 9);
  expect(phone.history.map(({ quantity }) => quantity)).toEqual(bought);
});

it("applies a changed rate from the base date", async () => {
  const phone = await phoneWith();
  await phone.actions.editItem("rice", detailsOf("Rice", { consumptionValue: 16 }));
  expect([estimate(phone), phone.stock()]).toEqual([0.5, aStock()]);
});

it("gives back only the days away that came after the base date, once", async () => {
  const phone = await phoneWith();
  for (let times = 0; times < 2; times += 1) {
    await phone.actions.addTrip({ from: "2026-12-20", to: "2027-01-01" });
    expect(estimate(phone)).toBeCloseTo(0.5, 9);
  }
});

it("works the purchase cycle out from history as it stands, and leaves the rate alone", async () => {
  const purchases = [0, 10, 30, 44].map((day, at) =>
    aPurchase({ date: dayAfter("2026-11-01", day), sequence: at + 1 })
  );
  const phone = await phoneWith({ purchases });
  const cycles = [];
  while (phone.history.length > 0) {
    cycles.push(figuresOf(phone.state, "rice").cycle?.days);
    await phone.actions.deletePurchases([phone.history[0]]);
  }
  expect(cycles).toEqual([17, 15, 10, undefined]);
  expect(phone.household.items.get("rice").consumptionValue).toBe(10);
});
