import type { Draft, Edit, EditOf } from "./draft";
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

/** Only the fields that differ, so a shop found by location since then survives an undo. */
function differences<T extends object>(from: T, to: T): Partial<T> {
  const changed: Partial<T> = {};
  for (const field of Object.keys({ ...from, ...to }) as (keyof T)[]) {
    if (from[field] !== to[field]) changed[field] = to[field];
  }
  return changed;
}

function replay<C extends Resident>(draft: Draft, { collection, before, after }: EditOf<C>): void {
  if (!before) return after && draft.put(collection, after);
  const key = RESIDENT_KEY[collection](before);
  if (!after) return draft.remove(collection, key);
  const maps: ResidentMaps = draft.household;
  const current = maps[collection].get(key);
  if (current) draft.put(collection, { ...current, ...differences(before, after) });
}

export function takeBack(draft: Draft, change: Change): void {
  for (const edit of reversed(change.edits)) {
    if (edit.collection === "purchases" || edit.collection === "confirmedChecks") draft.log(edit);
    else replay(draft, edit);
  }
  if (change.settingsAfter !== change.settingsBefore) {
    draft.configure(differences(change.settingsAfter, change.settingsBefore));
  }
}
