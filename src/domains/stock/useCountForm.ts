import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { FIELD } from "@/rules/model/fields";
import type { StockLine } from "@/rules/stock/overview";
import { roundTo } from "@/rules/text/wording";
import { actions } from "@/store";
import { asTyped, submit, typedNumber } from "../shared/forms/formValues";
import { useIncludedQuestion } from "./useIncludedQuestion";

/** A count that starts from the estimate. `onSaving` is given each save, to move on after it. */
export function useCountForm(
  { item, estimate }: StockLine,
  onSaving: (saving: Promise<boolean>) => Promise<boolean>
) {
  const shown = asTyped(roundTo(estimate, 1));
  const form = useForm({ mode: "onTouched", defaultValues: { quantity: shown, unitPrice: "" } });
  const { saveAsking, question } = useIncludedQuestion(item);

  // The estimate moves when a rate is applied or midnight passes. An untouched field follows it.
  const edited = form.formState.isDirty;
  useEffect(() => {
    if (!edited) form.reset({ quantity: shown, unitPrice: "" });
  }, [edited, form, shown]);
  // What was typed for one item must never be saved for the next.
  useEffect(() => form.reset(), [form, item.id]);

  const count = (quantity: number) =>
    saveAsking((included) => onSaving(actions.countStock(item.id, quantity, included)));

  return {
    form,
    edited,
    question,
    /** Changes nothing but the date. The estimate holds no open check, so nothing is asked. */
    agree: () => onSaving(actions.countStock(item.id, estimate)),
    save: () =>
      submit(form, ({ quantity }) =>
        count(typedNumber(quantity, FIELD.countedQuantity) ?? estimate)
      ),
  };
}
