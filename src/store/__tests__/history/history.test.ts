import { anItem, aPurchase, aShop, aStock, finish, TODAY } from "@/rules/__tests__/support";
import { itemChoice, shopChoices } from "@/rules/history/choices";
import { describeEntryAmount } from "@/rules/history/entryWords";
import { sharesOf } from "@/rules/history/spending/shares";
import {
  describeComparison,
  gapsInComparison,
  spendingOf,
} from "@/rules/history/spending/spending";
import { updateItem } from "@/rules/items";
import { monthRange } from "@/rules/text/days";
import { searchByName } from "@/rules/text/search";
import { startHistoryQuery } from "../../historyView";
import { pastOf } from "../support/households";
import { phoneWith } from "../support/phone";

const withHistory = (rows, documents) =>
  phoneWith({
    purchases: rows.map(([date, unitPrice, fields], at) =>
      aPurchase({ date, unitPrice, sequence: at + 1, ...fields })
    ),
    ...documents,
  });

const spendingOn = ({ state }, month) =>
  spendingOf(state.history.index, month && monthRange(month), state.today);

const changeRice = (phone, changes) =>
  phone.engine.changeForGood((draft) => {
    updateItem(draft, "rice", changes);
    return "Saved";
  });

describe("Spending", () => {
  it("compares a month that is not over with the same days of the month before", async () => {
    const phone = await withHistory([
      ["2026-11-01", 50],
      ["2026-12-06", 10],
      ["2026-12-07", 78],
      ["2027-01-02", 4],
    ]);
    const [january, december] = [spendingOn(phone), spendingOn(phone, "2026-12")];
    expect(january.name).toBe("January 2027 so far");
    expect(describeComparison(january, "$")).toBe("$6.00 less than 1 – 6 Dec 2026");
    expect(describeComparison(december, "$")).toBe("$38.00 more than November 2026");
    expect(describeComparison(spendingOn(phone, "2026-11"), "$")).toBeUndefined();
  });

  it("says when the earlier total is short", async () => {
    const phone = await withHistory([["2026-11-28", 5], ["2026-11-29"], ["2026-12-06", 5]]);
    expect(describeComparison(spendingOn(phone), "$")).toBe("The same as November 2026");
    expect(gapsInComparison(spendingOn(phone))).toEqual([
      "History starts on 28 Nov 2026.",
      "November 2026 had 1 unpriced purchase.",
    ]);
  });

  it("charts the chosen month, however early, and moves no bar when another is chosen", async () => {
    const phone = await withHistory([
      ["2025-02-10", 5],
      [TODAY, 7],
    ]);
    const { name, chart } = spendingOn(phone, "2025-02");
    expect(name).toBe("February 2025");
    expect(chart).toMatchObject({ earlier: undefined, later: "2025-08" });
    expect(chart.bars[0]).toMatchObject({ month: "2025-02", cents: 500 });
    for (const { month } of chart.bars) expect(spendingOn(phone, month).chart).toEqual(chart);
  });

  it("follows an item into its new category", async () => {
    const phone = await withHistory([[TODAY, 7]], { items: [anItem({ category: "Pantry" })] });
    const categoriesOn = (on) =>
      finish(sharesOf("category", spendingOn(on), on.history, on.household));
    expect(categoriesOn(phone)).toMatchObject([{ name: "Pantry", cents: 700 }]);
    await changeRice(phone, { category: "Grains" });
    expect(categoriesOn(phone)).toMatchObject([{ name: "Grains", cents: 700 }]);
    expect(categoriesOn(await phone.restarted())).toEqual(categoriesOn(phone));
  });
});

it("shows the newest of a long history at once, and the rest in slices", async () => {
  const { state } = await phoneWith(pastOf(1200));
  const query = startHistoryQuery(state.history, state.household, {});
  expect([query.atOnce, query.view.total.count]).toEqual([undefined, 500]);
  expect((await query.finish(() => true)).total.count).toBe(1200);
});

describe("the filters' pickers", () => {
  it("find a shop by its old name, and tell branches apart", async () => {
    const { state, household } = await withHistory(
      [
        [TODAY, 1, { shopId: "a", shopName: "Somerfield" }],
        [TODAY, 1, { shopId: "a", shopName: "Co-op" }],
        [TODAY, 1, { shopId: "b", shopName: "Co-op" }],
        [TODAY, 1, { shopId: "gone", shopName: "Mill" }],
      ],
      {
        shops: [
          aShop({ id: "a", name: "Co-op", note: "Station" }),
          aShop({ id: "b", name: "Co-op", note: "High Street" }),
        ],
      }
    );
    const choices = shopChoices(state.history.index.sums, household.shops);
    expect(choices.map(({ name, meta }) => `${name}: ${meta}`)).toEqual([
      "Co-op (High Street): 1 purchase",
      "Co-op (Station): 2 purchases · was Somerfield",
      "Mill: 1 purchase · deleted",
    ]);
    expect(searchByName(choices, "somer")).toMatchObject([{ id: "a" }]);
  });

  it("find an item by its old name", () => {
    const choice = itemChoice(anItem({ name: "Basmati" }), [aPurchase()]);
    expect(searchByName([choice], "rice")).toMatchObject([{ name: "Basmati" }]);
  });
});

it("keeps 2 bags as 2 bags when the item's unit becomes the loaf", async () => {
  const phone = await withHistory([[TODAY, 3, { quantity: 2 }]]);
  await changeRice(phone, { unitLabel: "loaf" });
  expect(describeEntryAmount(phone.history[0], phone.household.items.get("rice"), "$")).toBe(
    "2 bags × $3.00"
  );
});

it("undoes a deletion after midnight", async () => {
  const phone = await withHistory([["2027-01-02", 3]]);
  await phone.actions.addToCheck(["rice"]);
  await phone.actions.confirmChecks();
  const [entries, stock] = [[...phone.history], phone.stock()];
  await phone.actions.deletePurchases(entries);
  await phone.foregroundOn("2027-01-07");
  expect(phone.history).toEqual([]);
  await phone.actions.undo();
  expect((await phone.restarted()).history).toEqual(entries);
  expect(phone.stock()).toEqual(stock);
  expect(spendingOn(phone).total).toEqual({ count: 2, cents: 300, unpriced: 1 });
});

describe("a day's entries from one shop", () => {
  it("move to another date with their stock, and back in one undo", async () => {
    const phone = await phoneWith({ stocks: [aStock({ baseQuantity: 0 })] });
    await phone.replenish("rice", { quantity: 1 });
    await phone.replenish("rice", { quantity: 2 });
    const before = phone.shown();
    await phone.actions.editVisit([...phone.history], { date: "2027-01-01" });
    expect(phone.state.notice.message).toBe("2 entries moved to 1 Jan");
    expect(phone.history.map(({ date }) => date)).toEqual(["2027-01-01", "2027-01-01"]);
    expect(phone.estimate()).toBeCloseTo(2.5);
    await phone.actions.undo();
    expect(phone.shown()).toEqual(before);
  });

  it.each([
    ["corner", "Corner Market"],
    [undefined, undefined],
  ])("move to the shop %s, keeping their totals and the stock", async (shopId, shopName) => {
    const imported = { shopName: "Market", quantity: 24, total: 10.5 };
    const phone = await withHistory(
      [
        [TODAY, undefined, imported],
        [TODAY, 0.4375, imported],
      ],
      { shops: [aShop()] }
    );
    const stock = phone.stock();
    await phone.actions.editVisit([...phone.history], { shopId });
    expect(phone.history.map((entry) => [entry.shopId, entry.shopName, entry.total])).toEqual([
      [shopId, shopName, 10.5],
      [shopId, shopName, 10.5],
    ]);
    expect(phone.stock()).toEqual(stock);
  });
});
