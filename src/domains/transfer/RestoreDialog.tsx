import { dayOf, formatDay } from "@/rules/text/days";
import { counted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { DangerDialog } from "../shared/sheets/DangerDialog";
import type { RestoreQuestion } from "./useRestore";
import { Warnings } from "./Warnings";

const contents = (items: number, shops: number, purchases: number | undefined) =>
  `${counted(items, "item")}, ${counted(shops, "shop")} and ${purchases === undefined ? "all history" : counted(purchases, "purchase")}`;

export function RestoreDialog({ backup, onConfirm, onCancel }: RestoreQuestion) {
  const present = useShopper(({ status, household, history: { index } }) =>
    status === "ready"
      ? contents(
          household.items.size,
          household.shops.size,
          index.complete ? index.entries.length : undefined
        )
      : "data that cannot be read"
  );
  const blank = useShopper(
    ({ status, household }) =>
      status === "ready" && household.items.size + household.shops.size === 0
  );
  const { items, shops, purchases } = backup.snapshot;
  const madeOn = formatDay(dayOf(new Date(backup.exportedAt)), "d MMM yyyy");
  return (
    <DangerDialog
      title="Replace all data?"
      message={`The backup of ${madeOn} holds ${contents(items.length, shops.length, purchases.length)}. It will replace the ${blank ? "settings" : present} on this device.`}
      confirm={{ label: "Restore", onPress: onConfirm }}
      onCancel={onCancel}
    >
      <Warnings warnings={backup.warnings} />
    </DangerDialog>
  );
}
