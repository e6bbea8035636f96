import { aCheck, aSnapshot, TODAY } from "@/rules/__tests__/support";
import { phoneWith } from "../support/phone";

const [YESTERDAY, TOMORROW, NEXT_YEAR] = ["2027-01-05", "2027-01-07", "2028-01-06"];
const fromYesterday = {
  checks: [aCheck({ createdDate: YESTERDAY })],
  settings: { lastRolloverDate: YESTERDAY },
};

it("confirms yesterday's check on opening, once, with yesterday's date in history", async () => {
  const phone = await phoneWith(fromYesterday);
  await phone.foregroundOn(TODAY);
  await phone.foregroundOn(TODAY);
  expect((await phone.restarted()).shown()).toMatchObject({
    purchases: [{ date: YESTERDAY }],
    checks: [],
    stocks: [{ baseDate: TODAY, lastPurchaseDate: YESTERDAY }],
    settings: { lastRolloverDate: TODAY },
  });
});

it("leaves a check that was made today", async () => {
  const phone = await phoneWith({ ...fromYesterday, checks: [aCheck()] });
  expect(phone.shown()).toMatchObject({ purchases: [], checks: [aCheck()] });
});

it("runs after a restore", async () => {
  const phone = await phoneWith();
  await phone.actions.restore(aSnapshot(fromYesterday));
  expect((await phone.idle()).history).toMatchObject([{ date: YESTERDAY }]);
});

it("runs before an action that comes just after midnight", async () => {
  const phone = await phoneWith({ checks: [aCheck()] });
  phone.setDay(TOMORROW);
  await phone.actions.addToCheck(["rice"]);
  expect(phone.shown()).toMatchObject({
    purchases: [{ date: TODAY }],
    checks: [{ createdDate: TOMORROW }],
  });
});

it("tries again on the next foreground after it could not be saved", async () => {
  const phone = await phoneWith({ checks: [aCheck()] });
  phone.device.faultAt(0, "fail");
  expect((await phone.foregroundOn(TOMORROW)).history).toEqual([]);
  expect((await phone.foregroundOn(TOMORROW)).history).toMatchObject([{ date: TODAY }]);
});

it("keeps the undo of a deletion over midnight, and drops that of a change to stock", async () => {
  const phone = await phoneWith(fromYesterday);
  await phone.actions.deletePurchases(phone.history);
  await (await phone.foregroundOn(TOMORROW)).actions.undo();
  expect(phone.history).toMatchObject([{ date: YESTERDAY }]);
  await phone.actions.takeBackPurchases(phone.history);
  expect((await phone.foregroundOn(NEXT_YEAR)).state.undo).toBeUndefined();
});
