import fc from "fast-check";
import { FIELD, problemWith } from "../../model/fields";
import { nameKey, normalised } from "../names";
import { searchByName } from "../search";
import { similarlyNamed } from "../similarNames";

test.each([
  [" rice", "Rice"],
  ["Baker’s yeast", "Baker's yeast"],
  ["Baker´s  yeast", "Baker's\u00a0yeast"],
  ["Mu\u0308sli", "MÜSLI"],
  ["Weißbrot", "WEISSBROT"],
  ["İncir", "incir"],
  ["ıspanak", "Ispanak"],
  ["ﾐﾙｸ", "ミルク"],
  ["\u2068Rice\u2069", "Rice"],
])("%j and %j are one name", (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

test("an accent or a plural makes another name", () => {
  expect(new Set(["Pate", "Pâté", "Pates"].map(nameKey)).size).toBe(3);
});

test("a name keeps its key in any Unicode form and spacing", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."aÉñüßøİı ’'ガ한й") }), (name) => {
      expect(nameKey(` ${name.normalize("NFD").replaceAll(" ", "  ")}`)).toBe(nameKey(name));
    })
  );
});

test("a name of 240,000 accents is refused, and is never sorted as one run", () => {
  const name = `a${"\u0301\u0316".repeat(120_000)}`;
  expect(problemWith(FIELD.name, name)).toBe("must be at most 60 characters");
  expect(normalised(name, "NFD")).not.toMatch(/[\u0301\u0316]{31}/);
  expect(searchByName([{ name: "Rice" }], name)).toEqual([]);
});

test.each([
  ["smor", "Smør"],
  ["maslo", "Masło"],
  ["dau", "Đậu phụ"],
  ["sosse", "Soße"],
  ["oeuf", "Œufs"],
  ["fistik", "Fıstık"],
  ["ارز", "أرز"],
  ["إرز", "آرُز"],
  ["أرز", "ٱرز"],
  ["ばたー", "バター"],
  ["ﾐｿ", "みそ"],
])("a search for %s finds %s", (query, name) => {
  // Three plain matches keep the search for typos out of it.
  const records = [{ name }, ...Array.from({ length: 3 }, () => ({ name: query }))];
  expect(searchByName(records, query)).toContain(records[0]);
});

describe("did you mean", () => {
  const names = "Berry,Tomatoes,Loaf,Glass,Olives,Crème fraîche,Toothpaste,Yoghurt,Butter,Rice";
  const records = [...names.split(","), "Vitamin C", "Nappies 3 pack"].map((name) => ({ name }));

  test.each([
    ["Berries", "Berry"],
    ["tomato", "Tomatoes"],
    ["Loaves", "Loaf"],
    ["Glasses", "Glass"],
    ["Olive", "Olives"],
    ["creme-fraiche", "Crème fraîche"],
    ["Tooth paste", "Toothpaste"],
    ["Toohtpaste", "Toothpaste"],
    ["Yogurt", "Yoghurt"],
    ...["berry ", "Batter", "Ice", "Vitamin D", "Nappies 4 pack", ""].map((name) => [
      name,
      undefined,
    ]),
  ])("%j: %s", (typed, meant) => expect(similarlyNamed(records, typed)?.name).toBe(meant));
});
