import { aCheck, aSnapshot, aStock, TODAY } from "@/rules/__tests__/support";
import { hasFutureDates } from "@/rules/stock/clock";
import { phoneWith } from "./support/phone";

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

describe("a clock that goes back", () => {
  it("writes nothing, and is pointed out only beyond one day", async () => {
    const phone = await phoneWith({ checks: [aCheck()] });
    await phone.foregroundOn("2026-06-01");
    expect(phone.device.writes).toEqual([]);
    expect(hasFutureDates(phone.household.settings, YESTERDAY)).toBe(false);
    expect(hasFutureDates(phone.household.settings, "2027-01-04")).toBe(true);
  });

  it.each([
    [TODAY, 0],
    [NEXT_YEAR, 1],
  ])("previews an import over a stock dated %s as it will apply it", async (baseDate, counts) => {
    const phone = await phoneWith({
      stocks: [aStock({ baseDate })],
      settings: { lastRolloverDate: NEXT_YEAR },
    });
    const file = Buffer.from("name,mode,value,quantity\nRice,,,1");
    const plan = await phone.actions.planImport("items", file);
    expect(plan).toMatchObject({ updated: counts, overwrittenCounts: counts });
    await phone.actions.applyImport(plan, false);
    expect(phone.stock().baseDate).toBe(TODAY);
    expect(phone.stock().counts ?? []).toHaveLength(counts);
  });

  it.each([
    ["has seen", (phone) => phone.foregroundOn(TODAY)],
    ["has yet to see", (phone) => phone.setDay(TODAY)],
  ])("brings every date back when the app %s the correction", async (_, correctClock) => {
    const phone = await phoneWith({}, { day: NEXT_YEAR });
    await phone.actions.countStock("rice", 1);
    await phone.actions.addToCheck(["rice"]);
    await phone.actions.confirmChecks();
    await phone.actions.addToCheck(["rice"]);
    await correctClock(phone);
    await phone.actions.bringDatesBack();
    expect(JSON.stringify(await phone.data())).not.toContain(NEXT_YEAR);

    await phone.foregroundOn(TOMORROW);
    expect(phone.history).toMatchObject([{ date: TODAY }, { date: TODAY }]);
  });
});
