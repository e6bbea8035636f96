import fc from "fast-check";
import { inGroups, orderedChecks, placeOnCheck } from "../checkList";
import { checkListText } from "../listText";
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
  const household = aHousehold({ ...documents, settings: { checkOrder: order } });
  expect(orderedChecks(household).map(({ itemId }) => itemId)).toEqual(ids);
});

it("puts categories in the shopper's order, whatever their case, and then the rest by name", () => {
  const items = ["Pantry", "Bakery", "dairy", undefined, "Dairy", "Apples"].map((category, at) =>
    anItem({ id: `item${at}`, category })
  );
  const household = aHousehold({ items, settings: { categoryOrder: ["pantry", "Gone", "DAIRY"] } });
  const groups = inGroups(
    household,
    items.map(({ id }) => ({ itemId: id }))
  );
  expect(groups.map(({ name, lines }) => `${name} ${lines.length}`)).toEqual([
    "Pantry 1",
    "dairy 2",
    "Apples 1",
    "Bakery 1",
    "Other 1",
  ]);
});

it("writes the list as text, under its headings", () => {
  expect(checkListText(aHousehold(documents)).split("\n")).toEqual([
    "Purchase check",
    "Dairy:",
    "- Milk: 3 cartons · $1.10 each",
    "Pantry:",
    "- Rice: 1 bag · $2.50 each · Depot",
    "- Oats: 1 bag · Corner Market",
    "Other:",
    "- Soap: 1 unit",
    "Total: $5.80 + 2 unpriced",
  ]);
});

it("writes notes, and marks the ticked lines of a mixed list", () => {
  const checks = [aCheck(), aCheck({ itemId: "oats", planned: true, note: "jumbo", sequence: 2 })];
  expect(checkListText(aHousehold({ ...documents, checks }))).toBe(
    "Purchase check\n✓ Rice: 1 bag\n- Oats: 1 bag (jumbo)"
  );
});

it("isolates right-to-left text from the figures beside it", () => {
  const household = aHousehold({
    items: [anItem({ name: "אורז" })],
    shops: [aShop({ name: "السوق" })],
    checks: [aCheck({ quantity: 2, unitPrice: 3, note: "מלא", shopId: "corner" })],
  });
  expect(checkListText(household).split("\n")[1]).toBe(
    "- \u2068אורז\u2069: 2 bags (\u2068מלא\u2069) · $3.00 each · \u2068السوق\u2069"
  );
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
      // With no order chosen, the check beside the low list is as added.
      const place = checkOrder
        ? orderedChecks(after).findIndex((check) => check.itemId === itemId)
        : rows.length;
      expect([before, after].map((household) => placeOnCheck(household, itemId).index)).toEqual([
        place,
        place,
      ]);
    })
  );
});
