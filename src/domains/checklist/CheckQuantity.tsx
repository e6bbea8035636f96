import { Label } from "@/components/Label";
import { FIRST_TERMS } from "@/rules/checks";
import { useShopper } from "@/store";

export function CheckQuantity({ itemId }: { itemId: string }) {
  const quantity = useShopper(({ household }) => household.checks.get(itemId)?.quantity);
  const testID = quantity === undefined ? undefined : "check-quantity";
  return (
    <Label type="sheetTitle" testID={testID} maxScale={1.5}>
      {quantity ?? FIRST_TERMS.quantity}
    </Label>
  );
}
