import { useState } from "react";
import { Field } from "@/components/controls/Field";
import { MenuRow } from "@/components/controls/MenuRow";
import { actions } from "@/store";
import { DangerDialog } from "../shared/sheets/DangerDialog";
import type { Task } from "./useTask";

const WORD = "DELETE";

export function InitialiseRow({ task, onDone }: { task: Task; onDone?: () => void }) {
  const [typed, setTyped] = useState<string>();

  function wipe() {
    setTyped(undefined);
    return task.run("Deleting", "The data could not be deleted.", async () => {
      await actions.initialise();
      onDone?.();
    });
  }

  return (
    <>
      <MenuRow
        danger
        icon="trash-outline"
        label="Initialise"
        hint="Deletes all data"
        testID="action-initialise"
        disabled={task.progress !== undefined}
        onPress={() => setTyped("")}
      />
      {typed !== undefined && (
        <DangerDialog
          title="Delete all data?"
          message="Every item, shop, purchase, image and setting will be deleted. This cannot be undone."
          confirm={{ label: "Delete all", disabled: typed.trim() !== WORD, onPress: wipe }}
          onCancel={() => setTyped(undefined)}
        >
          <Field
            label={`Type ${WORD} to confirm`}
            testID="field-confirmation"
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
        </DangerDialog>
      )}
    </>
  );
}
