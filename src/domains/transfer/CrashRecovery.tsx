import { MenuRow } from "@/components/controls/MenuRow";
import { Refusal } from "@/rules/work";
import { actions, useShopper } from "@/store";
import { fileActions } from "@/store/files";
import { BACKUP_FAILED, shareBackup } from "../shared/backup/backUp";
import { useTask } from "./useTask";
import { WaysOut } from "./WaysOut";

/** Damaged data makes a file that Restore refuses, which the shopper must know before deleting it. */
async function backUpAndCheck(report: (fraction: number) => void) {
  const { chunks } = await actions.writeBackup(report);
  if ((await shareBackup(chunks)) === "dismissed") return;
  await fileActions.readBackup(new TextEncoder().encode(chunks.join("")), report).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(`${error.message} Correct that in the file, then restore it.`);
  });
}

export function CrashRecovery({ retry }: { retry: () => unknown }) {
  const task = useTask();
  const loaded = useShopper((state) => state.status === "ready");
  return (
    <WaysOut
      testID="crashed"
      title="Something went wrong"
      text="Your saved data has not been changed. If this keeps happening, part of it may be damaged."
      task={task}
      onRetry={retry}
      onReplaced={retry}
    >
      {loaded && (
        <MenuRow
          icon="download-outline"
          label="Backup"
          hint="Also finds a damaged record"
          testID="action-backup"
          disabled={task.progress !== undefined}
          onPress={() => task.run("Preparing the backup", BACKUP_FAILED, backUpAndCheck)}
        />
      )}
    </WaysOut>
  );
}
