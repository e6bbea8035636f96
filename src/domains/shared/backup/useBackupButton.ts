import { useState } from "react";
import { attempt } from "../attempt";
import { backUp, BACKUP_FAILED } from "./backUp";

/** The label and action of a button that makes a backup in one tap. */
export function useBackupButton() {
  const [busy, setBusy] = useState(false);
  return {
    label: busy ? "Backing up…" : "Back up",
    async onPress() {
      setBusy(true);
      const outcome = await attempt(BACKUP_FAILED, backUp);
      setBusy(false);
      return outcome?.made;
    },
  };
}
