import { useLayoutEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { FIELD } from "@/rules/model/fields";
import { roundTo } from "@/rules/text/wording";
import { asTyped, typedNumber } from "../../shared/forms/formValues";
import { fill } from "../../shared/forms/StepperEntry";

/** A count that starts from the estimate. Until something is entered, it only agrees with that. */
export function useCountForm(estimate: number) {
  "use memo";
  // The last of something that lasts a year must not read as none.
  const shown = asTyped(roundTo(estimate, 1) || (estimate && Math.max(0.01, roundTo(estimate, 2))));
  const form = useForm({ mode: "onTouched", defaultValues: { quantity: shown } });
  // Unlike the form's own flag, this also holds for a figure that equals the one shown.
  const [entered, setEntered] = useState(false);
  if (form.formState.isDirty && !entered) setEntered(true);

  // The estimate moves when a rate is applied or midnight passes. An untouched field follows it.
  useLayoutEffect(() => {
    if (!entered && form.getValues("quantity") !== shown) form.reset({ quantity: shown });
  }, [entered, form, shown]);

  return {
    form,
    entered,
    isBlank: () => form.getValues("quantity").trim() === "",

    enter(quantity: number) {
      setEntered(true);
      fill(form, "quantity", asTyped(quantity));
    },

    clear() {
      form.reset();
      setEntered(false);
    },

    /** None when the text is not a quantity, and the field then says why. */
    read(): { quantity?: number } | undefined {
      if (!entered) return {};
      void form.trigger("quantity", { shouldFocus: true });
      const quantity = typedNumber(form.getValues("quantity"), FIELD.countedQuantity);
      return quantity === undefined ? undefined : { quantity };
    },
  };
}

export type CountForm = ReturnType<typeof useCountForm>;
