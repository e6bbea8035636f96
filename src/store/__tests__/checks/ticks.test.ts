import fc from "fast-check";
import { aCheck, anItem, aPurchase, TODAY } from "@/rules/__tests__/support";
import { shiftDay } from "@/rules/text/days";
import { lowLinesToCheck } from "../../selectors";
import { pantry } from "../support/households";
import { phoneWith } from "../support/phone";

const [THURSDAY, SATURDAY, MONDAY, TUESDAY] = [1, 3, 5, 6].map((days) => shiftDay(TODAY, days));
const ITEMS = ["rice", "milk", "tea"];

const aShopper = (documents = {}) => phoneWith({ ...pantry(ITEMS), ...documents });
const list = ({ actions }, ...itemIds) =>
  actions.listOnCheck(itemIds.map((itemId) => ({ itemId, quantity: 1 })));
const booked = (phone) => phone.history.map(({ itemId, date }) => `${itemId} ${date}`).sort();

it("books a list on the day of its ticks, and keeps the sold-out line waiting", async () => {
  let phone = await (await aShopper()).foregroundOn(THURSDAY);
  await list(phone, "rice", "milk");
  await phone.foregroundOn(SATURDAY);
  expect(booked(phone)).toEqual([]);
  expect(lowLinesToCheck(phone.state).map(({ item }) => item.id)).toEqual(["tea"]);

  await phone.actions.tickChecks(["rice"]);
  phone.setDay(MONDAY);
  phone = await phone.restarted();
  expect(booked(phone)).toEqual([`rice ${SATURDAY}`]);

  await phone.actions.addToCheck(["tea"]);
  await phone.foregroundOn(TUESDAY);
  expect(booked(phone)).toEqual([`rice ${SATURDAY}`, `tea ${MONDAY}`]);
  expect([...phone.household.checks.keys()]).toEqual(["milk"]);
});

it("confirms only the ticked lines, and says what is left", async () => {
  const phone = await aShopper();
  await list(phone, ...ITEMS);
  await phone.actions.confirmChecks();
  expect(booked(phone)).toEqual([]);
  await phone.actions.tickChecks(["tea"]);
  await phone.actions.confirmChecks();
  expect(booked(phone)).toEqual([`tea ${TODAY}`]);
  expect(phone.state.notice.message).toBe("1 line confirmed, 2 still on the list");
});

it.each([
  ["confirming them all", ({ actions }) => actions.tickAllAndConfirm()],
  ["a count that includes it", ({ actions }) => actions.countStock("rice", 3, true)],
])("dates an unticked line today when it is booked by %s", async (_, book) => {
  const phone = await aShopper();
  await list(phone, "rice");
  await phone.foregroundOn(SATURDAY);
  await book(phone);
  expect(booked(phone)).toEqual([`rice ${SATURDAY}`]);
});

describe("a flick", () => {
  const STEPS = {
    flick: ({ actions }) => actions.addToCheck(["milk"]),
    list: (phone) => list(phone, "rice", "milk"),
    tick: ({ actions }) => actions.tickChecks(["milk"]),
    tickAll: ({ actions }) => actions.tickChecks(ITEMS),
    untick: ({ actions }) => actions.untickCheck("milk"),
    keep: ({ actions }) => actions.keepAsList(),
    confirm: ({ actions }) => actions.confirmChecks(),
    undo: ({ actions }) => actions.undo(),
    return: (phone) => phone.actions.markNotBought(phone.receiptIds()),
    always: ({ actions }) => actions.setAlwaysList(true),
    sleep: (phone) => phone.foregroundOn(shiftDay(phone.state.today, 1)),
  };

  it.each([
    ["flick", true],
    ["list", false],
    ["list sleep sleep", false],
    ["flick untick", false],
    ["flick keep", false],
    ["flick confirm return", false],
    ["always", false],
    ["list tickAll", true],
    ["list tick", false],
    ["list tick confirm", true],
    ["list tick sleep", true],
    ["list tick confirm undo", false],
    ["list tick confirm list", false],
    ["list tick confirm tickAll keep", false],
  ])("after %s makes a line of 1 with ticked %s", async (steps, ticked) => {
    const phone = await aShopper();
    for (const step of steps.split(" ")) await STEPS[step](phone);
    await phone.actions.addToCheck(["tea"]);
    expect([phone.check("tea").quantity, !phone.check("tea").planned]).toEqual([1, ticked]);
  });
});

it("books exactly what was ticked, on the day of its tick, in any order of events", async () => {
  const anyStep = fc.tuple(
    fc.constantFrom("list", "tick", "tick", "untick", "keep", "confirm", "sleep"),
    fc.constantFrom(...ITEMS)
  );
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 12, maxLength: 30 }),
    async (steps) => {
      const phone = await aShopper();
      const ticked = new Map();
      const expected = [];
      for (const [step, itemId] of steps) {
        const { actions, state } = phone;
        if (step === "list" && !ticked.has(itemId)) ticked.set(itemId, false);
        if (step.endsWith("tick") && ticked.has(itemId)) ticked.set(itemId, step === "tick");
        for (const [id, isTicked] of ticked) {
          if (step === "keep") ticked.set(id, false);
          if (isTicked && ["confirm", "sleep"].includes(step)) {
            expected.push(`${id} ${state.today}`);
            ticked.delete(id);
          }
        }
        await {
          list: () => list(phone, itemId),
          tick: () => actions.tickChecks([itemId]),
          untick: () => actions.untickCheck(itemId),
          keep: actions.keepAsList,
          confirm: actions.confirmChecks,
          sleep: () => phone.foregroundOn(shiftDay(state.today, 2)),
        }[step]();
      }
      expect(booked(await phone.restarted())).toEqual(expected.sort());
    }
  );
  await fc.assert(property, { numRuns: 40 });
});

describe("a listed line", () => {
  const past = (...quantities) =>
    quantities.map((quantity, at) =>
      aPurchase({ quantity, sequence: at + 1, date: shiftDay(TODAY, at - 30), unitPrice: 2 })
    );

  it.each([
    ["what is usually bought", { purchases: past(6, 6, 1) }, 6],
    ["a term's use when it has never been bought", { items: [anItem({ consumptionValue: 2 })] }, 4],
    ["no extra unit from float error", { items: [anItem({ consumptionValue: 0.7 })] }, 10],
    ["at least one", { items: [anItem({ consumptionValue: 1_000_000 })] }, 1],
    ["at most 999", { items: [anItem({ consumptionValue: 0.0001 })] }, 999],
  ])("gets %s, and no price", async (_, documents, quantity) => {
    const phone = await phoneWith(documents);
    await phone.actions.listOnCheck([{ itemId: "rice" }]);
    expect(phone.check()).toMatchObject({ quantity, planned: true, unitPrice: undefined });
  });

  it("keeps the tick, the note and the larger quantity of a line that is there", async () => {
    const phone = await phoneWith({ checks: [aCheck({ quantity: 2, note: "brown" })] });
    await phone.actions.listOnCheck([
      { name: " RICE", quantity: 3, note: "white" },
      { itemId: "rice", quantity: 1 },
    ]);
    expect(phone.shown().checks).toEqual([aCheck({ quantity: 3, note: "brown" })]);
  });
});

it("keeps a note and a tick through a backup, and drops a blank note", async () => {
  const phone = await phoneWith({ checks: [aCheck({ planned: true })] });
  await phone.actions.editLine(phone.check(), { note: " unsalted " });
  await phone.restore((await phone.backup()).text);
  expect(phone.check()).toMatchObject({ note: "unsalted", planned: true });
  await phone.actions.editLine(phone.check(), { note: " " });
  expect(phone.check().note).toBeUndefined();
});
