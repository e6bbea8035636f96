import fc from "fast-check";
import { anItem } from "../../__tests__/support";
import { PEOPLE_RANGE } from "../../model/household";
import { ITEM } from "../../model/schemas/item";
import { outlookAfter } from "../../stock/estimate";
import { describePace, describeRate, nounOf } from "../../text/wording";
import { initialOf, leadingEmoji } from "../glyphs";
import { detailsOf, guessedDetails } from "../guess";
import { emojiOf, knownThing, THINGS } from "../known";
import { quantityAt } from "../levels";
import { searchThings, untrackedThings } from "../offered";
import { daysPerUnitOf, PERIODS, sayingOf } from "../pace";

const SIZES = Array.from({ length: PEOPLE_RANGE.max }, (_, at) => at + 1);
const GUESSES = THINGS.flatMap((thing) => SIZES.map((people) => anItem(detailsOf(thing, people))));
const names = (things) => things.map(({ name }) => name);

describe("the starter list", () => {
  it("has about 120 things, and each of their names leads to one thing", () => {
    expect(THINGS.length).toBeGreaterThanOrEqual(120);
    for (const { name, synonyms, relatives } of THINGS) {
      for (const known of [name, ...synonyms, ...relatives])
        expect(knownThing(known).name).toBe(name);
    }
  });

  it("gives each one emoji, and a unit that has a plural", () => {
    const faulty = THINGS.filter(
      ({ emoji, unitLabel }) => leadingEmoji(emoji) !== emoji || !nounOf(unitLabel)
    );
    expect(names(faulty)).toEqual([]);
  });

  it("makes valid items at every household size, with rates in whole numbers", () => {
    expect(names(GUESSES.filter((item) => !ITEM.safeParse(item).success))).toEqual([]);
    const SAID = /^(\d+ \w+ a (day|week|month|year)|1 \w+ in \d+ (days|weeks|months))$/;
    expect(GUESSES.map(describePace).filter((pace) => !SAID.test(pace))).toEqual([]);
  });

  it("never has more people use less", () => {
    for (const thing of THINGS) {
      const days = SIZES.map((people) => detailsOf(thing, people).consumptionValue);
      expect(days).toEqual([...days].sort((a, b) => b - a));
    }
  });

  it.each([
    ["Milk", "1 bottle a week", "4 bottles a week"],
    ["Bread", "1 loaf in 10 days", "3 loaves a week"],
    ["Dish soap", "1 bottle in 2 months", "1 bottle a month"],
    ["Cat food", "1 bag a month", "1 bag a month"],
  ])("guesses %s at %s for one and %s for four", (name, ...paces) => {
    expect([1, 4].map((people) => describePace(guessedDetails(name, people)))).toEqual(paces);
  });

  it("makes Plenty not low, Some at least five days, and Nearly out two", () => {
    const days = (level) =>
      GUESSES.map((item) => outlookAfter(item, quantityAt(level, item), 0).daysLeft);
    expect(Math.min(...days("plenty"))).toBe(10);
    expect(Math.min(...days("some"))).toBe(5);
    expect(new Set(days("nearlyOut"))).toEqual(new Set([2]));
  });

  it("hides what is tracked under a synonym or a singular, but not for a relative", () => {
    const tracked = [" MILK", "egg", "Toilet paper", "Limes"].map((name) => anItem({ name }));
    const offered = untrackedThings(tracked);
    expect(names(THINGS.filter((thing) => !offered.includes(thing)))).toEqual([
      "Milk",
      "Eggs",
      "Toilet roll",
    ]);
  });

  it("is searched by other names too", () => {
    expect(names(searchThings(THINGS, "Diaper"))).toEqual(["Nappies"]);
  });
});

it.each([
  [{ name: "milk" }, "🥛"],
  [{ name: "Tomato" }, "🍅"],
  [{ name: "Basmati rice 1kg" }, "🍚"],
  [{ name: "Beans, baked" }, "🫘"],
  [{ name: "Crunchy peanut butter" }, "🥜"],
  [{ name: "Milk", emoji: "🐄" }, "🐄"],
  [{ name: "Milk frother" }, undefined],
  [{ name: "" }, undefined],
])("gives %j the emoji %s", (item, emoji) => {
  expect(emojiOf(item)).toBe(emoji);
});

it.each([
  ["🇮🇹 Passata", "🇮🇹"],
  ["🏴󠁧󠁢󠁳󠁣󠁴󠁿 Oatcakes", "🏴󠁧󠁢󠁳󠁣󠁴󠁿"],
  ["👩🏽‍🍳 Apron", "👩🏽‍🍳"],
  ["1️⃣ First", "1️⃣"],
  [" e\u0301clair", "E\u0301"],
  ["दूध", "दू"],
  ["", ""],
])("takes the initial of %j whole", (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});

it("takes a flag or a keycap for an emoji, and no letter", () => {
  expect(["🇮🇹x", "1️⃣", "m", "米", ""].map(leadingEmoji)).toEqual([
    "🇮🇹",
    "1️⃣",
    undefined,
    undefined,
    undefined,
  ]);
});

describe("a rate as people say it", () => {
  it.each([
    ["weUse", 12, "week", "12 eggs a week", "12 eggs a week"],
    ["weUse", 3, "day", "3 eggs a day", "3 eggs a day"],
    ["weUse", 7, "month", "7 eggs a month", "7 eggs a month"],
    ["weUse", 1, "week", "1 egg a week", "7 days an egg"],
    ["oneLasts", 3, "month", "1 egg in 3 months", "90 days an egg"],
    ["oneLasts", 1.5, "week", "1 egg in 10.5 days", "10.5 days an egg"],
  ])("%s %d a %s is %j", (phrase, amount, period, pace, rate) => {
    const item = anItem({
      unitLabel: "egg",
      consumptionValue: daysPerUnitOf({ phrase, amount, period }),
    });
    expect([describePace(item), describeRate(item)]).toEqual([pace, rate]);
  });

  it("means the same, to a part in a thousand, when it is said the other way", () => {
    const phrase = fc.constantFrom("weUse", "oneLasts");
    const saying = fc.record({
      phrase,
      amount: fc.integer({ min: 1, max: 500 }),
      period: fc.constantFrom(...PERIODS),
    });
    fc.assert(
      fc.property(saying, phrase, (said, other) => {
        const days = daysPerUnitOf(said);
        expect(Math.abs(daysPerUnitOf(sayingOf(other, days)) / days - 1)).toBeLessThan(0.001);
      })
    );
  });
});
