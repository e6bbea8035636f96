import { anItem, aPurchase, aStock, TODAY } from "@/rules/__tests__/support";
import { shiftDay } from "@/rules/text/days";
import { phoneWith } from "./phone";

export const ago = (days) => shiftDay(TODAY, -days);

/** So many days ago, oldest first: `every(7, 3, 1)` is 15, 8 and 1. */
export const every = (gap, times, last) =>
  Array.from({ length: times }, (_, n) => last + (times - 1 - n) * gap);

/** Each entry is an item by name. Its stock is `have`, on the day of its last purchase or `since`. */
export function documentsOf(entries, documents = {}) {
  const all = Object.entries(entries).map(([name, entry]) => {
    const { lasts = 7, bought = [], have = 1, since = bought.at(-1) ?? 0, ...fields } = entry;
    return {
      item: anItem({ id: name, name, consumptionValue: lasts, ...fields }),
      stock: aStock({ itemId: name, baseQuantity: have, baseDate: ago(since) }),
      purchases: bought.map((days) => ({ itemId: name, itemName: name, date: ago(days) })),
    };
  });
  return {
    items: all.map(({ item }) => item),
    stocks: all.map(({ stock }) => stock),
    purchases: all
      .flatMap(({ purchases }) => purchases)
      .sort((a, b) => a.date.localeCompare(b.date))
      .map((purchase, at) => aPurchase({ ...purchase, sequence: at + 1 })),
    ...documents,
  };
}

export const phoneKeeping = (...given) => phoneWith(documentsOf(...given));
