export const TODAY = "2027-01-06";
const CREATED = "2026-01-01T00:00:00.000Z";

export const daysAgo = (days) =>
  new Date(Date.parse(TODAY) - days * 86_400_000).toISOString().slice(0, 10);

/** An item with its stock. By default it is the specification's Rice: 0.2 bag, 2 days left. */
export const item = (name, { have = 1, since = 8, ...fields } = {}) => ({
  item: {
    id: name,
    name,
    consumptionMode: "daysPerUnit",
    consumptionValue: 10,
    usesPerUnit: 1,
    unitLabel: "bag",
    active: true,
    createdAt: CREATED,
    updatedAt: CREATED,
    ...fields,
  },
  stock: { itemId: name, baseQuantity: have, baseDate: daysAgo(since) },
});

export const check = (name, fields = {}) => ({
  id: `check-${name}`,
  itemId: name,
  quantity: 1,
  createdDate: TODAY,
  status: "open",
  ...fields,
});

export const shop = (name, fields = {}) => ({ id: name, name, createdAt: CREATED, ...fields });

export const purchase = (name, ago, { shop: shopName, ...fields } = {}) => ({
  itemId: name,
  itemName: name,
  date: daysAgo(ago),
  quantity: 1,
  shopId: shopName,
  shopName,
  ...fields,
});

export const numbered = (count, prefix = "Item") =>
  Array.from({ length: count }, (_, at) => `${prefix} ${String(at + 1).padStart(2, "0")}`);

/** A backup with exactly the specification's fields. */
export const backup = ({
  items = [item("Rice")],
  checks = [],
  purchases = [],
  shops = [],
  settings = {},
} = {}) => ({
  version: 1,
  exportedAt: `${TODAY}T18:00:00.000Z`,
  items: items.map((entry) => entry.item),
  stocks: items.map((entry) => entry.stock),
  checks,
  purchases: purchases.map((entry, at) => ({ id: `purchase-${at}`, ...entry })),
  shops,
  settings: {
    zoom: 15,
    nearbyMeters: 1000,
    termDays: 7,
    currency: "$",
    lastRolloverDate: TODAY,
    ...settings,
  },
});
