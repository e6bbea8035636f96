import { differences, type Draft, type Edit, type EditOf, isLedgerEdit } from "./draft";
import { RESIDENT_KEY } from "./household";
import type { Resident, ResidentMaps, Settings } from ".";

/** What one action did, kept so that it can be taken back. */
export interface Change {
  edits: readonly Edit[];
  settingsBefore: Settings;
  settingsAfter: Settings;
}

export const changeOf = (draft: Draft): Change => ({
  edits: draft.edits,
  settingsBefore: draft.original.settings,
  settingsAfter: draft.household.settings,
});

export const reversed = (edits: readonly Edit[]): Edit[] =>
  edits.map((edit) => ({ ...edit, before: edit.after, after: edit.before }) as Edit).reverse();

function apply<C extends Resident>(draft: Draft, { collection, before, after }: EditOf<C>): void {
  if (!before) return after && draft.put(collection, after);
  const key = RESIDENT_KEY[collection](before);
  if (!after) return draft.remove(collection, key);
  const maps: ResidentMaps = draft.household;
  const current = maps[collection].get(key);
  // Only the fields that differ, so a shop found by location since then survives an undo.
  if (current) draft.put(collection, { ...current, ...differences(before, after) });
}

export function takeBack(draft: Draft, change: Change): void {
  for (const edit of reversed(change.edits)) {
    if (isLedgerEdit(edit)) draft.log(edit);
    else apply(draft, edit);
  }
  const settings = differences(change.settingsAfter, change.settingsBefore);
  if (settings) draft.configure(settings);
}

/** What a rollover leaves of an undo. Stocks and checks move on with the day, and history does not. */
export function afterRollover(changes: readonly Change[]): Change[] | undefined {
  const lasting = changes.map((change) => ({
    ...change,
    edits: change.edits.filter((edit) => edit.collection !== "receipt"),
  }));
  const stillHolds = ({ edits, settingsBefore, settingsAfter }: Change) =>
    settingsBefore === settingsAfter &&
    edits.some((edit) => edit.collection === "purchases") &&
    edits.every(
      (edit) => edit.collection === "purchases" || (!edit.after && edit.collection !== "checks")
    );
  return lasting.every(stillHolds) ? lasting : undefined;
}
