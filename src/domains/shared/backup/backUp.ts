import { createStore } from "zustand/vanilla";
import { counted } from "@/rules/text/wording";
import { shareFile } from "@/services/files";
import { actions, engine } from "@/store";
import type { OnProgress } from "@/store/slices";

/** Holds `answer` while `BackupQuestion` is asking. */
export const backupQuestion = createStore<{ answer?: (saved: boolean) => void }>(() => ({}));

const askIfSaved = () =>
  new Promise<boolean>((answer) => backupQuestion.setState({ answer })).finally(() =>
    backupQuestion.setState({ answer: undefined })
  );

export const shareBackup = (chunks: readonly string[]) =>
  shareFile(`household-stock-${engine.store.getState().today}.json`, "application/json", chunks);

/** A backup counts as made only once it has left the app. */
export async function backUp(onProgress?: OnProgress) {
  const { chunks, warnings } = await actions.writeBackup(onProgress);
  const delivery = await shareBackup(chunks);
  const made = delivery === "unknown" ? await askIfSaved() : delivery === "sent";
  if (made) await actions.markBackedUp();
  const without = warnings.length > 0 ? `, without ${counted(warnings.length, "image")}` : "";
  actions.notify({ message: made ? `Backup made${without}` : "The backup was not saved" });
  return { made, warnings };
}

export const BACKUP_FAILED = "The backup could not be made.";
