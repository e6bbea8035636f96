import type { Purchase } from "@/rules/model";
import { explainEffect } from "@/rules/purchases/stockEffect";
import { actions, useToday } from "@/store";
import { DangerDialog } from "../../shared/sheets/DangerDialog";
import { useEntryWords } from "./useEntryWords";
import { useNotBoughtEffect } from "./useNotBoughtEffect";

export function NotBoughtDialog({ entry, onClose }: { entry: Purchase; onClose: () => void }) {
  const today = useToday();
  const describe = useEntryWords();
  const effect = useNotBoughtEffect(entry);
  const outcome = effect ? ` ${explainEffect(effect, today)}.` : "";

  function takeBack() {
    onClose();
    return actions.takeBackPurchases([entry]);
  }
  return (
    <DangerDialog
      title="Take this purchase back?"
      message={`${describe(entry)}\n\nThe entry is removed.${outcome}`}
      confirm={{ label: "Not bought", onPress: takeBack }}
      onCancel={onClose}
    />
  );
}
