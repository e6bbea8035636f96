import type { UseFormReturn } from "react-hook-form";
import { FIELD, problemWith } from "@/rules/model/fields";
import type { StockLine } from "@/rules/stock/overview";
import { NumberEntry } from "../../shared/forms/NumberEntry";
import { TextEntry } from "../../shared/forms/TextEntry";
import type { ItemValues } from "./itemValues";
import { NameField } from "./NameField";
import { PictureFields } from "./PictureFields";
import { RateFields } from "./RateFields";
import { RatePreview } from "./RatePreview";
import { ToggleEntry } from "./ToggleEntry";

interface Props {
  form: UseFormReturn<ItemValues>;
  /** The item as it is saved, when it is not new. */
  line: StockLine | undefined;
}

export function ItemFields({ form, line }: Props) {
  const { control } = form;
  return (
    <>
      <NameField control={control} item={line?.item} />
      <TextEntry
        selectTextOnFocus={!line}
        control={control}
        name="unitLabel"
        label="Unit"
        placeholder="bag, bottle, roll"
        autoCapitalize="none"
        problem={(text) => problemWith(FIELD.unitLabel, text.trim())}
      />
      <RateFields form={form} />
      <RatePreview control={control} line={line} />
      {!line && (
        <NumberEntry
          optional
          control={control}
          name="quantity"
          label="Have now"
          rule={FIELD.countedQuantity}
        />
      )}
      <TextEntry
        selectTextOnFocus={!line}
        control={control}
        name="category"
        label="Category (optional)"
        subject="Category"
        problem={(text) => problemWith(FIELD.category, text.trim())}
      />
      <PictureFields control={control} />
      <ToggleEntry
        control={control}
        name="perishable"
        label="Goes off"
        hint="It keeps running down while you are away"
      />
      <ToggleEntry
        control={control}
        name="active"
        label="Active"
        hint="Tracked, so Home lists it when it runs low"
      />
    </>
  );
}
