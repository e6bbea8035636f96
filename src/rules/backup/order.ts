import { addToGroup } from "../groups";
import type { Day, Purchase, PurchaseCheck } from "../model";
import { visitEach } from "../progress";
import type { Work } from "../work";

// Both functions change the records they are given, which the reader has only just made.

function* sequencesClash(records: readonly { sequence: number }[]): Work<boolean> {
  const seen = new Set<number>();
  yield* visitEach(records, ({ sequence }) => seen.add(sequence));
  return seen.size < records.length;
}

export function* numberChecks(checks: PurchaseCheck[]): Work<void> {
  if (yield* sequencesClash(checks)) checks.forEach((check, index) => (check.sequence = index + 1));
}

function runsNewestFirst(purchases: readonly Purchase[]): boolean {
  const neverRises = purchases.every(({ date }, at) => date <= (purchases[at - 1]?.date ?? date));
  return neverRises && purchases[0]?.date !== purchases.at(-1)?.date;
}

/** Oldest first. Sorts day by day, because one sort of all history could not pause. */
export function* orderPurchases(purchases: Purchase[]): Work<Purchase[]> {
  const renumber = yield* sequencesClash(purchases);
  if (renumber && runsNewestFirst(purchases)) purchases.reverse();

  const byDay = new Map<Day, Purchase[]>();
  yield* visitEach(purchases, (purchase) => addToGroup(byDay, purchase.date, purchase));

  const ordered: Purchase[] = [];
  yield* visitEach([...byDay.keys()].sort(), (day) => {
    const sameDay = byDay.get(day) ?? [];
    if (!renumber) sameDay.sort((a, b) => a.sequence - b.sequence);
    for (const purchase of sameDay) {
      ordered.push(purchase);
      if (renumber) purchase.sequence = ordered.length;
    }
  });
  return ordered;
}
