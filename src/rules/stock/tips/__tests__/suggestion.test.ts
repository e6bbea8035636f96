import { anItem } from "../../../__tests__/support";
import { describeSuggestion } from "../suggestion";
import { buy, buys, count, day, range, suggest, times } from "./journals";

const daysFor = (...given) => suggest(...given)?.consumptionValue;
const setTo = (consumptionValue) => ({ item: { consumptionValue } });

const FORTNIGHTLY = buys(0, 14, 28, 42, 56);

describe("from purchases", () => {
  test("offers the rate with its basis, in the item's own mode", () => {
    expect(describeSuggestion(anItem(), suggest(FORTNIGHTLY))).toBe(
      "Your last 5 purchases suggest 14 days a bag"
    );
    const item = { consumptionMode: "usesPerDay", consumptionValue: 2, usesPerUnit: 60 };
    expect(describeSuggestion(anItem(item), suggest(FORTNIGHTLY, { item }))).toBe(
      "Your last 5 purchases suggest 4.3 uses a day"
    );
  });

  test("the figure holds until the next purchase is due", () => {
    expect(times(15, (n) => daysFor(FORTNIGHTLY, { today: day(56 + n) }))).toEqual(
      Array(15).fill(14)
    );
  });

  test("a long wait since the last purchase says slower, and a week's delay does not", () => {
    const weekly = times(20, (week) => buy(week * 7));
    expect(daysFor(weekly, { ...setTo(7), today: day(133 + 14) })).toBeUndefined();
    expect(daysFor(weekly, { ...setTo(7), today: day(133 + 56) })).toBe(13);
  });

  test("long gaps are heard", () => {
    expect(daysFor(buys(0, 7, 14, 21, 56, 91, 126), setTo(7))).toBe(25);
  });

  test("a full cupboard explains a long wait", () => {
    const stocked = [...buys(0, 10, 20, 30, 40), count(41, 12)];
    expect(suggest(stocked, { today: day(140) })).toBeUndefined();
  });

  test("a small difference, or two gaps that disagree, says nothing", () => {
    expect(suggest(buys(0, 11, 22, 33, 44, 55, 66, 77))).toBeUndefined();
    expect(suggest(buys(0, 4, 34))).toBeUndefined();
  });

  test.each([
    ["a bulk buy that lasts", [buy(0), buy(10), buy(20, 6), ...buys(80, 90)]],
    ["a bulk buy put aside", [buy(0), buy(10, 12), ...buys(20, 30, 40, 50)]],
    ["a bulk buy just made", [...buys(0, 10, 20, 30), buy(40, 24)]],
    ["a same-day repeat", buys(0, 10, 10, 20, 30, 40, 50)],
    ["three weeks away, unreported", buys(0, 10, 20, 51, 61, 71)],
    ["one short gap", buys(0, 10, 11, 21, 31, 41)],
  ])("%s does not question a right rate", (_, journal) => {
    expect(suggest(journal)).toBeUndefined();
  });

  test("days away are left out", () => {
    const journal = buys(0, 20, 40, 60);
    const away = [range(5, 12), range(8, 14), range(21, 30), range(46, 55)];
    expect(daysFor(journal)).toBe(20);
    expect(daysFor(journal, { away })).toBeUndefined();
    expect(daysFor(journal, { away, ...setTo(30) })).toBe(10);
  });

  test("a lapse is not slower use, during it or after", () => {
    const [before, lapses] = [buys(0, 10, 20, 30, 40), [range(41, 140)]];
    expect(daysFor(before, { today: day(140) })).toBe(45);
    expect(daysFor(before, { today: day(140), lapses })).toBeUndefined();
    expect(daysFor([...before, buy(140)], { lapses })).toBeUndefined();
    const counts = [count(20, 4), count(30, 3), count(40, 2), count(140, 1)];
    expect(daysFor(counts, { lapses, ...setTo(1) })).toBe(10);
  });
});

describe("from counts", () => {
  const twentyDaysABag = [count(0, 3), buy(10, 2), count(30, 3.5), count(60, 2)];

  test("adds the purchases made between counts", () => {
    expect(describeSuggestion(anItem(), suggest(twentyDaysABag))).toBe(
      "Your last 3 counts suggest 20 days a bag"
    );
  });

  test("counts that prove 2 days a roll are not overruled by three purchases", () => {
    const journal = [20, 18.5, 17].flatMap((left, week) => [
      count(week * 7, left),
      buy(week * 7, 2),
    ]);
    expect(
      daysFor(
        journal.filter(({ kind }) => kind === "purchase"),
        setTo(2)
      )
    ).toBe(3.5);
    expect(daysFor(journal, setTo(2))).toBeUndefined();
    expect(daysFor(journal, { ...setTo(2), today: day(50) })).toBeUndefined();
  });

  test.each([0.25, 1])("counting daily, to the nearest %d, gives a tip", (step) => {
    const daily = times(21, (n) => count(n, Math.round((20 - n / 4) / step) * step));
    expect(daysFor(daily, setTo(2))).toBeCloseTo(4, 0);
    expect(daysFor(daily, setTo(4))).toBeUndefined();
  });

  test("a lone count, or a guessed opening, leaves the purchases to speak", () => {
    const guess = { kind: "opening", date: day(0), quantity: 9 };
    expect(suggest([guess, ...FORTNIGHTLY, count(57, 1)]).basis).toEqual({
      kind: "purchases",
      size: 5,
    });
  });

  test("purchases take over from counts given up long ago", () => {
    const counts = [count(0, 3), count(30, 1.5), count(60, 0.5)];
    expect(daysFor([...counts, ...times(10, (n) => buy(200 + n * 5))])).toBe(5);
  });

  test("finding it empty never suggests slower use", () => {
    const journal = [0, 40, 80, 120].flatMap((start) => [buy(start), count(start + 39, 0)]);
    expect(suggest(journal)).toBeUndefined();
    expect(daysFor([...twentyDaysABag, count(120, 0)])).toBe(20);
  });

  test("running out early suggests faster use, without the days spent empty", () => {
    const cycles = [5, 30, 55].flatMap((start) => [buy(start, 3), count(start + 15, 0)]);
    expect(daysFor([count(0, 0), ...cycles])).toBe(5);
  });

  test("a miscount makes no tip, and one corrected on the day is forgotten", () => {
    const monthly = (...quantities) => quantities.map((left, n) => count(n * 30, left));
    expect(suggest(monthly(30, 27, 12, 9))).toBeUndefined();
    expect(suggest(monthly(30, 27, 240, 21, 18))).toBeUndefined();
    expect(daysFor([...monthly(9, 7.5, 60), count(60, 6)])).toBe(20);
  });

  test('"That\'s right" between real counts does not hide a wrong rate', () => {
    const weekly = times(25, (week) => count(week * 7, 20 - 1.4 * (week >> 2) - 0.7 * (week % 4)));
    expect(daysFor(weekly)).toBeGreaterThan(18);
    expect(daysFor(weekly)).toBeLessThan(25);
  });
});

describe("a dismissed tip", () => {
  test.each([0, 0.1, 0.2, 0.3, 0.4])("does not return from rounding, with %d over", (over) => {
    const weekly = times(52, (week) =>
      count(week * 7, Math.round((8 + over - (week * 7) / 60) * 2) / 2)
    );
    const tipsWith = (stock) =>
      weekly.flatMap((_, at) => daysFor(weekly.slice(0, at + 1), { ...setTo(30), stock }) ?? []);
    const [first] = tipsWith({});
    expect(first).toBeGreaterThan(40);
    expect(tipsWith({ dismissedRate: 1 / first })).toEqual([]);
  });

  test("returns when the evidence is twice as far out, or on the other side", () => {
    const stock = { dismissedRate: 1 / 14 };
    expect(daysFor(buys(0, 25, 50, 75, 100), { stock })).toBeUndefined();
    expect(daysFor(buys(0, 30, 60, 90, 120), { stock })).toBe(30);
    expect(daysFor(buys(0, 5, 10, 15, 20), { stock })).toBe(5);
  });
});

describe("an untracked item", () => {
  const item = { active: false };

  test("is offered with its rate once bought on three days, even the rate that it has", () => {
    expect(daysFor(buys(0, 10, 10), { item })).toBeUndefined();
    expect(daysFor(buys(0, 10, 20), { item })).toBe(10);
  });

  test("is not offered for old purchases, or for those before it was turned down", () => {
    expect(daysFor(buys(0, 10, 20), { item, today: day(181) })).toBeUndefined();
    const stock = { trackingDeclinedDate: day(20) };
    expect(daysFor(buys(0, 10, 20, 30, 40), { item, stock })).toBeUndefined();
    expect(daysFor(buys(0, 10, 20, 30, 40, 50), { item, stock })).toBe(10);
  });
});
