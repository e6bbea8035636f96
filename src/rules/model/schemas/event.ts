import * as z from "zod/mini";
import { amount, day, flag, id, oneOf, recordOf, sequence } from "./parts";
import { recollection } from "./stock";

/** One dated fact in an item's journal. */
export const STOCK_EVENT = recordOf({
  itemId: id,
  /**
   * An opening or a count sets the stock to `quantity`, and a purchase adds that. A rate only ends
   * a stretch. Away is a stay away that an earlier version gave back, and is always `inBase`.
   */
  kind: oneOf("opening", "count", "purchase", "rate", "away"),
  /** The day on which it acts on the stock. */
  date: day,
  sequence,
  quantity: amount,
  /** Units a day, over the stretch that ends here. */
  rate: amount,
  /** An opening already holds it, so it is evidence of habits and never moves the stock. */
  inBase: z.optional(flag),
  purchaseId: z.optional(id),
  /** A purchase's date in history, when it was booked on a later day. */
  boughtOn: z.optional(day),
  /** The last day away. */
  until: z.optional(day),
  // An opening carries these on from whatever came before it.
  ...recollection,
});
