import { useStore } from "zustand";
import { Dialog } from "@/components/overlays/Dialog";
import { backupQuestion } from "./backUp";

/** Android's share sheet closes in the same way whether or not the file went anywhere. */
export function BackupQuestion() {
  const { answer } = useStore(backupQuestion);
  if (!answer) return null;
  return (
    <Dialog
      title="Did you save the backup?"
      message="It counts as made once you have saved or sent the file."
      cancelLabel="No"
      confirm={{ label: "Yes, saved", onPress: () => answer(true) }}
      onCancel={() => answer(false)}
    />
  );
}
