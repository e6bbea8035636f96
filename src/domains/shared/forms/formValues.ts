import type { FieldValues, UseFormReturn } from "react-hook-form";
import { FIELD, type FieldRule, problemWith } from "@/rules/model/fields";
import { type Reading, readNumber, writeNumber } from "@/rules/text/numbers";
import { readPrice } from "@/rules/text/prices";
import { localCoinage, localDecimalMark } from "@/services/locale";
import { engine } from "@/store";
import { rememberLast } from "@/store/selectors";

// A form holds what was typed, as text. These turn it into numbers and back.

const coinageOf = rememberLast(localCoinage);
const decimalMark = rememberLast(localDecimalMark);

const readTyped = (text: string): Reading => readNumber(text, decimalMark());

function readTypedPrice(text: string): Reading {
  const { currency } = engine.store.getState().household.settings;
  return readPrice(text, coinageOf(currency), decimalMark());
}

const readerFor = (rule: FieldRule) => (rule === FIELD.typedPrice ? readTypedPrice : readTyped);

export const asTyped = (value: number | undefined): string =>
  value === undefined ? "" : writeNumber(value, decimalMark());

export const priceAsTyped = (price: number | undefined): string =>
  price?.toFixed(2).replace(".", decimalMark()) ?? "";

export function numberProblem(
  text: string,
  rule: FieldRule,
  read = readerFor(rule)
): string | undefined {
  if (text.trim() === "") return "is required";
  const reading = read(text);
  return "problem" in reading ? reading.problem : problemWith(rule, reading.value);
}

/** The number, when the text is one that the rule accepts. */
export function typedNumber(
  text: string,
  rule: FieldRule,
  read = readerFor(rule)
): number | undefined {
  const reading = read(text);
  return "value" in reading && !problemWith(rule, reading.value) ? reading.value : undefined;
}

/** Validates, then saves. Resolves to whether something was saved. */
export async function submit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<boolean | undefined> | undefined
): Promise<boolean> {
  let saved: boolean | undefined;
  await form.handleSubmit(async (values) => {
    saved = await save(values);
  })();
  return saved === true;
}
