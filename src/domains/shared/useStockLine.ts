import { outlookOn } from "@/rules/stock/estimate";
import type { StockLine } from "@/rules/stock/overview";
import { useItem, useShopper, useToday } from "@/store";

export function useStockLine(itemId: string | undefined): StockLine | undefined {
  const today = useToday();
  const item = useItem(itemId);
  const stock = useShopper((state) => state.household.stocks.get(itemId ?? ""));
  return item && stock && { item, stock, ...outlookOn(item, stock, today) };
}
