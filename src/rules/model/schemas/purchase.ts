import * as z from "zod/mini";
import { FIELD } from "../fields";
import { amount, day, id, itemLine, recordOf } from "./parts";

export const PURCHASE = recordOf({
  ...itemLine,
  itemName: FIELD.name,
  date: day,
  quantity: FIELD.boughtQuantity,
  total: z.optional(amount.check(z.lte(Number.MAX_SAFE_INTEGER / 100, "is too large"))),
  shopName: z.optional(FIELD.name),
  /** The unit that it was bought in, when the item has since been given another. */
  unitLabel: z.optional(FIELD.unitLabel),
  /** The check that it confirmed. */
  checkId: z.optional(id),
});
