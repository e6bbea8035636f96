import { aCheck, anItem, aPurchase, aShop, aStock } from "@/rules/__tests__/support";
import { updateItem } from "@/rules/items";
import { journalOf } from "@/rules/stock/journal/write";
import { likelierStocks } from "@/rules/stock/lateBooking";
import { importPurchases, whyHistoryOnly } from "@/rules/stock/purchases";
import { backdateRate } from "@/rules/stock/rates";
import { dayAfter } from "../support/households";
import { phoneWith } from "../support/phone";

/** Day 0 is 1 January. */
const day = (number) => dayAfter("2027-01-01", number);

const having = (baseQuantity, consumptionValue, { item = {}, ...documents } = {}) =>
  phoneWith(
    {
      items: [anItem({ consumptionValue, ...item })],
      stocks: [aStock({ baseQuantity, baseDate: day(0) })],
      settings: { lastRolloverDate: day(0) },
      ...documents,
    },
    { day: day(0) }
  );
const checked = (quantity, fields = {}) => ({
  checks: [aCheck({ quantity, createdDate: day(0), ...fields })],
});
const boughtOn = (phone, number, quantity) =>
  phone.actions.addPastShop(day(number), [{ itemId: "rice", quantity }]);
const away = (phone, first, last, more = {}) =>
  phone.actions.addTrip({ from: day(first), to: day(last), ...more });
const ask = (phone, rule) => phone.engine.preview(rule).result;
const why = (phone, { id }) => ask(phone, (draft) => whyHistoryOnly(journalOf(draft, "rice"), id));
const edit = (phone, details, then = () => {}) =>
  phone.engine.changeUnannounced((draft) => {
    updateItem(draft, "rice", details);
    then(draft, "rice");
  });

describe("a purchase entered late", () => {
  it("is in use from its own day", async () => {
    const phone = await (await having(1, 2)).foregroundOn(day(10));
    await boughtOn(phone, 8, 3);
    expect(phone.estimate()).toBe(2);
    expect(phone.stock()).toMatchObject({
      baseQuantity: 3,
      baseDate: day(8),
      lastPurchaseDate: day(8),
    });
  });

  it("changes history only when it lies before a count, but follows one of its own day", async () => {
    const phone = await (await having(1, 2)).foregroundOn(day(9));
    await phone.actions.countStock("rice", 4);
    await phone.foregroundOn(day(10));
    await boughtOn(phone, 8, 3);
    expect([phone.estimate(), why(phone, phone.history[0])]).toEqual([
      3.5,
      { cause: "counted", date: day(9) },
    ]);
    await boughtOn(phone, 9, 3);
    expect([phone.estimate(), why(phone, phone.history[0])]).toEqual([6.5, undefined]);
  });

  it("is used at the rate that was in force then", async () => {
    const phone = await (await having(4, 1)).foregroundOn(day(10));
    await phone.replenish("rice", { quantity: 1 });
    await edit(phone, { consumptionValue: 100 });
    await boughtOn(phone, 8, 3);
    expect(phone.estimate()).toBe(2);
  });
});

describe("putting a purchase right", () => {
  it("corrects the stock for a new quantity or date, and not for a price", async () => {
    const phone = await (await having(0, 2, checked(6, { unitPrice: 2 }))).foregroundOn(day(1));
    const [entry] = phone.history;
    const after = async (changes) => {
      await phone.actions.editPurchase(entry, changes);
      return [phone.estimate(), phone.history[0].total];
    };
    await phone.foregroundOn(day(5));
    expect(await after({ unitPrice: 1.1, date: day(0) })).toEqual([4, 6.6]);
    expect(await after({ quantity: 3 })).toEqual([1, 3.3]);
    expect(await after({ date: day(4) })).toEqual([2.5, 3.3]);
    expect(await after({ unitPrice: undefined })).toEqual([2.5, undefined]);
  });

  it.each([
    [undefined, 2],
    [7, 7],
  ])(
    '"Not bought" works after a later purchase, unless a count (%s) follows',
    async (count, left) => {
      const phone = await having(1, 10, checked(6));
      await phone.actions.confirmChecks();
      await phone.replenish("rice", { quantity: 1 });
      if (count) await phone.actions.countStock("rice", count);
      await phone.actions.takeBackPurchases([phone.history[1]]);
      expect([phone.estimate(), phone.history.map(({ quantity }) => quantity)]).toEqual([
        left,
        [1],
      ]);
    }
  );

  it("changes history only for an entry that was restored without a journal, or imported", async () => {
    const phone = await (
      await having(4, 2, { purchases: [aPurchase({ date: day(-3) })] })
    ).foregroundOn(day(4));
    await phone.engine.changeUnannounced((draft) =>
      importPurchases(draft, [{ itemId: "rice", itemName: "Rice", date: day(2), quantity: 5 }])
    );
    for (const entry of [...phone.history]) {
      expect(why(phone, entry)).toEqual({ cause: "noEvent" });
      await phone.actions.editPurchase(entry, { quantity: 9, date: day(3) });
      expect(phone.stock()).toMatchObject({ baseQuantity: 4, baseDate: day(0) });
      await phone.actions.takeBackPurchases([entry]);
    }
    expect([phone.estimate(), phone.history]).toEqual([2, []]);
  });

  it("leaves a deleted entry's price and shop nowhere, and its stock in place", async () => {
    const phone = await having(1, 10, {
      shops: [aShop()],
      ...checked(2, { unitPrice: 73.19, shopId: "corner" }),
    });
    await phone.actions.confirmChecks();
    expect(JSON.parse((await phone.backup()).text).checks).toMatchObject([
      { id: "check-rice", status: "confirmed", unitPrice: 73.19, shopId: "corner" },
    ]);
    await phone.actions.deletePurchases(phone.history);
    const everything = (await phone.backup()).text + [...phone.device.values.values()].join();
    expect(everything).not.toMatch(/73\.19|146\.38|shopId|shopName/);
    await away(phone, -9, -5);
    expect(phone.estimate()).toBe(3);
  });

  it("keeps the unit that an entry was bought in", async () => {
    const phone = await having(1, 10, { purchases: [aPurchase()] });
    const units = [];
    for (const unitLabel of ["Bags", "loaf", "tin", "bag"]) {
      await edit(phone, { unitLabel });
      units.push(phone.history[0].unitLabel);
    }
    expect(units).toEqual([undefined, "Bags", "Bags", undefined]);
  });
});

describe("days away", () => {
  it.each([
    [6, 2, 5],
    [2, 10, 2.6],
  ])(
    "are given back after shopping: %d at %d days a unit ends as %d",
    async (have, lasts, left) => {
      const phone = await (await having(have, lasts)).foregroundOn(day(14));
      await phone.replenish("rice", { quantity: 1 });
      await away(phone, 4, 13);
      expect(phone.estimate()).toBeCloseTo(left, 9);
    }
  );

  it("add up over trips, count once where they overlap, and can be removed", async () => {
    const phone = await (await having(2, 10)).foregroundOn(day(14));
    await away(phone, 9, 13);
    await away(phone, 2, 4);
    expect(phone.estimate()).toBeCloseTo(1.4, 9);
    await away(phone, 3, 5);
    expect(phone.estimate()).toBeCloseTo(1.5, 9);
    for (const id of [...phone.household.trips.keys()]) await phone.actions.removeTrip(id);
    expect(phone.stock()).toMatchObject({ baseQuantity: 2, baseDate: day(0) });
  });

  it("take effect as they pass when entered ahead, before the rollover books a check", async () => {
    const phone = await having(8, 2);
    await away(phone, 3, 8);
    const seen = [phone.estimate()];
    for (const number of [2, 3, 6]) seen.push((await phone.foregroundOn(day(number))).estimate());
    await phone.actions.addToCheck(["rice"]);
    seen.push((await phone.foregroundOn(day(10))).estimate());
    expect(seen).toEqual([8, 7, 7, 7, 7]);
  });

  it("give nothing to what goes off, or was still used", async () => {
    const phone = await (await having(8, 2, { item: { perishable: true } })).foregroundOn(day(10));
    await away(phone, 1, 4);
    await away(phone, 7, 8, { stillUsed: ["rice"] });
    expect(phone.estimate()).toBe(3);
    await edit(phone, { perishable: undefined });
    expect(phone.estimate()).toBe(5);
  });

  it("move the base date from which a typed rate applies, for good", async () => {
    const phone = await (await having(8, 2)).foregroundOn(day(10));
    await away(phone, 5, 6);
    await edit(phone, { consumptionValue: 4 });
    expect([phone.stock().baseDate, phone.estimate()]).toEqual([day(6), 5]);
    await boughtOn(phone, 2, 1);
    expect(phone.estimate()).toBe(6);
  });
});

describe("a rate from a tip", () => {
  it("applies from the last count", async () => {
    const phone = await having(0, 5);
    await phone.actions.countStock("rice", 1.9);
    await phone.foregroundOn(day(7));
    await phone.replenish("rice", { quantity: 1 });
    await edit(phone, { consumptionValue: 10 }, backdateRate);
    expect(phone.estimate()).toBeCloseTo(2.2, 9);
  });

  it("goes no further back than the purchase before last", async () => {
    const phone = await having(0, 5);
    for (let week = 0; week < 20; week += 1) {
      await (await phone.foregroundOn(day(7 * week))).replenish("rice", { quantity: 1 });
    }
    await phone.foregroundOn(day(7 * 27));
    await edit(phone, { consumptionValue: 28 }, backdateRate);
    expect([phone.stock().baseQuantity, phone.estimate()]).toEqual([1.75, 0]);
  });
});

describe.each([
  ["typed", undefined],
  ["from a tip", backdateRate],
])("a rate that is %s keeps to its own days", (_, then) => {
  /** 10 at one a day, 1 bought on day 8 and 1 more after it, and from then on ten days each. */
  async function slowedOnDay8() {
    const phone = await (await having(10, 1)).foregroundOn(day(8));
    await phone.replenish("rice", { quantity: 1 });
    if (then) await (await phone.foregroundOn(day(9))).replenish("rice", { quantity: 1 });
    await edit(phone, { consumptionValue: 10 }, then);
    if (!then) await phone.replenish("rice", { quantity: 1 });
    return phone.foregroundOn(day(10));
  }

  it("when the purchase that it dates from is moved, and moved back", async () => {
    const phone = await slowedOnDay8();
    const [, entry] = phone.history;
    for (const number of [9, 7, 8]) {
      await phone.actions.editPurchase(entry, { date: day(number) });
      expect(phone.estimate()).toBeCloseTo(3.8, 9);
    }
  });

  it("when that purchase was not bought", async () => {
    const phone = await slowedOnDay8();
    await phone.actions.takeBackPurchases([phone.history[1]]);
    expect(phone.estimate()).toBeCloseTo(2.8, 9);
  });
});

describe("a rollover days after the purchase", () => {
  const reopenedOn = async (number) => (await having(2, 2, checked(6))).foregroundOn(day(number));
  const offer = (phone) => ask(phone, (draft) => likelierStocks(draft, ["rice"]))[0]?.likelier;

  it.each([
    [1, 7.5, undefined],
    [3, 6.5, undefined],
    [10, 6, 3],
    [21, 6, 0],
  ])("on day %i gives a stock of %d, and offers %s", async (number, stock, offered) => {
    const phone = await reopenedOn(number);
    expect([phone.estimate(), offer(phone)]).toEqual([stock, offered]);
  });

  it("leaves days away out of the offer, which outlives the receipt and ends with a count", async () => {
    const phone = await reopenedOn(21);
    await phone.actions.dismissReceipt();
    await away(phone, 1, 11);
    expect(offer(phone)).toBe(3);
    await phone.actions.countStock("rice", 5);
    expect(offer(phone)).toBeUndefined();
  });

  it("takes the offer in one step, and the purchase can still be taken back", async () => {
    const phone = await reopenedOn(21);
    await phone.actions.adoptLikelierStock(["rice"]);
    expect([phone.estimate(), offer(phone)]).toEqual([0, undefined]);
    await phone.actions.takeBackPurchases(phone.history);
    expect(phone.shown().stocks).toEqual([aStock({ baseQuantity: 2, baseDate: day(0) })]);
  });
});

describe("folding", () => {
  async function weeklyShops(weeks) {
    const phone = await having(0, 8);
    for (let week = 0; week < weeks; week += 1) {
      phone.setDay(day(7 * week));
      void phone.replenish("rice", { quantity: 1 });
    }
    return phone.idle();
  }

  it("makes five years of weekly shops a short journal with the same stock", async () => {
    const phone = await weeklyShops(260);
    const later = await phone.restarted();
    await later.actions.foldJournals();
    expect(later.state.ledgers.events.entries).toHaveLength(38);
    await away(later, -9, -5);
    expect(later.stock()).toEqual(phone.stock());
    const oldEnough = later.history.filter((entry) => why(later, entry));
    expect(oldEnough[0].date < dayAfter(later.state.today, -180)).toBe(true);
  });

  it("keeps nothing of days away that are then undone", async () => {
    const phone = await weeklyShops(60);
    const before = phone.estimate();
    await away(phone, 20, 59);
    await phone.actions.foldJournals();
    await phone.actions.undo();
    await boughtOn(phone, 7 * 59 - 1, 1);
    expect(phone.estimate()).toBe(before + 1);
  });
});
