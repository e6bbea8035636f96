import { aCheck, aHousehold, anItem, aStock } from "../../__tests__/support";
import { asListedLine, asNewItem } from "../paste/outcomes";
import { listReader } from "../paste/read";

const keeping = (...names) =>
  aHousehold({
    items: names.map((name) => anItem({ id: name, name })),
    stocks: names.map((itemId) => aStock({ itemId })),
  });
const NOTHING = keeping();
const read = (text, household = NOTHING, mark = ".") =>
  listReader(household.items, mark)(text).things;
const gist = ({ name, quantity, note }) =>
  [name, quantity, note].filter((part) => part !== undefined);

it.each([
  ...["2x milk", "2 x milk", "2×milk", "milk x2", "milk X 2", "milk 2x", "2 milk", "milk 2"],
  ...["milk (2)", "milk - 2", "milk: 2", "milk, 2", "milk\t2", "milk 2,", "milk ٢", "milk 2 pcs"],
  ...["2 bottles of milk", "milk 2 bottles", "- 2 milk", "-2 milk", "• milk 2", "* [ ] 2 milk"],
  ...["- [x] 2 milk", "☐ 2 milk", "✔️ milk 2", "1. 2 milk", "12) milk 2", "  \u200fmilk\u00a02  "],
])("reads %j as 2 of Milk", (line) => {
  expect(read(line).map(gist)).toEqual([["Milk", 2]]);
});

it.each([
  ["eggs 12", ["Eggs", 12]],
  ["bread", ["Bread"]],
  ["🥛 milk x2 ❤️", ["Milk", 2]],
  ["- Flour: 500 g", ["Flour", "500 g"]],
  ["500g flour", ["Flour", "500g"]],
  ["potatoes 2,5 kg", ["Potatoes", "2,5 kg"]],
  ["2 x 500g flour", ["Flour", 2, "500g"]],
  ["milk 2L x3", ["Milk", 3, "2L"]],
  ["2 butter (unsalted)", ["Butter", 2, "unsalted"]],
  ["1 1/2 bags rice", ["Rice", 1.5]],
  ["½ melon", ["Melon", 0.5]],
  ["2 egg noodles", ["Egg noodles", 2]],
  ["7 Up x2", ["7 Up", 2]],
  ["2% milk", ["2% milk"]],
  ["Flour 00", ["Flour 00"]],
  ["Vitamin B12", ["Vitamin B12"]],
  ["iPhone cable", ["iPhone cable"]],
  ["牛乳×2", ["牛乳", 2]],
  ["卵 12個", ["卵", 12]],
  ["=SUM(A1)x", ["=SUM(A1)x"]],
])("reads %j as %j", (line, expected) => {
  expect(read(line).map(gist)).toEqual([expected]);
});

it("lets the household's items settle what is a name", () => {
  const household = keeping("7 Up", "Omega 3", "Tea (green)", "Flour 500g", "Eggs", "Café");
  const things = read("7 up\nomega 3 100\n2 tea (green)\n3 flour 500g\negg\ncafe", household);
  expect(things.map(gist)).toEqual([
    ["7 Up"],
    ["Omega 3", 100],
    ["Tea (green)", 2],
    ["Flour 500g", 3],
    ["Eggs"],
    ["Café"],
  ]);
  expect(things.map(({ item }) => item.id)).toEqual([...household.items.keys()]);
});

it("takes a weight as the quantity of an item that is counted in its unit", () => {
  const household = aHousehold({ items: [anItem({ unitLabel: "kg" })] });
  expect(read("3kg rice", household).map(gist)).toEqual([["Rice", 3]]);
  expect(read("500g rice", household).map(gist)).toEqual([["Rice", "500g"]]);
});

it("passes over headings and blank lines, with any line ends", () => {
  const things = read(
    "Saturday\r\n\r\n- milk\rFruit:\n# More\n-----\n- [ ]\n- apples\u2028- pears"
  );
  expect(things.map(({ name, maybeHeading }) => [name, maybeHeading])).toEqual([
    ["Saturday", true],
    ["Milk", false],
    ["Apples", false],
    ["Pears", false],
  ]);
});

it("splits a message of one line at its commas, but not a name", () => {
  expect(read("milk, 6 eggs, bread").map(gist)).toEqual([["Milk"], ["Eggs", 6], ["Bread"]]);
  expect(read("Beans, baked").map(gist)).toEqual([["Beans, baked"]]);
});

it("adds up a thing that is listed twice", () => {
  expect(read("2 butter (salted)\nBUTTER (unsalted)\ntea\ntea").map(gist)).toEqual([
    ["Butter", 3, "salted, unsalted"],
    ["Tea"],
  ]);
});

it("refuses a text that is too long, and a name that is", () => {
  const reader = listReader(NOTHING.items, ".");
  expect(reader("a\n".repeat(1000)).problem).toBeUndefined();
  for (const text of ["a\n".repeat(1001), `a${"\u0301".repeat(240_000)}`]) {
    expect(reader(text)).toEqual({ things: [], problem: expect.stringContaining("1,000") });
  }
  expect(asNewItem(read("1 ".repeat(50_000))[0], NOTHING)).toEqual({
    caption: "Name must be at most 60 characters",
  });
});

describe("the preview", () => {
  const household = aHousehold({ checks: [aCheck({ quantity: 3 })], settings: { people: 4 } });

  it.each([
    ["2 milk", "Have 2 bottles · About 4 bottles a week", true],
    ["2 boxes of eggs", "Have 2 boxes · About 1 box a week", true],
    ["candles", "About 1 unit a week", true],
    ["rice 5", "Already in Items", false],
    ["nails 2000000", "Quantity must be from 0 to 1000000", false],
  ])("on Items says of %j: %s", (line, caption, adds) => {
    const outcome = asNewItem(read(line, household)[0], household);
    expect([outcome.caption, "entry" in outcome]).toEqual([caption, adds]);
  });

  it.each([
    ["eggs 12", "12 eggs · Just this once", true],
    ["rice", "3 bags · Already on the check", true],
    ["4 boxes of rice", "4 bags · 4 boxes · Already on the check", true],
    ["1.5 milk", "2 bottles · 1.5 bottles · Just this once", true],
    ["nails 1,200", "Quantity must be a whole number from 1 to 999", false],
    [`tea (${"x".repeat(61)})`, "Note must be at most 60 characters", false],
  ])("on Home says of %j: %s", (line, caption, adds) => {
    const outcome = asListedLine(read(line, household)[0], household);
    expect([outcome.caption, "entry" in outcome]).toEqual([caption, adds]);
  });
});
