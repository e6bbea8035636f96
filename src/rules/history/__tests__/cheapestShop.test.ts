import { cheapestShop, describeCheapestShop } from "../prices";
import { anItem, aPurchase, aShop, TODAY } from "../../__tests__/support";

const SHOPS = new Map(["A", "B", "C"].map((name) => [name, aShop({ id: name, name })]));

/** Rows are newest first. */
const cheapestOf = (rows, shops = SHOPS) =>
  cheapestShop(
    rows.map(([date, shop, unitPrice, fields]) =>
      aPurchase({ date, shopId: shop, shopName: shop, unitPrice, ...fields })
    ),
    anItem(),
    shops
  );

const A_NOW = ["2027-01-05", "A", 3];

it("names the shop with the lowest latest price, and dates both prices", () => {
  const found = cheapestOf([A_NOW, ["2026-12-20", "C", 4], ["2026-12-01", "B", 2]]);
  expect(describeCheapestShop(found, "$", TODAY)).toBe(
    "Cheapest shop: B, $2.00 on 1 Dec. Next: A, $3.00 on 5 Jan."
  );
});

it.each([
  ["years", "2025-02-10"],
  ["weeks", "2026-11-10"],
])("does not let a shop win because another has gone up in the %s since", (_, then) => {
  const rows = [
    ["2026-12-10", "A", 7],
    [then, "B", 5.5],
    [then, "A", 5],
  ];
  expect(cheapestOf(rows)).toBeUndefined();
  expect(cheapestOf(rows.slice(1)).best.shopName).toBe("A");
});

it("compares prices up to 60 days apart", () => {
  expect(cheapestOf([A_NOW, ["2026-11-06", "B", 2]]).best.shopName).toBe("B");
  expect(cheapestOf([A_NOW, ["2026-11-05", "B", 2]])).toBeUndefined();
});

it("hears a rival's price from before the best one, if that is the nearer to it", () => {
  const rivalThen = (date) => cheapestOf([A_NOW, ["2026-11-06", "B", 2], [date, "A", 1]]);
  expect(rivalThen("2026-09-08")).toBeUndefined();
  expect(rivalThen("2026-09-07").best.shopName).toBe("B");
});

it.each([
  ["an only shop", ["A", 2]],
  ["a free unit", ["B", 0]],
  ["a deleted shop", ["Closed", 2]],
  ["no shop", [undefined, 2]],
  ["the same price", ["B", 3]],
  ["another unit", ["B", 2, { unitLabel: "loaf" }]],
  ["the same shop, imported by name", ["a", 2, { shopId: undefined }]],
])("makes no cheapest of %s", (_, row) => {
  expect(cheapestOf([A_NOW, ["2027-01-01", ...row]])).toBeUndefined();
});

it("looks past a free unit to what the shop charges", () => {
  const rows = [[TODAY, "B", 0], A_NOW, ["2027-01-01", "B", 3.5]];
  expect(cheapestOf(rows).best.shopName).toBe("A");
});

it("takes an imported entry with a shop's name and a total alone", () => {
  const imported = { shopId: undefined, quantity: 24, total: 10.5, unitLabel: "Bags" };
  expect(cheapestOf([A_NOW, ["2027-01-01", "Market", undefined, imported]]).best).toMatchObject({
    shopName: "Market",
    unitPrice: 0.4375,
  });
});

it("gives a renamed shop its new name, and a branch its note", () => {
  const shops = new Map([
    ["A", aShop({ id: "A", name: "Co-op", note: "Station" })],
    ["B", aShop({ id: "B", name: "Co-op", note: "High Street" })],
  ]);
  const { best, next } = cheapestOf([A_NOW, ["2027-01-01", "B", 2]], shops);
  expect([best.shopName, next.shopName]).toEqual(["Co-op (High Street)", "Co-op (Station)"]);
});
