import type { Item } from "@/rules/model";
import { counted } from "@/rules/text/wording";
import { usePurchasesOf, useShopper } from "@/store";
import { DangerDialog } from "../../shared/sheets/DangerDialog";

interface Props {
  item: Item;
  onClose: () => void;
  onDeactivate: () => Promise<boolean>;
  onDelete: () => Promise<boolean>;
}

export function DeleteItemDialog({ item, onClose, onDeactivate, onDelete }: Props) {
  const known = useShopper((state) => state.history.index.complete);
  const bought = usePurchasesOf(item.id).length;

  const decide = (save: () => Promise<boolean>) => () => {
    onClose();
    return save();
  };
  const lost =
    bought > 0
      ? `Its stock, any line on the check and ${counted(bought, "purchase")} in History`
      : "Its stock and any line on the check";
  const loss = `${lost} go with it. This cannot be undone.`;
  return (
    <DangerDialog
      title={`Delete ${item.name}?`}
      message={
        known
          ? loss + (item.active ? " Deactivating only stops tracking it." : "")
          : "Counting its purchases…"
      }
      other={
        item.active ? { label: "Deactivate instead", onPress: decide(onDeactivate) } : undefined
      }
      confirm={{ label: "Delete", disabled: !known, onPress: decide(onDelete) }}
      onCancel={onClose}
    />
  );
}
