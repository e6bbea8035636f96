import fc from "fast-check";
import { emptyView, queryHistory } from "../historyQuery";
import { anItem, finish } from "../../__tests__/support";

const ITEMS = new Map([
  ["rice", anItem({ name: "Basmati" })],
  ["milk", anItem({ id: "milk", name: "Milk" })],
]);
const BOUGHT_AS = { rice: "Rice", milk: "Milk" };
const DAYS = ["2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01", "2027-01-06"];
const SHOPS = [{}, { shopId: "corner", shopName: "Corner" }, { shopName: "Old mill" }];

const oneOf = (...values) => fc.constantFrom(...values);
const maybe = (...values) => fc.oneof(fc.constant(undefined), oneOf(...values));

const histories = fc
  .array(
    fc.record({
      itemId: oneOf("rice", "milk"),
      date: oneOf(...DAYS),
      shop: oneOf(...SHOPS),
      quantity: fc.integer({ min: 1, max: 999 }),
      cents: fc.option(fc.nat(99_999), { nil: undefined }),
    }),
    { maxLength: 60, size: "max" }
  )
  .map((rows) =>
    rows
      .map((row) => ({
        ...row,
        ...row.shop,
        itemName: BOUGHT_AS[row.itemId],
        unitPrice: row.cents && row.cents / 100,
      }))
      .sort((a, b) => Date.parse(b.date) - Date.parse(a.date))
  );

const filters = fc.record({
  itemId: maybe("rice", "milk"),
  shopKey: maybe("", "corner", "Old mill"),
  range: maybe({ from: DAYS[1], to: DAYS[3] }, { from: DAYS[2], to: DAYS[2] }),
  month: maybe("2026-12", "2027-01"),
  text: maybe("rice", "BASM", "mil", "corner milk", "tea"),
});

function matches(row, { itemId, shopKey, range, text = "" }) {
  const names = `${row.itemName} ${ITEMS.get(row.itemId).name} ${row.shopName ?? ""}`.toLowerCase();
  return (
    [undefined, row.itemId].includes(itemId) &&
    [undefined, row.shopId ?? row.shopName ?? ""].includes(shopKey) &&
    (!range || (range.from <= row.date && row.date <= range.to)) &&
    text
      .toLowerCase()
      .split(" ")
      .every((word) => names.includes(word))
  );
}

const tally = (rows) => ({
  count: rows.length,
  cents: rows.reduce((sum, row) => sum + (row.cents ?? 0) * row.quantity, 0),
  unpriced: rows.filter((row) => row.cents === undefined).length,
});

const groups = (rows, keyOf) =>
  [...new Set(rows.map(keyOf))].map((key) => [key, rows.filter((row) => keyOf(row) === key)]);

it("filters, groups and totals to the cent as a plain scan does", () => {
  fc.assert(
    fc.property(histories, filters, (history, filter) => {
      const view = finish(queryHistory(history, filter, ITEMS, emptyView()));
      const charted = history.filter((row) => matches(row, filter));
      const listed = charted.filter((row) => row.date.startsWith(filter.month ?? ""));
      expect(view.total).toEqual(tally(listed));
      expect(view.days).toEqual(
        groups(listed, (row) => row.date).map(([date, entries]) => ({
          date,
          entries,
          ...tally(entries),
        }))
      );
      expect([...view.months]).toEqual(
        groups(charted, (row) => row.date.slice(0, 7)).map(([month, rows]) => [month, tally(rows)])
      );
    }),
    { numRuns: 500 }
  );
});
