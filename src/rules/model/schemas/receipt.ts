import * as z from "zod/mini";
import { FIELD } from "../fields";
import { day, id, oneOf, recordOf, sequence } from "./parts";

/** Points at one purchase of the latest booking. */
export const RECEIPT_LINE = recordOf({
  purchaseId: id,
  itemId: id,
  sequence,
  bookedOn: day,
  bookedBy: oneOf("hand", "rollover"),
  /** The line's note, for when it goes back on the check. */
  note: z.optional(FIELD.lineNote),
});
