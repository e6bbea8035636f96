import { dayAfter, detailsOf, times } from "./households";
import { aPicture } from "./phone";

// The arguments of each of the store's actions, made from the phone and a number.

/** The entries whose place has its bit set in `n`. */
export const someOf = (list, n) => [...list].filter((_, at) => (n >> (at % 10)) & 1);

const nth = ([...list], n) => list[n % list.length];
const yes = (n) => Boolean(n & 8);
const itemIds = (phone, n) => someOf(phone.household.items.keys(), n);
const itemId = (phone, n) => nth(phone.household.items.keys(), n) ?? "gone";
const shopId = (phone, n) => nth([...phone.household.shops.keys(), undefined], n);
const lines = (phone) => [...phone.household.checks.values(), ...phone.history.slice(0, 2)];
const GONE = { id: "gone", itemId: "gone" };
const daysAgo = (phone, n) => dayAfter(phone.state.today, -(n % 9));
const newName = (n) => `New ${n % 4}`;
const rate = (n) => ({ consumptionValue: 1 + (n % 9) });
const picture = (n) => (n % 3 ? aPicture(`picture ${n}`) : undefined);
const details = (phone, n) => ({
  quantity: 1 + (n % 7),
  unitPrice: n % 3 ? n / 100 : undefined,
  shopId: shopId(phone, n >> 2),
});

function importPlan(phone, n) {
  const name = (at) => nth(["Rice", "Tea", newName(n)], at);
  const [kind, header, row] = nth(
    [
      ["history", "date,item,quantity", (at) => [daysAgo(phone, n + at), name(at), 1 + at]],
      ["items", "name,mode,value,quantity", (at) => [name(at), "daysPerUnit", 1 + (n % 9), at]],
      ["shops", "name,lat,lng", (at) => [`Shop ${at}`, n % 90, at]],
    ],
    n
  );
  return phone.actions.planImport(kind, Buffer.from([header, ...times(3, row)].join("\n")));
}

function stockEntries(phone, n) {
  if (n % 3 === 0)
    return [
      itemId(phone, n >> 2),
      [{ kind: "purchase", details: details(phone, n), replacesCheck: yes(n) }],
    ];
  const { id: purchaseId, itemId: bought } = nth(phone.history, n) ?? GONE;
  const entries = [
    { kind: "correction", details: details(phone, n), purchaseId },
    { kind: "purchase", details: details(phone, n + 1) },
    { kind: "count" },
  ];
  return [bought, someOf(entries, n >> 4)];
}

export const UNDOABLE = {
  addToCheck: (p, n) => [itemIds(p, n), yes(n)],
  addNewItemToCheck: (_, n) => [newName(n), { track: yes(n) }],
  listOnCheck: (p, n) => [[{ itemId: itemId(p, n) }, { name: newName(n), note: "ripe" }]],
  stepCheck: (p, n) => [itemId(p, n), yes(n) ? 1 : -1, yes(n >> 1)],
  tickChecks: (p, n) => [itemIds(p, n), shopId(p, n)],
  untickCheck: (p, n) => [itemId(p, n)],
  keepAsList: () => [],
  setShopOnChecks: (p, n) => [shopId(p, n), nth(["all", "ticked", "blank"], n)],
  confirmChecks: () => [],
  tickAllAndConfirm: () => [],

  editLine: (p, n) => [nth(lines(p), n) ?? GONE, { ...details(p, n), note: yes(n) ? "big" : "" }],
  removeLine: (p, n) => [nth(lines(p), n) ?? GONE],
  priceLines: (p, n) => [someOf(lines(p), n).map((line) => ({ ...line, unitPrice: n / 300 }))],
  editPurchase: (p, n) => [nth(p.history, n) ?? GONE, { ...details(p, n), date: daysAgo(p, n) }],
  takeBackPurchases: (p, n) => [someOf(p.history, n)],
  addPastShop: (p, n) => [
    daysAgo(p, n),
    [{ itemId: itemId(p, n) }, { name: newName(n) }].map((it) => ({ ...it, ...details(p, n) })),
    shopId(p, n),
  ],
  markNotBought: (p, n) => [someOf(p.receiptIds(), n)],
  dismissReceipt: () => [],
  deletePurchases: (p, n) => [someOf(p.history, n)],
  editVisit: (p, n) => [
    someOf(p.history, n),
    yes(n) ? { date: daysAgo(p, n) } : { shopId: shopId(p, n) },
  ],

  enterStock: stockEntries,
  countStock: (p, n) => [itemId(p, n), n / 70, yes(n)],
  addTrip: (p, n) => {
    const from = dayAfter(daysAgo(p, n), 2);
    return [{ from, to: dayAfter(from, n % 7), stillUsed: yes(n) ? [itemId(p, n)] : undefined }];
  },
  removeTrip: (p, n) => [nth(p.household.trips.keys(), n)],
  adoptLikelierStock: (p) => [[...p.household.items.keys()]],
  bringDatesBack: () => [],

  applySuggestion: (p, n) => [itemId(p, n), rate(n)],
  applyTips: (p, n) => [
    someOf(p.household.items.values(), n).map((item) => ({ item, suggestion: rate(n) })),
  ],
  dismissSuggestion: (p, n) => [itemId(p, n), rate(n)],
  buyLessOften: (p, n) => [itemId(p, n), rate(n)],
  stopTracking: (p, n) => [itemIds(p, n)],

  addItems: (_, n) => [[{ details: detailsOf(newName(n), { emoji: "🍚" }) }], 1 + (n % 5)],
  setLevels: (p, n) => [itemIds(p, n).map((id) => [id, nth(["plenty", "some", "nearlyOut"], n)])],
  deactivateItem: (p, n) => [itemId(p, n), { ...rate(n), perishable: yes(n), unitLabel: "tin" }],
  configure: (_, n) => [{ termDays: 1 + (n % 90) }, "Term changed"],
  applyImport: async (p, n) => [await importPlan(p, n), yes(n)],
};

export const NOT_UNDOABLE = {
  undo: () => [],
  foldJournals: () => [],
  addItem: (_, n) => [detailsOf(yes(n) ? `米 ${n}` : newName(n), { imageUri: picture(n) }), n % 5],
  editItem: (p, n) => [
    itemId(p, n),
    detailsOf(`Renamed ${n % 4}`, { ...rate(n), imageUri: picture(n >> 2), perishable: yes(n) }),
  ],
  deleteItem: (p, n) => [itemId(p, n)],
  saveShop: (p, n) => [
    shopId(p, n),
    { name: `Shop ${n}`, lat: n / 20, lng: 8, imageUri: picture(n) },
  ],
  deleteShop: (p, n) => [shopId(p, n) ?? "gone"],
  setBackground: (_, n) => [picture(n)],
  orderChecks: (_, n) => [nth(["added", "shop", "category"], n)],
  orderCategories: (_, n) => [someOf(["Dairy", "Pantry", ""], n)],
  setAlwaysList: (_, n) => [yes(n)],
  markFlickLearned: () => [],
  answerLapse: () => [],
  markBackedUp: () => [],
  declineBackup: () => [],
  markInstallSuggested: () => [],
};
