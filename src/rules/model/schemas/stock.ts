import * as z from "zod/mini";
import { HABIT } from "./habit";
import { amount, day, id, recordOf } from "./parts";

/** What an item's events say beyond its quantity. It stands beside the stock, so Home has it at once. */
export const recollection = {
  lastPurchaseDate: z.optional(day),
  lastCountDate: z.optional(day),
  habit: z.optional(HABIT),
};

export const stockFields = {
  itemId: id,
  baseQuantity: amount,
  baseDate: day,
  ...recollection,
  /** The suggested rate, in units a day, that the shopper turned down. */
  dismissedRate: z.optional(amount),
  /** When the shopper last chose not to track the item. Only later purchases offer it again. */
  trackingDeclinedDate: z.optional(day),
};

export const STOCK = recordOf(stockFields);
