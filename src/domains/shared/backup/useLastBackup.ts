import { whenPhrase } from "@/rules/text/wording";
import { useShopper } from "@/store";

export const useLastBackup = (): string =>
  useShopper(({ household: { settings }, today }) =>
    settings.lastBackupDate
      ? `Last backup made ${whenPhrase(settings.lastBackupDate, today)}`
      : "No backup made yet"
  );
