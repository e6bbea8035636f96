import fc from "fast-check";
import { anItem, aShop, TODAY } from "@/rules/__tests__/support";
import { dayAfter, detailsOf, openChecks, pantry, pastOf } from "./households";
import { aPicture, phoneWith } from "./phone";

const IDS = ["rice", "milk", "tea"];

const nth = (list, n) => list[n % list.length];
const itemId = (phone, n) => nth([...phone.household.items.keys()], n) ?? "gone";
const line = (phone, n) => phone.check(itemId(phone, n)) ?? { id: "none", itemId: "none" };
const shopId = (phone, n) => nth([...phone.household.shops.keys(), undefined], n);
const details = (phone, n) => ({
  quantity: 1 + (n % 7),
  unitPrice: n % 3 ? n / 100 : undefined,
  shopId: shopId(phone, n >> 2),
});
const picture = (n) => (n % 3 ? aPicture(`picture ${n}`) : undefined);

/** The entries whose place has its bit set in `n`. */
export const someOf = (list, n) => list.filter((_, at) => (n >> (at % 10)) & 1);

// Each action takes the phone and a number from which it makes its choices.

export const UNDOABLE = {
  add: (p, n) => p.actions.addToCheck(someOf([...p.household.items.keys()], n)),
  addNew: (p, n) => p.actions.addNewItemToCheck(`New ${n % 4}`),
  step: (p, n) => p.actions.stepCheck(itemId(p, n), n & 8 ? 1 : -1),
  edit: (p, n) => p.actions.editLine(line(p, n), details(p, n)),
  remove: (p, n) => p.actions.removeLine(line(p, n)),
  setShop: (p, n) => p.actions.setShopOnChecks(shopId(p, n), n & 8 ? "all" : "blank"),
  confirm: (p) => p.actions.confirmChecks(),
  notBought: (p, n) => p.actions.markNotBought(someOf(p.receiptIds(), n)),
  adoptLikelier: (p) => p.actions.adoptLikelierStock([...p.household.items.keys()]),
  dismissReceipt: (p) => p.actions.dismissReceipt(),
  count: (p, n) => p.actions.countStock(itemId(p, n), n / 70, Boolean(n & 8)),
  replenish: (p, n) => p.actions.replenish(itemId(p, n), details(p, n), Boolean(n & 8)),
  away: (p, n) =>
    p.actions.addTrip({
      from: dayAfter(p.state.today, -(n % 9)),
      to: dayAfter(p.state.today, n % 4),
      stillUsed: n & 8 ? [itemId(p, n)] : undefined,
    }),
  notAway: (p, n) => p.actions.removeTrip(nth([...p.household.trips.keys()], n)),
  pastShop: (p, n) =>
    p.actions.addPastShop(dayAfter(p.state.today, -(n % 9)), [
      { itemId: itemId(p, n), ...details(p, n) },
    ]),
  editEntry: (p, n) =>
    p.actions.editPurchase(nth(p.history, n) ?? {}, {
      ...details(p, n),
      date: dayAfter(p.state.today, -(n % 9)),
    }),
  takeBack: (p, n) => p.actions.takeBackPurchases(someOf(p.history, n)),
  deleteEntries: (p, n) => p.actions.deletePurchases(someOf(p.history, n)),
  deactivate: (p, n) => p.actions.deactivateItem(itemId(p, n)),
  configure: (p, n) => p.actions.configure({ termDays: 1 + (n % 90) }, "Term changed"),
  bringDatesBack: (p) => p.actions.bringDatesBack(),
};

const ACTIONS = {
  ...UNDOABLE,
  undo: (p) => p.actions.undo(),
  forward: (p, n) => p.foregroundOn(dayAfter(p.state.today, 1 + (n % 12))),
  backward: (p, n) => p.foregroundOn(dayAfter(p.state.today, -1 - (n % 4))),
  addItem: (p, n) => p.actions.addItem(detailsOf(`米 ${n % 4}`, { imageUri: picture(n) }), n % 5),
  editItem: (p, n) =>
    p.actions.editItem(
      itemId(p, n),
      detailsOf(`Renamed ${n % 4}`, { imageUri: picture(n >> 2), consumptionValue: 1 + (n % 9) })
    ),
  deleteItem: (p, n) => p.actions.deleteItem(itemId(p, n)),
  saveShop: (p, n) =>
    p.actions.saveShop(shopId(p, n), {
      name: `Shop ${n}`,
      lat: n / 20,
      lng: 8,
      imageUri: picture(n),
    }),
  deleteShop: (p, n) => p.actions.deleteShop(shopId(p, n) ?? "gone"),
  background: (p, n) => p.actions.setBackground(picture(n)),
};

export const choice = fc.noBias(fc.nat(1023));

export const scripts = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), choice), {
  maxLength: 20,
  size: "max",
});

/** A household with open checks, a past and a late receipt, after this script. */
export async function phoneAfter(script) {
  const thirds = anItem({ id: "tea", consumptionMode: "usesPerDay", usesPerUnit: 31, name: "Tea" });
  const phone = await phoneWith({
    ...pantry(IDS),
    ...pastOf(6, IDS),
    items: [...pantry(IDS.slice(0, 2)).items, thirds],
    shops: [aShop()],
    checks: openChecks(IDS).map((check, at) => ({
      ...check,
      createdDate: at ? TODAY : "2027-01-02",
    })),
    settings: { lastRolloverDate: "2027-01-02" },
  });
  for (const [name, n] of script) await ACTIONS[name](phone, n);
  return phone.idle();
}
