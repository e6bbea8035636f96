import fc from "fast-check";
import { lineCents } from "@/rules/text/money";
import { priceProblem, priceText, typedUnitPrice } from "../priceInput";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

const total = (text) => ({ field: "total", text });
const each = (text) => ({ field: "unitPrice", text });
const centsOf = (price, quantity) =>
  lineCents({ quantity, unitPrice: typedUnitPrice(price, quantity) });
const reopened = (price, quantity) =>
  JSON.parse(JSON.stringify({ kept: typedUnitPrice(price, quantity) }));

it.each([
  [3, each("1.10"), 330],
  [24, total("10.50"), 1050],
  [3, total("2"), 200],
  [3, total("0"), 0],
  [3, total(" "), undefined],
])("%i at %j is %s cents", (quantity, price, cents) => {
  expect([centsOf(price, quantity), priceProblem(price)]).toEqual([cents, undefined]);
});

it("neither refuses nor rounds a stored price, and keeps it when the quantity changes", () => {
  const price = reopened(total("10.50"), 24);
  expect([priceProblem(price), typedUnitPrice(price, 48)]).toEqual([undefined, 0.4375]);
  expect([priceText(price, "unitPrice", 48), priceText(price, "total", 48)]).toEqual([
    "0.44",
    "21.00",
  ]);
});

it.each([each, total])("refuses a third decimal and a negative price", (typed) => {
  expect(priceProblem(typed("1.105"))).toBe("can have at most two decimals");
  expect(priceProblem(typed("-1"))).toMatch("must be from 0");
});

it("tells free from unknown", () => {
  expect([0, undefined].map((kept) => priceText({ kept }, "total", 2))).toEqual(["0.00", ""]);
});

it("keeps any total to the cent, also once it is opened and saved again", () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.integer({ min: 1, max: 999 }), (seed, quantity) => {
      const cents = seed % 99_999_999_900;
      const text = (cents / 100).toFixed(2);
      const again = reopened(reopened(total(text), quantity), quantity);
      expect([centsOf(again, quantity), priceText(again, "total", quantity)]).toEqual([
        cents,
        text,
      ]);
    }),
    { numRuns: 2000 }
  );
});
