import { useMemo } from "react";
import { itemChoice } from "@/rules/history/choices";
import { inNameOrder } from "@/rules/stock/overview";
import { counted, dotted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { PickerSheet } from "../../shared/pickers/PickerSheet";
import { narrowFilter } from "../filter";

export function ItemFilterSheet({ onClose }: { onClose: () => void }) {
  // One-offs too: they are hidden from the lists of items, but they have entries.
  const items = useShopper((state) => state.household.items);
  const history = useShopper((state) => state.history);
  const options = useMemo(
    () =>
      inNameOrder(items.values()).map((item) => itemChoice(item, history.index.ofItem(item.id))),
    [items, history]
  );
  return (
    <PickerSheet
      title="Item"
      options={options}
      metaOf={({ id, category }) =>
        dotted(counted(history.index.ofItem(id).length, "purchase"), category)
      }
      onPick={(itemId) => narrowFilter({ itemId })}
      onClose={onClose}
    />
  );
}
