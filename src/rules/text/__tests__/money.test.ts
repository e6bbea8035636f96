import fc from "fast-check";
import { MAX_BOUGHT, MAX_PRICE } from "../../model/limits";
import { describeTally, formatPrice, lineCents, tallyOf } from "../money";

it("totals any allowed price and quantity exactly, also from a stored total", () => {
  const cents = fc.oneof(fc.nat(10_000), fc.noBias(fc.nat(MAX_PRICE * 100)));
  fc.assert(
    fc.property(cents, fc.integer({ min: 1, max: MAX_BOUGHT }), (unit, quantity) => {
      expect(lineCents({ quantity, unitPrice: unit / 100 })).toBe(unit * quantity);
      expect(lineCents({ quantity, total: (unit * quantity) / 100 })).toBe(unit * quantity);
    }),
    { numRuns: 3000 }
  );
});

it.each([
  [7.5, "$", "$7.50"],
  [1234567.5, "€", "€1,234,567.50"],
  [1.005, "CHF", "CHF\u00a01.01"],
])("shows %d in %s as %s", (amount, currency, text) => {
  expect(formatPrice(amount, currency)).toBe(text);
});

it.each([
  [[1.1], "$3.30"],
  [[0], "$0.00"],
  [[1.1, undefined], "$3.30 + 1 unpriced"],
  [[undefined, undefined], "2 unpriced"],
])("tallies three each at %j as %s", (prices, text) => {
  const lines = prices.map((unitPrice) => ({ quantity: 3, unitPrice }));
  expect(describeTally(tallyOf(lines), "$")).toBe(text);
});
