import { useState } from "react";
import { MenuRow } from "@/components/controls/MenuRow";
import { shareFile } from "@/services/files";
import { actions, useToday } from "@/store";
import { useLastBackup } from "../shared/useLastBackup";
import type { Task } from "./useTask";
import { Warnings } from "./Warnings";

export function BackupRow({ task, onDone }: { task: Task; onDone: () => void }) {
  const today = useToday();
  const lastBackup = useLastBackup();
  const [warnings, setWarnings] = useState<readonly string[]>([]);

  const backUp = () =>
    task.run("Preparing the backup", "The backup could not be made.", async (report) => {
      report(0);
      const backup = await actions.writeBackup(report);
      setWarnings(backup.warnings);
      await shareFile(`household-stock-${today}.json`, "application/json", backup.chunks);
      await actions.markBackedUp();
      if (backup.warnings.length === 0) onDone();
    });

  return (
    <>
      <MenuRow
        icon="download-outline"
        label="Backup"
        hint={lastBackup}
        testID="action-backup"
        disabled={task.progress !== undefined}
        onPress={backUp}
      />
      <Warnings warnings={warnings} />
    </>
  );
}
