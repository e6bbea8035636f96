import fc from "fast-check";
import { readBackup } from "../read";
import { writeBackup } from "../write";
import { addCheck, editCheck, stepCheck } from "../../checks/checks";
import { bringDatesBack } from "../../stock/clock";
import { confirmAll, rollOver } from "../../checks/confirm";
import { shiftDay } from "../../text/days";
import { toSnapshot } from "../../model/household";
import { createItem, deleteItem, STARTER_DETAILS, updateItem } from "../../items";
import { adoptLikelierQuantities, deletePurchases, markNotBought } from "../../checks/receipt";
import { deleteShop, saveShop } from "../../shops";
import { countStock, giveBackAbsence, replenish } from "../../stock/stock";
import { stepOf, takeBack } from "../../model/undo";
import { Refusal } from "../../work";
import { aHousehold, aShop, finish, run, TODAY } from "../../__tests__/support";

const EXPORTED_AT = "2027-01-06T12:00:00.000Z";
const IMAGE = "data:image/jpeg;base64,/9j/4AA=";

const ledgersWhere = (ledgers, holds) => ({
  purchases: [...ledgers.purchases.values()].filter(holds),
  confirmedChecks: [...ledgers.confirmedChecks.values()].filter(holds),
});

const ACTIONS = {
  create: (draft, { name, amount, imageUri }) =>
    createItem(draft, { ...STARTER_DETAILS, name, imageUri }, amount),
  edit: (draft, { itemId, name, amount }) =>
    updateItem(draft, itemId, { name, category: name, consumptionValue: amount + 0.5 }),
  remove: (draft, { itemId, ledgers }) =>
    deleteItem(
      draft,
      itemId,
      ledgersWhere(ledgers, (record) => record.itemId === itemId)
    ),
  shop: (draft, { name, amount, imageUri }) =>
    saveShop(draft, undefined, { name, note: name, lat: amount / 2, lng: -amount, imageUri }),
  closeShop: (draft, { details }) => deleteShop(draft, details.shopId),
  check: (draft, { itemId, details }) => addCheck(draft, itemId, details),
  price: (draft, { itemId, details }) => editCheck(draft, itemId, details),
  flickUp: (draft, { itemId }) => stepCheck(draft, itemId, -1),
  confirm: confirmAll,
  buy: (draft, { itemId, details }) => addCheck(draft, itemId, details) && confirmAll(draft),
  count: (draft, { itemId, amount }) => countStock(draft, itemId, amount, amount > 50),
  replenish: (draft, { itemId, details, amount }) => replenish(draft, itemId, details, amount > 50),
  away: (draft, { itemId }) =>
    giveBackAbsence(draft, [itemId], { from: shiftDay(draft.today, -3), to: draft.today }),
  notBought: (draft, { pick }) => markNotBought(draft, pick(draft.household.receipt.keys())),
  likelier: (draft) => adoptLikelierQuantities(draft, [...draft.household.receipt.keys()]),
  forget: (draft, { pick, ledgers }) => deletePurchases(draft, pick(ledgers.purchases.values())),
  fixClock: (draft, { ledgers }) =>
    bringDatesBack(
      draft,
      ledgersWhere(ledgers, (r) => (r.date ?? r.createdDate) > draft.today)
    ),
  background: (draft, { imageUri }) =>
    draft.configure({ backgroundUri: imageUri, lastBackupDate: draft.today, checkOrder: "shop" }),
  undo: (draft, { lastStep }) => lastStep && takeBack(draft, lastStep),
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
  const ledgers = { purchases: new Map(), confirmedChecks: new Map() };
  let household = aHousehold({ shops: [aShop()] });
  let today = TODAY;
  let lastStep;

  function commit(rule) {
    const draft = run(household, rule, today);
    for (const { collection, before, after } of draft.edits) {
      if (before) ledgers[collection]?.delete(before.id);
      if (after) ledgers[collection]?.set(after.id, after);
    }
    household = draft.household;
    if (draft.changed) lastStep = stepOf(draft);
  }

  for (const { action, clockJump, choice, quantity, unitPrice, ...given } of moves) {
    today = shiftDay(today, clockJump);
    commit(rollOver);
    const pick = (options) => [...options].filter((_, at, all) => at === choice % all.length);
    const [itemId] = pick(household.items.keys());
    const details = { quantity, unitPrice, shopId: pick(household.shops.keys())[0] };
    commit((draft) =>
      ACTIONS[action](draft, { ...given, itemId, details, pick, ledgers, lastStep })
    );
  }
  const everything = ledgersWhere(ledgers, () => true);
  everything.purchases.sort((a, b) => a.date.localeCompare(b.date) || a.sequence - b.sequence);
  return toSnapshot(household, everything);
}

const reachable = fc.array(move, { maxLength: 60, size: "max" }).map(snapshotAfter);
const bytesOf = (snapshot) => Buffer.from(finish(writeBackup(snapshot, EXPORTED_AT)).join(""));

test("every state that the rules can reach restores whole", () => {
  fc.assert(
    fc.property(reachable, (snapshot) => {
      const restored = finish(readBackup(bytesOf(snapshot)));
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
