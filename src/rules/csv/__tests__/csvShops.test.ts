import fc from "fast-check";
import { planShopImport } from "../shops";
import { aHousehold, aShop, TODAY } from "../../__tests__/support";
import { sampleFile } from "../samples";
import { applied, example, fixture, planned } from "./support";

const HEADER = "name,lat,lng,note\n";

function imported(file, existing = []) {
  const household = aHousehold({ shops: existing });
  const plan = planned(planShopImport, file, household);
  const draft = applied(plan, household);
  return { ...plan, shops: [...draft.household.shops.values()], edits: draft.edits };
}

test("the example file imports whole", () => {
  const { shops, skipped } = imported(example("shops"));
  expect(skipped).toEqual([]);
  expect(shops).toMatchObject([
    { name: "Corner Market", lat: 51.5007, lng: -0.1246, note: "Open late, cash only" },
    { name: "Riverside Supermarket" },
    { name: "Farm stall", lat: undefined, lng: undefined },
  ]);
});

test("coordinates take a decimal comma, and their longer headings", () => {
  const { shops } = imported("Shop;Longitude;Latitude\nKiosk;13,405;52,520");
  expect(shops).toMatchObject([{ name: "Kiosk", lat: 52.52, lng: 13.405 }]);
});

test("a bad or half place is reported", () => {
  expect(imported(`${HEADER}A,95,10,\nB,10,181,\nC,10,,`).skipped).toEqual([
    { line: 2, name: "A", column: "lat", cause: "must be from -90 to 90" },
    { line: 3, name: "B", column: "lng", cause: "must be from -180 to 180" },
    { line: 4, name: "C", column: "lng", cause: "is required when lat is given" },
  ]);
});

test("an item file is not taken for shops", () => {
  expect(() => imported("name,mode,value\nRice,daysPerUnit,1")).toThrow('Choose "Import items"');
});

test("a last row named Total is a shop unless it adds up the others", () => {
  expect(imported(`${HEADER}A,10,1,\nB,20,2,\nTotal,30,3,`).added).toBe(2);
  expect(imported(`${HEADER}A,10,1,\nB,20,2,\nTotal,15,1.5,`).added).toBe(3);
});

test("a row gives its place to a shop that has none, and another place is a branch", () => {
  const file = `${HEADER}corner market,1,2,\nCorner Market,3,4,`;
  const { shops, added, updated } = imported(file, [aShop({ note: "Ours" })]);
  expect([added, updated]).toEqual([1, 1]);
  expect(shops).toMatchObject([aShop({ note: "Ours", lat: 1, lng: 2 }), { lat: 3, lng: 4 }]);
});

test("a row without a place updates the only shop of its name, and never picks a branch", () => {
  const file = `${HEADER}Corner Market,,,Shut on Sundays`;
  const first = aShop({ lat: 1, lng: 2 });
  expect(imported(file, [first]).shops).toEqual([{ ...first, note: "Shut on Sundays" }]);
  const amongBranches = imported(file, [first, aShop({ id: "branch", lat: 3, lng: 4 })]);
  expect(amongBranches).toMatchObject({ edits: [], skipped: [{ line: 2, column: "name" }] });
});

test("importing any file twice changes nothing the second time", () => {
  const shop = fc.record({
    name: fc.constantFrom("A", "a", "B"),
    lat: fc.constantFrom(undefined, 1, 2),
    note: fc.constantFrom(undefined, "x", "y"),
  });
  fc.assert(
    fc.property(fc.array(shop), fc.array(shop, { minLength: 1 }), (existing, rows) => {
      const file = HEADER + rows.map(({ name, lat, note }) => [name, lat, lat, note]).join("\n");
      const before = existing.map((fields, n) => aShop({ ...fields, lng: fields.lat, id: `${n}` }));
      const once = imported(file, before);
      expect(once.shops).toHaveLength(before.length + once.added);
      expect(imported(file, once.shops)).toMatchObject({ added: 0, updated: 0, edits: [] });
    })
  );
});

test("a file with a bad place imports the rest, and nothing the second time", () => {
  const { shops, skipped } = imported(fixture("shops"));
  expect(shops.map(({ lat }) => lat)).toEqual([51.5007, undefined]);
  expect(skipped).toMatchObject([{ line: 4, name: "Nowhere", column: "lat" }]);
  expect(imported(fixture("shops"), shops).edits).toEqual([]);
});

test("a file with no place columns gives shops with no place, and the preview says so", () => {
  expect(imported(fixture("shops-no-place"))).toMatchObject({
    shops: [
      { name: "Corner Market", lat: undefined },
      { name: "Big Store", lat: undefined },
    ],
    warnings: [expect.stringContaining("no place")],
  });
  expect(imported(sampleFile("shops", TODAY))).toMatchObject({ added: 2, warnings: [] });
});

test("a stray quote that swallows other rows is pointed out", () => {
  const { shops, warnings } = imported(fixture("open-quote"));
  expect(shops.map(({ name }) => name)).toEqual(["North", "West"]);
  expect(warnings).toEqual(["North's note runs from line 2 to line 4. Check its quotes."]);
});
