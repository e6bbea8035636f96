import { TODAY } from "@/rules/__tests__/support";
import { shiftDay } from "@/rules/text/days";
import { allLowLines, listedItems } from "../../selectors";
import { phoneWith } from "../support/phone";

const candlesIn = ({ household }) =>
  [...household.items.values()].filter(({ name }) => name === "Candles");

async function withCandles(options) {
  const phone = await phoneWith();
  const before = await phone.data();
  await phone.actions.addNewItemToCheck("Candles", options);
  return { phone, before, id: candlesIn(phone)[0].id };
}

it("takes a one-off to History, but never to the low list or Items", async () => {
  const { phone } = await withCandles();
  await phone.foregroundOn(shiftDay(TODAY, 1));
  await phone.foregroundOn(shiftDay(TODAY, 400));
  expect(phone.history).toMatchObject([{ itemName: "Candles", date: TODAY }]);
  expect(allLowLines(phone.state).map(({ item }) => item.name)).toEqual(["Rice"]);
  expect(listedItems(phone.state).map(({ name }) => name)).toEqual(["Rice"]);
});

it.each([
  ["is flicked away", ({ actions }, id) => actions.stepCheck(id, -1)],
  ["is removed", ({ actions, check }, id) => actions.removeLine(check(id))],
  ["is undone", ({ actions }) => actions.undo()],
  [
    "is bought and taken back",
    async (phone) => {
      await phone.actions.confirmChecks();
      await phone.actions.takeBackPurchases([...phone.history]);
    },
  ],
])("leaves nothing behind when it %s", async (_, act) => {
  const { phone, before, id } = await withCandles();
  await act(phone, id);
  expect(await (await phone.restarted()).data()).toEqual(before);
});

it("comes back whole when its removal is undone", async () => {
  const { phone, id } = await withCandles();
  const listed = await phone.data();
  await phone.actions.stepCheck(id, -1);
  await phone.actions.undo();
  expect(await phone.data()).toEqual(listed);
});

it('stays on the list after "Not bought yet"', async () => {
  const { phone, id } = await withCandles();
  await phone.actions.confirmChecks();
  await phone.actions.markNotBought(phone.receiptIds());
  expect([candlesIn(phone).length, phone.check(id).planned]).toEqual([1, true]);
});

it("is used again by name, and outlives a later line while it has a purchase", async () => {
  const { phone, id } = await withCandles();
  await phone.actions.confirmChecks();
  await phone.actions.listOnCheck([{ name: " CANDLES", quantity: 2 }]);
  expect(phone.check(id).quantity).toBe(2);
  await phone.actions.removeLine(phone.check(id));
  expect(candlesIn(phone)).toMatchObject([{ id, active: false, oneOff: true }]);
});

it("makes one item of a new name that is listed twice", async () => {
  const phone = await phoneWith();
  await phone.actions.listOnCheck(["Candles", "candles"].map((name) => ({ name, quantity: 1 })));
  expect([phone.household.items.size, phone.household.checks.size]).toEqual([2, 1]);
});

it("is an ordinary item when the shopper chooses to track it", async () => {
  const { phone, id } = await withCandles({ track: true });
  await phone.actions.removeLine(phone.check(id));
  expect(allLowLines(phone.state).map(({ item }) => item.name)).toContain("Candles");
});

it("guesses the rate of a newly tracked name for the people at home", async () => {
  const phone = await phoneWith({ settings: { people: 4 } });
  await phone.actions.addNewItemToCheck("Milk", { track: true });
  const milk = [...phone.household.items.values()].find(({ name }) => name === "Milk");
  expect(milk.consumptionValue).toBe(7 / 4);
});
