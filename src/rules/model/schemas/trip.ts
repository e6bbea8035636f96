import * as z from "zod/mini";
import { day, id, inDayOrder, recordOf } from "./parts";

// A list of schemas would describe every bad entry, and a hostile file can hold millions.
const ids = z.custom<string[]>(
  (list) => Array.isArray(list) && list.every((entry) => id.safeParse(entry).success),
  "must be a list of ids"
);

/** Days when nobody was home. Both ends are included. */
export const TRIP = recordOf({
  id,
  from: day,
  to: day,
  /** Items that were used all the same. */
  stillUsed: z.optional(ids),
}).check(inDayOrder);
