import { aCheck, anItem, aPurchase, aStock } from "@/rules/__tests__/support";

export const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));

/** Counted in UTC, so that it owes nothing to the rules under test. */
export const dayAfter = (day, days) =>
  new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

export const pantry = (ids) => ({
  items: ids.map((id) => anItem({ id, name: id[0].toUpperCase() + id.slice(1) })),
  stocks: ids.map((itemId) => aStock({ itemId })),
});

export const openChecks = (ids, fields = {}) =>
  ids.map((itemId, at) => aCheck({ id: `check-${itemId}`, itemId, sequence: at + 1, ...fields }));

/** Both ledgers, oldest first, thirty purchases a day up to the end of 2026. */
export function pastOf(count, itemIds = ["rice"]) {
  const days = times(Math.ceil(count / 30), (back) => dayAfter("2026-12-31", -back));
  const purchases = times(count, (at) =>
    aPurchase({
      itemId: itemIds[at % itemIds.length],
      date: days[Math.floor((count - 1 - at) / 30)],
      sequence: 10_000 + at,
    })
  );
  const confirmedChecks = purchases.map(({ itemId, date, sequence }) =>
    aCheck({ id: `check-${sequence}`, itemId, createdDate: date, status: "confirmed", sequence })
  );
  return { purchases, confirmedChecks, lastSequence: 10_000 + count };
}

export const detailsOf = (name, fields = {}) => ({
  name,
  consumptionMode: "daysPerUnit",
  consumptionValue: 10,
  usesPerUnit: 1,
  unitLabel: "bag",
  active: true,
  ...fields,
});
