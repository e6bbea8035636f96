import { useMemo } from "react";
import type { ReceiptLine } from "@/rules/model";
import { likelierQuantity } from "@/rules/checks/receipt";
import { oneDecimal } from "@/rules/text/wording";
import { actions, useShopper } from "@/store";

/** The offer to correct stock that was booked days after it was bought, if any of these lines was. */
export function useLateOffer(lines: readonly ReceiptLine[]) {
  const items = useShopper((state) => state.household.items);
  const stocks = useShopper((state) => state.household.stocks);
  return useMemo(() => {
    const late = lines.flatMap((line) => {
      const quantity = likelierQuantity({ items, stocks }, line);
      return quantity === undefined ? [] : { ...line, quantity };
    });
    const [first, second] = late;
    if (!first) return undefined;
    const figure = oneDecimal(first.quantity);
    return {
      text: second
        ? `Booked late: ${late.length} items have probably been in use since`
        : `Booked late: ${first.purchase.itemName} is probably at ${figure}, not ${oneDecimal(first.after.baseQuantity)}`,
      label: second ? "Adjust stock" : `Use ${figure}`,
      accept: () => actions.adoptLikelierQuantities(late.map((line) => line.purchase.id)),
    };
  }, [lines, items, stocks]);
}
