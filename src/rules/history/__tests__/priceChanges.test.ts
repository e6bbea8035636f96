import fc from "fast-check";
import { describeRise, priceChanges, riseOf } from "../priceChanges";
import { aPurchase, aShop, finish, TODAY } from "../../__tests__/support";

const CATALOGUE = { items: new Map(), shops: new Map([["corner", aShop()]]) };
const [JULY, JANUARY] = ["2026-07-10", "2027-01-05"];

const bought = (itemId, date, unitPrice, fields) =>
  aPurchase({ itemId, date, unitPrice, shopId: "corner", ...fields });
const moved = (itemId, from, to, fields) => [
  bought(itemId, JULY, from, fields),
  bought(itemId, JANUARY, to, fields),
];
function changesIn(...purchases) {
  const newestFirst = purchases.flat().sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
  return finish(priceChanges(newestFirst, TODAY, CATALOGUE));
}

const THREE = [moved("milk", 1, 1.1, { quantity: 10 }), moved("tea", 5, 4.5), moved("salt", 5, 5)];

it("weights the basket by what the household buys, and lists what costs it most first", () => {
  const { basket, changes } = changesIn(...THREE);
  // 20 × 1.10 + 2 × 4.50 + 2 × 5 is 41, against 40.
  expect(describeRise(basket.rise)).toBe("up 2.5%");
  expect(basket).toMatchObject({ itemCount: 3, range: { from: JULY, to: JANUARY } });
  expect(changes.map((change) => [change.itemId, describeRise(riseOf(change))])).toEqual([
    ["milk", "up 10%"],
    ["tea", "down 10%"],
  ]);
  expect(changes[0]).toMatchObject({
    shopName: "Corner Market",
    first: { date: JULY, unitPrice: 1 },
    last: { date: JANUARY, unitPrice: 1.1 },
  });
});

it("gives no basket for fewer than three items", () => {
  expect(changesIn(...THREE.slice(0, 2))).toMatchObject({ basket: undefined, changes: [{}, {}] });
});

it.each([
  ["another shop", JULY, 1, { shopId: "depot" }],
  ["another unit", JULY, 1, { unitLabel: "loaf" }],
  ["a free unit", JULY, 0, {}],
  ["an unknown price", JULY, undefined, {}],
  ["a price under four weeks older", "2026-12-09", 1, {}],
  ["a price over half a year old", "2026-07-06", 1, {}],
])("does not compare with %s", (_, date, price, fields) => {
  const found = changesIn(bought("rice", JANUARY, 2), bought("rice", date, price, fields));
  expect(found).toEqual({ changes: [] });
});

it("does not take two purchases with no shop to be from the same one", () => {
  expect(changesIn(moved("rice", 1, 2, { shopId: undefined })).changes).toEqual([]);
});

it.each([
  ["a pack's total typed as its unit price", moved("eggs", 0.44, 10.5, { quantity: 24 })],
  ["an item first bought lately", [bought("jam", "2026-12-01", 3), bought("jam", JANUARY, 4)]],
])("lists %s, and keeps it out of the basket", (_, odd) => {
  const { basket, changes } = changesIn(...THREE, odd);
  expect(basket).toEqual(changesIn(...THREE).basket);
  expect(changes).toHaveLength(3);
});

it("finds the same rise in the basket when every price has risen by it", () => {
  const lines = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 99 })),
    {
      minLength: 3,
    }
  );
  fc.assert(
    fc.property(lines, fc.integer({ min: -50, max: 100 }), (prices, percent) => {
      const pairs = prices.map(([cents, quantity], at) =>
        moved(`item-${at}`, cents / 100, (cents * (100 + percent)) / 10_000, { quantity })
      );
      expect(changesIn(...pairs).basket.rise).toBeCloseTo(percent / 100, 9);
    })
  );
});
