import { cheapestRecent, lastPriced, priceSummary, usualQuantity } from "../prices";
import { aPurchase, TODAY } from "../../__tests__/support";

const PURCHASES = [
  ["2027-01-05", 1, undefined, "Corner"],
  ["2026-12-01", 2, 3, "Corner"],
  ["2026-09-01", 6, 2, "Depot"],
  ["2026-07-10", 1, 1.5, "Corner"],
  ["2026-07-09", 1, 1, undefined],
].map(([date, quantity, unitPrice, shopName]) =>
  aPurchase({ date, quantity, unitPrice, shopName })
);

it("finds the last known price", () => {
  expect(lastPriced(PURCHASES).unitPrice).toBe(3);
});

it("finds the cheapest price of the last 180 days", () => {
  expect(cheapestRecent(PURCHASES, TODAY).unitPrice).toBe(1.5);
  expect(cheapestRecent(PURCHASES, "2028-01-01")).toBeUndefined();
});

it.each([
  [[], undefined],
  [[1, 2, 2], 2],
  [[3, 2, 2, 3], 3],
  [[4, 4, 1, 2, 3, 3, 3], 4],
])("takes the usual quantity of %j as %s", (quantities, usual) => {
  expect(usualQuantity(quantities.map((quantity) => aPurchase({ quantity })))).toBe(usual);
});

it("averages prices by quantity, overall and by shop", () => {
  expect(priceSummary(PURCHASES)).toMatchObject({
    last: { unitPrice: 3 },
    lowest: { unitPrice: 1 },
    averageCents: 205,
    cheapestShop: { name: "Depot", cents: 200 },
  });
  expect(priceSummary(PURCHASES.slice(0, 1))).toBeUndefined();
});
