import { useController } from "react-hook-form";
import { StyleSheet, type TextInputProps, View } from "react-native";
import { Field } from "@/components/controls/Field";
import { LiveLabel } from "@/components/LiveLabel";
import { useCurrency } from "@/store";
import { SPACE, useStacked } from "@/theme";
import { type PriceField, priceProblem, priceText } from "./priceInput";
import { type PurchaseForm, useTypedDetails } from "./purchaseForm";

const FIELDS = [
  { field: "unitPrice", label: "Unit price" },
  { field: "total", label: "Total" },
] as const;

interface Props extends Pick<TextInputProps, "onSubmitEditing" | "enterKeyHint"> {
  form: PurchaseForm;
  /** The field that takes the keyboard at once. */
  startIn?: PriceField;
}

/** A line's price, typed as the unit price or as the total. The other field follows. */
export function PriceEntry({ form, startIn, ...keyboard }: Props) {
  const stacked = useStacked();
  const currency = useCurrency();
  const quantity = useTypedDetails(form)?.quantity ?? 1;
  const {
    field: { ref, value: price, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: "price",
    rules: { validate: (typed) => priceProblem(typed) ?? true },
  });
  const typedIn = "field" in price ? price.field : "unitPrice";

  return (
    <View style={styles.entry}>
      <View style={[styles.fields, !stacked && styles.across]}>
        {FIELDS.map(({ field, label }) => (
          <View key={field} style={!stacked && styles.half}>
            <Field
              ref={field === typedIn ? ref : undefined}
              testID={`field-${field}`}
              label={`${label} (${currency})`}
              placeholder="Unknown"
              inputMode="decimal"
              selectTextOnFocus
              autoFocus={field === startIn}
              aria-invalid={field === typedIn && error !== undefined}
              value={priceText(price, field, quantity)}
              onChangeText={(text) => onChange({ field, text })}
              onBlur={onBlur}
              {...keyboard}
            />
          </View>
        ))}
      </View>
      {error && (
        <LiveLabel type="meta" color="danger" role="alert">
          {`${typedIn === "total" ? "Total" : "Price"} ${error.message}`}
        </LiveLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.xs },
  fields: { gap: 12 },
  across: { flexDirection: "row", alignItems: "flex-end" },
  half: { flex: 1 },
});
