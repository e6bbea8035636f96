import { mergeConfirmedChecks } from "../checks/confirmedChecks";
import { addToGroup } from "../groups";
import type { Snapshot, Stock, StockEvent } from "../model";
import { stretch, visitEach } from "../progress";
import { daysAwayOf } from "../stock/journal/daysAway";
import { replay } from "../stock/journal/replay";
import { inJournalOrder } from "../stock/journal/write";
import type { Work } from "../work";
import type { FirstReceiptLine, StockOfAnyFormat } from "./firstFormat";
import { type BookedLine, latestBooking } from "./firstReceipt";
import { openJournal } from "./openJournal";

/** Data as any release stored it, or as a backup holds it. Its records may be changed in place. */
export interface DataOfAnyFormat extends Omit<Snapshot, "stocks"> {
  stocks: readonly StockOfAnyFormat[];
  firstReceipt: readonly FirstReceiptLine[];
}

function* byItem<T>(records: readonly T[], itemIdOf: (record: T) => string) {
  const groups = new Map<string, T[]>();
  yield* stretch(
    0.3,
    0.3,
    visitEach(records, (record) => addToGroup(groups, itemIdOf(record), record))
  );
  return groups;
}

function* bookedLines({ firstReceipt, purchases }: DataOfAnyFormat): Work<BookedLine[]> {
  const lineOf = new Map(firstReceipt.map((line) => [line.purchase.id, line]));
  const lines: BookedLine[] = [];
  yield* visitEach(lineOf.size > 0 ? purchases : [], (purchase) => {
    const line = lineOf.get(purchase.id);
    if (line) lines.push({ ...line, purchase });
  });
  return lines.sort((a, b) => a.purchase.sequence - b.purchase.sequence);
}

/** The one step from any earlier shape to today's. No estimate changes. */
export function* migrate(data: DataOfAnyFormat): Work<Snapshot> {
  const { settings, items, shops, checks, trips, purchases } = data;
  const confirmedChecks = yield* stretch(
    0,
    0,
    mergeConfirmedChecks(purchases, data.confirmedChecks)
  );
  const lines = yield* stretch(0.2, 0.3, bookedLines(data));
  const linesOf = yield* byItem(lines, (line) => line.purchase.itemId);
  const purchasesOf = yield* byItem(purchases, (purchase) => purchase.itemId);
  const eventsOf = yield* byItem(data.events, (event) => event.itemId);
  const stockOf = new Map(data.stocks.map((stock) => [stock.itemId, stock]));

  let { lastSequence } = data;
  const stocks: Stock[] = [];
  const events: StockEvent[] = [];
  for (const item of items) {
    yield 0.3 + (0.7 * stocks.length) / items.length;
    const stock = stockOf.get(item.id) ?? {
      itemId: item.id,
      baseQuantity: 0,
      baseDate: settings.lastRolloverDate,
    };
    const away = daysAwayOf(item, trips);
    const past = {
      item,
      stock,
      away,
      journal: eventsOf.get(item.id)?.sort(inJournalOrder) ?? [],
      purchases: purchasesOf.get(item.id) ?? [],
      lines: linesOf.get(item.id) ?? [],
    };
    const journal = openJournal(past, () => ++lastSequence);
    const { habit, lastCountDate } = replay(journal, away) ?? {};
    const { counts: _inJournal, absences: _alsoInJournal, ...kept } = stock;
    stocks.push({ ...kept, habit, lastCountDate });
    for (const event of journal) events.push(event);
  }

  const receipt = lines.length > 0 ? latestBooking(lines) : data.receipt;
  return {
    settings,
    lastSequence,
    items,
    stocks,
    shops,
    checks,
    trips,
    receipt,
    events,
    purchases,
    confirmedChecks,
  };
}
