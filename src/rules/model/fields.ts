import * as z from "zod/mini";
import {
  MAX_BOUGHT,
  MAX_COUNTED,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRICE,
  MAX_UNIT_LENGTH,
  RATE_RANGE,
  SETTING_RANGES,
} from "./limits";
import { toCents } from "../text/money";

// Each field's rule, declared once for forms, CSV and restore. A message completes "<Field> …".

type Range = { min: number; max: number };

/** Counts characters, so that an emoji is one and not two. */
function text({ min, max }: Range) {
  return z.string("must be text").check(
    z.refine((value) => value.trim().length >= min, "is required"),
    z.refine(
      (value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max),
      `must be at most ${max} characters`
    )
  );
}

function decimal({ min, max }: Range) {
  const message = `must be from ${min} to ${max}`;
  return z.number("must be a number").check(z.gte(min, message), z.lte(max, message));
}

export function whole({ min, max }: Range) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z
    .number(message)
    .check(z.refine((value) => Number.isInteger(value) && value >= min && value <= max, message));
}

const rate = z
  .number("must be a number")
  .check(
    z.gt(0, "must be more than 0"),
    z.gte(RATE_RANGE.min, `must be at least ${RATE_RANGE.min}`),
    z.lte(RATE_RANGE.max, `must be at most ${RATE_RANGE.max}`)
  );

const price = decimal({ min: 0, max: MAX_PRICE });

export const CONSUMPTION_MODES = ["daysPerUnit", "usesPerDay"] as const;

export const FIELD = {
  name: text({ min: 1, max: MAX_NAME_LENGTH }),
  category: text({ min: 0, max: MAX_NAME_LENGTH }),
  unitLabel: text({ min: 0, max: MAX_UNIT_LENGTH }),
  note: text({ min: 0, max: MAX_NOTE_LENGTH }),
  // One emoji can be a dozen code points joined.
  emoji: text({ min: 1, max: 16 }),
  lineNote: text({ min: 0, max: MAX_NAME_LENGTH }),
  consumptionValue: rate,
  usesPerUnit: rate,
  countedQuantity: decimal({ min: 0, max: MAX_COUNTED }),
  boughtQuantity: whole({ min: 1, max: MAX_BOUGHT }),
  price,
  typedPrice: price.check(
    z.refine((value) => toCents(value) / 100 === value, "can have at most two decimals")
  ),
  lat: decimal({ min: -90, max: 90 }),
  lng: decimal({ min: -180, max: 180 }),
  zoom: whole(SETTING_RANGES.zoom),
  nearbyMeters: whole(SETTING_RANGES.nearbyMeters),
  termDays: whole(SETTING_RANGES.termDays),
  currency: text({ min: 1, max: 4 }),
};

export type FieldRule = z.ZodMiniType;

/** What is wrong with a value, or nothing. */
export function problemWith(rule: FieldRule, value: unknown): string | undefined {
  return rule.safeParse(value).error?.issues[0]?.message;
}
