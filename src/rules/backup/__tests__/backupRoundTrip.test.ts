import fc from "fast-check";
import { readBackup } from "../read";
import { writeBackup } from "../write";
import { addCheck, editCheck, stepCheck } from "../../checks/checks";
import { bringDatesBack } from "../../stock/clock";
import { confirmAll, rollOver } from "../../checks/confirm";
import { shiftDay } from "../../text/days";
import { toSnapshot } from "../../model/household";
import { createItem, deleteItem, STARTER_DETAILS, updateItem } from "../../items";
import { applyToLedgers, emptyLedgers, LEDGERS } from "../../model/ledgers";
import { adoptLikelierStock } from "../../stock/lateBooking";
import { deletePurchases, editPurchase, recordPurchase } from "../../stock/purchases";
import { backdateRate } from "../../stock/rates";
import { addTrip, removeTrip } from "../../stock/trips";
import { markNotBought } from "../../checks/receipt";
import { deleteShop, saveShop } from "../../shops";
import { countStock, replenish } from "../../stock/stock";
import { changeOf, takeBack } from "../../model/undo";
import { Refusal } from "../../work";
import { aHousehold, aShop, aSnapshot, finish, run, TODAY } from "../../__tests__/support";

const EXPORTED_AT = "2027-01-06T12:00:00.000Z";
const IMAGE = "data:image/jpeg;base64,/9j/4AA=";

const ACTIONS = {
  create: (draft, { name, amount, imageUri }) =>
    createItem(draft, { ...STARTER_DETAILS, name, imageUri }, amount),
  edit: (draft, { itemId, name, amount }) =>
    updateItem(draft, itemId, {
      name,
      category: name,
      consumptionValue: amount + 0.5,
      perishable: amount > 70,
    }),
  remove: (draft, { itemId }) => deleteItem(draft, itemId),
  tip: (draft, { itemId }) => backdateRate(draft, itemId),
  shop: (draft, { name, amount, imageUri }) =>
    saveShop(draft, undefined, { name, note: name, lat: amount / 2, lng: 1 - amount, imageUri }),
  closeShop: (draft, { details }) => deleteShop(draft, details.shopId),
  check: (draft, { itemId, details }) => addCheck(draft, itemId, details),
  price: (draft, { itemId, details }) => editCheck(draft, itemId, details),
  flickUp: (draft, { itemId }) => stepCheck(draft, itemId, -1),
  confirm: confirmAll,
  buy: (draft, { itemId, details }) => addCheck(draft, itemId, details) && confirmAll(draft),
  count: (draft, { itemId, amount }) => countStock(draft, itemId, amount, amount > 50),
  replenish: (draft, { itemId, details, amount }) => replenish(draft, itemId, details, amount > 50),
  away: (draft) =>
    addTrip(draft, { from: shiftDay(draft.today, -3), to: shiftDay(draft.today, 2) }),
  notAway: (draft, { pick }) => removeTrip(draft, pick(draft.household.trips.keys())[0]),
  late: (draft, { itemId, details }) =>
    recordPurchase(draft, itemId, details, shiftDay(draft.today, -5)),
  correct: (draft, { pick, ledgers, details }) =>
    pick(ledgers.purchases.entries).forEach((entry) =>
      editPurchase(draft, entry, { ...details, date: shiftDay(draft.today, -2) })
    ),
  notBought: (draft, { pick }) => markNotBought(draft, pick(draft.household.receipt.keys())),
  likelier: (draft) => adoptLikelierStock(draft, [...draft.household.items.keys()]),
  forget: (draft, { pick, ledgers }) => deletePurchases(draft, pick(ledgers.purchases.entries)),
  fixClock: bringDatesBack,
  background: (draft, { imageUri }) =>
    draft.configure({ backgroundUri: imageUri, lastBackupDate: draft.today, checkOrder: "shop" }),
  undo: (draft, { lastChange }) => lastChange && takeBack(draft, lastChange),
};

const move = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  clockJump: fc.constantFrom(0, 0, 0, 0, 1, 9, -1, 400, -400),
  choice: fc.nat(20),
  name: fc.string({ unit: "binary", maxLength: 59 }).map((text) => `x${text}`),
  amount: fc.double({ min: 0, max: 100, noNaN: true }),
  quantity: fc.integer({ min: 1, max: 999 }),
  unitPrice: fc.option(
    fc.nat().map((cents) => cents / 100),
    { nil: undefined }
  ),
  imageUri: fc.constantFrom(undefined, IMAGE),
});

function snapshotAfter(moves) {
  const ledgers = emptyLedgers();
  ledgers.events.addStoredPage(aSnapshot().events);
  let household = aHousehold({ shops: [aShop()] });
  let today = TODAY;
  let lastChange;

  function commit(rule) {
    const draft = run(household, rule, today);
    applyToLedgers(ledgers, draft.edits);
    household = draft.household;
    if (draft.changed) lastChange = changeOf(draft);
  }

  for (const { action, clockJump, choice, quantity, unitPrice, ...given } of moves) {
    today = shiftDay(today, clockJump);
    commit(rollOver);
    const pick = (options) => [...options].filter((_, at, all) => at === choice % all.length);
    const [itemId] = pick(household.items.keys());
    const details = { quantity, unitPrice, shopId: pick(household.shops.keys())[0] };
    commit((draft) =>
      ACTIONS[action](draft, { ...given, itemId, details, pick, ledgers, lastChange })
    );
  }
  const oldestFirst = LEDGERS.map((name) => [name, [...ledgers[name].entries].reverse()]);
  return toSnapshot(household, Object.fromEntries(oldestFirst));
}

const reachable = fc.array(move, { maxLength: 60, size: "max" }).map(snapshotAfter);
const bytesOf = (snapshot) => Buffer.from(finish(writeBackup(snapshot, EXPORTED_AT)).join(""));

test("every state that the rules can reach restores whole", () => {
  fc.assert(
    fc.property(reachable, (snapshot) => {
      const restored = finish(readBackup(bytesOf(snapshot)));
      restored.snapshot.events.sort(
        (a, b) => a.date.localeCompare(b.date) || a.sequence - b.sequence
      );
      expect(restored).toEqual({ snapshot, exportedAt: EXPORTED_AT, warnings: [] });
    })
  );
});

test("a backup cut short anywhere is refused", () => {
  fc.assert(
    fc.property(reachable, fc.nat(), (snapshot, cut) => {
      const bytes = bytesOf(snapshot);
      const truncated = bytes.subarray(0, cut % bytes.lastIndexOf("}"));
      expect(() => finish(readBackup(truncated))).toThrow(Refusal);
    }),
    { numRuns: 30 }
  );
});
