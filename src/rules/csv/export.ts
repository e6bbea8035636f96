import type { Purchase } from "../model";
import { lineCents, toCents } from "../text/money";
import type { Work } from "../work";
import { csvLine } from "./write";

/** Without it Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
const COLUMNS = ["date", "item", "quantity", "unitPrice", "total", "shop"];
const ROWS_PER_CHUNK = 500;

const READ_AS_FORMULA = /^[\t\r]|^\s*[=+\-@]/;
const READ_AS_NUMBER_OR_DATE = /^\d[\d.,:/%eE+-]*$/;

const keptAsText = (name: string) =>
  READ_AS_FORMULA.test(name) || READ_AS_NUMBER_OR_DATE.test(name) ? `'${name}` : name;

function priceCell(price: number | undefined): string {
  if (price === undefined) return "";
  // A restored price may hold a fraction of a cent.
  return toCents(price) / 100 === price ? price.toFixed(2) : String(price);
}

function historyLine(purchase: Purchase): string {
  const cents = lineCents(purchase);
  return csvLine([
    purchase.date,
    keptAsText(purchase.itemName),
    String(purchase.quantity),
    priceCell(purchase.unitPrice),
    cents === undefined ? "" : (cents / 100).toFixed(2),
    keptAsText(purchase.shopName ?? ""),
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
