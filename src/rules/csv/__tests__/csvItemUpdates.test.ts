import { aHousehold, anItem, aStock, TODAY } from "../../__tests__/support";
import { planItemImport } from "../items";
import { totalsOf } from "../plan";
import { applied, planned } from "./support";

const HEADER = "name,category,mode,value,unit,quantity";

const planOf = (file, household) => planned(planItemImport, file, household);

describe("a row that names an existing item", () => {
  const household = aHousehold();
  const plan = planOf(`${HEADER}\n rice,Food,,,,4\nTea,,daysPerUnit,5,box,2`, household);

  test("sets the stock today, and its blank cells keep what the item has", () => {
    expect(plan).toMatchObject({ added: 1, updated: 1, unchanged: 0, overwrittenCounts: 1 });
    const { items, stocks } = applied(plan, household).household;
    expect(items.get("rice")).toEqual(anItem({ category: "Food", updatedAt: expect.any(String) }));
    expect(stocks.get("rice")).toMatchObject({ baseQuantity: 4, baseDate: TODAY });
  });

  test("leaves the stock alone when counts are kept, though a new item gets its own", () => {
    const { stocks } = applied(plan, household, true).household;
    expect([...stocks.values()]).toEqual([aStock(), expect.objectContaining({ baseQuantity: 2 })]);
  });

  test("is no update when only its count differs and counts are kept", () => {
    const recount = planOf("name,qty\nRice,4", household);
    expect(totalsOf(recount.rows, false)).toEqual({ added: 0, updated: 1, unchanged: 0 });
    expect(totalsOf(recount.rows, true)).toEqual({ added: 0, updated: 0, unchanged: 1 });
    expect(recount.rows[0].describe(false)).toBe("Stock from 0.2 to 4 bags");
    expect(applied(recount, household, true).edits).toEqual([]);
  });

  test("tracks a one-off, which keeps its id", () => {
    const before = aHousehold({ items: [anItem({ active: false, oneOff: true })] });
    const tracking = planOf(`${HEADER}\nrice,,daysPerUnit,20,sack,3`, before);
    const { items, stocks } = applied(tracking, before, true).household;
    expect(tracking).toMatchObject({ added: 1, overwrittenCounts: 0 });
    expect([...items.values()]).toMatchObject([{ id: "rice", active: true, consumptionValue: 20 }]);
    expect([items.get("rice").oneOff, stocks.get("rice").baseQuantity]).toEqual([undefined, 3]);
  });

  test("changes nothing the second time", () => {
    const once = applied(plan, household).household;
    expect(applied(plan, once).edits).toEqual([]);
    expect(planOf(`${HEADER}\nRice,Food,,,,4`, once)).toMatchObject({ updated: 0, unchanged: 1 });
  });

  test("is skipped when two items have the name", () => {
    const twins = aHousehold({ items: [anItem(), anItem({ id: "twin" })] });
    expect(planOf(`${HEADER}\nRice,,,,,4`, twins).skipped).toEqual([
      { line: 2, name: "Rice", column: "name", cause: "matches more than one item" },
    ]);
  });
});
