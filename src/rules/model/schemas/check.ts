import * as z from "zod/mini";
import { FIELD, whole } from "../fields";
import { MAX_BOUGHT } from "../limits";
import { day, flag, itemLine, oneOf, recordOf } from "./parts";

export const CHECK = recordOf({
  ...itemLine,
  quantity: whole({ min: 0, max: MAX_BOUGHT }),
  createdDate: day,
  status: oneOf("open", "confirmed"),
  /** Unticked: only on a list, and never booked by itself. */
  planned: z.optional(flag),
  /** Unticked since before the last booking, and so no sign that a list is being made. */
  leftOver: z.optional(flag),
  /** The shopper chose the shop, or "No shop", so the location has no say. */
  shopChosen: z.optional(flag),
  note: z.optional(FIELD.lineNote),
});
