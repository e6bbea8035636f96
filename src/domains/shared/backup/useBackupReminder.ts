import { isBackupDue } from "@/rules/safekeeping";
import { actions, useShopper } from "@/store";
import { rememberLast } from "@/store/selectors";
import type { HomeOffer } from "../homeOffer";
import { useBackupButton } from "./useBackupButton";
import { useLastBackup } from "./useLastBackup";

const backupDue = rememberLast(isBackupDue);

export function useBackupReminder(): HomeOffer | undefined {
  const due = useShopper(({ household, today }) => backupDue(household, today));
  const lastBackup = useLastBackup();
  const backupButton = useBackupButton();
  if (!due) return undefined;
  return {
    testID: "backup-reminder",
    icon: "download-outline",
    title: "Time for a backup",
    detail: `${lastBackup}. Your data is only on this device.`,
    answers: [{ ...backupButton, testID: "backup-now" }],
    dismiss: actions.declineBackup,
  };
}
