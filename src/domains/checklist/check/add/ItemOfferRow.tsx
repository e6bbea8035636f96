import { describeReason } from "@/rules/stock/order/reason";
import { describeDaysLeft, dotted } from "@/rules/text/wording";
import { useOpenCheck, useToday } from "@/store";
import { OptionRow } from "../../../shared/lists/OptionRow";
import { Thumb } from "../../../shared/Thumb";
import { useStockLine } from "../../../shared/useStockLine";

export function ItemOfferRow({ itemId, onPress }: { itemId: string; onPress: () => void }) {
  const line = useStockLine(itemId);
  const check = useOpenCheck(itemId);
  const today = useToday();
  if (!line) return null;
  const { item, stock } = line;
  const untracked = item.oneOff ? "Just this once" : "Not tracked";
  const standing = dotted(
    item.active ? describeDaysLeft(line) : untracked,
    describeReason(stock, today) ?? item.category
  );
  return (
    <OptionRow
      picture={<Thumb {...item} />}
      name={item.name}
      meta={check ? `On the check: ${check.quantity}` : standing}
      icon={check ? "checkmark-circle" : "add-circle-outline"}
      onPress={onPress}
    />
  );
}
