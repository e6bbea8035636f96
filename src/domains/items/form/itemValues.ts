import { type ItemDetails, STARTER_DETAILS } from "@/rules/items";
import type { Item } from "@/rules/model";
import { differences } from "@/rules/model/draft";
import { readable } from "@/rules/starter/pace";
import { asTyped } from "../../shared/forms/formValues";
import { consumptionOf, type RateValues, sameRate } from "./rateValues";

export function toValues(item: Item | undefined) {
  const { consumptionMode, usesPerUnit, unitLabel, active } = item ?? STARTER_DETAILS;
  const rate: RateValues = {
    way: consumptionMode,
    consumptionValue: asTyped(item && readable(item.consumptionValue)),
    period: "week",
    usesPerUnit: asTyped(usesPerUnit),
  };
  return {
    ...rate,
    name: item?.name ?? "",
    category: item?.category ?? "",
    imageUri: item?.imageUri ?? "",
    emoji: item?.emoji ?? "",
    unitLabel,
    active,
    perishable: item?.perishable ?? false,
    quantity: "0",
  };
}

export type ItemValues = ReturnType<typeof toValues>;

const allButRate = (values: ItemValues) => ({
  name: values.name.trim(),
  category: values.category.trim() || undefined,
  imageUri: values.imageUri || undefined,
  emoji: values.emoji || undefined,
  unitLabel: values.unitLabel.trim(),
  active: values.active,
  perishable: values.perishable || undefined,
});

/** Nothing until the rate has been entered. */
export function toDetails(values: ItemValues): ItemDetails | undefined {
  const rate = consumptionOf(values);
  return rate && { ...allButRate(values), ...rate };
}

/** What the shopper has changed since the form opened. A rate's three fields go together. */
export function changesTo(opened: Item, values: ItemValues): Partial<ItemDetails> {
  const rate = consumptionOf(values);
  return {
    ...differences(allButRate(toValues(opened)), allButRate(values)),
    ...(rate && !sameRate(rate, opened) && rate),
  };
}
