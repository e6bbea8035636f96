import { useState } from "react";
import { MAX_BACKUP_BYTES } from "@/rules/model/limits";
import { restoredFrom } from "@/rules/safekeeping";
import { pickFile } from "@/services/files";
import { actions, useShopper } from "@/store";
import { fileActions } from "@/store/files";
import type { Task } from "./useTask";

type Backup = Awaited<ReturnType<typeof fileActions.readBackup>>;

/** A backup that has been checked, and waits for the shopper's word. */
export interface RestoreQuestion {
  backup: Backup;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function useRestore(task: Task, onDone?: () => unknown) {
  const [backup, setBackup] = useState<Backup>();
  const clockDay = useShopper((state) => state.clockDay);

  const choose = () =>
    task.run("Checking the backup", "That file could not be read.", async (report) => {
      const file = await pickFile(MAX_BACKUP_BYTES);
      if (!file) return;
      report(0);
      setBackup(await fileActions.readBackup(file.bytes, report));
    });

  function restore(chosen: Backup) {
    setBackup(undefined);
    return task.run(
      "Restoring",
      "The backup could not be saved, and nothing has changed. Storage may be full.",
      async (report) => {
        report(0);
        await actions.restore(restoredFrom(chosen, clockDay), report);
        onDone?.();
      }
    );
  }

  const question: RestoreQuestion | undefined = backup && {
    backup,
    onConfirm: () => restore(backup),
    onCancel: () => setBackup(undefined),
  };
  return { choose, question };
}
