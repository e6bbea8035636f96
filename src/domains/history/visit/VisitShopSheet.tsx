import { useMemo } from "react";
import { NO_SHOP } from "@/rules/history/shopDirectory";
import { dotted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { shopsByName } from "@/store/selectors";
import { PickerSheet } from "../../shared/pickers/PickerSheet";
import type { VisitEditing } from "./visitEditing";

export function VisitShopSheet({ visit, onSave, onClose }: VisitEditing) {
  const shops = useShopper(shopsByName);
  const options = useMemo(() => {
    const note = shops.length === 0 ? "Add shops on the Shops tab" : undefined;
    return [...shops, { id: NO_SHOP, name: "No shop", note }];
  }, [shops]);
  return (
    <PickerSheet
      title="Change shop"
      options={options}
      metaOf={({ id, note }) => dotted(id === visit.shopKey && "As recorded", note) || undefined}
      onPick={(id) => onSave({ shopId: id === NO_SHOP ? undefined : id })}
      onClose={onClose}
    />
  );
}
