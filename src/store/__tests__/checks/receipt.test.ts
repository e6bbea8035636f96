import { aCheck, aShop, aStock, TODAY } from "@/rules/__tests__/support";
import { latestReceipt } from "../../selectors";
import { dayAfter, openChecks, pantry } from "../support/households";
import { phoneWith } from "../support/phone";

const TOMORROW = dayAfter(TODAY, 1);
const DETAILS = {
  quantity: 2,
  unitPrice: 1.5,
  shopId: "corner",
  shopChosen: true,
  note: "Basmati",
};

async function rolledOver(details = DETAILS) {
  const phone = await phoneWith({ checks: [aCheck(details)], shops: [aShop()] });
  return (await phone.foregroundOn(TOMORROW)).restarted();
}
const notBought = (phone) => phone.actions.markNotBought(phone.receiptIds());
const onReceipt = (phone) => latestReceipt(phone.state)?.lines.map((line) => line.itemId);

describe("a receipt", () => {
  it("made by hand survives a restart, and goes the next day", async () => {
    const first = await phoneWith({ checks: [aCheck()] });
    await first.actions.confirmChecks();
    const phone = await first.restarted();
    expect(latestReceipt(phone.state)).toMatchObject({ bookedBy: "hand", bookedOn: TODAY });
    await phone.foregroundOn(TOMORROW);
    expect([onReceipt(phone), phone.history.length]).toEqual([undefined, 1]);
  });

  it("made by rollover stays until it is answered", async () => {
    const phone = await rolledOver();
    await phone.foregroundOn(dayAfter(TODAY, 9));
    expect(latestReceipt(phone.state)).toMatchObject({ bookedBy: "rollover", bookedOn: TOMORROW });
    await phone.actions.dismissReceipt();
    expect([onReceipt(await phone.restarted()), phone.history.length]).toEqual([undefined, 1]);
    await phone.actions.undo();
    expect(onReceipt(phone)).toEqual(["rice"]);
  });

  it("is replaced by the next booking, and never merged with it", async () => {
    const phone = await phoneWith({ ...pantry(["rice", "milk", "tea"]), checks: [aCheck()] });
    await phone.foregroundOn(TOMORROW);
    for (const itemId of ["milk", "tea"]) {
      await phone.actions.addToCheck([itemId]);
      await phone.actions.confirmChecks();
      expect(onReceipt(phone)).toEqual([itemId]);
    }
  });

  it.each([
    ["purchase", (phone) => phone.actions.deletePurchases([...phone.history])],
    ["item", (phone) => phone.actions.deleteItem("rice")],
  ])("drops a line whose %s is deleted", async (_, remove) => {
    const phone = await rolledOver();
    expect(onReceipt(phone)).toEqual(["rice"]);
    await remove(phone);
    expect(onReceipt(phone)).toBeUndefined();
  });
});

describe('"Not bought yet"', () => {
  it("returns that night's lines and not one confirmed by hand, and a second tap does nothing", async () => {
    const phone = await phoneWith({ ...pantry(["rice", "milk", "tea"]), checks: [aCheck()] });
    await phone.actions.confirmChecks();
    await phone.actions.addToCheck(["milk"]);
    await phone.actions.addToCheck(["tea"]);
    await phone.foregroundOn(TOMORROW);
    const ids = phone.receiptIds();
    await phone.actions.markNotBought(ids);
    const once = await phone.data();
    expect(once).toMatchObject({
      purchases: [{ itemId: "rice" }],
      checks: [{ itemId: "milk" }, { itemId: "tea" }],
      receipt: [],
    });
    await phone.actions.markNotBought([...ids, phone.history[0].id]);
    expect(await phone.data()).toEqual(once);
  });

  it("puts a line back whole, unticked and dated today, where it waits", async () => {
    const phone = await rolledOver();
    await notBought(phone);
    await phone.foregroundOn(dayAfter(TODAY, 5));
    const data = await phone.data();
    expect(data.stocks).toEqual([aStock()]);
    expect(data.checks).toMatchObject([{ ...DETAILS, planned: true, createdDate: TOMORROW }]);
    expect(data.ledgers).toMatchObject({ purchases: [], confirmedChecks: [] });
  });

  it("takes one line, leaves the rest on the receipt, and can be undone", async () => {
    const ids = ["rice", "milk"];
    const phone = await phoneWith({ ...pantry(ids), checks: openChecks(ids) });
    const before = await (await phone.foregroundOn(TOMORROW)).data();
    await phone.actions.markNotBought([latestReceipt(phone.state).lines[0].purchaseId]);
    expect([onReceipt(phone), phone.check().planned]).toEqual([["milk"], true]);
    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
  });

  it.each([
    [1, 2],
    [5, 5],
  ])("with %i on the check again and 2 returned, leaves %i", async (quantity, larger) => {
    const phone = await rolledOver();
    await phone.actions.addToCheck(["rice"]);
    await phone.actions.editLine(phone.check(), { quantity });
    await notBought(phone);
    expect(phone.shown().checks).toMatchObject([{ quantity: larger, unitPrice: 1.5 }]);
  });

  it("leaves out a shop that has been deleted", async () => {
    const phone = await rolledOver();
    await phone.actions.deleteShop("corner");
    await notBought(phone);
    expect([phone.check().shopId, phone.check().shopChosen]).toEqual([undefined, undefined]);
  });

  it("keeps a one-off that goes back on the check", async () => {
    const phone = await phoneWith();
    await phone.actions.addPastShop(TODAY, [{ name: "Candles", quantity: 1 }]);
    const [earlier] = phone.history;
    await phone.actions.addToCheck([earlier.itemId]);
    await phone.actions.deletePurchases([earlier]);
    await phone.foregroundOn(TOMORROW);
    await notBought(phone);
    expect(phone.household.items.get(phone.check(earlier.itemId).itemId).name).toBe("Candles");
  });

  it("corrects the stock even after a replenishment", async () => {
    const phone = await rolledOver();
    await phone.replenish("rice", { quantity: 1 });
    await notBought(phone);
    expect(phone.estimate()).toBeCloseTo(1.1);
    expect(phone.state.notice.message).toBe("1 item back on the check");
  });

  it("leaves a later count as it is, and says so", async () => {
    const phone = await rolledOver();
    await phone.actions.countStock("rice", 7);
    await notBought(phone);
    expect(phone.estimate()).toBe(7);
    expect(phone.state.notice.message).toMatch("Stock counted since stays as it is");
  });
});
