import { countLeading } from "../lists";
import type { Day, Ledger, Records } from "../model";
import { clockTrouble } from "../model/calendar";
import type { Draft } from "../model/draft";
import { LEDGER_DATE } from "../model/ledgers";
import { earlierDay } from "../text/days";
import { counted } from "../text/wording";
import { bringBackToToday, isDatedAhead } from "./journal/write";

/** How much was re-dated, and from how many different days. */
interface Redated {
  purchases: number;
  /** Purchases that are rightly dated in history, but went into the stock on a later day. */
  bookings: number;
  counts: number;
  lines: number;
  days: number;
}

function datedAfter<L extends Ledger>(draft: Draft, ledger: L, day: Day): readonly Records[L][] {
  const newestFirst = draft.storedLedger(ledger);
  const later = countLeading(newestFirst, (record) => LEDGER_DATE[ledger](record) > day);
  return newestFirst.slice(0, later);
}

function recordsAhead(draft: Draft) {
  const today = draft.moment.clockDay;
  return {
    events: datedAfter(draft, "events", today),
    purchases: datedAfter(draft, "purchases", today),
    lines: [...draft.household.checks.values()].filter((check) => check.createdDate > today),
  };
}

/** What `bringDatesBack` would re-date, without the work of replaying any stock. */
export function datedAhead(draft: Draft): Redated {
  const { events, purchases, lines } = recordsAhead(draft);
  const counts = events.filter((event) => event.kind === "count");
  const bookings = events.filter(({ boughtOn }) => boughtOn && boughtOn <= draft.moment.clockDay);
  const days = new Set(lines.map((line) => line.createdDate));
  for (const { date } of [...purchases, ...bookings, ...counts]) days.add(date);
  return {
    purchases: purchases.length,
    bookings: bookings.length,
    counts: counts.length,
    lines: lines.length,
    days: days.size,
  };
}

/** "2 purchases, 1 count and 3 checks". None when there are none. */
export function describeRedated({
  purchases,
  bookings,
  counts,
  lines,
}: Redated): string | undefined {
  const parts = Object.entries({ purchase: purchases + bookings, count: counts, check: lines })
    .filter(([, number]) => number > 0)
    .map(([noun, number]) => counted(number, noun));
  const last = parts.pop();
  return parts.length > 0 ? `${parts.join(", ")} and ${last}` : last;
}

/** Takes the phone's date as right, and gives it to every record that is dated later. */
export function bringDatesBack(draft: Draft): Redated | undefined {
  const today = draft.moment.clockDay;
  const { stocks, receipt, settings } = draft.household;
  if (!clockTrouble(settings, today)) return undefined;
  const redated = datedAhead(draft);
  const { events, purchases, lines } = recordsAhead(draft);
  const back = (day: Day | undefined) => day && earlierDay(day, today);
  const clockJumps = settings.clockJumps?.filter((jump) => jump.to <= today);
  draft.configure({
    lastRolloverDate: today,
    lastBackupDate: back(settings.lastBackupDate),
    lapseAnsweredDate: back(settings.lapseAnsweredDate),
    backupRemindedDate: back(settings.backupRemindedDate),
    clockJumps: clockJumps?.length ? clockJumps : undefined,
  });

  for (const stock of [...stocks.values()]) {
    if ((stock.trackingDeclinedDate ?? today) > today)
      draft.put("stocks", { ...stock, trackingDeclinedDate: today });
  }
  const ahead = [...stocks.values()].filter((stock) => isDatedAhead(stock, today));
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
  return redated;
}
