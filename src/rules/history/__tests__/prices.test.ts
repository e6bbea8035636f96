import { describeEntryAmount } from "../entryWords";
import { lastPriced, priceSummary, usualQuantity } from "../prices";
import { anItem, aPurchase } from "../../__tests__/support";

const PURCHASES = [
  ["2027-01-05", 1, undefined, "Corner"],
  ["2026-12-01", 2, 3, "Corner"],
  ["2026-10-01", 1, 0, "Corner"],
  ["2026-09-01", 6, 2, "Depot"],
  ["2026-07-10", 1, 1.5, "Corner"],
  ["2026-07-09", 1, 1, "Market"],
].map(([date, quantity, unitPrice, shopName]) =>
  aPurchase({ date, quantity, unitPrice, shopName })
);

it("finds the last known price", () => {
  expect(lastPriced(PURCHASES).unitPrice).toBe(3);
});

it.each([
  [[], undefined],
  [[1, 2, 2], 2],
  [[3, 2, 2, 3], 3],
  [[4, 4, 1, 2, 3, 3, 3], 4],
])("takes the usual quantity of %j as %s", (quantities, usual) => {
  expect(usualQuantity(quantities.map((quantity) => aPurchase({ quantity })))).toBe(usual);
});

it("averages what was paid by quantity, and says where and when each price was", () => {
  expect(priceSummary(PURCHASES, anItem())).toMatchObject({
    last: { unitPrice: 3, shopName: "Corner", date: "2026-12-01" },
    lowest: { unitPrice: 1, shopName: "Market", date: "2026-07-09" },
    averageCents: 205,
    range: { from: "2026-07-09", to: "2026-12-01" },
  });
  expect(priceSummary(PURCHASES.slice(0, 1), anItem())).toBeUndefined();
});

it("averages line totals, not rounded unit prices", () => {
  const lines = [14.4, 14.4, 14.9].map((total) =>
    aPurchase({ quantity: 100, total, unitPrice: total / 100 })
  );
  expect(priceSummary(lines, anItem()).averageCents).toBe(15);
});

describe("after the item's unit has changed", () => {
  const item = anItem({ unitLabel: "loaf" });
  const bags = aPurchase({ quantity: 2, unitPrice: 1, unitLabel: "bag" });
  const loaves = aPurchase({ quantity: 3, unitPrice: 4 });

  it("shows an entry in the unit that it was bought in", () => {
    expect(describeEntryAmount(bags, item, "$")).toBe("2 bags × $1.00");
    expect(describeEntryAmount(loaves, item, "$")).toBe("3 × $4.00");
  });

  it("never mixes the two", () => {
    expect(priceSummary([loaves, bags], item)).toMatchObject({
      unit: "loaf",
      lowest: { unitPrice: 4 },
      averageCents: 400,
      inOtherUnits: 1,
    });
    expect(priceSummary([bags], item)).toMatchObject({ unit: "bag", averageCents: 100 });
    expect(lastPriced([bags], item)).toBeUndefined();
    expect(usualQuantity([loaves, bags, bags], item)).toBe(3);
  });
});

it("gives an unpriced entry its unit in place of a sum", () => {
  const entry = aPurchase({ quantity: 3, unitPrice: undefined, total: undefined });
  expect(describeEntryAmount(entry, anItem(), "$")).toBe("3 bags, no price");
});

it("shows the unit price of an entry that has only a total", () => {
  expect(describeEntryAmount(aPurchase({ quantity: 4, total: 5 }), anItem(), "$")).toBe(
    "4 × $1.25"
  );
});
