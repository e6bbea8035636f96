import { type UseFormReturn, useWatch } from "react-hook-form";
import { IconButton } from "@/components/controls/IconButton";
import { withoutFloatError } from "@/rules/stock/estimate";
import type { FieldRule } from "@/rules/model/fields";
import { themed } from "@/theme";
import { asTyped, typedNumber } from "./formValues";
import { NumberEntry } from "./NumberEntry";

/** The form behind a count or a purchase. A count leaves the price blank. */
export type QuantityForm = UseFormReturn<{ quantity: string; unitPrice: string }>;

export const fill = (form: QuantityForm, name: "quantity" | "unitPrice", text: string) =>
  form.setValue(name, text, { shouldDirty: true, shouldValidate: true });

interface Props {
  form: QuantityForm;
  label: string;
  rule: FieldRule;
  min: number;
  max: number;
}

/** A large quantity that can be typed or stepped. Steps land on whole numbers. */
export function StepperEntry({ form, label, rule, min, max }: Props) {
  const styles = useStyles();
  const quantity = typedNumber(useWatch({ control: form.control, name: "quantity" }), rule);
  const exact = withoutFloatError(quantity ?? 0);
  const set = (next: number) => fill(form, "quantity", asTyped(Math.min(max, Math.max(min, next))));
  return (
    <NumberEntry
      figure
      control={form.control}
      name="quantity"
      label={label}
      subject="Quantity"
      rule={rule}
      inputMode={min === 0 ? "decimal" : "numeric"}
      before={
        <IconButton
          icon="remove"
          label="One fewer"
          color="text"
          style={styles.step}
          disabled={quantity === min}
          onPress={() => set(Math.ceil(exact) - 1)}
        />
      }
      after={
        <IconButton
          icon="add"
          label="One more"
          color="text"
          style={styles.step}
          disabled={quantity === max}
          onPress={() => set(Math.floor(exact) + 1)}
        />
      }
    />
  );
}

const useStyles = themed((colors) => ({
  step: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.fill },
}));
