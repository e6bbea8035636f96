import { Label } from "@/components/Label";
import { explainEstimate, explainRunOut } from "@/rules/explain";
import type { StockLine } from "@/rules/overview";
import { useToday } from "@/store";

export function Working({ line: { item, stock } }: { line: StockLine }) {
  const today = useToday();
  return (
    <Label color="secondary" testID="stock-working">
      {explainEstimate(item, stock, today)} {explainRunOut(item, stock, today)}
    </Label>
  );
}
