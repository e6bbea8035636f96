import fc from "fast-check";
import { HEADING_HEIGHT, metricsFor, pitchOf } from "../layout";
import { paginate } from "../pagination";

const metrics = metricsFor(1, false, 844);
const PITCH = pitchOf(metrics);

/** Each letter is a row, and names its group. */
const laidOut = (letters, height, expanded = true) =>
  paginate({ ids: [...letters], groups: [...letters] }, { height, metrics, expanded });

test("a heading is repeated on the page that its group runs on to", () => {
  expect(laidOut("abbb", 3 * PITCH + 2 * HEADING_HEIGHT)).toEqual({
    starts: [0, 3],
    tops: [22, 110, 176, 22],
    headings: new Map([
      [0, "a"],
      [1, "b"],
      [3, "b"],
    ]),
  });
});

test.each([
  ["one group", "aaaa", 6 * PITCH, true],
  ["a list that they would push on to a second page", "aabb", 4 * PITCH, true],
  ["a section with little of the screen", "aaabbb", 4 * PITCH, false],
])("there are no headings for %s", (_, letters, height, expanded) => {
  expect(laidOut(letters, height, expanded).headings.size).toBe(0);
});

test("rows and headings never overlap or run past the foot, and no page is empty", () => {
  const anyLetters = fc.array(fc.constantFrom(..."abcd"), { minLength: 1, maxLength: 40 });
  const anyHeight = fc.integer({ min: PITCH, max: 900 });
  fc.assert(
    fc.property(anyLetters, anyHeight, fc.boolean(), (letters, height, expanded) => {
      const { starts, tops, headings } = laidOut(letters.sort(), height, expanded);
      expect(new Set(starts).size).toBe(starts.length);
      expect(tops).toHaveLength(letters.length);
      tops.forEach((top, at) => {
        const above = starts.includes(at) ? 0 : tops[at - 1] + PITCH;
        expect(top).toBe(above + (headings.has(at) ? HEADING_HEIGHT : 0));
        expect(top + PITCH).toBeLessThanOrEqual(height);
      });
    })
  );
});
