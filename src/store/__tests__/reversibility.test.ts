import fc from "fast-check";
import { dayAfter } from "./support/households";
import { choice, phoneAfter, scripts, someOf, UNDOABLE } from "./support/randomActions";

const holds = (numRuns, ...property) => fc.assert(fc.asyncProperty(...property), { numRuns });

const detailsOf = ({ checks }) =>
  checks.map(({ itemId, quantity, unitPrice, shopId }) => [itemId, quantity, unitPrice, shopId]);

it('"Not bought yet" gives back stock and history exactly, also after a restart', () =>
  holds(60, scripts, fc.boolean(), fc.boolean(), async (script, byRollover, restart) => {
    let phone = await phoneAfter([
      ...script.filter(([name]) => name !== "away"),
      ["forward", 4],
      ["add", 5],
    ]);
    const before = await phone.data();
    const earlierLines = phone.receiptIds();
    if (byRollover) await phone.foregroundOn(dayAfter(before.settings.lastRolloverDate, 3));
    else await phone.actions.confirmChecks();
    expect(phone.history).toHaveLength(
      before.purchases.length + before.checks.filter((check) => !check.planned).length
    );
    if (restart) phone = await phone.restarted();

    await phone.actions.markNotBought(
      phone.receiptIds().filter((id) => !earlierLines.includes(id))
    );
    for (const after of [await phone.data(), await (await phone.restarted()).data()]) {
      expect({ ...after, checks: detailsOf(after), settings: 0 }).toEqual({
        ...before,
        receipt: after.receipt,
        stocks: before.stocks.map((stock) => ({
          ...stock,
          baseQuantity: expect.closeTo(stock.baseQuantity, 9),
        })),
        checks: detailsOf(before),
        settings: 0,
      });
    }
  }));

it("deleting any entries changes no stock, and undo puts them back in order", () =>
  holds(50, scripts, choice, async (script, n) => {
    const phone = await phoneAfter(script);
    const before = await phone.data();
    const chosen = someOf(phone.history, n);
    fc.pre(chosen.length > 0);
    const kept = before.purchases.filter(({ id }) => !chosen.some((entry) => entry.id === id));

    await phone.actions.deletePurchases([...chosen, ...chosen]);
    const after = await (await phone.restarted()).data();
    // A one-off goes with its last entry.
    const lasting = ({ items, stocks }) => stocks.filter((_, at) => !items[at].oneOff);
    expect([lasting(after), after.purchases]).toEqual([lasting(before), kept]);
    expect(phone.shown().purchases).toEqual(kept);

    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
  }));

// Most of these would otherwise seldom find anything to do.
const LEAD_IN = {
  ...Object.fromEntries(
    ["step", "edit", "remove", "setShop", "confirm"].map((name) => [name, [["add", 1023]]])
  ),
  adoptLikelier: [
    ["add", 1023],
    ["forward", 11],
  ],
  notAway: [["away", 5]],
  dismissReceipt: [
    ["add", 1023],
    ["confirm", 0],
  ],
  notBought: [
    ["add", 1023],
    ["confirm", 0],
  ],
  bringDatesBack: [["backward", 3]],
};

it.each(Object.keys(UNDOABLE))("undo of %s restores the data before it", (name) =>
  holds(8, scripts, choice, async (script, n) => {
    const phone = await (await phoneAfter([...script, ...(LEAD_IN[name] ?? [])])).restarted();
    const before = await phone.data();
    await UNDOABLE[name](phone, n);
    fc.pre(phone.state.undo !== undefined);
    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
    expect(await (await phone.restarted()).data()).toEqual(before);
  })
);

it("any reachable state, images included, survives backup, initialise and restore", () =>
  holds(80, scripts, async (script) => {
    const phone = await phoneAfter(script);
    const before = await phone.dataWithPictures();
    const pictureCount = JSON.stringify(before).split("data:image").length - 1;
    expect(phone.images.files.size).toBe(pictureCount);

    const { text, warnings } = await phone.backup();
    expect(warnings).toEqual([]);
    await phone.actions.initialise();
    expect([phone.household.items.size, phone.images.files.size]).toEqual([0, 0]);
    await phone.restore(text);
    expect(await (await phone.restarted()).dataWithPictures()).toEqual(before);
    expect(phone.images.files.size).toBe(pictureCount);
  }));
