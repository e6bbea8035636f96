import * as z from "zod/mini";
import { FIELD, whole } from "../fields";
import { PEOPLE_RANGE } from "../household";
import { MAX_ORDERED_CATEGORIES } from "../limits";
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
  /** Categories in the order in which the shop is walked. */
  categoryOrder: z.optional(latest(MAX_ORDERED_CATEGORIES, FIELD.category)),
  /** A flick makes an unticked line. */
  alwaysList: z.optional(flag),
  /** When Home's question about a stretch with no records was last answered. */
  lapseAnsweredDate: z.optional(day),
  /** When Home's reminder to make a backup was last answered. */
  backupRemindedDate: z.optional(day),
  /** How many live at home, which scales guessed rates. */
  people: z.optional(whole(PEOPLE_RANGE)),
  installSuggested: z.optional(flag),
  flickLearned: z.optional(flag),
});
