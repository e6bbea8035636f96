import { Label } from "@/components/Label";
import { explainEstimate, explainRunOut } from "@/rules/stock/explain";
import type { StockLine } from "@/rules/stock/overview";
import { useToday } from "@/store";

export function Working({ line: { item, stock } }: { line: StockLine }) {
  const today = useToday();
  return (
    <Label color="secondary" testID="stock-working">
      {explainEstimate(item, stock, today)} {explainRunOut(item, stock, today)}
    </Label>
  );
}
