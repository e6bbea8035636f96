import type { DayRange } from "../../model";
import { daysBetween } from "../../text/days";
import { type Journal, replay } from "./replay";

// Age is measured from the item's own events, so a wrong clock cannot make everything look old.
const KEPT_EVENTS = 12;
const KEPT_DAYS_BEFORE_THOSE = 180;
/** Folding rewrites stored pages, so it waits until it saves this many events. */
const FEWEST_FOLDED = 8;

/** The same stock from fewer events: the old ones become one opening. */
export function folded(journal: Journal, away: readonly DayRange[]): Journal {
  const recent = journal.at(-KEPT_EVENTS);
  if (!recent) return journal;
  const kept = journal.findIndex(
    ({ date }) => daysBetween(date, recent.date) <= KEPT_DAYS_BEFORE_THOSE
  );
  if (kept <= FEWEST_FOLDED) return journal;
  const old = journal.slice(0, kept);
  const [last, standing] = [old.at(-1), replay(old, away)];
  if (!last || !standing) return journal;
  const { baseQuantity: quantity, baseDate: date, ...recollection } = standing;
  const { itemId, sequence, rate } = last;
  const inBase = old.every((event) => event.inBase) || undefined;
  return [
    {
      itemId,
      kind: "opening",
      date: inBase ? last.date : date,
      sequence,
      quantity,
      rate,
      inBase,
      ...recollection,
    },
    ...journal.slice(kept),
  ];
}
