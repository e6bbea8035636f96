import type { Day, Ledger, Records } from "../model";
import { clockTrouble } from "../model/calendar";
import type { Draft } from "../model/draft";
import { LEDGER_DATE } from "../model/ledgers";
import { earlierDay } from "../text/days";
import { bringBackToToday } from "./journal/write";

/** How much was re-dated, and from how many different days. */
export interface Redated {
  purchases: number;
  counts: number;
  lines: number;
  days: number;
}

function datedAfter<L extends Ledger>(draft: Draft, ledger: L, day: Day): readonly Records[L][] {
  const newestFirst = draft.storedLedger(ledger);
  const end = newestFirst.findIndex((record) => LEDGER_DATE[ledger](record) <= day);
  return end < 0 ? newestFirst : newestFirst.slice(0, end);
}

/** Takes the phone's date as right, and gives it to every record that is dated later. */
export function bringDatesBack(draft: Draft): Redated | undefined {
  const today = draft.moment.clockDay;
  const { stocks, checks, receipt, settings } = draft.household;
  if (!clockTrouble(settings, today)) return undefined;
  const events = datedAfter(draft, "events", today);
  const purchases = datedAfter(draft, "purchases", today);
  const lines = [...checks.values()].filter((check) => check.createdDate > today);
  const clockJumps = settings.clockJumps?.filter((jump) => jump.to <= today);
  draft.configure({
    lastRolloverDate: today,
    lastBackupDate: settings.lastBackupDate && earlierDay(settings.lastBackupDate, today),
    clockJumps: clockJumps?.length ? clockJumps : undefined,
  });

  const ahead = [...stocks.values()].filter((stock) => stock.baseDate > today);
  for (const itemId of new Set([...events, ...ahead].map((record) => record.itemId))) {
    bringBackToToday(draft, itemId);
  }
  for (const before of purchases) {
    draft.log({ collection: "purchases", before, after: { ...before, date: today } });
  }
  for (const before of datedAfter(draft, "confirmedChecks", today)) {
    draft.log({ collection: "confirmedChecks", before, after: { ...before, createdDate: today } });
  }
  for (const line of lines) draft.put("checks", { ...line, createdDate: today });
  for (const line of [...receipt.values()]) {
    if (line.bookedOn > today) draft.put("receipt", { ...line, bookedOn: today });
  }

  const counts = events.filter((event) => event.kind === "count");
  const days = new Set([
    ...[...purchases, ...counts].map(({ date }) => date),
    ...lines.map((line) => line.createdDate),
  ]);
  return {
    purchases: purchases.length,
    counts: counts.length,
    lines: lines.length,
    days: days.size,
  };
}
