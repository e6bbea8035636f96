import { describeTrolley } from "../trolley";

const LAST_PRICES = { milk: 1.25, coffee: 6.4 };
const line = (itemId, quantity, more = {}) => ({ itemId, quantity, ...more });
const waiting = { planned: true };

it.each([
  ["nothing", [], [false, "$0.00", undefined]],
  ["typed prices", [line("milk", 2, { unitPrice: 1.1 })], [false, "$2.20", "1 of 1 ticked"]],
  ["a free line", [line("milk", 2, { unitPrice: 0 })], [false, "$0.00", "1 of 1 ticked"]],
  [
    "a last price",
    [line("milk", 2), line("tea", 1, { unitPrice: 3 })],
    [true, "$5.50", "2 of 2 ticked"],
  ],
  ["no price at all", [line("tea", 1), line("salt", 1)], [false, "2 unpriced", "2 of 2 ticked"]],
  [
    "a line never priced",
    [line("milk", 1), line("tea", 1)],
    [true, "$1.25", "2 of 2 · 1 unpriced"],
  ],
  [
    "a shop in progress",
    [line("milk", 4), line("coffee", 2, waiting)],
    [true, "$5.00", "1 of 2 · all about $18"],
  ],
  ["a short list", [line("milk", 1, waiting)], [false, "$0.00", "0 of 1 · all about $1.25"]],
  [
    "a priced list",
    [line("tea", 5, { ...waiting, unitPrice: 3.1 })],
    [false, "$0.00", "0 of 1 · all $15.50"],
  ],
])("totals %s", (_, lines, expected) => {
  const { about, amount, progress } = describeTrolley(lines, (id) => LAST_PRICES[id], "$");
  expect([about, amount, progress[0]]).toEqual(expected);
});

it("drops only the decimals of a rough total", () => {
  const { progress } = describeTrolley([line("rice", 1, waiting)], () => 1_000_000, "$");
  expect(progress[0]).toBe("0 of 1 · all about $1,000,000");
});
