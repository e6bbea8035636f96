import type {
  Day,
  Documents,
  Household,
  Ledger,
  Preamble,
  Records,
  Resident,
  Settings,
  Snapshot,
} from ".";

export const RESIDENT_KEY: { [C in Resident]: (record: Records[C]) => string } = {
  items: (item) => item.id,
  stocks: (stock) => stock.itemId,
  shops: (shop) => shop.id,
  checks: (check) => check.itemId,
  receipt: (line) => line.purchaseId,
  trips: (trip) => trip.id,
};

export const PEOPLE_RANGE = { min: 1, max: 12 };

export function defaultSettings(today: Day, currency: string): Settings {
  return { zoom: 15, nearbyMeters: 1000, termDays: 7, currency, lastRolloverDate: today };
}

export function emptySnapshot(settings: Settings): Snapshot {
  return {
    settings,
    lastSequence: 0,
    items: [],
    stocks: [],
    shops: [],
    checks: [],
    receipt: [],
    trips: [],
    events: [],
    purchases: [],
    confirmedChecks: [],
  };
}

function keyed<C extends Resident>(collection: C, records: readonly Records[C][]) {
  return new Map(records.map((record) => [RESIDENT_KEY[collection](record), record]));
}

export function toHousehold(source: Preamble & Pick<Documents, Resident>): Household {
  return {
    settings: source.settings,
    lastSequence: source.lastSequence,
    items: keyed("items", source.items),
    stocks: keyed("stocks", source.stocks),
    shops: keyed("shops", source.shops),
    checks: keyed("checks", source.checks),
    receipt: keyed("receipt", source.receipt),
    trips: keyed("trips", source.trips),
  };
}

export function toSnapshot(household: Household, ledgers: Pick<Documents, Ledger>): Snapshot {
  return {
    settings: household.settings,
    lastSequence: household.lastSequence,
    items: [...household.items.values()],
    stocks: [...household.stocks.values()],
    shops: [...household.shops.values()],
    checks: [...household.checks.values()],
    receipt: [...household.receipt.values()],
    trips: [...household.trips.values()],
    ...ledgers,
  };
}
