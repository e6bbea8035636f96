import type { Day, Household, Snapshot } from "./model";
import { dayOf, daysBetween, earlierDay } from "./text/days";

const BACKUP_GAP_DAYS = 30;
/** How long "Not now" holds, if no backup is made meanwhile. */
const QUIET_DAYS = 90;
/** With fewer items and fewer records than these, a household is soon typed in again. */
const WORTH_KEEPING = { items: 10, records: 50 };

/** The day of the last backup, or else of the first item. */
function unsavedSince({ settings, items }: Household): Day | undefined {
  if (settings.lastBackupDate) return settings.lastBackupDate;
  let first: string | undefined;
  for (const { createdAt } of items.values()) if (!first || createdAt < first) first = createdAt;
  return first && dayOf(new Date(first));
}

/** Reads no ledger: `lastSequence` stands for how much has been recorded. */
export function isBackupDue(household: Household, today: Day): boolean {
  const { items, lastSequence, settings } = household;
  if (items.size < WORTH_KEEPING.items && lastSequence < WORTH_KEEPING.records) return false;
  const since = unsavedSince(household);
  if (!since) return false;
  const declined = settings.backupRemindedDate;
  return declined && declined > since
    ? daysBetween(declined, today) >= QUIET_DAYS
    : daysBetween(since, today) >= BACKUP_GAP_DAYS;
}

/** What a backup restores. The file is itself the last backup, whatever its settings say. */
export function restoredFrom(
  { snapshot, exportedAt }: { snapshot: Snapshot; exportedAt: string },
  today: Day
): Snapshot {
  const lastBackupDate = earlierDay(dayOf(new Date(exportedAt)), today);
  return { ...snapshot, settings: { ...snapshot.settings, lastBackupDate } };
}
