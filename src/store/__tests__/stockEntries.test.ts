import { aCheck, TODAY } from "@/rules/__tests__/support";
import { datedAhead, describeRedated } from "@/rules/stock/clock";
import { dayAfter } from "./support/households";
import { aPhone, phoneWith } from "./support/phone";

const TOMORROW = dayAfter(TODAY, 1);
const withSixChecked = (fields) => phoneWith({ checks: [aCheck({ quantity: 6, ...fields })] });
const bought = (phone) => phone.history.map(({ quantity }) => quantity);

describe("an untouched count", () => {
  it("includes no check, whatever was answered", async () => {
    const phone = await withSixChecked();
    await phone.actions.enterStock("rice", [{ kind: "count", includesCheck: true }]);
    expect([phone.check().quantity, bought(phone)]).toEqual([6, []]);
    expect(phone.stock()).toMatchObject({ baseQuantity: expect.closeTo(0.2, 9), baseDate: TODAY });
  });

  it("keeps what midnight has booked since the sheet was drawn", async () => {
    const phone = await withSixChecked();
    phone.setDay(TOMORROW);
    await phone.actions.enterStock("rice", [{ kind: "count" }]);
    expect(phone.estimate()).toBeCloseTo(6.1, 9);
  });
});

it("books an unticked line today when a count includes it", async () => {
  const phone = await withSixChecked({ planned: true, createdDate: dayAfter(TODAY, -3) });
  await phone.actions.countStock("rice", 8, true);
  expect([phone.estimate(), phone.history]).toMatchObject([8, [{ quantity: 6, date: TODAY }]]);
});

it("replaces a check that midnight booked while the shopper was being asked", async () => {
  const phone = await withSixChecked();
  phone.setDay(TOMORROW);
  await phone.replenish("rice", { quantity: 5 }, true);
  expect([phone.estimate(), bought(phone)]).toEqual([expect.closeTo(5.1, 9), [5]]);
});

it("saves a count and a purchase as one change", async () => {
  const phone = await phoneWith();
  const before = await phone.data();
  await phone.actions.enterStock("rice", [
    { kind: "count", quantity: 3 },
    { kind: "purchase", details: { quantity: 2 } },
  ]);
  expect([phone.estimate(), phone.state.notice.message]).toEqual([
    5,
    "Rice: 3.0 counted, 2 added to stock",
  ]);
  await phone.actions.undo();
  expect(await phone.data()).toEqual(before);
});

describe("the purchase that the latest rollover booked", () => {
  it("is found once its receipt is answered, and before a launch has loaded history", async () => {
    const phone = await (await withSixChecked()).foregroundOn(TOMORROW);
    await phone.actions.dismissReceipt();
    const relaunched = aPhone({ device: phone.device.copy(), day: TOMORROW });
    await relaunched.engine.open();
    expect(relaunched.state.ledgers.events.complete).toBe(false);
    expect(await relaunched.actions.findJustBooked("rice")).toMatchObject({
      quantity: 6,
      date: TODAY,
    });
  });

  it.each([
    ["a later rollover", (phone) => phone.foregroundOn(dayAfter(TOMORROW, 1))],
    ["its entry is deleted", (phone) => phone.actions.deletePurchases([...phone.history])],
    ["it is taken back", (phone) => phone.actions.takeBackPurchases([...phone.history])],
  ])("is not offered after %s", async (_, act) => {
    const phone = await (await withSixChecked()).foregroundOn(TOMORROW);
    await act(phone);
    expect(await phone.actions.findJustBooked("rice")).toBeUndefined();
  });

  it("is never one that the shopper confirmed by hand", async () => {
    const phone = await withSixChecked();
    await phone.actions.confirmChecks();
    expect([bought(phone), await phone.actions.findJustBooked("rice")]).toEqual([[6], undefined]);
  });
});

it("says what a clock's jump dated ahead, and brings Home's answers back with it", async () => {
  const phone = await (await withSixChecked()).foregroundOn("2032-01-06");
  await phone.actions.answerLapse();
  await phone.actions.countStock("rice", 1);
  for (const quantity of [1, 2]) await phone.replenish("rice", { quantity });
  await phone.actions.addToCheck(["rice"]);
  await phone.foregroundOn(TODAY);
  expect(describeRedated(phone.engine.preview(datedAhead).result)).toBe(
    "3 purchases, 1 count and 1 check"
  );
  await phone.actions.bringDatesBack();
  expect(JSON.stringify(await phone.data())).not.toContain("2032-");
});
