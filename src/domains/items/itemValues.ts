import { FIELD } from "@/rules/model/fields";
import { type ItemDetails, STARTER_DETAILS } from "@/rules/items";
import type { Item } from "@/rules/model";
import { asTyped, typedNumber } from "../shared/forms/formValues";

export function toValues(item: Item | undefined) {
  const { consumptionMode, usesPerUnit, unitLabel, active } = item ?? STARTER_DETAILS;
  return {
    name: item?.name ?? "",
    category: item?.category ?? "",
    imageUri: item?.imageUri ?? "",
    consumptionMode,
    consumptionValue: asTyped(item?.consumptionValue),
    usesPerUnit: asTyped(usesPerUnit),
    unitLabel,
    active,
    perishable: item?.perishable ?? false,
    quantity: "0",
  };
}

export type ItemValues = ReturnType<typeof toValues>;

/** Nothing until the rate has been entered. */
export function toDetails(values: ItemValues): ItemDetails | undefined {
  const consumptionValue = typedNumber(values.consumptionValue, FIELD.consumptionValue);
  const usesPerUnit = typedNumber(values.usesPerUnit, FIELD.usesPerUnit);
  const complete = values.consumptionMode === "daysPerUnit" || usesPerUnit !== undefined;
  if (consumptionValue === undefined || !complete) return undefined;
  return {
    name: values.name.trim(),
    category: values.category.trim() || undefined,
    imageUri: values.imageUri || undefined,
    consumptionMode: values.consumptionMode,
    consumptionValue,
    usesPerUnit: usesPerUnit ?? STARTER_DETAILS.usesPerUnit,
    unitLabel: values.unitLabel.trim(),
    active: values.active,
    perishable: values.perishable || undefined,
  };
}
