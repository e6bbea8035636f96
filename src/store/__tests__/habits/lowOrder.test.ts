import fc from "fast-check";
import { aHousehold, TODAY } from "@/rules/__tests__/support";
import { describeReason } from "@/rules/stock/order/reason";
import { householdRhythm, linesByName, lowLinesToCheck, usualLines } from "../../selectors";
import { ago, documentsOf, every, phoneKeeping } from "../support/habits";
import { aPhone } from "../support/phone";

const namesOf = (lines) => lines.map(({ item }) => item.name);
const order = ({ state }) => namesOf(lowLinesToCheck(state));
const groups = ({ state }) =>
  Object.fromEntries(lowLinesToCheck(state).map(({ item, group }) => [item.name, group]));

const MILK = { lasts: 2, bought: every(3, 20, 3) };
const DROPPED = { bought: every(7, 10, 60) };

describe("the low list", () => {
  test.each([
    ["Anchovies", "Yoghurt"],
    ["Yoghurt", "Anchovies"],
  ])("%s, bought weekly, comes before %s, bought twice a year", async (weekly, rare) => {
    const phone = await phoneKeeping({
      [rare]: { lasts: 180, bought: every(182, 4, 185) },
      [weekly]: { bought: every(7, 10, 8) },
    });
    expect(order(phone)).toEqual([weekly, rare]);
  });

  test("runs from needed now, through later and bought today, to not bought lately", async () => {
    const phone = await phoneKeeping({
      Anchovies: DROPPED,
      Bread: { lasts: 2, bought: every(3, 30, 0) },
      Cheese: { lasts: 9, bought: every(9, 10, 3) },
      Dates: { lasts: 11, bought: [6] },
      Eggs: { lasts: 6, bought: every(12, 4, 6) },
      Milk: { ...MILK, lasts: 5 },
    });
    expect(Object.entries(groups(phone))).toEqual([
      ["Milk", "neededNow"],
      ["Eggs", "neededNow"],
      ["Dates", "later"],
      ["Cheese", "later"],
      ["Bread", "boughtToday"],
      ["Anchovies", "notBoughtLately"],
    ]);
  });

  test("what was counted as out is needed now, and first, however long ago it was bought", async () => {
    const phone = await phoneKeeping({ Milk: MILK, Yeast: { bought: [365] } });
    expect(groups(phone).Yeast).toBe("notBoughtLately");
    await phone.actions.countStock("Yeast", 0);
    await phone.foregroundOn(ago(-1));
    expect(Object.entries(groups(phone))[0]).toEqual(["Yeast", "neededNow"]);
    for (const days of [7, 14, 21, 28]) {
      await (await phone.foregroundOn(ago(-days))).replenish("Milk", { quantity: 1 });
    }
    expect(groups(phone).Yeast).toBe("neededNow");
  });

  test("is in order before any history has loaded, and a flick moves no other row", async () => {
    const stored = await phoneKeeping({ Anchovies: DROPPED, Eggs: { bought: [9] }, Milk: MILK });
    const phone = aPhone({ device: stored.device.copy() });
    await phone.engine.open();
    expect(phone.state.ledgers.events.complete).toBe(false);
    const first = lowLinesToCheck(phone.state);
    expect(namesOf(first)).toEqual(["Milk", "Eggs", "Anchovies"]);
    await phone.idle();
    expect(lowLinesToCheck(phone.state)).toBe(first);
    await phone.actions.addToCheck(["Eggs"]);
    expect(order(phone)).toEqual(["Milk", "Anchovies"]);
  });

  const entries = (bought) =>
    fc.dictionary(
      fc.stringMatching(/^[A-Z]{3}$/),
      fc.record({
        lasts: fc.integer({ min: 1, max: 30 }),
        have: fc.nat(2),
        since: fc.nat(14),
        bought,
      })
    );
  const stateOf = (items) => ({ household: aHousehold(documentsOf(items)), today: TODAY });

  test("holds exactly the items with no more than the term left", () => {
    fc.assert(
      fc.property(entries(fc.array(fc.nat(400))), (items) => {
        const low = Object.entries(items).filter(([, it]) => it.have * it.lasts - it.since <= 7);
        expect(order({ state: stateOf(items) }).sort()).toEqual(low.map(([name]) => name).sort());
      })
    );
  });

  test("is soonest out first with no history", () => {
    fc.assert(
      fc.property(entries(fc.constant([])), (items) => {
        const state = stateOf(items);
        const low = linesByName(state).filter((line) => line.daysLeft <= 7);
        expect(order({ state })).toEqual(namesOf(low.sort((a, b) => a.daysLeft - b.daysLeft)));
      })
    );
  });
});

describe("not bought lately", () => {
  const groupOf = async (Tea, documents) =>
    groups(await phoneKeeping({ Milk: MILK, Tea }, documents)).Tea;

  test("takes over 14 days out, and longer than the item's usual gap", async () => {
    expect(await groupOf({ bought: every(7, 5, 7 + 14) })).toBe("neededNow");
    expect(await groupOf({ bought: every(7, 5, 7 + 15) })).toBe("notBoughtLately");
    expect(await groupOf({ bought: every(40, 5, 7 + 40) })).toBe("neededNow");
    expect(await groupOf({ bought: every(40, 5, 7 + 41) })).toBe("notBoughtLately");
  });

  test("leaves out days away, and ends with a purchase that only history holds", async () => {
    const trips = [{ id: "trip", from: ago(50), to: ago(10) }];
    expect(await groupOf(DROPPED, { trips })).toBe("neededNow");
    expect(await groupOf({ bought: [67, 60, 5], since: 60 })).toBe("neededNow");
  });

  test.each([
    ["a count", ({ actions }) => actions.countStock("Tea", 0.2), "neededNow"],
    ["a purchase", (phone) => phone.replenish("Tea", { quantity: 1 }), "boughtToday"],
    ["a line on the check", ({ actions }) => actions.addToCheck(["Tea"]), undefined],
  ])("ends with %s", async (_, act, group) => {
    const phone = await phoneKeeping({ Milk: MILK, Tea: DROPPED });
    await act(phone);
    expect(groups(phone).Tea).toBe(group);
  });

  test("a lapse demotes nothing, not even once the first thing is recorded again", async () => {
    const phone = await phoneKeeping({
      Eggs: { bought: every(7, 5, 12) },
      Milk: MILK,
      Tea: DROPPED,
    });
    const before = { Milk: "neededNow", Eggs: "neededNow", Tea: "notBoughtLately" };
    expect(groups(phone)).toEqual(before);
    await phone.foregroundOn(ago(-60));
    expect(groups(phone)).toEqual(before);
    await phone.replenish("Milk", { quantity: 1 });
    expect(groups(phone)).toEqual({ ...before, Milk: "boughtToday" });
  });
});

describe("a lapse", () => {
  test.each([
    [3, 14],
    [7, 21],
    [30, 90],
  ])("for a shop every %d days is a silence of over %d", async (gap, days) => {
    const after = async (silence) =>
      householdRhythm((await phoneKeeping({ Milk: { bought: every(gap, 6, silence) } })).state);
    expect(await after(days)).toMatchObject({ shopGap: gap, lapsed: false });
    expect(await after(days + 1)).toMatchObject({ lapsed: true, lastRecorded: ago(days + 1) });
  });

  test("is not ended by a check that is booked late, and an empty app has none", async () => {
    const phone = await phoneKeeping({ Milk: MILK });
    await phone.actions.addToCheck(["Milk"]);
    await phone.foregroundOn(ago(-30));
    expect(householdRhythm(phone.state)).toMatchObject({ lapsed: true, lastRecorded: TODAY });
    expect(householdRhythm((await phoneKeeping({})).state).lapsed).toBe(false);
  });
});

test.each([
  [every(1, 5, 1), "bought daily"],
  [every(3, 5, 1), "bought every 3 days"],
  [every(7, 5, 8), "bought weekly"],
  [every(14, 5, 8), "bought every 2 weeks"],
  [every(30, 5, 8), "bought monthly"],
  [every(7, 5, 0), "bought today"],
  [every(7, 5, 22), "bought 15 Dec"],
  [[21, 14], "bought 23 Dec"],
  [[], undefined],
])("purchases %j days ago read as %j", async (bought, words) => {
  const phone = await phoneKeeping({ Tea: { bought } });
  expect(describeReason(phone.stock("Tea"), TODAY)).toBe(words);
  await phone.actions.countStock("Tea", 1);
  expect(describeReason(phone.stock("Tea"), ago(-2))).toBe("counted on Wednesday");
});

test("the usual items are the likeliest that are neither low nor on the check", async () => {
  const stocked = (bought, fields = {}) => ({ have: 9, bought, ...fields });
  const phone = await phoneKeeping({
    Apples: stocked(every(30, 3, 5)),
    Bread: stocked(every(2, 20, 0)),
    Candles: stocked([3], { active: false, oneOff: true }),
    Eggs: stocked(every(7, 9, 2)),
    Flour: stocked([]),
    Limes: stocked([40, 20], { active: false, oneOff: true }),
    Milk: MILK,
    Tea: stocked(every(7, 9, 1)),
  });
  await phone.actions.addToCheck(["Eggs"]);
  expect(namesOf(usualLines(phone.state))).toEqual(["Tea", "Apples", "Limes", "Bread"]);
});
