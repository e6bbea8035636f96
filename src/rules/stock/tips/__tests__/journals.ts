import { anItem, aStock } from "../../../__tests__/support";
import { shiftDay } from "../../../text/days";
import { suggestRate } from "../suggestion";

export const day = (offset) => shiftDay("2026-01-01", offset);
export const buy = (offset, quantity = 1) => ({ kind: "purchase", date: day(offset), quantity });
export const count = (offset, quantity) => ({ kind: "count", date: day(offset), quantity });
export const buys = (...offsets) => offsets.map((offset) => buy(offset));
export const range = (from, to) => ({ from: day(from), to: day(to) });
export const times = (length, make) => Array.from({ length }, (_, n) => make(n));

/** The item is set to 10 days a bag, and today is the day of the last event, unless told otherwise. */
export const suggest = (journal, { item = {}, stock = {}, ...past } = {}) =>
  suggestRate(anItem(item), aStock(stock), {
    journal,
    away: [],
    lapses: [],
    today: journal.at(-1)?.date ?? day(0),
    ...past,
  });
