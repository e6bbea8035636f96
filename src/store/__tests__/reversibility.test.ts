import fc from "fast-check";
import { dayAfter } from "./support/households";
import { choice, phoneAfter, scripts, someOf, UNDOABLE } from "./support/randomActions";

const holds = (numRuns, ...property) => fc.assert(fc.asyncProperty(...property), { numRuns });

const termsOf = ({ checks }) =>
  checks.map(({ itemId, quantity, unitPrice, shopId }) => [itemId, quantity, unitPrice, shopId]);

it('"Not bought yet" gives back stock and history exactly, also after a restart', () =>
  holds(60, scripts, fc.boolean(), fc.boolean(), async (script, byRollover, restart) => {
    let phone = await phoneAfter([...script, ["add", 5]]);
    const before = await phone.data();
    const earlierLines = phone.receiptIds();
    if (byRollover) await phone.foregroundOn(dayAfter(before.settings.lastRolloverDate, 3));
    else await phone.actions.confirmChecks();
    expect(phone.history).toHaveLength(before.purchases.length + before.checks.length);
    if (restart) phone = await phone.restarted();

    await phone.actions.markNotBought(
      phone.receiptIds().filter((id) => !earlierLines.includes(id))
    );
    for (const after of [await phone.data(), await (await phone.restarted()).data()]) {
      expect({ ...after, checks: termsOf(after), settings: 0 }).toEqual({
        ...before,
        checks: termsOf(before),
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
    expect([after.stocks, after.purchases]).toEqual([before.stocks, kept]);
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
