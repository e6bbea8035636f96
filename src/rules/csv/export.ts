import type { Purchase } from "../model";
import { lineCents, toCents } from "../text/money";
import type { Work } from "../work";
import { guarded } from "./guard";
import { BYTE_ORDER_MARK, csvLine } from "./write";

const COLUMNS = ["date", "item", "quantity", "unitPrice", "total", "shop"];
const ROWS_PER_CHUNK = 500;

function priceCell(price: number | undefined): string {
  if (price === undefined) return "";
  // A price worked out from a total may hold a fraction of a cent.
  return toCents(price) / 100 === price ? price.toFixed(2) : String(price);
}

function historyLine(purchase: Purchase): string {
  const cents = lineCents(purchase);
  return csvLine([
    purchase.date,
    guarded(purchase.itemName),
    String(purchase.quantity),
    priceCell(purchase.unitPrice),
    cents === undefined ? "" : (cents / 100).toFixed(2),
    guarded(purchase.shopName ?? ""),
  ]);
}

/** The file's text in chunks, with the purchases in the order given. */
export function* writeHistoryCsv(purchases: readonly Purchase[]): Work<string[]> {
  const chunks = [BYTE_ORDER_MARK + csvLine(COLUMNS)];
  for (let start = 0; start < purchases.length; start += ROWS_PER_CHUNK) {
    yield start / purchases.length;
    chunks.push(
      purchases
        .slice(start, start + ROWS_PER_CHUNK)
        .map(historyLine)
        .join("")
    );
  }
  return chunks;
}
