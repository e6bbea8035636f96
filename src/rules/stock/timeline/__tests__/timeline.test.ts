import fc from "fast-check";
import { aHousehold, anItem, aStock, run, TODAY } from "../../../__tests__/support";
import { rollOver } from "../../../checks/confirm";
import { updateItem } from "../../../items";
import { setLevel } from "../../../starter/levels";
import { shiftDay } from "../../../text/days";
import { oneDecimal } from "../../../text/wording";
import { describeHappening } from "../../explain";
import { journalOf } from "../../journal/write";
import { estimateIn } from "../../overview";
import { recordPurchase } from "../../purchases";
import { countStock } from "../../stock";
import { addTrip } from "../../trips";
import { chartOf } from "../chart";
import { timelineOf } from "../timeline";

const count = (quantity) => (draft) => countStock(draft, "rice", quantity);
const buy = (quantity, day) => (draft) =>
  recordPurchase(draft, "rice", { quantity }, day ?? draft.today);
const trip = (from, to) => (draft) => addTrip(draft, { from, to });

/** Rice's timeline and chart on `today`, after each rule has run on its day. */
function after(steps, { today = TODAY, ...documents } = {}) {
  let draft = {
    household: aHousehold({ settings: { lastRolloverDate: "2026-12-29" }, ...documents }),
  };
  for (const [day, rule] of [...steps, [today, () => undefined]]) {
    draft = run(run(draft.household, rollOver, day).household, rule, day);
  }
  const { items, stocks, trips } = draft.household;
  const line = { item: items.get("rice"), stock: stocks.get("rice") };
  const timeline = timelineOf(line, journalOf(draft, "rice"), trips.values(), today);
  return {
    ...timeline,
    estimate: estimateIn(draft.household, "rice", today),
    chart: chartOf(line, timeline.course, 7, today),
    rows: timeline.happenings.map((happening) =>
      [
        happening.date.slice(5),
        describeHappening(happening, line.item, today),
        ...[happening.before, happening.after].filter(Number.isFinite).map(oneDecimal),
      ].join(" ")
    ),
    corners: timeline.course.map(({ day, quantity }) => `${day}: ${oneDecimal(quantity)}`),
  };
}

it("lists counts, purchases and days away by date, whenever they were entered", () => {
  const { rows, corners } = after([
    ["2026-12-31", count(2)],
    [TODAY, buy(3, "2027-01-05")],
    [TODAY, trip("2027-01-03", "2027-01-04")],
    [TODAY, trip("2027-01-02", "2027-01-03")],
  ]);
  expect(rows).toEqual([
    "12-29 In stock 1.0",
    "12-31 Counted 0.8 2.0",
    "01-02 Away 3 days, none used",
    "01-05 Bought 3 bags 1.8 4.8",
  ]);
  expect(corners).toEqual([
    "-8: 1.0",
    "-6: 0.8",
    "-6: 2.0",
    "-5: 1.9",
    "-2: 1.9",
    "-1: 1.8",
    "-1: 4.8",
    "0: 4.7",
  ]);
});

it("spends no row on a change of rate that dates from the row before", () => {
  const lasting = (consumptionValue) => (draft) => updateItem(draft, "rice", { consumptionValue });
  const { rows } = after([count(2), lasting(3), lasting(4)].map((rule) => [TODAY, rule]));
  expect(rows).toEqual(["12-29 In stock 1.0", "01-06 Counted 0.2 2.0"]);
});

it("keeps to the last three events, and to the days away since the first of them", () => {
  const { rows } = after([
    ["2027-01-02", count(1)],
    ["2027-01-04", count(2)],
    ["2027-01-05", count(3)],
    [TODAY, trip("2026-12-30", "2027-01-03")],
  ]);
  expect(rows).toEqual([
    "01-02 Counted 1.0 1.0",
    "01-03 Away 1 day, none used",
    "01-04 Counted 0.9 2.0",
    "01-05 Counted 1.9 3.0",
  ]);
});

it("shows no days away for an item that goes off", () => {
  const items = [anItem({ perishable: true })];
  const { rows, toCome } = after([[TODAY, trip("2027-01-02", "2027-01-09")]], { items });
  expect([rows, toCome]).toEqual([["12-29 In stock 1.0"], undefined]);
});

it("parts a trip's days that have passed from those to come", () => {
  const { rows, toCome } = after([[TODAY, trip("2027-01-05", "2027-01-09")]]);
  expect([rows[1], toCome]).toEqual([
    "01-05 Away 2 days, none used",
    { date: "2027-01-07", daysAway: 3 },
  ]);
});

it("leaves out a trip that starts after the stock runs out", () => {
  expect(after([[TODAY, trip("2027-01-09", "2027-01-12")]]).toCome).toBeUndefined();
});

it("starts from the stock until the journal has loaded", () => {
  const { happenings, course } = timelineOf({ item: anItem(), stock: aStock() }, [], [], TODAY);
  expect(happenings).toMatchObject([{ date: "2026-12-29", after: 1 }]);
  expect(course.at(-1)).toEqual({ day: 0, quantity: expect.closeTo(0.2, 9) });
});

it("stays at zero between running out and buying", () => {
  const { corners } = after([["2027-01-12", buy(1)]], { today: "2027-01-12" });
  expect(corners).toEqual(["-14: 1.0", "-4: 0.0", "0: 0.0", "0: 1.0"]);
});

it.each([
  ["nothing since the base", [], "2027-01-01", "2027-01-08"],
  [
    "a trip when already low",
    [[TODAY, trip("2027-01-03", "2027-01-05")]],
    "2027-01-01",
    "2027-01-11",
  ],
  ["a purchase", [[TODAY, buy(2)]], "2027-01-21", "2027-01-28"],
  ["a count of none", [["2026-12-31", count(0)]], "2026-12-31", "2026-12-31"],
])("dates the chart after %s", (_, steps, low, out) => {
  expect(after(steps).chart.dates).toEqual({ start: "2026-12-29", low, out });
});

it.each([0, 400])("draws no chart for a stock of %d", (baseQuantity) => {
  expect(after([], { stocks: [aStock({ baseQuantity })] }).chart).toBeUndefined();
});

it("always ends at the estimate, and stays inside the chart", () => {
  const days = fc.integer({ min: 0, max: 12 });
  const rule = fc.oneof(
    days.map((halves) => count(halves / 2)),
    days.map((ago) => (draft) => buy(2, shiftDay(draft.today, -ago))(draft)),
    days.map((value) => (draft) => updateItem(draft, "rice", { consumptionValue: value + 1 })),
    fc.tuple(days, days).map(([start, length]) => (draft) => {
      const from = shiftDay(draft.today, start - 8);
      trip(from, shiftDay(from, length))(draft);
    })
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(days, rule), { maxLength: 8 }), days, (script, wait) => {
      let day = TODAY;
      const steps = script.map(([gap, step]) => [(day = shiftDay(day, gap)), step]);
      const { course, estimate, chart } = after(steps, { today: shiftDay(day, wait) });
      expect(course.at(-1)).toEqual({ day: 0, quantity: expect.closeTo(estimate, 6) });
      const across = chart ? [...chart.past, chart.end].map((point) => point.day) : [];
      across.slice(1).forEach((next, at) => expect(next).toBeGreaterThan(across[at] - 1e-5));
      if (!chart) return;
      expect(chart.lowFrom).toBeGreaterThanOrEqual(chart.first.day);
      expect(chart.lowFrom).toBeLessThan(chart.end.day + 1e-5);
    }),
    { numRuns: 300 }
  );
});

it("shows only the last of a day's guesses at a new item's stock", () => {
  const guesses = ["some", "plenty"].map((level) => [
    TODAY,
    (draft) => setLevel(draft, "rice", level),
  ]);
  const { rows } = after(guesses, { stocks: [aStock({ baseQuantity: 0, baseDate: TODAY })] });
  expect(rows).toEqual(["01-06 In stock 3.0"]);
});
