import { useState } from "react";
import { Box } from "@/components/bare/Box";
import { MenuRow } from "@/components/controls/MenuRow";
import { ProgressLine } from "@/components/ProgressLine";
import { actions, useShopper } from "@/store";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";
import { confirmHint, useCheckConfirm } from "../shared/useCheckConfirm";
import { BackgroundSheet } from "./BackgroundSheet";
import { BackupRow } from "./BackupRow";
import { ImportPreview } from "./import/ImportPreview";
import { useImport } from "./import/useImport";
import { InitialiseRow } from "./InitialiseRow";
import { RestoreRow } from "./RestoreRow";
import { useTask } from "./useTask";

const IMPORTS = [
  { kind: "items", icon: "cube-outline", columns: "name, category, mode, value, unit, quantity" },
  { kind: "shops", icon: "storefront-outline", columns: "name, lat, lng, note" },
  { kind: "history", icon: "time-outline", columns: "date, item, quantity, price, total, shop" },
] as const;

export function ActionMenu() {
  const { leave, leaveOnceSaved } = useLeave();
  const task = useTask();
  const { planned, ...importer } = useImport(task);
  const [choosingBackground, setChoosingBackground] = useState(false);
  const { confirm, question } = useCheckConfirm(leave);
  const hint = useShopper(confirmHint);
  const undoMessage = useShopper((state) => state.undo?.message);

  if (planned) return <ImportPreview planned={planned} task={task} {...importer} />;
  if (choosingBackground) return <BackgroundSheet />;

  const busy = task.progress !== undefined;
  return (
    <SheetScreen title="Actions" footer={task.progress && <ProgressLine {...task.progress} />}>
      <Box>
        {undoMessage !== undefined && (
          <MenuRow
            icon="arrow-undo-outline"
            label="Undo last change"
            hint={undoMessage}
            testID="action-undo"
            disabled={busy}
            onPress={() => leaveOnceSaved(actions.undo())}
          />
        )}
        <MenuRow
          icon="checkmark-circle-outline"
          label="Check confirm"
          hint={hint}
          testID="action-confirm"
          disabled={busy}
          onPress={confirm}
        />
        {IMPORTS.map(({ kind, icon, columns }) => (
          <MenuRow
            key={kind}
            icon={icon}
            label={`Import ${kind}`}
            hint={`CSV: ${columns}`}
            testID={`action-import-${kind}`}
            disabled={busy}
            onPress={() => importer.pick(kind)}
          />
        ))}
        <BackupRow task={task} onDone={leave} />
        <RestoreRow task={task} onDone={leave} />
        <MenuRow
          icon="image-outline"
          label="Background"
          hint="Choose an image, or clear it"
          testID="action-background"
          disabled={busy}
          onPress={() => setChoosingBackground(true)}
        />
        <InitialiseRow task={task} onDone={leave} />
      </Box>
      {question}
    </SheetScreen>
  );
}
