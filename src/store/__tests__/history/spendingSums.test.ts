import fc from "fast-check";
import { anItem, aPurchase, aShop, finish, TODAY } from "@/rules/__tests__/support";
import { emptyView, queryHistory } from "@/rules/history/historyQuery";
import { periodName } from "@/rules/history/periods";
import { sharesOf } from "@/rules/history/spending/shares";
import { spendingOf } from "@/rules/history/spending/spending";
import { visitsOf } from "@/rules/history/visits";
import { HistoryIndex } from "../../historyIndex";
import { dayAfter } from "../support/households";

const NAMES = { rice: ["Rice", "Basmati"], milk: ["Milk", "Milk"], soap: ["Soap", "Soap"] };
const SHOPS = new Map([["corner", aShop({ name: "Greens" })]]);
/** Each way that an entry can name a shop, with the shop that it means. */
const MENTIONS = [
  { means: "No shop" },
  { means: "Greens", shopId: "corner", shopName: "Corner" },
  { means: "Greens", shopId: "corner", shopName: "Greens" },
  { means: "Greens", shopName: "GREENS" },
  { means: "Closed", shopId: "gone", shopName: "Closed" },
  { means: "Old mill", shopName: "Old mill" },
];
const SHOP_KEYS = { "": "No shop", corner: "Greens", gone: "Closed" };

const oneOf = (...values) => fc.constantFrom(...values);
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
const days = fc.integer({ min: -130, max: 2 }).map((ahead) => dayAfter(TODAY, ahead));
const categories = fc.array(oneOf(undefined, "Pantry", "pantry", "Fridge"), { minLength: 3 });

const rows = fc.record({
  itemId: oneOf(...Object.keys(NAMES)),
  date: fc.oneof(days, oneOf("2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01")),
  shop: oneOf(...MENTIONS),
  quantity: fc.integer({ min: 1, max: 999 }),
  cents: fc.option(fc.nat(999_999), { nil: undefined }),
  stored: oneOf(["total"], ["unitPrice"], ["total", "unitPrice"]),
  fate: oneOf("kept", "kept", "added", "edited", "deleted"),
});
const ranges = fc
  .tuple(fc.oneof(days, oneOf("2026-11-01", "2026-12-01")), fc.oneof(days, oneOf("2026-12-31")))
  .map((ends) => ({ from: ends.sort()[0], to: ends[1] }));
const filters = fc.record({
  itemId: maybe(maybe(oneOf("rice", "milk"))),
  shopKey: maybe(oneOf(...Object.keys(SHOP_KEYS))),
  category: maybe(maybe(oneOf("", "Pantry"))),
  range: maybe(ranges),
  text: maybe(oneOf("rice", "BASM", "mil", "corner milk", "greens", "fridge", "tea")),
});

const itemsIn = (categories) =>
  new Map(
    Object.entries(NAMES).map(([id, [, name]], at) => [
      id,
      anItem({ id, name, category: categories[at] }),
    ])
  );

/** Loaded, and then changed: entries are added, edited and deleted, and items change category. */
const histories = fc
  .tuple(fc.array(rows, { maxLength: 60, size: "max" }), categories, categories)
  .map(([drawn, categoriesAtStart, categoriesNow]) => {
    const all = drawn.map(({ shop, stored, ...row }, sequence) => {
      const price = { total: row.cents / 100, unitPrice: row.cents / 100 / row.quantity };
      const fields = row.cents === undefined ? [] : stored.map((field) => [field, price[field]]);
      const [itemName] = NAMES[row.itemId];
      return aPurchase({ ...row, ...shop, ...Object.fromEntries(fields), itemName, sequence });
    });
    const edits = all.map((now) => ({
      collection: "purchases",
      before: {
        kept: now,
        deleted: now,
        edited: { ...now, date: "2026-12-15", total: 1, shopId: "x" },
      }[now.fate],
      after: now.fate === "deleted" ? undefined : now,
    }));
    const items = itemsIn(categoriesNow);
    const index = new HistoryIndex(itemsIn(categoriesAtStart));
    index.addStoredPage(edits.flatMap(({ before }) => before ?? []));
    index
      .finishLoading()
      .apply([
        ...edits.filter(({ before, after }) => before !== after),
        ...[...items.values()].map((after) => ({ collection: "items", after })),
      ]);
    const entries = all
      .filter(({ fate }) => fate !== "deleted")
      .sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || b.sequence - a.sequence);
    return { index, entries, catalogue: { items, shops: SHOPS } };
  });

const plainSum = (entries) => ({
  count: entries.length,
  cents: entries.reduce((sum, { cents = 0 }) => sum + cents, 0),
  unpriced: entries.filter(({ cents }) => cents === undefined).length,
});

const sumsBy = (entries, keyOf) =>
  Object.fromEntries(
    entries.map((entry) => [
      keyOf(entry),
      plainSum(entries.filter((other) => keyOf(other) === keyOf(entry))),
    ])
  );

const named = (parts, nameOf) =>
  Object.fromEntries(
    parts.map(({ count, cents, unpriced, ...part }) => [nameOf(part), { count, cents, unpriced }])
  );

/** Reads a label as a person would, and gives the entries on the days that it names. */
function under(label, entries) {
  const [start, end = start] = label
    .replace(" so far", "")
    .split(" – ")
    .map((side) => side.split(" "));
  const read = (words) => new Date(`${words.join(" ")} UTC`).toISOString().slice(0, 10);
  if (end.length === 2)
    return entries.filter(({ date }) => date.startsWith(read([1, ...end]).slice(0, 7)));
  const [from, to] = [read([...start, ...end.slice(start.length)]), read(end)];
  return entries.filter(({ date }) => from <= date && date <= to);
}

const categoryOf = ({ itemId }, { items }) => items.get(itemId).category?.toLowerCase() ?? "";

function matches(entry, { itemId, shopKey, category, text = "" }, catalogue) {
  const presentShop = SHOPS.get(entry.shopId)?.name;
  const words = [...NAMES[entry.itemId], categoryOf(entry, catalogue), entry.shopName, presentShop];
  return (
    [undefined, entry.itemId].includes(itemId) &&
    [undefined, entry.means].includes(SHOP_KEYS[shopKey]) &&
    [undefined, categoryOf(entry, catalogue)].includes(category?.toLowerCase()) &&
    text
      .toLowerCase()
      .split(" ")
      .every((word) => words.join(" ").toLowerCase().includes(word))
  );
}

const listed = ({ index, catalogue }, filter) =>
  finish(queryHistory(index.entries, filter, catalogue, emptyView()));

it("lists, groups and totals any filter's entries as a plain sum does", () => {
  fc.assert(
    fc.property(histories, filters, (history, filter) => {
      const passing = history.entries.filter((entry) => matches(entry, filter, history.catalogue));
      const expected = filter.range ? under(periodName(filter.range), passing) : passing;
      const view = listed(history, filter);
      expect(view.days.flatMap((day) => day.entries)).toEqual(expected);
      expect(view.total).toEqual(plainSum(expected));
      expect(named(view.days, ({ date }) => date)).toEqual(sumsBy(expected, ({ date }) => date));
      const visits = view.days.flatMap((day) => visitsOf(day, SHOPS));
      expect(named(visits, ({ date, shopName }) => date + shopName)).toEqual(
        sumsBy(expected, ({ date, means }) => date + means)
      );
    }),
    { numRuns: 300 }
  );
});

it("gives every figure of Spending as the plain sum of the days that its label names", () => {
  fc.assert(
    fc.property(histories, maybe(ranges), (history, range) => {
      const { index, entries, catalogue } = history;
      const spending = spendingOf(index, range, TODAY);
      const inPeriod = under(spending.name, entries);
      expect(spending.total).toEqual(plainSum(inPeriod));
      const { before } = spending;
      expect(before?.total).toEqual(before && plainSum(under(before.name, entries)));
      for (const { month, ...bar } of spending.chart.bars) {
        expect(bar).toEqual(plainSum(entries.filter(({ date }) => date.startsWith(month))));
      }

      for (const [by, nameOf] of Object.entries({
        category: (entry) => categoryOf(entry, catalogue) || "no category",
        shop: ({ means }) => means.toLowerCase(),
        item: ({ itemId }) => NAMES[itemId][1].toLowerCase(),
      })) {
        const shares = finish(sharesOf(by, spending, index.entries, catalogue));
        expect(named(shares, ({ name }) => name.toLowerCase())).toEqual(sumsBy(inPeriod, nameOf));
        expect(shares.reduce((sum, { cents }) => sum + cents, 0)).toBe(spending.total.cents);
        for (const share of shares) {
          expect(share).toMatchObject(
            listed(history, { ...share.filter, range: spending.range }).total
          );
        }
      }
    }),
    { numRuns: 200 }
  );
});
