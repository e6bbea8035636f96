import type { Day, DayRange, Item, StockEvent } from "../model";
import type { Draft } from "../model/draft";
import { daysBetween } from "../text/days";
import { oneDecimal } from "../text/wording";
import { dailyRate, outlookOn } from "./estimate";
import { daysAwayOf } from "./journal/daysAway";
import { boughtOnOf, type Journal, pastDaysAway, replay } from "./journal/replay";
import { inJournalOrder, journalOf, rewriteJournal } from "./journal/write";
import { movedTo } from "./purchases";

// A rollover days after a purchase dates the stock on the day it ran, as if none had been used since.

const bookedLate = (event: StockEvent) => daysBetween(boughtOnOf(event), event.date) > 1;

const inUseSinceBought = (journal: Journal, item: Item): Journal =>
  journal
    .map((event) => (bookedLate(event) ? movedTo(boughtOnOf(event), event, journal, item) : event))
    .sort(inJournalOrder);

/** Today's estimate had purchases been in use from their own dates, when that reads differently. */
function likelierStock(item: Item, journal: Journal, away: readonly DayRange[], today: Day) {
  const late = journal.filter(bookedLate).at(-1);
  if (!late) return undefined;
  const [estimate = 0, likelier = 0] = [journal, inUseSinceBought(journal, item)].map((events) => {
    const standing = replay(events, away);
    return (
      standing &&
      outlookOn(item, pastDaysAway(standing, dailyRate(item), away, today), today).estimate
    );
  });
  return oneDecimal(likelier) === oneDecimal(estimate)
    ? undefined
    : { item, estimate, likelier, boughtOn: boughtOnOf(late) };
}

export const likelierStocks = (draft: Draft, itemIds: readonly string[]) =>
  itemIds.flatMap((itemId) => {
    const { items, trips } = draft.household;
    const item = items.get(itemId);
    if (!item) return [];
    return (
      likelierStock(
        item,
        journalOf(draft, itemId),
        daysAwayOf(item, trips.values()),
        draft.today
      ) ?? []
    );
  });

export function adoptLikelierStock(draft: Draft, itemIds: readonly string[]): void {
  for (const itemId of itemIds) rewriteJournal(draft, itemId, inUseSinceBought);
}
