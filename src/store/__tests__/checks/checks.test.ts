import { aCheck, anItem, aShop, aStock, TODAY } from "@/rules/__tests__/support";
import { describeDaysLeft, oneDecimal } from "@/rules/text/wording";
import { allLowLines } from "../../selectors";
import { openChecks, pantry, pastOf } from "../support/households";
import { aPhone, phoneWith } from "../support/phone";

it("opens a new install empty, and writes nothing", async () => {
  const phone = await aPhone().open();
  expect(phone.state.status).toBe("ready");
  expect(phone.shown()).toEqual({
    settings: { zoom: 15, nearbyMeters: 1000, termDays: 7, currency: "$", lastRolloverDate: TODAY },
    ...{ items: [], stocks: [], shops: [], checks: [], receipt: [], trips: [], purchases: [] },
  });
  expect(phone.device.writes).toEqual([]);
});

it("takes Rice from low, through the check, into stock and history", async () => {
  const phone = await phoneWith();
  const [low] = allLowLines(phone.state);
  expect([oneDecimal(low.estimate), describeDaysLeft(low)]).toEqual(["0.2", "2 days left"]);
  await phone.actions.addToCheck(["rice"]);
  await phone.actions.editLine(phone.check(), { quantity: 3, unitPrice: 2.5 });
  await phone.actions.confirmChecks();

  const { stocks, checks, purchases } = await (await phone.restarted()).data();
  expect(stocks).toMatchObject([
    aStock({ baseQuantity: expect.closeTo(3.2, 9), baseDate: TODAY, lastPurchaseDate: TODAY }),
  ]);
  expect(checks).toEqual([]);
  expect(purchases).toMatchObject([{ date: TODAY, quantity: 3, unitPrice: 2.5, total: 7.5 }]);
  const backedUp = JSON.parse((await phone.backup()).text);
  expect(backedUp.checks).toMatchObject([{ quantity: 3, status: "confirmed" }]);
});

it("stops flicks at 999, and keeps one check for an item", async () => {
  const phone = await phoneWith({ checks: [aCheck({ quantity: 998 })] });
  for (let flicks = 0; flicks < 3; flicks += 1) await phone.actions.stepCheck("rice", 1);
  await phone.actions.addToCheck(["rice", "rice"]);
  expect(phone.shown().checks).toEqual([aCheck({ quantity: 999 })]);
});

it("leaves the old row, once, after remove, add again and undo", async () => {
  const phone = await phoneWith({ checks: [aCheck({ unitPrice: 2 })] });
  await phone.actions.stepCheck("rice", -1);
  await phone.actions.addToCheck(["rice"]);
  await phone.actions.undo();
  expect(phone.shown().checks).toEqual([aCheck({ unitPrice: 2 })]);
});

it("restores a removed row whole, with the quantity it had just before", async () => {
  const checks = openChecks(["rice", "milk"], { quantity: 2, unitPrice: 1.1, shopId: "corner" });
  const phone = await phoneWith({ ...pantry(["rice", "milk"]), shops: [aShop()], checks });
  await phone.actions.stepCheck("rice", -1);
  await phone.actions.stepCheck("rice", -1);
  expect(phone.check()).toBeUndefined();
  expect(phone.state.notice).toEqual({ message: "Rice removed", undoable: true });
  await Promise.all([phone.actions.undo(), phone.actions.undo()]);
  expect(phone.check()).toEqual({ ...checks[0], quantity: 1 });
});

it("confirms once on a double tap", async () => {
  const phone = await phoneWith({ checks: [aCheck()] });
  await Promise.all([phone.actions.confirmChecks(), phone.actions.confirmChecks()]);
  expect((await phone.restarted()).history).toHaveLength(1);
});

it("restores a check of quantity 0, and discards it on confirm", async () => {
  const phone = await phoneWith({ checks: [aCheck({ quantity: 0 })] });
  await phone.restore((await phone.backup()).text);
  expect(phone.check().quantity).toBe(0);
  await phone.actions.confirmChecks();
  expect(phone.shown()).toMatchObject({ checks: [], purchases: [], stocks: [aStock()] });
});

it("records no price that was not given, and a price of 0 as free", async () => {
  const purchases = pastOf(1).purchases.map((entry) => ({ ...entry, unitPrice: 4, total: 4 }));
  const phone = await phoneWith({ ...pastOf(1), purchases });
  await phone.actions.addToCheck(["rice"]);
  await phone.actions.confirmChecks();
  await phone.replenish("rice", { quantity: 1, unitPrice: 0 });
  expect(phone.history.map(({ unitPrice, total }) => [unitPrice, total])).toEqual([
    [0, 0],
    [undefined, undefined],
    [4, 4],
  ]);
});

it("totals 3 at 1.10 as 3.30, whatever the currency becomes", async () => {
  const phone = await phoneWith({ checks: [aCheck({ quantity: 3, unitPrice: 1.1 })] });
  await phone.actions.confirmChecks();
  await phone.actions.configure({ currency: "€" }, "Currency changed");
  expect(phone.history).toMatchObject([{ unitPrice: 1.1, total: 3.3 }]);
});

it("never lists an inactive item as low, and keeps its check", async () => {
  const phone = await phoneWith({ items: [anItem()], checks: [aCheck()] });
  await phone.actions.deactivateItem("rice");
  expect(allLowLines(phone.state)).toEqual([]);
  expect(phone.check()).toEqual(aCheck());
});
