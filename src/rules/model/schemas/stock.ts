import * as z from "zod/mini";
import { KEPT_ABSENCES, KEPT_COUNTS } from "../limits";
import { amount, day, DAY_RANGE, id, recordOf, sequence } from "./parts";

const latest = <Entry extends z.ZodMiniType>(kept: number, entry: Entry) =>
  z.array(entry, "must be a list").check(z.overwrite((entries) => entries.slice(-kept)));

export const level = { baseQuantity: amount, baseDate: day, lastPurchaseDate: z.optional(day) };

export const STOCK = recordOf({
  itemId: id,
  ...level,
  counts: z.optional(latest(KEPT_COUNTS, recordOf({ date: day, quantity: amount, sequence }))),
  absences: z.optional(latest(KEPT_ABSENCES, DAY_RANGE)),
  /** The suggested rate, in units a day, that the shopper turned down. */
  dismissedRate: z.optional(amount),
});
