import { type Ref, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, type TextInput } from "react-native";
import { Box } from "@/components/bare/Box";
import { Field } from "@/components/controls/Field";
import { LiveLabel } from "@/components/LiveLabel";
import { useCurrency } from "@/store";
import { SPACE, useStacked } from "@/theme";
import { NEXT_KEY } from "./nextKey";
import { type PriceField, priceProblem, priceText } from "./priceInput";
import { type PurchaseForm, useTypedDetails } from "./purchaseForm";

const FIELDS = [
  { field: "unitPrice", label: "Unit price" },
  { field: "total", label: "Total" },
] as const;

export type Focusable = Pick<TextInput, "focus">;

interface Props {
  form: PurchaseForm;
  /** The field that gets `ref` and `autoFocus`, until the other has been typed in. */
  first?: PriceField;
  ref?: Ref<Focusable>;
  autoFocus?: boolean;
  /** The unit price that stays if nothing is typed. */
  standing?: number;
  /** The keyboard's Next key. */
  onNext?: () => unknown;
}

/** A line's price, typed as the unit price or as the total. The other field follows. */
export function PriceEntry({ form, first = "unitPrice", ref, autoFocus, standing, onNext }: Props) {
  const stacked = useStacked();
  const currency = useCurrency();
  const quantity = useTypedDetails(form)?.quantity ?? 1;
  const {
    field: { ref: register, value: price, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: "price",
    rules: { validate: (typed) => priceProblem(typed) ?? true },
  });
  const typedIn = "field" in price ? price.field : first;
  const inputs = useRef<Partial<Record<PriceField, TextInput | null>>>({});
  const focus = () => inputs.current[typedIn]?.focus();
  useImperativeHandle(ref, () => ({ focus }));
  useImperativeHandle(register, () => ({ focus }));

  return (
    <Box style={styles.entry}>
      <Box style={[styles.fields, !stacked && styles.across]}>
        {FIELDS.map(({ field, label }) => (
          <Box key={field} style={!stacked && styles.half}>
            <Field
              ref={(input) => void (inputs.current[field] = input)}
              testID={`field-${field}`}
              label={`${label} (${currency})`}
              placeholder={priceText({ kept: standing }, field, quantity) || "Unknown"}
              inputMode="decimal"
              selectTextOnFocus
              autoFocus={autoFocus && field === first}
              aria-invalid={field === typedIn && error !== undefined}
              value={priceText(price, field, quantity)}
              onChangeText={(text) => onChange(text === "" ? { kept: undefined } : { field, text })}
              onBlur={onBlur}
              onSubmitEditing={onNext}
              {...(onNext && NEXT_KEY)}
            />
          </Box>
        ))}
      </Box>
      {error && (
        <LiveLabel type="meta" color="danger" role="alert">
          {`${typedIn === "total" ? "Total" : "Price"} ${error.message}`}
        </LiveLabel>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.xs },
  fields: { gap: 12 },
  across: { flexDirection: "row", alignItems: "flex-end" },
  half: { flex: 1 },
});
