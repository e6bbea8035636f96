import { aCheck, anItem, aShop, aStock, TODAY } from "@/rules/__tests__/support";
import { likelierQuantity } from "@/rules/checks/receipt";
import { receiptByDay } from "../selectors";
import { dayAfter, openChecks, pantry } from "./support/households";
import { phoneWith } from "./support/phone";

const TOMORROW = dayAfter(TODAY, 1);
const DETAILS = { quantity: 2, unitPrice: 1.5, shopId: "corner" };

async function rolledOver() {
  const phone = await phoneWith({ checks: [aCheck(DETAILS)], shops: [aShop()] });
  return (await phone.foregroundOn(TOMORROW)).restarted();
}
const notBought = (phone) => phone.actions.markNotBought(phone.receiptIds());

it("gathers lines by day, latest first, through a restart, until dismissed", async () => {
  const ids = ["rice", "milk"];
  const first = await phoneWith({ ...pantry(ids), checks: openChecks(ids) });
  await first.foregroundOn(TOMORROW);
  await first.actions.addToCheck(["milk"]);
  await first.actions.confirmChecks();
  const phone = await first.restarted();
  const days = receiptByDay(phone.state).map(({ date, lines }) => [
    date,
    ...lines.map((line) => line.purchase.itemName),
  ]);
  expect(days).toEqual([
    [TOMORROW, "Milk"],
    [TODAY, "Rice", "Milk"],
  ]);
  await phone.actions.dismissReceipt();
  expect([phone.receiptIds().length, phone.history.length]).toEqual([0, 3]);
});

it.each([
  ["purchase", (phone) => phone.actions.deletePurchases(phone.history)],
  ["item", (phone) => phone.actions.deleteItem("rice")],
])("drops a line whose %s is deleted", async (_, act) => {
  const phone = await rolledOver();
  expect(phone.receiptIds()).toHaveLength(1);
  await act(phone);
  expect(phone.receiptIds()).toEqual([]);
});

describe('"Not bought yet"', () => {
  it("makes the list a list again, dated today, however often it is asked", async () => {
    const phone = await rolledOver();
    const twice = [...phone.receiptIds(), ...phone.receiptIds()];
    await Promise.all([phone.actions.markNotBought(twice), phone.actions.markNotBought(twice)]);
    const data = await phone.data();
    expect(data.stocks).toEqual([aStock()]);
    expect(data.checks).toMatchObject([{ ...DETAILS, createdDate: TOMORROW }]);
    expect(data.ledgers).toEqual({ purchases: [], confirmedChecks: [] });
  });

  it("merges into an open check", async () => {
    const phone = await rolledOver();
    await phone.actions.addToCheck(["rice"]);
    await notBought(phone);
    expect(phone.shown().checks).toMatchObject([{ ...DETAILS, quantity: 3 }]);
  });

  it("takes two purchases of one item off its stock in turn", async () => {
    const phone = await rolledOver();
    await phone.actions.addToCheck(["rice"]);
    await phone.actions.confirmChecks();
    await notBought(phone);
    expect(phone.shown()).toMatchObject({ stocks: [aStock()], checks: [{ quantity: 3 }] });
  });

  it("leaves out a shop that has been deleted", async () => {
    const phone = await rolledOver();
    await phone.actions.deleteShop("corner");
    await notBought(phone);
    expect(phone.check().shopId).toBeUndefined();
  });

  it.each([
    ["a replenishment", (phone) => phone.actions.replenish("rice", { quantity: 1 })],
    [
      "a count that agrees",
      (phone) => phone.actions.countStock("rice", phone.stock().baseQuantity),
    ],
  ])("leaves the stock alone after %s, and says so", async (_, change) => {
    const phone = await rolledOver();
    await change(phone);
    const stock = phone.stock();
    await notBought(phone);
    expect(phone.stock()).toEqual(stock);
    expect(phone.state.notice).toMatchObject({
      message: "1 item back on the check. Stock left alone for Rice: it has changed since",
      correctItemId: "rice",
    });
  });
});

describe("the likelier figure", () => {
  async function reopenedAfter(days) {
    const phone = await phoneWith({
      items: [anItem({ consumptionValue: 2 })],
      stocks: [aStock({ baseQuantity: 2, baseDate: TODAY })],
      checks: [aCheck({ quantity: 6 })],
    });
    return phone.foregroundOn(dayAfter(TODAY, days));
  }
  const offer = ({ household }) => likelierQuantity(household, [...household.receipt.values()][0]);

  it.each([
    [1, 7.5, undefined],
    [3, 6.5, undefined],
    [10, 6, 3],
    [21, 6, 0],
  ])("after %i days the stock is %d, and the offer %s", async (days, stock, offered) => {
    const phone = await reopenedAfter(days);
    expect([phone.stock().baseQuantity, offer(phone)]).toEqual([stock, offered]);
  });

  it("leaves out the days away", async () => {
    const phone = await reopenedAfter(21);
    await phone.actions.giveBackAbsence(["rice"], { from: TOMORROW, to: dayAfter(TODAY, 11) });
    expect(offer(phone)).toBe(3);
  });

  it("is taken in one tap, and the line can still be taken back", async () => {
    const phone = await reopenedAfter(21);
    await phone.actions.adoptLikelierQuantities(phone.receiptIds());
    expect([phone.stock().baseQuantity, offer(phone)]).toEqual([0, undefined]);
    await notBought(phone);
    expect(phone.stock()).toEqual(aStock({ baseQuantity: 2, baseDate: TODAY }));
  });
});
