import type { Purchase } from "@/rules/model";
import { describeCause, isHistoryOnly, summariseEffect } from "@/rules/purchases/stockEffect";
import { describeTally, tallyOf } from "@/rules/text/money";
import { counted } from "@/rules/text/wording";
import { actions, useCurrency, useToday } from "@/store";
import { DangerDialog } from "../../shared/sheets/DangerDialog";
import { useEntryWords } from "./useEntryWords";
import { useNotBoughtEffect } from "./useNotBoughtEffect";

const NAMED = 3;

interface Props {
  entries: readonly Purchase[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteDialog({ entries, onClose, onDeleted }: Props) {
  const today = useToday();
  const currency = useCurrency();
  const describe = useEntryWords();
  const only = entries.length === 1 ? entries[0] : undefined;
  const effect = useNotBoughtEffect(only);
  const lines = entries.slice(0, NAMED).map(describe);
  if (entries.length > NAMED) lines.push(`and ${entries.length - NAMED} more`);
  if (!only) lines.push(`Total: ${describeTally(tallyOf(entries), currency)}`);
  const aboutNotBought =
    effect && isHistoryOnly(effect)
      ? `“Not bought” would not change it either: ${describeCause(effect, today)}.`
      : `If you never bought ${only ? "it" : "them"}, choose “Not bought” instead. ${
          effect ? summariseEffect(effect) : "That corrects the stock too"
        }.`;

  const removeBy = (remove: typeof actions.deletePurchases) => () => {
    onClose();
    onDeleted?.();
    return remove(entries);
  };
  return (
    <DangerDialog
      title={only ? "Delete this entry?" : `Delete ${counted(entries.length, "entry", "entries")}?`}
      message={[lines.join("\n"), "Stock will not change.", aboutNotBought].join("\n\n")}
      confirm={{ label: "Delete", onPress: removeBy(actions.deletePurchases) }}
      other={{ label: "Not bought", onPress: removeBy(actions.takeBackPurchases) }}
      onCancel={onClose}
    />
  );
}
