import { MenuRow } from "@/components/controls/MenuRow";
import { RestoreDialog } from "./RestoreDialog";
import { useRestore } from "./useRestore";
import type { Task } from "./useTask";

export function RestoreRow({ task, onDone }: { task: Task; onDone?: () => void }) {
  const { choose, question } = useRestore(task, onDone);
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
      {question && <RestoreDialog {...question} />}
    </>
  );
}
