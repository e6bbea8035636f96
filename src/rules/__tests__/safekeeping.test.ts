import { toHousehold } from "../model/household";
import { isBackupDue, restoredFrom } from "../safekeeping";
import { shiftDay } from "../text/days";
import { aSnapshot, TODAY } from "./support";

const ago = (days) => (days === undefined ? undefined : shiftDay(TODAY, -days));
const noonOn = (day) => new Date(`${day}T12:00`).toISOString();

function household({ items = 10, records = items, age = 400, backedUp, declined }) {
  const base = aSnapshot();
  return toHousehold({
    ...base,
    lastSequence: records,
    items: Array.from({ length: items }, (_, at) => ({ id: `${at}`, createdAt: noonOn(ago(age)) })),
    settings: {
      ...base.settings,
      lastBackupDate: ago(backedUp),
      backupRemindedDate: ago(declined),
    },
  });
}

test.each([
  ["an empty household", { items: 0, records: 500 }, false],
  ["a tiny one", { items: 9, records: 49 }, false],
  ["a few items with a history", { items: 3, records: 50 }, true],
  ["a new one", { items: 40, age: 29 }, false],
  ["one that is a month old", { items: 40, age: 30 }, true],
  ["a recent backup", { backedUp: 29 }, false],
  ["a month-old backup", { backedUp: 30 }, true],
  ["a dismissed reminder", { backedUp: 200, declined: 89 }, false],
  ["one dismissed a season ago", { backedUp: 200, declined: 90 }, true],
  ["one dismissed before the last backup", { backedUp: 30, declined: 31 }, true],
])("whether a backup is due: %s", (_, state, due) => {
  expect(isBackupDue(household(state), TODAY)).toBe(due);
});

test.each([
  [3, 3],
  [-900, 0],
])("a file made %i days ago restores as a backup made %i days ago", (made, shown) => {
  const backup = { snapshot: aSnapshot(), exportedAt: noonOn(ago(made)) };
  expect(restoredFrom(backup, TODAY).settings.lastBackupDate).toBe(ago(shown));
});
