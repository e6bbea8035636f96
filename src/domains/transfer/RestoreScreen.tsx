import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { ProgressLine } from "@/components/ProgressLine";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";
import { RestoreDialog } from "./RestoreDialog";
import { useRestore } from "./useRestore";
import { useTask } from "./useTask";

export function RestoreScreen() {
  const task = useTask();
  const { choose, question } = useRestore(task, useLeave().leave);
  return (
    <SheetScreen
      title="Restore"
      footer={
        task.progress ? (
          <ProgressLine {...task.progress} />
        ) : (
          <Button grow label="Choose a backup" testID="restore-choose" onPress={choose} />
        )
      }
    >
      <Label color="secondary">
        On your other phone or browser, choose Backup in the action menu and send the file here. It
        brings every item, shop, purchase and image.
      </Label>
      {question && <RestoreDialog {...question} />}
    </SheetScreen>
  );
}
