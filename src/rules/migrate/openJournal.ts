import type { DayRange, Item, Purchase, StockEvent, StockLevel } from "../model";
import { dailyRate, outlookOn, withoutFloatError } from "../stock/estimate";
import { folded } from "../stock/journal/fold";
import { type Journal, pastDaysAway, replay } from "../stock/journal/replay";
import { inJournalOrder } from "../stock/journal/write";
import { asEvidence } from "../stock/purchases";
import type { StockOfAnyFormat } from "./firstFormat";
import { type BookedLine, replayableLines } from "./firstReceipt";

/** All that the data says of one item's stock. Lists are oldest first. */
interface ItemPast {
  item: Item;
  stock: StockOfAnyFormat;
  away: readonly DayRange[];
  journal: Journal;
  purchases: readonly Purchase[];
  lines: readonly BookedLine[];
}

function leadsToStock(journal: Journal, { item, stock, away }: ItemPast): boolean {
  const standing = journal.some((event) => !event.inBase) && replay(journal, away);
  if (!standing || standing.baseDate > stock.baseDate) return false;
  const reached = pastDaysAway(standing, dailyRate(item), away, stock.baseDate);
  return (
    withoutFloatError(outlookOn(item, reached, stock.baseDate).estimate - stock.baseQuantity) === 0
  );
}

function evidenceOf({ item, stock, journal, purchases }: ItemPast): StockEvent[] {
  if (journal.length > 0) return journal.map((event) => ({ ...event, inBase: true }));
  const { counts = [], absences = [] } = stock;
  const held = { itemId: item.id, rate: dailyRate(item), inBase: true };
  return [
    ...purchases.map((purchase) => asEvidence(purchase, item)),
    ...counts.map((count): StockEvent => ({ ...held, kind: "count", ...count })),
    ...absences.map(({ from, to }): StockEvent => ({
      ...held,
      kind: "away",
      date: from,
      until: to,
      sequence: 0,
      quantity: 0,
    })),
  ];
}

/**
 * The item's journal, if it leads to the stored stock. Otherwise the stored stock opens a new one,
 * and all that came before is evidence.
 */
export function openJournal(past: ItemPast, nextSequence: () => number): Journal {
  const { item, stock, away, journal, lines } = past;
  if (leadsToStock(journal, past)) return journal;

  const openingAt = ({ baseQuantity, baseDate, lastPurchaseDate }: StockLevel): StockEvent => ({
    itemId: item.id,
    kind: "opening",
    date: baseDate,
    sequence: 0,
    quantity: baseQuantity,
    rate: dailyRate(item),
    lastPurchaseDate,
  });
  const { opening, events } = replayableLines(item, stock, lines);
  const booked = [openingAt(opening), ...events];
  const replayed = leadsToStock(booked, past) ? booked : [openingAt(stock)];

  const replayedIds = new Set(replayed.flatMap((event) => event.purchaseId ?? []));
  const evidence = evidenceOf(past).filter((event) => !replayedIds.has(event.purchaseId ?? ""));
  const all = evidence.sort(inJournalOrder).concat(replayed);
  for (const event of all) event.sequence = nextSequence();
  return folded(all.sort(inJournalOrder), away);
}
