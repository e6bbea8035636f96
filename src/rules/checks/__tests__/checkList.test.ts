import fc from "fast-check";
import { checkListText, orderedChecks, placeOnCheck } from "../checkList";
import { aCheck, aHousehold, anItem, aShop } from "../../__tests__/support";

const documents = {
  items: [
    anItem({ category: "Pantry" }),
    anItem({ id: "milk", name: "Milk", category: "Dairy", unitLabel: "carton" }),
    anItem({ id: "soap", name: "Soap", unitLabel: "" }),
    anItem({ id: "oats", name: "Oats", category: "Pantry" }),
  ],
  shops: [aShop(), aShop({ id: "depot", name: "Depot" })],
  checks: [
    aCheck({ itemId: "oats", sequence: 4, shopId: "corner" }),
    aCheck({ itemId: "milk", sequence: 3, quantity: 3, unitPrice: 1.1 }),
    aCheck({ itemId: "rice", sequence: 2, shopId: "depot", unitPrice: 2.5 }),
    aCheck({ itemId: "soap", sequence: 1 }),
  ],
};

it.each([
  ["added", ["soap", "rice", "milk", "oats"]],
  ["shop", ["oats", "rice", "soap", "milk"]],
  ["category", ["milk", "rice", "oats", "soap"]],
])("orders by %s, with blanks last and equals as added", (order, ids) => {
  expect(orderedChecks(aHousehold(documents), order).map(({ itemId }) => itemId)).toEqual(ids);
});

it("writes the list as text in the chosen order", () => {
  const household = aHousehold({ ...documents, settings: { checkOrder: "category" } });
  expect(checkListText(household).split("\n")).toEqual([
    "Purchase check",
    "- Milk: 3 cartons · $1.10 each",
    "- Rice: 1 bag · $2.50 each · Depot",
    "- Oats: 1 bag · Corner Market",
    "- Soap: 1 unit",
    "Total: $5.80 + 2 unpriced",
  ]);
});

it("gives no total when nothing has a price", () => {
  expect(checkListText(aHousehold({ checks: [aCheck()] }))).toBe("Purchase check\n- Rice: 1 bag");
});

it("tells an added item's place in any order, both before and after it is added", () => {
  const anyRow = fc.record({
    category: fc.constantFrom(undefined, "Dairy", "dairy", "Pantry"),
    shopId: fc.constantFrom(undefined, "corner", "depot"),
  });
  const anyOrder = fc.constantFrom(undefined, "added", "shop", "category");
  fc.assert(
    fc.property(fc.array(anyRow), anyRow, anyOrder, (rows, added, checkOrder) => {
      const itemId = `item${rows.length}`;
      const items = [...rows, added].map(({ category }, at) =>
        anItem({ id: `item${at}`, category })
      );
      const checks = [...rows, {}].map(({ shopId }, at) =>
        aCheck({ itemId: `item${at}`, sequence: at + 1, shopId })
      );
      const [before, after] = [checks.slice(0, -1), checks].map((open) =>
        aHousehold({ ...documents, items, checks: open, settings: { checkOrder } })
      );
      const place = orderedChecks(after, checkOrder).findIndex((check) => check.itemId === itemId);
      expect([placeOnCheck(before, itemId), placeOnCheck(after, itemId)]).toEqual([place, place]);
    })
  );
});
