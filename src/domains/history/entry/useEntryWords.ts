import { describeEntryAmount } from "@/rules/history/entryWords";
import type { Purchase } from "@/rules/model";
import { isolated } from "@/rules/text/direction";
import { shortDay } from "@/rules/text/wording";
import { useCurrency, useShopper, useToday } from "@/store";

/** Gives "Rice, 2 × $2.50, 29 Dec" for an entry. */
export function useEntryWords() {
  const today = useToday();
  const currency = useCurrency();
  const items = useShopper((state) => state.household.items);
  return (entry: Purchase) =>
    [
      isolated(entry.itemName),
      describeEntryAmount(entry, items.get(entry.itemId), currency),
      shortDay(entry.date, today),
    ].join(", ");
}
