import { Label } from "@/components/Label";
import { ONE_UNIT } from "@/rules/checks/checks";
import { useShopper, useShopperSoon } from "@/store";

export function CheckQuantity({ itemId }: { itemId: string }) {
  const quantity = useShopper(
    ({ household }) => (household.checks.get(itemId) ?? ONE_UNIT).quantity
  );
  const checked = useShopperSoon(({ household }) => household.checks.has(itemId));
  return (
    <Label type="sheetTitle" testID={checked ? "check-quantity" : undefined} maxScale={1.5}>
      {quantity}
    </Label>
  );
}
