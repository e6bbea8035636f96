import * as z from "zod/mini";
import { CONSUMPTION_MODES, FIELD } from "../fields";
import { flag, id, imageUri, instant, oneOf, recordOf } from "./parts";

export const ITEM = recordOf({
  id,
  name: FIELD.name,
  category: z.optional(FIELD.category),
  imageUri,
  emoji: z.optional(FIELD.emoji),
  consumptionMode: oneOf(...CONSUMPTION_MODES),
  consumptionValue: FIELD.consumptionValue,
  usesPerUnit: z._default(FIELD.usesPerUnit, 1),
  unitLabel: FIELD.unitLabel,
  active: flag,
  /** It goes off, so days away give nothing back. */
  perishable: z.optional(flag),
  /** Bought just this once: untracked, and left out of Items and Stock. */
  oneOff: z.optional(flag),
  createdAt: instant,
  updatedAt: instant,
});
