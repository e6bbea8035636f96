import fc from "fast-check";
import { flickStep, pageAfter, rowAt } from "../gestures/swipes";

const BOARD = {
  rows: [
    { id: "milk", top: 0 },
    { id: "rice", top: 66 },
  ],
  pitch: 66,
  left: 16,
  right: 362,
  page: 1,
  pageCount: 3,
};

test.each([
  ["a slow pull of 16", 16, 0, true, 1],
  ["a slow pull of 15", 15, 0, true, 0],
  ["a short, fast flick", 9, 300, true, 1],
  ["a short pull that is flung back", 9, -900, true, 0],
  ["a very long pull up", -600, -4000, true, -1],
  ["a pull up on a low row", -60, -900, false, 0],
])("%s", (_, travel, speed, canGoUp, step) => {
  expect(flickStep(travel, speed, canGoUp)).toBe(step);
});

test("a touch finds its row, and none on the page that peeks in or below the last", () => {
  const found = [
    [100, 0],
    [100, 65],
    [100, 66],
    [370, 30],
    [8, 30],
    [100, 132],
  ].map(([x, y]) => rowAt(BOARD, x, y)?.id);
  expect(found).toEqual(["milk", "milk", "rice", undefined, undefined, undefined]);
});

test("a touch on a heading finds no row", () => {
  const board = {
    ...BOARD,
    rows: [
      { id: "milk", top: 22 },
      { id: "rice", top: 110 },
    ],
  };
  const found = [10, 22, 87, 100, 110].map((y) => rowAt(board, 100, y)?.id);
  expect(found).toEqual([undefined, "milk", "milk", undefined, "rice"]);
});

test("an arriving row takes its place's touches only once it has been flicked", () => {
  const board = { ...BOARD, arrival: { id: "tea", top: 66 } };
  const found = [undefined, "milk", "tea"].map((flickedId) => rowAt(board, 100, 90, flickedId).id);
  expect(found).toEqual(["rice", "rice", "tea"]);
  expect(rowAt(board, 100, 30, "tea").id).toBe("milk");
});

test("a swipe turns at most one page, the way that it went, and never past an end", () => {
  const distance = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(fc.nat(2), distance, distance, (page, travel, speed) => {
      const next = Math.min(2, Math.max(0, page - Math.sign(travel)));
      const allowed = Math.abs(travel) >= 48 ? [next] : [page, next];
      expect(allowed).toContain(pageAfter({ ...BOARD, page }, travel, speed));
    })
  );
});
