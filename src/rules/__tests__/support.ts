import { Draft } from "../model/draft";
import { defaultSettings, emptySnapshot, toHousehold } from "../model/household";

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
export const aSnapshot = ({ settings = {}, ...documents } = {}) => ({
  ...emptySnapshot({ ...defaultSettings(TODAY, "$"), ...settings }),
  lastSequence: 1000,
  items: [anItem()],
  stocks: [aStock()],
  ...documents,
});

export const aHousehold = (documents = {}) => toHousehold(aSnapshot(documents));

let ids = 0;

/** Runs a rule and returns its draft. */
export function run(household, rule, today = TODAY) {
  const newId = () => `id-${++ids}`;
  const draft = new Draft(household, { today, now: `${today}T12:00:00.000Z`, newId });
  rule(draft);
  return draft;
}

export const added = (draft, collection) =>
  draft.edits.filter((edit) => edit.collection === collection && edit.after).map((e) => e.after);

export function finish(work) {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
