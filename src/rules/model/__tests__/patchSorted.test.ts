import fc from "fast-check";
import { patchSorted } from "../patchSorted";

const byKey = (a, b) => a.key - b.key;

test("any mix of removals, additions and replacements leaves the list as sorting would", () => {
  const fates = fc.array(fc.constantFrom("absent", "kept", "gone", "added", "replaced"), {
    size: "medium",
  });
  fc.assert(
    fc.property(fates, (all) => {
      const those = (age, ...wanted) =>
        all.flatMap((fate, key) => (wanted.includes(fate) ? { key, age } : []));
      const list = those("old", "kept", "gone", "replaced");
      const added = those("new", "added", "replaced").reverse();
      patchSorted(list, { gone: those("old", "gone", "replaced"), added }, byKey);
      expect(list).toEqual([...those("old", "kept"), ...added].sort(byKey));
    })
  );
});

test("a run too long for one call keeps its order", () => {
  const run = (age) => Array.from({ length: 12_000 }, (_, key) => ({ key, age }));
  const list = run("old");
  patchSorted(list, { gone: run("old"), added: run("new") }, byKey);
  expect(list).toEqual(run("new"));
});
