import type { Item } from "@/rules/model";
import { counted } from "@/rules/text/wording";
import { actions, usePurchasesOf, useShopper } from "@/store";
import { attempt } from "../shared/attempt";
import { DangerDialog } from "../shared/sheets/DangerDialog";

interface Props {
  item: Item;
  onClose: () => void;
  onSaved: () => void;
}

export function DeleteItemDialog({ item, onClose, onSaved }: Props) {
  const known = useShopper((state) => state.history.index.complete);
  const purchases = counted(usePurchasesOf(item.id).length, "purchase");

  const decide = (save: (id: string) => Promise<boolean>) => async () => {
    onClose();
    if (await attempt("The item could not be changed.", () => save(item.id))) onSaved();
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
        item.active
          ? { label: "Deactivate instead", onPress: decide(actions.deactivateItem) }
          : undefined
      }
      confirm={{ label: "Delete", disabled: !known, onPress: decide(actions.deleteItem) }}
      onCancel={onClose}
    />
  );
}
