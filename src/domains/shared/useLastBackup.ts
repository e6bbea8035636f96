import { whenPhrase } from "@/rules/text/wording";
import { useShopper } from "@/store";

/** "Made", not "saved": the share sheet does not say whether the file went anywhere. */
export const useLastBackup = (): string =>
  useShopper(({ household: { settings }, today }) =>
    settings.lastBackupDate
      ? `Last backup made ${whenPhrase(settings.lastBackupDate, today)}`
      : "No backup made yet"
  );
