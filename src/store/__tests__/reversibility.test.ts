import fc from "fast-check";
import { dayAfter } from "./support/households";
import { aPhone } from "./support/phone";
import { choice, perform, phoneAfter, scripts } from "./support/randomActions";
import { NOT_UNDOABLE, someOf, UNDOABLE } from "./support/randomArguments";

const holds = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { numRuns, maxSkipsPerRun: 10 });

const detailsOf = ({ checks }) =>
  checks.map(({ itemId, quantity, unitPrice, shopId }) => [itemId, quantity, unitPrice, shopId]);

it('"Not bought yet" gives back stock and history exactly, also after a restart', () =>
  holds(40, scripts, fc.boolean(), fc.boolean(), async (script, byRollover, restart) => {
    let phone = await phoneAfter([
      ...script.filter(([name]) => name !== "addTrip"),
      ["forward", 4],
      ["addToCheck", 5],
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
  holds(30, scripts, choice, async (script, n) => {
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

const ALL = 1023;
const allOnCheck = [["addToCheck", ALL]];
const allTicked = [...allOnCheck, ["tickChecks", ALL]];
const allBooked = [...allTicked, ["confirmChecks", 0]];

/** Without these, an action would seldom find anything to do. */
const LEAD_IN = {
  addToCheck: allBooked,
  addNewItemToCheck: allBooked,
  tickChecks: [...allOnCheck, ["keepAsList", 0]],
  adoptLikelierStock: [...allTicked, ["forward", 11]],
  removeTrip: [["addTrip", 5]],
  dismissReceipt: allBooked,
  markNotBought: allBooked,
  bringDatesBack: [["backward", 3]],
};

it.each(Object.keys(UNDOABLE))("undo of %s restores the data before it", (name) =>
  holds(4, scripts, choice, async (script, n) => {
    const phone = await (
      await phoneAfter([...script, ...(LEAD_IN[name] ?? allTicked)])
    ).restarted();
    const before = await phone.data();
    await perform(phone, name, n);
    fc.pre(phone.state.undo !== undefined);
    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
    expect(await (await phone.restarted()).data()).toEqual(before);
  })
);

it("leaves no action out of these scripts, but those that change nothing or replace everything", () => {
  const scripted = { ...UNDOABLE, ...NOT_UNDOABLE };
  const others = Object.keys(aPhone().actions).filter((name) => !(name in scripted));
  expect(others.sort()).toEqual([
    ...["countOffersToTrack", "defaultSettings", "dismissToast", "exportHistory", "findJustBooked"],
    ...["initialise", "locate", "notify", "planImport", "rawData", "readBackup", "restore"],
    "writeBackup",
  ]);
});

it("any reachable state, images included, survives backup, initialise and restore", () =>
  holds(50, scripts, async (script) => {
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
