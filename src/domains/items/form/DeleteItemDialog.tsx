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
  const purchases = counted(usePurchasesOf(item.id).length, "purchase");

  const decide = (save: () => Promise<boolean>) => () => {
    onClose();
    return save();
  };
  const loss = `Its stock, any open check and ${purchases} in history go with it. This cannot be undone.`;
  return (
    <DangerDialog
      title={`Delete ${item.name}?`}
      message={
        known
          ? loss + (item.active ? " Deactivating keeps them all." : "")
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
