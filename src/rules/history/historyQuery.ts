import { type Month, monthOf } from "../text/days";
import type { Day, DayRange, Household, Purchase } from "../model";
import { addToTally, emptyTally, lineCents, type Tally } from "../text/money";
import { searchKey } from "../text/names";
import { searchWords } from "../text/search";
import type { Work } from "../work";

export interface HistoryFilter {
  itemId?: string;
  /** As given by `shopKeyOf`. */
  shopKey?: string;
  range?: DayRange;
  /** Picked on the chart, which goes on showing the other months. */
  month?: Month;
  text?: string;
}

export interface HistoryDay extends Tally {
  date: Day;
  entries: Purchase[];
}

interface HistoryView {
  /** Newest first. */
  days: HistoryDay[];
  total: Tally;
  /** Newest first. */
  months: Map<Month, Tally>;
}

export const NO_SHOP = "";

/** Tells shops apart by id, which outlives a rename or a deletion. */
export const shopKeyOf = ({ shopId, shopName }: Purchase): string => shopId ?? shopName ?? NO_SHOP;

export const emptyView = (): HistoryView => ({ days: [], total: emptyTally(), months: new Map() });

const SLICE = 500;

function textMatcher(text: string, items: Household["items"]) {
  const words = searchWords(text);
  if (words.length === 0) return undefined;
  // Which words a name holds is worked out once for each distinct name.
  const masks = new Map<string | undefined, number>();
  const maskOf = (name: string | undefined) => {
    let mask = masks.get(name);
    if (mask === undefined) {
      const key = searchKey(name ?? "");
      mask = words.reduce((bits, word, at) => (key.includes(word) ? bits | (1 << at) : bits), 0);
      masks.set(name, mask);
    }
    return mask;
  };
  const all = words.reduce((bits, _, at) => bits | (1 << at), 0);
  // An item's entries mostly share a name, and a trip's a shop, so an entry needs one look-up.
  const lastOfItem = new Map<string, { name: string; mask: number }>();
  let shop: { name?: string; mask: number } = { mask: 0 };
  return ({ itemId, itemName, shopName }: Purchase) => {
    let item = lastOfItem.get(itemId);
    if (item?.name !== itemName) {
      item = { name: itemName, mask: maskOf(itemName) | maskOf(items.get(itemId)?.name) };
      lastOfItem.set(itemId, item);
    }
    if (shop.name !== shopName) shop = { name: shopName, mask: maskOf(shopName) };
    return (item.mask | shop.mask) === all;
  };
}

/** Fills `view` from purchases given newest first. The view's start can be shown at any pause. */
export function* queryHistory(
  purchases: readonly Purchase[],
  { itemId, shopKey, range, month, text = "" }: HistoryFilter,
  items: Household["items"],
  view: HistoryView
): Work<HistoryView> {
  const matchesText = textMatcher(text, items);
  let day: HistoryDay | undefined;
  let monthTally = emptyTally();
  let shown = false;

  for (let at = 0; at < purchases.length; at += 1) {
    if (at % SLICE === SLICE - 1) yield at / purchases.length;
    const purchase = purchases[at];
    if (!purchase || (itemId !== undefined && purchase.itemId !== itemId)) continue;
    if (range && (purchase.date < range.from || purchase.date > range.to)) continue;
    if (shopKey !== undefined && shopKeyOf(purchase) !== shopKey) continue;
    if (matchesText && !matchesText(purchase)) continue;

    if (day?.date !== purchase.date) {
      day = { date: purchase.date, entries: [], ...emptyTally() };
      const itsMonth = monthOf(day.date);
      monthTally = view.months.get(itsMonth) ?? emptyTally();
      view.months.set(itsMonth, monthTally);
      shown = month === undefined || month === itsMonth;
      if (shown) view.days.push(day);
    }
    const cents = lineCents(purchase);
    addToTally(monthTally, cents);
    if (!shown) continue;
    day.entries.push(purchase);
    addToTally(day, cents);
    addToTally(view.total, cents);
  }
  return view;
}
