import { finish } from "@/rules/work";
import { slowerRateOf, someOf } from "@/rules/stock/order/tidy";
import { figuresOf, findTips, knownTips, pastIn } from "../../figures";
import { notBoughtLatelyIds } from "../../selectors";
import { ago, every, phoneKeeping } from "../support/habits";

const MILK = { lasts: 3, bought: every(3, 20, 1) };
const itemOf = (phone, id) => phone.household.items.get(id);
const tipOf = (phone, id) => figuresOf(phone.state, id).suggestion;

const tipsOn = (phone) => finish(findTips(() => phone.state));
const listed = (phone) =>
  tipsOn(phone).map(({ item, suggestion }) => [item.name, suggestion.consumptionValue]);

test("deleting history neither makes a tip nor changes one", async () => {
  const phone = await phoneKeeping({ Rolls: { lasts: 2 }, Tea: { lasts: 14 } });
  for (let week = 0; week <= 4; week++) {
    await phone.foregroundOn(ago(-7 * week));
    for (const id of ["Rolls", "Tea"]) {
      await phone.actions.countStock(id, 20 - week / 2);
      if (week < 4) await phone.replenish(id, { quantity: 3 });
    }
  }
  expect(listed(phone)).toEqual([["Tea", 2]]);
  await phone.actions.deletePurchases([...phone.history]);
  expect(phone.history).toEqual([]);
  expect(listed(await phone.restarted())).toEqual([["Tea", 2]]);
});

test("tips change no rate until they are used, and Use all is undone as one", async () => {
  const phone = await phoneKeeping({
    Beans: { lasts: 5, bought: every(14, 5, 8) },
    Milk: MILK,
    Tea: { lasts: 30, bought: every(7, 9, 2) },
  });
  const before = await phone.data();
  expect(listed(phone)).toEqual([
    ["Tea", 7],
    ["Beans", 14],
  ]);
  await phone.actions.applyTips(tipsOn(phone));
  expect(phone.state.notice.message).toBe("2 rates changed");
  expect(["Tea", "Beans"].map((id) => itemOf(phone, id).consumptionValue)).toEqual([7, 14]);
  expect(listed(phone)).toEqual([]);
  await phone.actions.undo();
  expect(await phone.data()).toEqual(before);
});

test("a used tip stays gone, though a hidden screen reads the item as it was", async () => {
  const phone = await phoneKeeping({ Milk: MILK, Tea: { bought: every(7, 20, 56) } });
  const hidden = phone.state;
  expect(listed(phone)).toEqual([["Tea", 13]]);
  await phone.actions.applyTips(tipsOn(phone));
  expect(phone.stock("Tea")).toBe(hidden.household.stocks.get("Tea"));

  const search = findTips(() => phone.state);
  phone.household.items.forEach(() => search.next());
  expect(figuresOf(hidden, "Tea").suggestion).toBeDefined();
  expect(knownTips(phone.state)).toEqual([]);
  expect(finish(search)).toEqual([]);
});

test("a household that records nothing for two months is never told that it uses less", async () => {
  const phone = await phoneKeeping({ Milk: MILK, Tea: { bought: every(7, 9, 2) } });
  await phone.foregroundOn(ago(-60));
  expect(listed(phone)).toEqual([]);
  for (let day = 60; day < 150; day++) {
    await phone.foregroundOn(ago(-day));
    if (day % 3 === 0) await phone.replenish("Milk", { quantity: 1 });
    if (day % 7 === 4) await phone.replenish("Tea", { quantity: 1 });
    expect(listed(phone)).toEqual([]);
  }
});

describe("an offer to track", () => {
  const LIMES = { active: false, oneOff: true, have: 0, since: 0, bought: every(10, 3, 4) };

  test("makes a one-off an item, with its rate and what is left of its last purchase", async () => {
    const phone = await phoneKeeping({ Limes: LIMES, Milk: MILK });
    await phone.actions.applySuggestion("Limes", tipOf(phone, "Limes"));
    expect(itemOf(phone, "Limes")).toMatchObject({ active: true, consumptionValue: 10 });
    expect(itemOf(phone, "Limes").oneOff).toBeFalsy();
    expect(phone.estimate("Limes")).toBeCloseTo(0.6);
    expect(listed(phone)).toEqual([]);
  });

  test("stays away once dismissed, and is not made for what was just switched off", async () => {
    const phone = await phoneKeeping({ Limes: LIMES, Milk: MILK });
    await phone.actions.dismissSuggestion("Limes", tipOf(phone, "Limes"));
    await phone.actions.stopTracking(["Milk"]);
    expect(listed(await phone.restarted())).toEqual([]);
  });
});

describe("tidying up", () => {
  const untidy = () =>
    phoneKeeping({
      Milk: MILK,
      Salt: { have: 0, since: 90 },
      Tea: { have: 4, bought: every(7, 5, 70) },
    });
  const slowerOf = (phone, id) =>
    slowerRateOf(itemOf(phone, id), pastIn(phone.state, itemOf(phone, id)));

  test.each([
    [
      "Still have some",
      (phone) => phone.actions.countStock("Tea", someOf(phone.stock("Tea"))),
      [true, 7, 2],
    ],
    [
      "We buy it less often",
      (phone) => phone.actions.buyLessOften("Tea", slowerOf(phone, "Tea")),
      [true, 28, 1.5],
    ],
    ["Stop tracking", (phone) => phone.actions.stopTracking(["Tea"]), [false, 7, 0]],
  ])("%j settles the item, and can be undone", async (_, answer, outcome) => {
    const phone = await untidy();
    const before = await phone.data();
    await answer(phone);
    const { active, consumptionValue } = itemOf(phone, "Tea");
    expect([active, consumptionValue, phone.estimate("Tea")]).toEqual(outcome);
    expect([...notBoughtLatelyIds(phone.state)]).toEqual(["Salt"]);
    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
  });

  test("every answer can be undone, the latest first", async () => {
    const phone = await untidy();
    const before = await phone.data();
    const close = phone.engine.keepUndoSteps();
    await phone.actions.stopTracking(["Salt"]);
    await phone.actions.countStock("Tea", 2);
    await phone.actions.undo();
    expect([...notBoughtLatelyIds(phone.state)]).toEqual(["Tea"]);
    await phone.actions.addToCheck(["Tea"]);
    close();
    await phone.actions.undo();
    await phone.actions.undo();
    expect([await phone.data(), phone.state.undo]).toEqual([before, undefined]);
  });

  test.each([
    ["a change made elsewhere", (phone, close) => close()],
    ["midnight", (phone) => phone.foregroundOn(ago(-1))],
  ])("undo does not reach back past %s", async (_, intervene) => {
    const phone = await untidy();
    const close = phone.engine.keepUndoSteps();
    await phone.actions.stopTracking(["Salt"]);
    await intervene(phone, close);
    await phone.actions.countStock("Tea", 2);
    await phone.actions.undo();
    expect([itemOf(phone, "Salt").active, phone.state.undo]).toEqual([false, undefined]);
  });

  test("an item that is out even at the slower rate is not asked about again", async () => {
    const phone = await phoneKeeping({ Milk: MILK, Tea: { bought: every(7, 20, 56) } });
    await phone.actions.buyLessOften("Tea", slowerOf(phone, "Tea"));
    expect([itemOf(phone, "Tea").consumptionValue, phone.estimate("Tea")]).toEqual([13, 0]);
    expect(notBoughtLatelyIds(phone.state).size).toBe(0);
  });

  test("an item that was never bought has no slower rate", async () => {
    expect(slowerOf(await untidy(), "Salt")).toBeUndefined();
  });
});
