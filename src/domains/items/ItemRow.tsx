import { memo } from "react";
import { Pill } from "@/components/Pill";
import type { Item } from "@/rules/model";
import { describeFullRate, describePace, dotted } from "@/rules/text/wording";
import { ListCard } from "../shared/lists/ListCard";
import { goTo } from "../shared/navigation";

export const ItemRow = memo(function ItemRow({ item }: { item: Item }) {
  const describe = item.consumptionMode === "usesPerDay" ? describeFullRate : describePace;
  return (
    <ListCard
      testID="item-row"
      subject={item}
      meta={dotted(item.category, describe(item))}
      badge={!item.active && <Pill label="Not tracked" />}
      onPress={() => goTo.itemForm(item.id)}
    />
  );
});
