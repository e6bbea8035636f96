import * as z from "zod/mini";
import { amount, day, DAY_RANGE, id, latest, recordOf, sequence } from "../model/schemas/parts";
import { stockFields } from "../model/schemas/stock";

// What release 1.0 stored and later ones do not. Only the migration reads these fields.

export const STOCK_OF_ANY_FORMAT = recordOf({
  ...stockFields,
  counts: z.optional(latest(12, recordOf({ date: day, quantity: amount, sequence }))),
  absences: z.optional(latest(6, DAY_RANGE)),
});

const level = recordOf({ baseQuantity: amount, baseDate: day, lastPurchaseDate: z.optional(day) });

/** A confirmed check, with the stock before and after it. */
export const FIRST_RECEIPT_LINE = recordOf({
  purchase: recordOf({ id }),
  before: level,
  after: level,
});

export type StockOfAnyFormat = z.output<typeof STOCK_OF_ANY_FORMAT>;
export type FirstReceiptLine = z.output<typeof FIRST_RECEIPT_LINE>;
