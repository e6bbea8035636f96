import type { Day, Purchase } from "../model";
import { addToTally, emptyTally, lineCents, type Tally } from "../text/money";
import type { Work } from "../work";
import { type Catalogue, filterTest, type HistoryFilter } from "./filter";
import { purchasesIn } from "./periods";
import { scan } from "./scan";

export interface HistoryDay extends Tally {
  date: Day;
  entries: Purchase[];
}

interface HistoryView {
  /** Newest first. */
  days: HistoryDay[];
  total: Tally;
}

export const emptyView = (): HistoryView => ({ days: [], total: emptyTally() });

/** Fills `view` from purchases given newest first. The view's start can be shown at any pause. */
export function* queryHistory(
  purchases: readonly Purchase[],
  filter: HistoryFilter,
  catalogue: Catalogue,
  view: HistoryView
): Work<HistoryView> {
  const passes = filterTest(filter, catalogue);
  let day: HistoryDay | undefined;
  yield* scan(filter.range ? purchasesIn(purchases, filter.range) : purchases, (purchase) => {
    if (!passes(purchase)) return;
    if (day?.date !== purchase.date) {
      day = { date: purchase.date, entries: [], ...emptyTally() };
      view.days.push(day);
    }
    const cents = lineCents(purchase);
    day.entries.push(purchase);
    addToTally(day, cents);
    addToTally(view.total, cents);
  });
  return view;
}
