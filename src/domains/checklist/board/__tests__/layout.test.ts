import fc from "fast-check";
import {
  BAR_HEIGHT,
  holdsBoth,
  metricsFor,
  NOTE_HEIGHT,
  pitchOf,
  rowsIn,
  shareHeight,
} from "../layout";

const NORMAL = metricsFor(1, false, 844);
const heightOf = (rows, metrics) => rows * pitchOf(metrics);
const roomFor = (rows) => 2 * NORMAL.headerHeight + NOTE_HEIGHT + heightOf(rows, NORMAL);

function shareRows(height, metrics, needs, only) {
  const { low, check } = shareHeight(height, metrics, needs, only);
  return { low: rowsIn(low.height, metrics), check: rowsIn(check.height, metrics) };
}

describe("row metrics", () => {
  test("a row at normal text size is 60 high, and small text does not shrink it", () => {
    expect(NORMAL).toEqual({ stacked: false, nameLines: 2, rowHeight: 60, headerHeight: 44 });
    expect(metricsFor(0.8, false, 844)).toEqual(NORMAL);
  });

  test("large text on a short screen gives up the name's second line", () => {
    expect(metricsFor(2, true, 844)).toMatchObject({ nameLines: 2, rowHeight: 156 });
    expect(metricsFor(2, true, 568)).toMatchObject({ nameLines: 1, rowHeight: 116 });
  });
});

describe("sharing the height", () => {
  test("both sections show only when each can have a row", () => {
    expect(holdsBoth(roomFor(2) - NOTE_HEIGHT, NORMAL)).toBe(true);
    expect(holdsBoth(roomFor(2) - NOTE_HEIGHT - 1, NORMAL)).toBe(false);
  });

  test.each([
    ["two long lists halve it", 8, { low: 20, check: 20 }, { low: 4, check: 4 }],
    ["the check gets the odd row", 7, { low: 20, check: 20 }, { low: 3, check: 4 }],
    ["a short low list leaves the rest", 8, { low: 1, check: 20 }, { low: 1, check: 7 }],
    ["a short check leaves the rest", 8, { low: 20, check: 3 }, { low: 5, check: 3 }],
    ["the first check moves nothing", 8, { low: 20, check: 1 }, { low: 6, check: 2 }],
    ["lists that just fit are shown whole", 8, { low: 7, check: 1 }, { low: 7, check: 1 }],
    ["two empty lists halve it", 8, { low: 0, check: 0 }, { low: 4, check: 4 }],
    ["an empty check keeps room for its hint", 8, { low: 20, check: 0 }, { low: 6, check: 2 }],
    ["an empty check yields when it is tight", 3, { low: 20, check: 0 }, { low: 2, check: 1 }],
    ["an empty low list yields to the check", 8, { low: 0, check: 20 }, { low: 1, check: 7 }],
  ])("%s", (_, rows, counts, expected) => {
    expect(shareRows(roomFor(rows), NORMAL, counts, undefined)).toEqual(expected);
  });
});

test.each([
  ["takes a row from a roomy screen", roomFor(4), true, 3],
  ["is left out of a cramped one", roomFor(3), false, 3],
  ["is shown where it costs no row", roomFor(3) + NOTE_HEIGHT, true, 3],
])("the low list's note %s", (_, height, shown, rows) => {
  const needs = { low: 9, check: 9, lowNote: true };
  const { low, check } = shareHeight(height, NORMAL, needs, undefined);
  expect([low.noted, rowsIn(low.height + check.height, NORMAL)]).toEqual([shown, rows]);
});

describe("on any screen", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  // Thirds of a point, as a phone measures.
  const heights = fc.integer({ min: 0, max: 4200 }).map((pixels) => pixels / 3);
  const anyMetrics = fc
    .tuple(between(0.8, 3.6), fc.boolean(), between(480, 1400))
    .map((screen) => metricsFor(...screen));
  const anyCounts = fc.record({ low: fc.nat(30), check: fc.nat(30) });

  test("two sections fill the height with whole rows, never exceed it, and each has a row", () => {
    fc.assert(
      fc.property(heights, anyMetrics, anyCounts, (height, metrics, counts) => {
        fc.pre(holdsBoth(height, metrics));
        const { low, check } = shareRows(height, metrics, counts, undefined);
        const { noted } = shareHeight(height, metrics, counts, undefined).check;
        const spare =
          height -
          2 * metrics.headerHeight -
          (noted ? NOTE_HEIGHT : 0) -
          heightOf(low + check, metrics);
        expect(spare).toBeGreaterThanOrEqual(0);
        expect(spare).toBeLessThan(heightOf(1, metrics));
        expect([low, check].every((rows) => Number.isInteger(rows) && rows >= 1)).toBe(true);
      }),
      { numRuns: 1000 }
    );
  });

  test("neither list is paged when both would fit", () => {
    const someCounts = fc.record({
      low: fc.integer({ min: 1, max: 9 }),
      check: fc.integer({ min: 1, max: 9 }),
    });
    fc.assert(
      fc.property(someCounts, fc.nat(5), (counts, spare) => {
        const height = roomFor(counts.low + counts.check + spare);
        const rows = shareRows(height, NORMAL, counts, undefined);
        expect(rows.low).toBeGreaterThanOrEqual(counts.low);
        expect(rows.check).toBeGreaterThanOrEqual(counts.check);
      })
    );
  });

  test("a lone section has a row, and more only where they fit beside the other's bar", () => {
    const names = fc.constantFrom(["low", "check"], ["check", "low"]);
    fc.assert(
      fc.property(
        heights,
        anyMetrics,
        anyCounts,
        names,
        (height, metrics, counts, [only, other]) => {
          const rows = shareRows(height, metrics, counts, only);
          const otherBar = only === "check" && holdsBoth(height, metrics) ? 0 : BAR_HEIGHT;
          const room = height - metrics.headerHeight - otherBar;
          expect(rows[other]).toBe(0);
          expect(rows[only]).toBeGreaterThanOrEqual(1);
          expect(heightOf(rows[only], metrics)).toBeLessThanOrEqual(
            Math.max(room, heightOf(1, metrics))
          );
          expect(heightOf(rows[only] + 1, metrics)).toBeGreaterThan(room);
        }
      ),
      { numRuns: 1000 }
    );
  });
});
