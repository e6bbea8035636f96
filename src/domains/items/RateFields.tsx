import { Controller, type UseFormReturn, useWatch } from "react-hook-form";
import { Callout } from "@/components/layout/Callout";
import { Choices } from "@/components/controls/Choices";
import { dailyRate, outlookOn } from "@/rules/stock/estimate";
import { FIELD } from "@/rules/model/fields";
import type { StockLine } from "@/rules/stock/overview";
import { describeLifetime, oneDecimal, shortDay } from "@/rules/text/wording";
import { useToday } from "@/store";
import { NumberEntry } from "../shared/forms/NumberEntry";
import { type ItemValues, toDetails } from "./itemValues";

const MODES = [
  { value: "daysPerUnit", label: "Days per unit" },
  { value: "usesPerDay", label: "Uses per day" },
] as const;

interface Props {
  form: UseFormReturn<ItemValues>;
  /** The item as it is saved, when it is not new. */
  line: StockLine | undefined;
}

/** The rate, and what it means for this item. */
export function RateFields({ form: { control, getValues }, line }: Props) {
  const today = useToday();
  const [mode] = useWatch({
    control,
    name: ["consumptionMode", "consumptionValue", "usesPerUnit", "unitLabel"],
  });
  const details = toDetails(getValues());

  let preview = details && `${describeLifetime(details)}.`;
  if (details && line && dailyRate(details) !== dailyRate(line.item)) {
    const after = oneDecimal(outlookOn(details, line.stock, today).estimate);
    preview += ` It applies from ${shortDay(line.stock.baseDate, today)}, so the estimate goes from ${oneDecimal(line.estimate)} to ${after}.`;
  }

  return (
    <>
      <Controller
        control={control}
        name="consumptionMode"
        render={({ field }) => (
          <Choices
            label="Consumption"
            testID="field-consumptionMode"
            options={MODES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <NumberEntry
        control={control}
        name="consumptionValue"
        label={mode === "daysPerUnit" ? "Days one unit lasts" : "Uses in a day"}
        subject="The number"
        rule={FIELD.consumptionValue}
      />
      {mode === "usesPerDay" && (
        <NumberEntry
          control={control}
          name="usesPerUnit"
          label="Uses per unit"
          rule={FIELD.usesPerUnit}
        />
      )}
      {preview && (
        <Callout tone="accent" icon="hourglass-outline" testID="rate-preview" text={preview} />
      )}
    </>
  );
}
