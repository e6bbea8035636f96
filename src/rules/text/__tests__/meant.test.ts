import { meantBy } from "../meant";

const ITEMS = ["Beef", "Berry", "Rice cakes", "Rice", "Shampoo", "Soup"].map((name) => ({ name }));
const namesOf = (records) => records.map(({ name }) => name);

it.each([
  ["rice", ["Rice", "Rice cakes"], [], { isNew: false, respelt: false }],
  ["sham", ["Shampoo"], [], { isNew: true, respelt: false }],
  ["Berries", ["Berry"], [], { isNew: true, respelt: true }],
  ["Shmapoo", ["Shampoo"], [], { isNew: true, respelt: true }],
  ["Soap", [], ["Soup"], { isNew: true, respelt: false }],
  ["Beer", [], ["Beef", "Berry"], { isNew: true, respelt: false }],
])("takes %j for %j, and only asks about %j", (typed, taken, asked, flags) => {
  const { likely, doubtful, ...rest } = meantBy(ITEMS, typed);
  expect([namesOf(likely), namesOf(doubtful), rest]).toEqual([taken, asked, flags]);
});

it("offers everything before anything is typed", () => {
  expect(meantBy(ITEMS, "")).toEqual({ isNew: false, likely: ITEMS, respelt: false, doubtful: [] });
});
