import * as z from "zod/mini";
import { FIELD } from "../fields";
import { day, flag, imageUri, oneOf, recordOf } from "./parts";

export const SETTINGS = recordOf({
  zoom: FIELD.zoom,
  nearbyMeters: FIELD.nearbyMeters,
  termDays: FIELD.termDays,
  currency: FIELD.currency,
  backgroundUri: imageUri,
  lastRolloverDate: day,
  lastBackupDate: z.optional(day),
  checkOrder: z.optional(oneOf("added", "shop", "category")),
  flickLearned: z.optional(flag),
});
