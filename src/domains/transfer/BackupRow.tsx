import { useState } from "react";
import { MenuRow } from "@/components/controls/MenuRow";
import { backUp, BACKUP_FAILED } from "../shared/backup/backUp";
import { useLastBackup } from "../shared/backup/useLastBackup";
import type { Task } from "./useTask";
import { Warnings } from "./Warnings";

export function BackupRow({ task, onDone }: { task: Task; onDone: () => void }) {
  const lastBackup = useLastBackup();
  const [warnings, setWarnings] = useState<readonly string[]>([]);

  const start = () =>
    task.run("Preparing the backup", BACKUP_FAILED, async (report) => {
      report(0);
      const backup = await backUp(report);
      setWarnings(backup.warnings);
      if (backup.made && backup.warnings.length === 0) onDone();
    });

  return (
    <>
      <MenuRow
        icon="download-outline"
        label="Backup"
        hint={lastBackup}
        testID="action-backup"
        disabled={task.progress !== undefined}
        onPress={start}
      />
      <Warnings warnings={warnings} />
    </>
  );
}
