import { useController, type UseFormReturn } from "react-hook-form";
import { Box } from "@/components/bare/Box";
import { Choices } from "@/components/controls/Choices";
import { FIELD } from "@/rules/model/fields";
import { PERIODS } from "@/rules/starter/pace";
import { useTextScale } from "@/theme";
import { NumberEntry } from "../../shared/forms/NumberEntry";
import { TextEntry } from "../../shared/forms/TextEntry";
import type { ItemValues } from "./itemValues";
import { consumptionOf, isSaying, rateProblem, restated, type Way } from "./rateValues";

const WAYS = [
  { value: "daysPerUnit", label: "Days per unit" },
  { value: "usesPerDay", label: "Uses per day" },
  { value: "oneLasts", label: "One lasts…" },
  { value: "weUse", label: "We use…" },
] as const;

/** Keeps the modes on one line and the sayings on the next. */
const TWO_CHIPS_WIDE = 290;

const NUMBER_LABELS: Record<Way, string> = {
  daysPerUnit: "Days one unit lasts",
  usesPerDay: "Uses in a day",
  weUse: "We use",
  oneLasts: "One lasts",
};

export function RateFields({ form }: { form: UseFormReturn<ItemValues> }) {
  const { control } = form;
  const textScale = useTextScale();
  const way = useController({ control, name: "way" }).field;
  const period = useController({ control, name: "period" }).field;

  // Between the two modes the number stays as typed, since it is often typed before its mode.
  function sayAs(next: Way) {
    const rate = consumptionOf(form.getValues());
    const restates = next !== way.value && (isSaying(next) || isSaying(way.value));
    const fields = rate && restates ? restated(rate, next) : {};
    if (fields.period) form.setValue("period", fields.period);
    if (fields.consumptionValue) form.setValue("consumptionValue", fields.consumptionValue);
    way.onChange(next);
  }

  return (
    <>
      <Box style={{ maxWidth: TWO_CHIPS_WIDE * textScale }}>
        <Choices
          label="Consumption"
          testID="field-consumptionMode"
          options={WAYS}
          value={way.value}
          onChange={sayAs}
        />
      </Box>
      <TextEntry
        selectTextOnFocus
        inputMode="decimal"
        control={control}
        name="consumptionValue"
        label={NUMBER_LABELS[way.value]}
        subject="The number"
        problem={rateProblem}
      />
      {isSaying(way.value) && (
        <Choices
          label={way.value === "weUse" ? "Every" : "Period"}
          hideLabel={way.value !== "weUse"}
          testID="field-period"
          options={PERIODS.map((value) => ({
            value,
            label: way.value === "weUse" ? value : `${value}s`,
          }))}
          value={period.value}
          onChange={period.onChange}
        />
      )}
      {way.value === "usesPerDay" && (
        <NumberEntry
          control={control}
          name="usesPerUnit"
          label="Uses per unit"
          rule={FIELD.usesPerUnit}
        />
      )}
    </>
  );
}
