import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as z from "zod/mini";
import { isDay } from "../text/days";
import { CONSUMPTION_MODES, FIELD, whole } from "../model/fields";
import { KEPT_ABSENCES, KEPT_COUNTS, MAX_BOUGHT } from "../model/limits";

export const BACKUP_VERSION = 1;

const MAX_ID_LENGTH = 100;
const MAX_INSTANT_LENGTH = 40;
/** Leaves room to keep counting in whole numbers. */
const MAX_SEQUENCE = 1e15;

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

function withoutNulls(value: unknown): unknown {
  if (!isRecord(value) || !Object.values(value).includes(null)) return value;
  return Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null));
}

/** Drops unknown fields, and takes null as absent. */
const recordOf = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  z.pipe(z.transform(withoutNulls), z.object(shape, "must be a record"));

const listOf = <Entry extends z.ZodMiniType>(entry: Entry) => z.array(entry, "must be a list");

const latest = <Entry extends z.ZodMiniType>(kept: number, entry: Entry) =>
  listOf(entry).check(z.overwrite((entries) => entries.slice(-kept)));

const textThat = (holds: (text: string) => boolean, message: string) =>
  z.string(message).check(z.refine(holds, message));

const oneOf = <const Words extends string[]>(...words: Words) =>
  z.enum(words, `must be ${words.join(" or ")}`);

const id = textThat(
  (text) => text !== "" && text.length <= MAX_ID_LENGTH,
  `must be text of 1 to ${MAX_ID_LENGTH} characters`
);
const day = textThat(isDay, "must be a real date, written YYYY-MM-DD");
const instantText = textThat(
  (text) =>
    text.length <= MAX_INSTANT_LENGTH && isDay(text.slice(0, 10)) && isValid(parseISO(text)),
  "must be a date and time, such as 2026-01-31T09:30:00Z"
);
const instant = z.pipe(
  instantText,
  z.transform((text) => parseISO(text).toISOString())
);
const amount = z.number("must be a number").check(z.gte(0, "must be 0 or more"));
const flag = z.boolean("must be true or false");
const sequence = whole({ min: 0, max: MAX_SEQUENCE });
const imageUri = z.optional(z.string("must be text"));

const level = { baseQuantity: amount, baseDate: day, lastPurchaseDate: z.optional(day) };

const itemLine = {
  id,
  itemId: id,
  unitPrice: z.optional(FIELD.price),
  shopId: z.optional(id),
  // Records that lack one all get 0, and so are numbered like any others that clash.
  sequence: z._default(sequence, 0),
};

const check = recordOf({
  ...itemLine,
  quantity: whole({ min: 0, max: MAX_BOUGHT }),
  createdDate: day,
  status: oneOf("open", "confirmed"),
});

const purchase = recordOf({
  ...itemLine,
  itemName: FIELD.name,
  date: day,
  quantity: FIELD.boughtQuantity,
  total: z.optional(amount.check(z.lte(Number.MAX_SAFE_INTEGER / 100, "is too large"))),
  shopName: z.optional(FIELD.name),
});

const count = recordOf({ date: day, quantity: amount, sequence: itemLine.sequence });

const absence = recordOf({ from: day, to: day }).check(
  z.refine(({ from, to }) => from <= to, "must not end before it starts")
);

export const RECORD_SCHEMA = {
  items: recordOf({
    id,
    name: FIELD.name,
    category: z.optional(FIELD.category),
    imageUri,
    consumptionMode: oneOf(...CONSUMPTION_MODES),
    consumptionValue: FIELD.consumptionValue,
    usesPerUnit: z._default(FIELD.usesPerUnit, 1),
    unitLabel: FIELD.unitLabel,
    active: flag,
    createdAt: instant,
    updatedAt: instant,
  }),
  stocks: recordOf({
    itemId: id,
    ...level,
    counts: z.optional(latest(KEPT_COUNTS, count)),
    absences: z.optional(latest(KEPT_ABSENCES, absence)),
    dismissedRate: z.optional(amount),
  }),
  shops: recordOf({
    id,
    name: FIELD.name,
    imageUri,
    note: z.optional(FIELD.note),
    lat: z.optional(FIELD.lat),
    lng: z.optional(FIELD.lng),
    createdAt: instant,
  }),
  checks: check,
  purchases: purchase,
  receipt: recordOf({ purchase, check, before: recordOf(level), after: recordOf(level) }),
};

/** Checked one record at a time afterwards, so that the work can pause. */
const unchecked = z.custom<unknown[]>(Array.isArray, "must be a list");

export const OUTLINE_SCHEMA = recordOf({
  exportedAt: instant,
  lastSequence: z._default(sequence, 0),
  items: unchecked,
  stocks: unchecked,
  checks: unchecked,
  purchases: unchecked,
  shops: unchecked,
  receipt: z._default(unchecked, []),
  settings: recordOf({
    zoom: FIELD.zoom,
    nearbyMeters: FIELD.nearbyMeters,
    termDays: FIELD.termDays,
    currency: FIELD.currency,
    backgroundUri: imageUri,
    lastRolloverDate: day,
    lastBackupDate: z.optional(day),
    checkOrder: z.optional(oneOf("added", "shop", "category")),
    flickLearned: z.optional(flag),
  }),
});
