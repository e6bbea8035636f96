import * as z from "zod/mini";
import { amount, day, recordOf } from "./parts";

/** How often an item is bought. */
export const HABIT = recordOf({
  /** The latest day on which it was bought. */
  date: day,
  /** The number of days on which it was bought, each faded by its age on `date`. */
  weight: amount,
  /** A fading average of the days from one purchase to the next. */
  gap: z.optional(amount),
});
