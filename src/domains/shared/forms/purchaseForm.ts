import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import type { LineDetails } from "@/rules/checks/checks";
import type { PurchaseDetails } from "@/rules/model";
import { FIELD } from "@/rules/model/fields";
import { asTyped, typedNumber } from "./formValues";
import { type PriceInput, typedUnitPrice } from "./priceInput";

interface PurchaseValues {
  quantity: string;
  price: PriceInput;
  note: string;
}

export type PurchaseForm = UseFormReturn<PurchaseValues>;

const valuesOf = (line: LineDetails | undefined): PurchaseValues => ({
  quantity: asTyped(line?.quantity ?? 1),
  price: { kept: line?.unitPrice },
  note: line?.note ?? "",
});

/** Starts from a check or a purchase. Whatever is untouched follows it when it changes. */
export function usePurchaseForm(line: LineDetails | undefined): PurchaseForm {
  const values = valuesOf(line);
  // A form resets itself to `values` on mounting, which would render every field twice.
  const [opening, setOpening] = useState<string | undefined>(JSON.stringify(values));
  if (opening && opening !== JSON.stringify(values)) setOpening(undefined);
  return useForm({
    mode: "onTouched",
    resetOptions: { keepDirtyValues: true },
    ...(opening ? { defaultValues: values } : { values }),
  });
}

/** For a form that serves one line after another. Nothing typed for the last is kept. */
export const turnTo = (form: PurchaseForm, line: LineDetails | undefined) =>
  form.reset(valuesOf(line), { keepDirtyValues: false });

export function typedDetails(values: Omit<PurchaseValues, "note">): PurchaseDetails | undefined {
  const quantity = typedNumber(values.quantity, FIELD.boughtQuantity);
  return quantity === undefined
    ? undefined
    : { quantity, unitPrice: typedUnitPrice(values.price, quantity) };
}

/** The quantity and price as they now stand in the form. None while the quantity is not valid. */
export function useTypedDetails({ control }: PurchaseForm): PurchaseDetails | undefined {
  const [quantity, price] = useWatch({ control, name: ["quantity", "price"] });
  return typedDetails({ quantity, price });
}

export const fillPrice = (form: PurchaseForm, unitPrice: number) =>
  form.setValue("price", { kept: unitPrice }, { shouldDirty: true, shouldValidate: true });
