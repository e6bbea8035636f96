import { migrate } from "../migrate/migrate";
import { Draft } from "../model/draft";
import { defaultSettings, emptySnapshot, toHousehold } from "../model/household";
import { applyToLedgers, emptyLedgers, LEDGERS } from "../model/ledgers";
import { finish } from "../work";

export { finish };

export const TODAY = "2027-01-06";

export const anItem = (fields = {}) => ({
  id: "rice",
  name: "Rice",
  consumptionMode: "daysPerUnit",
  consumptionValue: 10,
  usesPerUnit: 1,
  unitLabel: "bag",
  active: true,
  createdAt: "2026-01-01T00:00:00.000Z",
  updatedAt: "2026-01-01T00:00:00.000Z",
  ...fields,
});

export const aStock = (fields = {}) => ({
  itemId: "rice",
  baseQuantity: 1,
  baseDate: "2026-12-29",
  ...fields,
});

export const aCheck = (fields = {}) => ({
  id: "check-rice",
  itemId: "rice",
  quantity: 1,
  createdDate: TODAY,
  status: "open",
  sequence: 1,
  ...fields,
});

export const aPurchase = (fields = {}) => ({
  id: `purchase-${fields.sequence ?? 1}`,
  itemId: "rice",
  itemName: "Rice",
  date: TODAY,
  quantity: 1,
  sequence: 1,
  ...fields,
});

export const aShop = (fields = {}) => ({
  id: "corner",
  name: "Corner Market",
  createdAt: "2026-01-01T00:00:00.000Z",
  ...fields,
});

/** The specification's Rice, 0.2 bag and 2 days left on TODAY, unless told otherwise. */
export const aSnapshot = ({ settings = {}, ...documents } = {}) =>
  finish(
    migrate({
      ...emptySnapshot({ ...defaultSettings(TODAY, "$"), ...settings }),
      lastSequence: 1000,
      items: [anItem()],
      stocks: [aStock()],
      firstReceipt: [],
      ...documents,
      purchases: (documents.purchases ?? []).map((purchase) => ({ ...purchase })),
    })
  );

/** The ledger edits that led to each household, so that any of them can be gone on from. */
const pasts = new WeakMap();

export function aHousehold(documents = {}) {
  const snapshot = aSnapshot(documents);
  const household = toHousehold(snapshot);
  pasts.set(
    household,
    LEDGERS.flatMap((collection) => snapshot[collection].map((after) => ({ collection, after })))
  );
  return household;
}

let ids = 0;

/** Runs a rule and returns its draft. `household` comes from `aHousehold` or an earlier draft. */
export function run(household, rule, clockDay = TODAY) {
  const newId = () => `id-${++ids}`;
  const past = pasts.get(household) ?? [];
  const ledgers = emptyLedgers();
  applyToLedgers(ledgers, past);
  const draft = new Draft(household, ledgers, {
    clockDay,
    now: `${clockDay}T12:00:00.000Z`,
    newId,
  });
  rule(draft);
  pasts.set(draft.household, past.concat(draft.edits));
  return draft;
}

export const added = (draft, collection) =>
  draft.edits.filter((edit) => edit.collection === collection && edit.after).map((e) => e.after);
