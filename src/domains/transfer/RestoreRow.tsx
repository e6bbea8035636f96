import { useState } from "react";
import { MenuRow } from "@/components/controls/MenuRow";
import { dayOf, formatDay } from "@/rules/text/days";
import { MAX_BACKUP_BYTES } from "@/rules/model/limits";
import { counted } from "@/rules/text/wording";
import { pickFile } from "@/services/files";
import { actions, useShopper } from "@/store";
import { DangerDialog } from "../shared/sheets/DangerDialog";
import type { Task } from "./useTask";
import { Warnings } from "./Warnings";

type Backup = Awaited<ReturnType<typeof actions.readBackup>>;

const contents = (items: number, shops: number, purchases: number | undefined) =>
  `${counted(items, "item")}, ${counted(shops, "shop")} and ${purchases === undefined ? "all history" : counted(purchases, "purchase")}`;

export function RestoreRow({ task, onDone }: { task: Task; onDone?: () => void }) {
  const [backup, setBackup] = useState<Backup>();
  const present = useShopper(({ status, household, history: { index } }) =>
    status === "ready"
      ? contents(
          household.items.size,
          household.shops.size,
          index.complete ? index.entries.length : undefined
        )
      : "data that cannot be read"
  );

  const choose = () =>
    task.run("Checking the backup", "That file could not be read.", async (report) => {
      const file = await pickFile(MAX_BACKUP_BYTES);
      if (!file) return;
      report(0);
      setBackup(await actions.readBackup(file.bytes, report));
    });

  function restore({ snapshot }: Backup) {
    setBackup(undefined);
    return task.run(
      "Restoring",
      "The backup could not be saved, and nothing has changed. Storage may be full.",
      async (report) => {
        report(0);
        await actions.restore(snapshot, report);
        onDone?.();
      }
    );
  }

  return (
    <>
      <MenuRow
        icon="push-outline"
        label="Restore"
        hint="Replaces all data with a backup"
        testID="action-restore"
        disabled={task.progress !== undefined}
        onPress={choose}
      />
      {backup && (
        <DangerDialog
          title="Replace all data?"
          message={`The backup of ${formatDay(dayOf(new Date(backup.exportedAt)), "d MMM yyyy")} holds ${contents(backup.snapshot.items.length, backup.snapshot.shops.length, backup.snapshot.purchases.length)}. It will replace the ${present} on this device.`}
          confirm={{ label: "Restore", onPress: () => restore(backup) }}
          onCancel={() => setBackup(undefined)}
        >
          <Warnings warnings={backup.warnings} />
        </DangerDialog>
      )}
    </>
  );
}
