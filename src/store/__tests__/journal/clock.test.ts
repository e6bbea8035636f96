import { aCheck, aStock, TODAY } from "@/rules/__tests__/support";
import { clockTrouble } from "@/rules/model/calendar";
import { bringDatesBack } from "@/rules/stock/clock";
import { dayAfter, pastOf } from "../support/households";
import { phoneWith } from "../support/phone";

const [PAST, FUTURE] = ["2020-05-05", "2032-03-03"];
const [YESTERDAY, TOMORROW] = [dayAfter(TODAY, -1), dayAfter(TODAY, 1)];

const fourAndTwoChecked = () =>
  phoneWith({
    ...pastOf(90),
    stocks: [aStock({ baseQuantity: 4, baseDate: TODAY })],
    checks: [aCheck({ quantity: 2 })],
  });
const troubleOf = ({ state }) => clockTrouble(state.household.settings, state.clockDay);
const toRedate = (phone) => phone.engine.preview(bringDatesBack).result;

describe("a clock that jumped ahead and came back", () => {
  it("re-dates only what was recorded since, and replays the stock", async () => {
    const phone = await fourAndTwoChecked();
    const earlier = [...phone.history];
    for (const day of [FUTURE, dayAfter(FUTURE, 4), TODAY]) await phone.foregroundOn(day);
    expect(troubleOf(phone)).toBe("cameBack");
    await phone.actions.bringDatesBack();
    expect([phone.estimate(), troubleOf(phone)]).toEqual([6, undefined]);
    expect(phone.history).toEqual([expect.objectContaining({ date: TODAY }), ...earlier]);
  });

  it("leaves no date ahead, and rolls over again", async () => {
    const phone = await (await fourAndTwoChecked()).foregroundOn(FUTURE);
    await phone.actions.countStock("rice", 1);
    await phone.replenish("rice", { quantity: 2 });
    await phone.actions.addToCheck(["rice"]);
    await phone.foregroundOn(TODAY);
    expect(toRedate(phone)).toMatchObject({ purchases: 1, counts: 1, lines: 1, days: 1 });
    await phone.actions.bringDatesBack();
    expect(JSON.stringify(await phone.data())).not.toContain("2032-");
    expect(phone.estimate()).toBe(3);
    expect((await phone.foregroundOn(TOMORROW)).estimate()).toBeCloseTo(3.9, 9);
  });

  it("leaves no date ahead when a line from then is confirmed before the fix", async () => {
    const phone = await (await phoneWith()).foregroundOn(FUTURE);
    await phone.actions.addToCheck(["rice"]);
    await phone.actions.stopTracking(["rice"]);
    await (await phone.foregroundOn(TODAY)).actions.confirmChecks();
    await phone.actions.bringDatesBack();
    expect(JSON.stringify({ ...(await phone.data()), items: [] })).not.toContain("2032-");
  });

  it("gives back days away that pass before the fix", async () => {
    const phone = await (await fourAndTwoChecked()).foregroundOn(FUTURE);
    await (await phone.foregroundOn(TODAY)).actions.countStock("rice", 5);
    await phone.actions.addTrip({ from: TOMORROW, to: dayAfter(TODAY, 9) });
    expect((await phone.foregroundOn(dayAfter(TODAY, 10))).estimate()).toBeCloseTo(4.9, 9);
  });

  it("lets a count made before the fix stand", async () => {
    const phone = await (await fourAndTwoChecked()).foregroundOn(FUTURE);
    await phone.foregroundOn(TODAY);
    await phone.actions.countStock("rice", 5);
    expect(phone.stock()).toMatchObject({ baseQuantity: 5, baseDate: TODAY });
    await phone.foregroundOn(TOMORROW);
    await phone.actions.bringDatesBack();
    expect(phone.estimate()).toBeCloseTo(4.9, 9);
  });
});

describe("a clock that is behind for no known reason", () => {
  it("alters nothing, and what is entered gets the latest day seen", async () => {
    const phone = await (await fourAndTwoChecked()).foregroundOn(PAST);
    expect([troubleOf(phone), phone.device.writes]).toEqual(["looksWrong", []]);
    await phone.actions.confirmChecks();
    await phone.foregroundOn(TODAY);
    expect([phone.estimate(), phone.history[0].date]).toEqual([6, TODAY]);
  });

  it.each([
    ["before a known jump", [FUTURE, PAST]],
    [
      "inside a gap that time has since borne out",
      [3, 4, 5, 6, 7, 2].map((n) => dayAfter(TODAY, n)),
    ],
  ])("looks wrong %s", async (_, days) => {
    const phone = await fourAndTwoChecked();
    for (const day of days) await phone.foregroundOn(day);
    expect(troubleOf(phone)).toBe("looksWrong");
  });

  it("says how much believing it would re-date, and that can be undone", async () => {
    const phone = await (await fourAndTwoChecked()).foregroundOn(PAST);
    const before = await phone.data();
    expect(toRedate(phone)).toMatchObject({ purchases: 90, lines: 1, days: 4 });
    await phone.actions.bringDatesBack();
    expect([phone.state.today, phone.history[0].date, phone.estimate()]).toEqual([PAST, PAST, 4]);
    await phone.actions.undo();
    expect([phone.state.today, await phone.data()]).toEqual([TODAY, before]);
  });
});

describe("a flight west", () => {
  it("takes one day back, and follows the specification's steps on it", async () => {
    const phone = await (await fourAndTwoChecked()).foregroundOn(YESTERDAY);
    expect([troubleOf(phone), phone.estimate()]).toEqual([undefined, 4]);
    await phone.replenish("rice", { quantity: 1 });
    expect(phone.stock()).toMatchObject({ baseQuantity: 5, baseDate: YESTERDAY });
  });

  it("does not add a past shop to the count that overrode it", async () => {
    const phone = await phoneWith();
    await phone.actions.countStock("rice", 5);
    await phone.actions.addPastShop(YESTERDAY, [{ itemId: "rice", quantity: 3 }]);
    await (await phone.foregroundOn(YESTERDAY)).replenish("rice", { quantity: 1 });
    expect(phone.estimate()).toBe(6);
  });

  it("charges nothing for a day away that comes round again, also after an undo", async () => {
    const phone = await (await phoneWith()).foregroundOn(YESTERDAY);
    await phone.actions.addTrip({ from: TODAY, to: TODAY });
    await phone.actions.countStock("rice", 0);
    await (await phone.foregroundOn(TODAY)).actions.undo();
    expect(phone.estimate()).toBeCloseTo(0.3, 9);
  });
});
