import { aCheck, anItem, aPurchase, aShop, aStock, TODAY } from "@/rules/__tests__/support";
import { addPastShop } from "@/rules/purchases/pastShop";
import { correctPurchase, explainEffect, withdrawPurchases } from "@/rules/purchases/stockEffect";
import { lineToPrice } from "../../lines";
import { dayAfter, openChecks, pantry } from "../support/households";
import { phoneWith } from "../support/phone";

const day = (offset) => dayAfter(TODAY, offset);
const said = (phone, rule) =>
  [phone.engine.preview(rule).result]
    .flat()
    .map((effect) => effect && explainEffect(effect, phone.state.today));

describe("a line that midnight books while its sheet is open", () => {
  async function openAtMidnight() {
    const phone = await phoneWith({ checks: [aCheck()], shops: [aShop()] });
    const line = phone.check();
    phone.setDay(day(1));
    return { phone, line };
  }

  it("gets what was typed, as if it had been saved a minute sooner", async () => {
    const { phone, line } = await openAtMidnight();
    const edit = { quantity: 3, unitPrice: 2.5, shopId: "corner" };
    await phone.actions.editLine(line, { ...edit, note: " Basmati " });
    expect(phone.history).toMatchObject([{ ...edit, total: 7.5, date: TODAY }]);
    expect(phone.estimate()).toBeCloseTo(3.1);
    await phone.actions.markNotBought(phone.receiptIds());
    expect(phone.check()).toMatchObject({ ...edit, note: "Basmati", shopChosen: true });
  });

  it("is taken back by Remove", async () => {
    const { phone, line } = await openAtMidnight();
    await phone.actions.removeLine(line);
    expect(phone.shown()).toMatchObject({ purchases: [], checks: [], stocks: [aStock()] });
  });

  it("is not mistaken for the item's next line", async () => {
    const { phone, line } = await openAtMidnight();
    await phone.actions.addToCheck(["rice"]);
    await phone.actions.priceLines([{ ...line, unitPrice: 4 }]);
    expect([phone.history[0].total, phone.check().unitPrice]).toEqual([4, undefined]);
  });
});

describe("pricing", () => {
  it("sets many prices as one change, which leaves the stock alone", async () => {
    const ids = ["rice", "milk"];
    const phone = await phoneWith({ ...pantry(ids), checks: openChecks(ids, { quantity: 24 }) });
    await phone.actions.confirmChecks();
    const before = await phone.data();
    await phone.actions.priceLines(
      phone.history.map((line) => ({ ...line, unitPrice: 10.5 / 24 }))
    );
    expect(phone.shown()).toMatchObject({
      purchases: [{ total: 10.5 }, { total: 10.5 }],
      stocks: before.stocks,
    });
    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
  });

  it("offers an entry the last price before it, and a check the latest", async () => {
    const purchases = [undefined, 2, undefined, 3].map((unitPrice, at) =>
      aPurchase({ sequence: at + 2, date: day(at - 20), unitPrice })
    );
    const phone = await phoneWith({ purchases, checks: [aCheck()] });
    const offered = [...purchases, phone.check()].map(
      (key) => lineToPrice(phone.state, key).last?.unitPrice
    );
    expect(offered).toEqual([undefined, undefined, 2, 2, 3]);
  });
});

describe("what a correction says", () => {
  async function sixBooked() {
    const phone = await phoneWith({ checks: [aCheck({ quantity: 6 })] });
    await phone.actions.confirmChecks();
    const [entry] = phone.history;
    return {
      phone,
      edit: (changes) => said(phone, (draft) => correctPurchase(draft, entry, changes))[0],
      notBought: () => said(phone, (draft) => withdrawPurchases(draft, [entry]))[0],
    };
  }

  it("gives the stock before and after", async () => {
    const { edit, notBought } = await sixBooked();
    expect(edit({ quantity: 2 })).toBe("Stock goes from 6.2 to 2.2 bags");
    expect(edit({ unitPrice: 2 })).toBe("Stock stays at 6.2 bags");
    expect(notBought()).toMatch("Stock goes from 6.2 to 0.2");
  });

  it("names a later count, unless the new date is after it", async () => {
    const { phone, edit, notBought } = await sixBooked();
    await phone.actions.countStock("rice", 7);
    await phone.foregroundOn(day(1));
    const reason = "Only history changes: you counted the stock afterwards, yesterday";
    expect([edit({ quantity: 2 }), notBought()]).toEqual([reason, reason]);
    expect(edit({ date: day(1) })).toBe("Stock goes from 6.9 to 12.9 bags");
  });

  it("shows the stock falling when the new date is before a count", async () => {
    const { edit } = await sixBooked();
    expect(edit({ date: day(-30) })).toMatch("Stock goes from 6.2 to 0.2");
  });

  it("says that an entry from elsewhere is only history", async () => {
    const phone = await phoneWith({ purchases: [aPurchase({ date: day(-8) })] });
    expect(said(phone, (draft) => withdrawPurchases(draft, phone.history))).toEqual([
      "Only history changes: this entry is from an import, an earlier version or long ago",
    ]);
    await phone.actions.takeBackPurchases([...phone.history]);
    expect(phone.state.notice.message).toBe("1 purchase taken back, 1 in history only");
    expect(phone.estimate()).toBeCloseTo(0.2);
  });
});

describe("a past shop", () => {
  const LINES = [
    { itemId: "rice", quantity: 3, unitPrice: 2 / 3 },
    { itemId: "tea", quantity: 1 },
    { name: "Candles", quantity: 1 },
    { name: " candles", quantity: 2 },
  ];
  const aHome = () =>
    phoneWith({
      items: [anItem({ consumptionValue: 2 }), anItem({ id: "tea", name: "Tea" })],
      stocks: [aStock({ baseDate: day(-10) }), aStock({ itemId: "tea", baseDate: day(-1) })],
      shops: [aShop()],
    });

  it("says line by line what it will do", async () => {
    expect(said(await aHome(), (draft) => addPastShop(draft, day(-2), LINES))).toEqual([
      "Stock goes from 0.0 to 2.0 bags",
      "Only history changes: the stock was set afterwards, yesterday",
      undefined,
      undefined,
    ]);
  });

  it.each([
    ["takes off the check a line listed before it", { planned: true, createdDate: day(-3) }, 0],
    ["leaves a line listed since", { planned: true, createdDate: day(-1) }, 1],
    ["leaves a ticked line", {}, 1],
  ])("%s", async (_, fields, left) => {
    const phone = await phoneWith({ checks: [aCheck(fields)] });
    await phone.actions.addPastShop(day(-2), [LINES[0]]);
    expect([phone.household.checks.size, phone.history.length]).toEqual([left, 1]);
  });

  it("goes in with one date and shop, makes one item of a new name, and is undone whole", async () => {
    const phone = await aHome();
    const before = await phone.data();
    await phone.actions.addPastShop(day(-2), LINES, "corner");
    expect(phone.history).toMatchObject(
      LINES.map(() => ({ date: day(-2), shopName: "Corner Market" }))
    );
    expect([phone.history.at(-1).total, phone.estimate(), phone.estimate("tea")]).toEqual([
      2, 2, 0.9,
    ]);
    expect(phone.shown().items.filter((item) => item.oneOff)).toMatchObject([{ name: "Candles" }]);
    expect(phone.state.notice.message).toBe("4 purchases added, 1 in history only");
    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
  });
});
