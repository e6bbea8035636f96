import type { Item } from "@/rules/model";
import type { StockEntry } from "@/rules/stock/entries";
import { actions, engine, useShopper } from "@/store";
import { figuresOf } from "@/store/figures";

/** Which way the item's tip would move its rate: 0 for no tip. */
function tipDirection({ id, consumptionValue }: Item): number {
  const { suggestion } = figuresOf(engine.store.getState(), id);
  return suggestion ? Math.sign(suggestion.consumptionValue - consumptionValue) : 0;
}

/** "newTip" is a saved count that has brought a tip about, or turned one round. */
export async function saveEntries(item: Item, entries: readonly StockEntry[]) {
  const before = tipDirection(item);
  if (!(await actions.enterStock(item.id, entries))) return "failed";
  const after = entries.some(({ kind }) => kind === "count") ? tipDirection(item) : 0;
  return after !== 0 && after !== before ? "newTip" : "saved";
}

export const useHasTip = (itemId = ""): boolean =>
  useShopper((state) => figuresOf(state, itemId).suggestion !== undefined);
