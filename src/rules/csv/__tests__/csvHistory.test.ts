import fc from "fast-check";
import {
  aHousehold,
  anItem,
  aPurchase,
  aShop,
  aStock,
  finish,
  TODAY,
} from "../../__tests__/support";
import { ITEM } from "../../model/schemas/item";
import { PURCHASE } from "../../model/schemas/purchase";
import { shiftDay } from "../../text/days";
import { lineCents } from "../../text/money";
import { writeHistoryCsv } from "../export";
import { planHistoryImport } from "../history/plan";
import { sampleFile } from "../samples";
import { applied, empty, example, historyOf, planned } from "./support";

const HEADER = "date,item,quantity,price,total,shop\n";

function imported(file, before = empty, customs = undefined) {
  const plan = planned(planHistoryImport, file, before, customs);
  const { household, edits } = applied(plan, before);
  return { ...plan, household, edits, history: historyOf(household) };
}

const exported = (purchases) => finish(writeHistoryCsv(purchases)).join("");

test("the example file imports whole, as untracked items with no stock", () => {
  const { history, household, skipped, upshot } = imported(example("history"));
  expect(skipped).toEqual([]);
  expect(upshot).toBe(
    "Adds 7 purchases: $23.38 + 1 unpriced. 6 new items are added, but not tracked. No stock changes."
  );
  expect(history[1]).toMatchObject({ quantity: 24, unitPrice: 0.4375, total: 10.5 });
  expect(history[1]).toMatchObject({ shopName: "Corner Market", shopId: undefined });
  expect([...household.items.values()].filter((item) => item.active || item.oneOff)).toEqual([]);
  expect([...household.stocks.values()].filter((stock) => stock.baseQuantity)).toEqual([]);
  expect(household.shops.size).toBe(0);
  expect(imported(sampleFile("history", TODAY))).toMatchObject({ added: 3, skipped: [] });
});

test("an export of release 1.0 imports, without its guard against formulas", () => {
  const file =
    "\ufeffdate,item,quantity,unitPrice,total,shop\r\n" +
    "2027-01-06,'=1+1,2,0.125,0.25,'7-11\r\n2027-01-05,'nduja,1,,,\r\n";
  expect(imported(file).history).toMatchObject([
    { date: "2027-01-06", itemName: "=1+1", unitPrice: 0.125, total: 0.25, shopName: "7-11" },
    { date: "2027-01-05", itemName: "'nduja", unitPrice: undefined, total: undefined },
  ]);
});

test("a tracked item keeps its stock, and a known shop is linked", () => {
  const before = aHousehold({ shops: [aShop()] });
  const { household, history } = imported(`${HEADER}${TODAY},RICE,5,,,corner market`, before);
  expect(household.stocks.get("rice")).toMatchObject(aStock());
  expect(history).toMatchObject([
    { itemId: "rice", itemName: "Rice", shopId: "corner", shopName: "Corner Market" },
  ]);
});

test("rows are paired one to one, under the old name or the new, and the surplus is added", () => {
  const before = aHousehold({
    items: [anItem({ name: "Basmati" })],
    purchases: [aPurchase({ total: 2 }), aPurchase({ sequence: 2, total: 3 })],
  });
  const rows = ["Rice,1,,9", "Basmati,1,,3", "Rice,1,,2", "Rice,2,,"];
  const { history, household, ...plan } = imported(
    HEADER + rows.map((row) => `${TODAY},${row}`).join("\n"),
    before
  );
  expect(plan.rows.map(({ effect }) => effect)).toEqual([
    "added",
    "unchanged",
    "unchanged",
    "added",
  ]);
  expect(history.map(({ itemId }) => itemId)).toEqual(Array(4).fill("rice"));
  expect(household.items.size).toBe(1);
});

test.each([
  ["3,1.10,", 3, 3.3],
  ["3,1.10,3", 3, 3],
  [",$2.50,", 1, 2.5],
  ["2x,0,", 2, 0],
  ["0.45,4.00,1.75", 1, 1.75],
  ["1½,4.00,", 1, 6],
  ["2 kg,2.99/kg,5.98", 1, 5.98],
  ["500g,2.20,", 1, 2.2],
])("a quantity, price and total of %s are %d for %d", (cells, quantity, total) => {
  const [purchase] = imported(`${HEADER}${TODAY},Rice,${cells}`).history;
  expect(purchase).toMatchObject({ quantity, total });
  expect(lineCents({ quantity, unitPrice: purchase.unitPrice })).toBe(Math.round(total * 100));
});

test.each([
  ["Amount\n%,3", 1, 3],
  ["Amount,Price\n%,3,2", 3, 6],
  ["Qty,Price,Amount\n%,3,2,5", 3, 5],
  ["Qty,Price (total)\n%,3,2", 3, 2],
])("the columns %j give %d for %d", (rest, quantity, total) => {
  const file = `Date,Description,${rest.replace("%", `${TODAY},Rice`)}`;
  expect(imported(file).history).toMatchObject([{ quantity, total }]);
});

test("a purchase keeps the unit that it was bought in", () => {
  const file = `date,item,unit\n${TODAY},Rice,sack\n${TODAY},Rice,bag`;
  const { history } = imported(file, aHousehold());
  expect(history.map(({ unitLabel }) => unitLabel)).toEqual(["sack", undefined]);
});

test.each([
  [",Tea,1", "date", "is required"],
  ["2026-02-30,Tea,1", "date", "must be a real date"],
  ["31 Jan,Tea,1", "date", "with its year"],
  ["2027-01-07,Tea,1", "date", "is in the future (7 January 2027)"],
  [`${TODAY},Tea,1000`, "quantity", "from 1 to 999"],
  [`${TODAY},Tea,-1`, "quantity", "from 1 to 999"],
  [`${TODAY},Tea,1,,-0.50`, "total", "must be from 0"],
  [`${TODAY},Tea,2.5,999999999`, "unitPrice", "must be from 0"],
])("the row %s is skipped", (row, column, cause) => {
  expect(imported(HEADER + row)).toMatchObject({
    edits: [],
    skipped: [{ line: 2, name: "Tea", column, cause: expect.stringContaining(cause) }],
  });
});

describe("dates", () => {
  const fileOf = (dates) => `date;item\n${dates.map((date) => `${date};Rice`).join("\n")}`;

  test.each([
    ...["2026/3/4", "20260304", "2026-03-04T23:30:00-08:00", "2026-03-04 00:00:00", "46085"],
    ...["4 March 2026", "Wednesday, March 4th, 2026", "04-Mar-26", "4MAR2026", "2026年3月4日"],
    ...["Mar 4, 2026 6:05 PM", "٢٠٢٦/٠٣/٠٤", "mer. 4 mars 2026"],
  ])("%s is 4 March 2026, with no question", (date) => {
    const { history, question } = imported(fileOf([date]), empty, { locale: "fr-FR" });
    expect([history[0].date, question]).toEqual(["2026-03-04", undefined]);
  });

  test.each([
    "en-US",
    "en-GB",
    "de",
    "fr",
    "es",
    "pt-BR",
    "it",
    "nl",
    "pl",
    "ru",
    "tr",
    "ja",
    "ko",
    "ar-EG",
    "hi",
  ])("read back as %s spells them out", (locale) => {
    const format = new Intl.DateTimeFormat(locale, { dateStyle: "full", timeZone: "UTC" });
    const days = Array.from({ length: 40 }, (_, n) => shiftDay(TODAY, -11 * n));
    const file = fileOf(days.map((day) => format.format(new Date(day))));
    expect(imported(file, empty, { locale }).history.map(({ date }) => date)).toEqual(days);
  });

  test.each([
    [["03/04/2026", "13/01/2026"], "2026-04-03"],
    [["3/4/26", "1/13/26"], "2026-03-04"],
    [["03.04.26", "15.01.26"], "2026-04-03"],
    [["05/05/2026"], "2026-05-05"],
  ])("%j settle that the first is %s", (dates, day) => {
    const { history, question } = imported(fileOf(dates));
    expect([history[0].date, question]).toEqual([day, undefined]);
  });

  test.each([
    [["03/04/2026", "2026-01-13"], { dayFirst: "2026-04-03", monthFirst: "2026-03-04" }],
    [
      ["03/04/2026", "13/01/2026", "01/13/2026"],
      { dayFirst: "2026-04-03", monthFirst: "2026-03-04" },
    ],
    [["26/04/15", "26/04/08"], { dayFirst: "2015-04-26", yearFirst: "2026-04-15" }],
  ])("%j leave a question, and its answer is followed", (dates, days) => {
    const answers = Object.entries(days).map(([order, day]) => ({ order, day }));
    expect(imported(fileOf(dates)).question).toEqual({ text: dates[0], answers });
    for (const { order, day } of answers) {
      const { history } = imported(fileOf(dates), empty, { dateOrder: order });
      expect([history[0].date, history.length]).toEqual([day, dates.length]);
    }
  });
});

test("any export comes back whole, in order and fit to restore, and only once", () => {
  const name = fc.constantFrom(
    "Rice",
    "Beans, baked",
    '12" pizza',
    "=A1",
    "'=A1",
    "007",
    "Item",
    "Total"
  );
  const purchase = fc.record({
    date: fc.nat(3).map((ago) => shiftDay(TODAY, -ago)),
    itemName: name,
    quantity: fc.constantFrom(1, 2, 3, 24, 999),
    total: fc.option(
      fc.nat(500_000).map((cents) => cents / 100),
      { nil: undefined }
    ),
    shopName: fc.option(name, { nil: undefined }),
  });
  fc.assert(
    fc.property(fc.array(purchase, { minLength: 1 }), fc.nat(), (unsorted, cut) => {
      const purchases = unsorted.sort((a, b) => b.date.localeCompare(a.date));
      const once = imported(exported(purchases));
      expect(once.history).toMatchObject(purchases);
      for (const entry of once.history) expect(PURCHASE.parse(entry)).toEqual(entry);
      for (const item of once.household.items.values()) expect(ITEM.parse(item)).toEqual(item);
      expect(imported(exported(once.history), once.household).edits).toEqual([]);

      const part = imported(exported(purchases.slice(cut % purchases.length)));
      expect(imported(exported(purchases), part.household).added).toBe(cut % purchases.length);
    })
  );
});
