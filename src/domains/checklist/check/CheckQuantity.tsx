import { memo } from "react";
import { Label } from "@/components/Label";
import { ONE_UNIT } from "@/rules/checks/checks";
import { useRowPart } from "../board/useRowPart";

export const CheckQuantity = memo(function CheckQuantity({ itemId }: { itemId: string }) {
  const { value, landed } = useRowPart(
    ({ household }) => household.checks.get(itemId)?.quantity,
    () => ONE_UNIT.quantity
  );
  return (
    <Label type="header" testID={landed ? "check-quantity" : undefined} maxScale={1.6}>
      {value}
    </Label>
  );
});
