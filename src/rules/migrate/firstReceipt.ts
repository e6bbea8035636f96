import type { Item, Purchase, ReceiptLine, StockEvent, StockLevel } from "../model";
import { dailyRate, leftAfter, withoutFloatError } from "../stock/estimate";
import { daysBetween } from "../text/days";
import type { FirstReceiptLine, StockOfAnyFormat } from "./firstFormat";

export type BookedLine = Omit<FirstReceiptLine, "purchase"> & { purchase: Purchase };

function asReceiptLine({ purchase, after }: BookedLine): ReceiptLine {
  const { id: purchaseId, itemId, sequence, date } = purchase;
  const bookedBy = date < after.baseDate ? "rollover" : "hand";
  return { purchaseId, itemId, sequence, bookedOn: after.baseDate, bookedBy };
}

/** The first format's receipt gathered every booking. `lines` are in the order of booking. */
export function latestBooking(lines: readonly BookedLine[]): ReceiptLine[] {
  const booking: ReceiptLine[] = [];
  for (const line of lines.map(asReceiptLine).reverse()) {
    const next = booking.at(-1);
    // One booking numbered its purchases without a gap.
    const apart =
      next &&
      (next.sequence !== line.sequence + 1 ||
        next.bookedOn !== line.bookedOn ||
        next.bookedBy !== line.bookedBy);
    if (apart) break;
    booking.push(line);
  }
  return booking.reverse();
}

/** The event that leads from a line's stock before to its stock after, if one does. */
function eventFor({ purchase, before, after }: BookedLine, item: Item): StockEvent | undefined {
  const { id: purchaseId, itemId, quantity, sequence } = purchase;
  const days = daysBetween(before.baseDate, after.baseDate);
  const ways = [
    { date: after.baseDate, rate: dailyRate(item) },
    // The shopper took the offer to have it in use from its own date.
    { date: purchase.date, rate: dailyRate(item) },
    // The rate has been changed since.
    { date: after.baseDate, rate: (before.baseQuantity + quantity - after.baseQuantity) / days },
  ];
  const way = ways.find(({ date, rate }) => {
    if (date < before.baseDate || date > after.baseDate || !(rate >= 0 && rate < Infinity))
      return false;
    const bought =
      leftAfter(before.baseQuantity, rate, daysBetween(before.baseDate, date)) + quantity;
    return (
      withoutFloatError(
        leftAfter(bought, rate, daysBetween(date, after.baseDate)) - after.baseQuantity
      ) === 0
    );
  });
  const boughtOn = way?.date === purchase.date ? undefined : purchase.date;
  return way && { itemId, kind: "purchase", ...way, sequence, quantity, purchaseId, boughtOn };
}

/** The item's last lines that nothing else has followed, as events, and the stock before them. */
export function replayableLines(item: Item, stock: StockOfAnyFormat, lines: readonly BookedLine[]) {
  const lastCount = stock.counts?.at(-1)?.sequence ?? 0;
  const events: StockEvent[] = [];
  let opening: StockLevel = stock;
  for (const line of lines.slice().reverse()) {
    const { baseQuantity, baseDate } = line.after;
    const unchanged = baseQuantity === opening.baseQuantity && baseDate === opening.baseDate;
    const event = unchanged && line.purchase.sequence > lastCount && eventFor(line, item);
    if (!event) break;
    events.push(event);
    opening = line.before;
  }
  return { opening, events: events.reverse() };
}
