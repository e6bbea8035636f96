import { STARTER_DETAILS } from "@/rules/items";
import type { Consumption, ConsumptionMode } from "@/rules/model";
import { FIELD, problemWith } from "@/rules/model/fields";
import { daysPerUnitOf, type Period, readable, type Saying, sayingOf } from "@/rules/starter/pace";
import { dailyRate } from "@/rules/stock/estimate";
import { asTyped, numberProblem, typedNumber } from "../../shared/forms/formValues";

/** One of the two stored modes, or a saying, which is stored as days per unit. */
export type Way = ConsumptionMode | Saying["phrase"];

export interface RateValues {
  way: Way;
  /** The number, whichever way the rate is said. */
  consumptionValue: string;
  period: Period;
  usesPerUnit: string;
}

export const isSaying = (way: Way): way is Saying["phrase"] =>
  way === "weUse" || way === "oneLasts";

/** Nothing until the rate has been entered. */
export function consumptionOf(values: RateValues): Consumption | undefined {
  const { way, period } = values;
  const amount = typedNumber(values.consumptionValue, FIELD.consumptionValue);
  const typedUses = typedNumber(values.usesPerUnit, FIELD.usesPerUnit);
  if (amount === undefined || (way === "usesPerDay" && typedUses === undefined)) return undefined;
  const usesPerUnit = typedUses ?? STARTER_DETAILS.usesPerUnit;
  if (!isSaying(way)) return { consumptionMode: way, consumptionValue: amount, usesPerUnit };
  const consumptionValue = daysPerUnitOf({ phrase: way, amount, period });
  return problemWith(FIELD.consumptionValue, consumptionValue)
    ? undefined
    : { consumptionMode: "daysPerUnit", consumptionValue, usesPerUnit };
}

export const rateProblem = (text: string, values: RateValues): string | undefined =>
  numberProblem(text, FIELD.consumptionValue) ??
  (isSaying(values.way) && !consumptionOf(values) ? "is out of range for that period" : undefined);

/** The fields that say this rate in another way. */
export function restated(rate: Consumption, way: Way): Partial<RateValues> {
  const days = rate.consumptionMode === "daysPerUnit" ? rate.consumptionValue : 1 / dailyRate(rate);
  if (isSaying(way)) {
    const { amount, period } = sayingOf(way, days);
    return { consumptionValue: asTyped(amount), period };
  }
  const amount = way === "daysPerUnit" ? days : rate.usesPerUnit / days;
  return { consumptionValue: asTyped(readable(amount)) };
}

/** The form rounds what it shows, and that is no change of rate. */
export const sameRate = (a: Consumption, b: Consumption): boolean =>
  a.consumptionMode === b.consumptionMode &&
  a.usesPerUnit === b.usesPerUnit &&
  readable(a.consumptionValue) === readable(b.consumptionValue);
