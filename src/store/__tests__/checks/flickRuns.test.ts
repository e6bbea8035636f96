import { openChecks, pantry } from "../support/households";
import { phoneWith } from "../support/phone";

const ITEMS = ["rice", "milk", "tea"];

const withChecks = (itemIds, fields = {}) =>
  phoneWith({ ...pantry(ITEMS), checks: openChecks(itemIds, fields) });
const quantities = (phone) => ITEMS.map((itemId) => phone.check(itemId)?.quantity ?? 0);

it("undoes a run of added rows as a whole, and nothing from before the run", async () => {
  const phone = await withChecks([]);
  await phone.actions.addToCheck(["rice"]);
  await phone.actions.addToCheck(["milk"]);
  await phone.actions.addToCheck(["tea"], true);
  expect(phone.state.notice.message).toBe("2 items added");
  await phone.actions.undo();
  expect(quantities(phone)).toEqual([1, 0, 0]);
});

it("undoes a run of steps on one row", async () => {
  const phone = await withChecks(ITEMS);
  for (const itemId of ["milk", "rice", "rice", "rice"])
    await phone.actions.stepCheck(itemId, 1, true);
  await phone.actions.undo();
  expect(quantities(phone)).toEqual([1, 2, 1]);
});

it("undoes a run of removals, each to the quantity that it had just before", async () => {
  const phone = await withChecks(ITEMS);
  await phone.actions.stepCheck("rice", 1);
  for (const itemId of ["rice", "rice", "milk"]) await phone.actions.stepCheck(itemId, -1, true);
  expect(phone.state.notice.message).toBe("2 items removed");
  await phone.actions.undo();
  expect(quantities(phone)).toEqual([1, 1, 1]);
});

it("never takes a confirm back along with a flick", async () => {
  const phone = await withChecks(["rice"]);
  await phone.actions.confirmChecks();
  await phone.actions.addToCheck(["rice"], true);
  await phone.actions.undo();
  expect([quantities(phone), phone.history.length]).toEqual([[0, 0, 0], 1]);
});
