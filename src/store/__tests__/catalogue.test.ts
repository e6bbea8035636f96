import { aCheck, anItem, aPurchase, aShop, TODAY } from "@/rules/__tests__/support";
import { detailsOf, openChecks, pantry, pastOf } from "./support/households";
import { phoneWith } from "./support/phone";

const IDS = ["rice", "milk"];
const names = (phone) => phone.shown().items.map((item) => item.name);

describe("item names", () => {
  it.each([
    ["Rice", " rice"],
    ["Caf\u00e9", "CAFE\u0301"],
    ["Tea", "Ｔｅａ"],
  ])("take %j and %j as one", async (name, other) => {
    const phone = await phoneWith({ items: [anItem({ name })] });
    await phone.actions.addItem(detailsOf(other), 1);
    await phone.actions.addNewItemToCheck(other);
    expect(names(phone)).toEqual([name]);
    expect(phone.check().quantity).toBe(1);
  });

  it("cannot be changed to another item's", async () => {
    const phone = await phoneWith(pantry(IDS));
    expect(await phone.actions.editItem("milk", detailsOf("RICE"))).toBe(false);
    expect(phone.state.notice).toEqual({ message: "Another item is called RICE.", isError: true });
    expect(await phone.actions.editItem("rice", detailsOf("RICE"))).toBe(true);
    expect(names(phone)).toEqual(["Milk", "RICE"]);
  });
});

it("deletes an item's stock, check and history with it, and nothing else", async () => {
  const phone = await phoneWith({ ...pantry(IDS), ...pastOf(4, IDS), checks: openChecks(IDS) });
  await phone.actions.deleteItem("rice");
  const data = await (await phone.restarted()).data();
  expect(JSON.stringify(data)).not.toContain('"rice"');
  const lists = [data.stocks, data.checks, data.purchases, data.ledgers.events];
  expect(lists.map((list) => list.length)).toEqual([1, 1, 2, 3]);
});

it("blanks a deleted shop on open checks, and keeps its name in history", async () => {
  const phone = await phoneWith({ shops: [aShop()], checks: [aCheck({ shopId: "corner" })] });
  await phone.replenish("rice", { quantity: 1, shopId: "corner" });
  await phone.actions.deleteShop("corner");
  expect(phone.shown().checks).toEqual([aCheck()]);
  expect(phone.history[0].shopName).toBe("Corner Market");
});

it("orders history by date, then by recording, under the name it was bought with", async () => {
  const purchases = [aPurchase({ sequence: 1 }), aPurchase({ sequence: 2, date: "2027-01-01" })];
  const phone = await phoneWith({ purchases });
  await phone.actions.editItem("rice", detailsOf("Basmati"));
  await phone.replenish("rice", { quantity: 1 });
  for (const { state } of [phone, await phone.restarted()]) {
    expect(state.history.index.ofItem("rice").map((p) => [p.date, p.itemName])).toEqual([
      [TODAY, "Basmati"],
      [TODAY, "Rice"],
      ["2027-01-01", "Rice"],
    ]);
  }
});
