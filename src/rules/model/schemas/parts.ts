import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as z from "zod/mini";
import { isDay } from "../../text/days";
import { FIELD, whole } from "../fields";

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
export const recordOf = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  z.pipe(z.transform(withoutNulls), z.object(shape, "must be a record"));

/** The end of a list, cut before it is checked, so that a huge list costs nothing. */
export const latest = <Entry extends z.ZodMiniType>(kept: number, entry: Entry) =>
  z.pipe(
    z.transform((list: unknown) => (Array.isArray(list) ? list.slice(-kept) : list)),
    z.array(entry, "must be a list")
  );

const textThat = (holds: (text: string) => boolean, message: string) =>
  z.string(message).check(z.refine(holds, message));

export const oneOf = <const Words extends string[]>(...words: Words) =>
  z.enum(words, `must be ${words.join(" or ")}`);

export const id = textThat(
  (text) => text !== "" && text.length <= MAX_ID_LENGTH,
  `must be text of 1 to ${MAX_ID_LENGTH} characters`
);
export const day = textThat(isDay, "must be a real date, written YYYY-MM-DD");
const instantText = textThat(
  (text) =>
    text.length <= MAX_INSTANT_LENGTH && isDay(text.slice(0, 10)) && isValid(parseISO(text)),
  "must be a date and time, such as 2026-01-31T09:30:00Z"
);
export const instant = z.pipe(
  instantText,
  z.transform((text) => parseISO(text).toISOString())
);
export const amount = z.number("must be a number").check(z.gte(0, "must be 0 or more"));
export const flag = z.boolean("must be true or false");
export const imageUri = z.optional(z.string("must be text"));

/**
 * Checks, purchases and events draw on one rising counter, which orders them within a day. Records
 * that lack one all get 0, and so are numbered like any others that clash.
 */
export const sequence = z._default(whole({ min: 0, max: MAX_SEQUENCE }), 0);

/** What a check and a purchase have in common. */
export const itemLine = {
  id,
  itemId: id,
  unitPrice: z.optional(FIELD.price),
  shopId: z.optional(id),
  sequence,
};

export const inDayOrder = z.refine<{ from: string; to: string }>(
  ({ from, to }) => from <= to,
  "must not end before it starts"
);

/** Both ends are included. */
export const DAY_RANGE = recordOf({ from: day, to: day }).check(inDayOrder);
