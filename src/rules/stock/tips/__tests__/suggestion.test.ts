import fc from "fast-check";
import { shiftDay } from "../../../text/days";
import { RATE_RANGE } from "../../../model/limits";
import { applySuggestion, describeSuggestion, dismissSuggestion, suggestRate } from "../suggestion";
import { aHousehold, anItem, aPurchase, aStock, run } from "../../../__tests__/support";

const day = (offset) => shiftDay("2026-01-01", offset);
const buy = (offset, quantity = 1) => ({ bought: true, date: day(offset), quantity });
const count = (offset, quantity) => ({ bought: false, date: day(offset), quantity });
const buys = (...offsets) => offsets.map((offset) => buy(offset));
const away = (from, to) => ({ from: day(from), to: day(to) });

/** Events in the order recorded, as the stock and purchases that `suggestRate` takes. */
function history(events, stockFields = {}) {
  const recorded = events.map((event, index) => ({ ...event, sequence: index + 1 }));
  const purchases = recorded
    .filter((event) => event.bought)
    .map(aPurchase)
    .sort((a, b) => b.date.localeCompare(a.date) || b.sequence - a.sequence);
  return [aStock({ counts: recorded.filter((event) => !event.bought), ...stockFields }), purchases];
}

/** The item is set to 10 days a bag unless told otherwise. */
const suggest = (events, stock = {}, item = {}) =>
  suggestRate(anItem(item), ...history(events, stock));
const daysFor = (...given) => suggest(...given)?.consumptionValue;

const FORTNIGHTLY = buys(0, 14, 28, 42, 56);

describe("from purchases", () => {
  test("offers the rate with its basis", () => {
    expect(describeSuggestion(anItem(), suggest(FORTNIGHTLY))).toBe(
      "Your last 5 purchases suggest 14 days a bag"
    );
  });

  test("offers it in uses a day for an item kept that way", () => {
    const item = { consumptionMode: "usesPerDay", consumptionValue: 2, usesPerUnit: 60 };
    expect(describeSuggestion(anItem(item), suggest(FORTNIGHTLY, {}, item))).toBe(
      "Your last 5 purchases suggest 4.3 uses a day"
    );
  });

  test("says nothing of a small difference, or of an inactive item", () => {
    expect(suggest(buys(0, 11, 22, 33, 44, 55, 66, 77))).toBeUndefined();
    expect(suggest(FORTNIGHTLY, {}, { active: false })).toBeUndefined();
  });

  test("a weekly shop's uneven gaps average out", () => {
    expect(daysFor(buys(0, 7, 21, 35, 42, 56, 63), {}, { consumptionValue: 5 })).toBe(11);
  });

  const steadyWith = {
    "a bulk buy that lasts": (n) => [buy(0), buy(n), buy(2 * n, 6), ...buys(8 * n, 9 * n)],
    "a bulk buy put aside": (n) => [buy(0), buy(n, 12), ...buys(2 * n, 3 * n, 4 * n, 5 * n)],
    "a bulk buy just made": (n) => [...buys(0, n, 2 * n, 3 * n), buy(4 * n, 24)],
    "two bulk buys": (n) => [buy(0, 9), buy(n, 9), ...buys(2 * n, 3 * n, 4 * n, 5 * n, 6 * n)],
    "a same-day repeat": (n) => buys(0, n, n, 2 * n, 3 * n, 4 * n, 5 * n),
    "one long gap": (n) => buys(0, n, 2 * n, 7 * n, 8 * n, 9 * n),
    "one short gap": (n) => buys(0, n, n + 1, 2 * n + 1, 3 * n + 1, 4 * n + 1),
  };

  test.each(Object.entries(steadyWith))("%s does not swing it", (_, everyNthDay) => {
    expect(suggest(everyNthDay(10))).toBeUndefined();
    expect(daysFor(everyNthDay(20))).toBe(20);
  });

  test("two gaps that disagree are no evidence", () => {
    expect(suggest(buys(0, 20, 90))).toBeUndefined();
  });

  test("days away are left out, once each however the absences overlap", () => {
    const events = buys(0, 20, 40, 60);
    const absences = [away(46, 55), away(5, 12), away(8, 10), away(11, 14), away(21, 30)];
    expect(daysFor(events)).toBe(20);
    expect(suggest(events, { absences })).toBeUndefined();
    expect(daysFor(events, { absences }, { consumptionValue: 30 })).toBe(10);
  });

  test("reads only the recent part of a long history", () => {
    const [stock, purchases] = history(Array.from({ length: 2000 }, (_, n) => buy(n * 3)));
    const read = new Set();
    const watched = new Proxy(purchases, { get: (all, key) => (read.add(key), all[key]) });
    expect(suggestRate(anItem(), stock, watched).consumptionValue).toBe(3);
    expect(read.size).toBeLessThan(200);
  });
});

describe("from counts", () => {
  const twentyDaysABag = [count(0, 3), buy(10, 2), count(30, 3.5), count(60, 2)];

  test("adds the purchases made between counts", () => {
    expect(describeSuggestion(anItem(), suggest(twentyDaysABag))).toBe(
      "Your last 3 counts suggest 20 days a bag"
    );
  });

  test("places a purchase by when it was recorded, not by its date", () => {
    expect(daysFor([count(0, 3), count(30, 1.5), buy(29, 2), count(60, 2)])).toBe(20);
  });

  test("counts outweigh purchases that only fill the cupboard", () => {
    const events = [count(0, 1), buy(0, 6), buy(30, 6), count(30, 10), buy(60, 6), count(60, 13)];
    expect(suggest(events)).toBeUndefined();
  });

  test("a lone count leaves the purchases to speak", () => {
    expect(daysFor([...FORTNIGHTLY, count(57, 1)])).toBe(14);
  });

  test("purchases take over from counts given up long ago", () => {
    const since = Array.from({ length: 10 }, (_, n) => buy(200 + n * 5));
    expect(daysFor([...twentyDaysABag, ...since])).toBe(5);
  });

  test("finding it empty never suggests slower use", () => {
    const events = [0, 40, 80, 120].flatMap((start) => [buy(start), count(start + 39, 0)]);
    expect(suggest(events)).toBeUndefined();
    expect(suggest(events.slice(0, -1).filter((_, index) => index !== 1))).toBeUndefined();
    expect(daysFor([...twentyDaysABag, count(200, 0)])).toBe(20);
  });

  test("running out early suggests faster use, without the days spent empty", () => {
    const cycles = [5, 30, 55].flatMap((start) => [buy(start, 3), count(start + 15, 0)]);
    expect(daysFor([count(0, 0), ...cycles])).toBe(5);
  });

  test("one odd stretch or one miscount does not swing it", () => {
    const monthly = (...quantities) => quantities.map((left, n) => count(n * 30, left));
    expect(suggest(monthly(30, 27, 12, 9))).toBeUndefined();
    expect(daysFor(monthly(30, 28.5, 12, 10.5, 9))).toBe(20);
    expect(daysFor(monthly(9, 7.5, 60, 4.5, 3, 1.5))).toBe(20);
  });

  test("a few units counted whole could be chance, but fractions could not", () => {
    expect(suggest([count(0, 3), count(20, 2), count(40, 1)])).toBeUndefined();
    expect(daysFor([count(0, 3.5), count(20, 2.5), count(40, 1.5)])).toBe(20);
  });

  test("days away are left out", () => {
    const events = [count(0, 9), count(60, 6), count(120, 3)];
    expect(daysFor(events)).toBe(20);
    expect(suggest(events, { absences: [away(31, 90)] })).toBeUndefined();
  });

  test('"That\'s right" between real counts does not hide a wrong rate', () => {
    const weekly = [10, 9.3, 8.6, 7.9, 8.6, 7.9, 7.2, 6.5, 7.2];
    expect(daysFor(weekly.map((left, week) => count(week * 7, left)))).toBe(20);
  });
});

describe("answering", () => {
  const suggestion = suggest(FORTNIGHTLY);

  test("applying changes the rate, keeps the base and forgets an earlier dismissal", () => {
    const before = aHousehold({ stocks: [aStock({ dismissedRate: 1 })] });
    const { household } = run(before, (draft) => applySuggestion(draft, "rice", suggestion));
    expect(household.items.get("rice").consumptionValue).toBe(14);
    expect(household.stocks.get("rice")).toStrictEqual(aStock());
  });

  test("a dismissed rate stays quiet until the evidence points clearly elsewhere", () => {
    const { household } = run(aHousehold(), (d) => dismissSuggestion(d, "rice", suggestion));
    const { dismissedRate } = household.stocks.get("rice");
    expect(household.items.get("rice")).toEqual(anItem());
    expect(suggest(FORTNIGHTLY, { dismissedRate })).toBeUndefined();
    expect(suggest([...FORTNIGHTLY, ...buys(73, 90)], { dismissedRate })).toBeUndefined();
    expect(daysFor(buys(0, 25, 50, 75, 100), { dismissedRate })).toBe(25);
  });

  test("an item deleted meanwhile is left alone", () => {
    for (const answer of [applySuggestion, dismissSuggestion]) {
      expect(run(aHousehold(), (draft) => answer(draft, "gone", suggestion)).changed).toBe(false);
    }
  });
});

describe("for any history", () => {
  const offset = fc.integer({ min: 0, max: 200 });
  const bought = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 999 }));
  const found = fc.oneof(fc.nat(4), fc.double({ min: 0, max: 1e6, noNaN: true }));
  const event = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(offset, bought).map((given) => buy(...given)) },
    fc.tuple(offset, found).map((given) => count(...given))
  );
  const events = fc
    .array(event, { maxLength: 30, size: "max" })
    .map((all) => all.sort((a, b) => a.date.localeCompare(b.date)));
  const absences = fc.array(
    fc.tuple(offset, fc.nat(40)).map(([from, days]) => away(from, from + days)),
    { maxLength: 4 }
  );
  const rate = fc.record({
    consumptionMode: fc.constantFrom("daysPerUnit", "usesPerDay"),
    consumptionValue: fc.double({ ...RATE_RANGE, noNaN: true }),
    usesPerUnit: fc.constantFrom(1, 60, RATE_RANGE.max),
  });

  test("a suggestion is a valid rate, and either answer ends it", () => {
    let offered = 0;
    const property = fc.property(events, absences, rate, (events, absences, rate) => {
      const [stock, purchases] = history(events, { absences });
      const suggestion = suggestRate(anItem(rate), stock, purchases);
      if (!suggestion) return;
      offered++;
      expect(suggestion.consumptionValue).toBeGreaterThanOrEqual(RATE_RANGE.min);
      expect(suggestion.consumptionValue).toBeLessThanOrEqual(RATE_RANGE.max);
      expect(suggestion.basis.size).toBeGreaterThanOrEqual(3);
      for (const answer of [applySuggestion, dismissSuggestion]) {
        const before = aHousehold({ items: [anItem(rate)], stocks: [stock] });
        const { items, stocks } = run(before, (d) => answer(d, "rice", suggestion)).household;
        expect(suggestRate(items.get("rice"), stocks.get("rice"), purchases)).toBeUndefined();
      }
    });
    fc.assert(property, { numRuns: 400 });
    expect(offered).toBeGreaterThan(20);
  });

  test("purchases on fewer than three days suggest nothing", () => {
    const onTwoDays = fc.array(fc.tuple(fc.boolean(), bought));
    fc.assert(
      fc.property(offset, offset, onTwoDays, rate, (first, second, lines, rate) => {
        const events = lines.map(([early, quantity]) => buy(early ? first : second, quantity));
        expect(suggest(events, {}, rate)).toBeUndefined();
      })
    );
  });
});
