import * as z from "zod/mini";
import { FIELD } from "../fields";
import { day, DAY_RANGE, flag, imageUri, latest, oneOf, recordOf } from "./parts";

export const SETTINGS = recordOf({
  zoom: FIELD.zoom,
  nearbyMeters: FIELD.nearbyMeters,
  termDays: FIELD.termDays,
  currency: FIELD.currency,
  backgroundUri: imageUri,
  lastRolloverDate: day,
  /** Gaps between days seen that could yet prove to be a wrong clock. */
  clockJumps: z.optional(latest(32, DAY_RANGE)),
  lastBackupDate: z.optional(day),
  checkOrder: z.optional(oneOf("added", "shop", "category")),
  flickLearned: z.optional(flag),
});
