import * as z from "zod/mini";
import { FIELD } from "../fields";
import { day, flag, id, oneOf, recordOf, sequence } from "./parts";

/** Points at one purchase of the latest booking. */
export const RECEIPT_LINE = recordOf({
  purchaseId: id,
  itemId: id,
  sequence,
  bookedOn: day,
  bookedBy: oneOf("hand", "rollover"),
  /** What the line had, for when it goes back on the check. */
  note: z.optional(FIELD.lineNote),
  shopChosen: z.optional(flag),
});
