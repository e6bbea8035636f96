import {
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";
import type { TextInputProps } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { withoutFloatError } from "@/rules/stock/estimate";
import type { FieldRule } from "@/rules/model/fields";
import { themed } from "@/theme";
import { asTyped, typedNumber } from "./formValues";
import { NumberEntry } from "./NumberEntry";

/** Puts text in a field as if it had been typed. */
export const fill = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: FieldPathByValue<Values, string>,
  text: string
) =>
  form.setValue(name, text as PathValue<Values, typeof name>, {
    shouldDirty: true,
    shouldValidate: true,
  });

interface Props<Values extends FieldValues> extends TextInputProps {
  form: UseFormReturn<Values>;
  label: string;
  rule: FieldRule;
  min: number;
  max: number;
}

/** A large quantity that can be typed or stepped. Steps land on whole numbers. */
export function StepperEntry<Values extends { quantity: string }>({
  form,
  label,
  rule,
  min,
  max,
  ...input
}: Props<Values>) {
  const styles = useStyles();
  const name = "quantity" as FieldPathByValue<Values, string>;
  const quantity = typedNumber(useWatch({ control: form.control, name }), rule);
  const exact = withoutFloatError(quantity ?? 0);
  const set = (next: number) => fill(form, name, asTyped(Math.min(max, Math.max(min, next))));
  return (
    <NumberEntry
      figure
      control={form.control}
      name={name}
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
      {...input}
    />
  );
}

const useStyles = themed((colors) => ({
  step: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.fill },
}));
