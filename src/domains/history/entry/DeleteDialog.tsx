import type { Purchase } from "@/rules/model";
import { describeQuantityAndPrice, describeTally, tallyOf } from "@/rules/text/money";
import { counted, shortDay } from "@/rules/text/wording";
import { actions, useCurrency, useToday } from "@/store";
import { DangerDialog } from "../../shared/sheets/DangerDialog";

const NAMED = 3;

interface Props {
  entries: readonly Purchase[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteDialog({ entries, onClose, onDeleted }: Props) {
  const today = useToday();
  const currency = useCurrency();
  const lines = entries
    .slice(0, NAMED)
    .map(
      (entry) =>
        `${entry.itemName}, ${describeQuantityAndPrice(entry, currency)}, ${shortDay(entry.date, today)}`
    );
  if (entries.length > NAMED) lines.push(`and ${entries.length - NAMED} more`);
  if (entries.length > 1) lines.push(`Total: ${describeTally(tallyOf(entries), currency)}`);

  function remove() {
    onClose();
    onDeleted?.();
    return actions.deletePurchases(entries);
  }
  return (
    <DangerDialog
      title={
        entries.length === 1
          ? "Delete this entry?"
          : `Delete ${counted(entries.length, "entry", "entries")}?`
      }
      message={`${lines.join("\n")}\n\nStock will not change.`}
      confirm={{ label: "Delete", onPress: remove }}
      onCancel={onClose}
    />
  );
}
