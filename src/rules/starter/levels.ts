import type { Item } from "../model";
import type { Draft } from "../model/draft";
import { dailyRate, withoutFloatError } from "../stock/estimate";
import { recordFact } from "../stock/journal/write";

/** How much there is, said without opening the cupboard. */
export type Level = "plenty" | "some" | "nearlyOut";

/** On an ordinary day, a household is halfway through what it last bought. */
export const ASSUMED_LEVEL: Level = "some";

/** Plenty is the whole units that last at least this long. */
const PLENTY_DAYS = { goesOff: 10, keeps: 21 };
const NEARLY_OUT_DAYS = 2;

export function quantityAt(level: Level, item: Item): number {
  const rate = dailyRate(item);
  const days = item.perishable ? PLENTY_DAYS.goesOff : PLENTY_DAYS.keeps;
  const plenty = Math.ceil(withoutFloatError(days * rate));
  return { plenty, some: plenty / 2, nearlyOut: NEARLY_OUT_DAYS * rate }[level];
}

/** A guess opens the stock. It is no count, so no rate tip is ever built on it. */
export function setLevel(draft: Draft, itemId: string, level: Level): void {
  const item = draft.household.items.get(itemId);
  if (!item) return;
  const quantity = quantityAt(level, item);
  recordFact(draft, itemId, { kind: "opening", date: draft.today, quantity });
}
