import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/overlays/Dialog";
import { Row } from "@/components/layout/Row";
import { Toggle } from "@/components/controls/Toggle";
import { FIELD, problemWith } from "@/rules/model/fields";
import { nameTakenBy } from "@/rules/items";
import type { StockLine } from "@/rules/stock/overview";
import { describeEstimate } from "@/rules/text/wording";
import { actions, useShopper } from "@/store";
import { attempt } from "../shared/attempt";
import { submit, typedNumber } from "../shared/forms/formValues";
import { ImageEntry } from "../shared/forms/ImageEntry";
import { goTo } from "../shared/navigation";
import { NumberEntry } from "../shared/forms/NumberEntry";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { TextEntry } from "../shared/forms/TextEntry";
import { useLeave } from "../shared/sheets/useLeave";
import { DeleteItemDialog } from "./DeleteItemDialog";
import { toDetails, toValues } from "./itemValues";
import { RateFields } from "./RateFields";

export function ItemForm({ line }: { line: StockLine | undefined }) {
  const item = line?.item;
  const { leave } = useLeave();
  const items = useShopper((state) => state.household.items);
  const form = useForm({ defaultValues: toValues(item) });
  const { control } = form;
  const [asking, setAsking] = useState<"delete" | "count">();

  function nameProblem(text: string) {
    const taken = nameTakenBy(items, text, item?.id);
    return (
      problemWith(FIELD.name, text.trim()) ?? (taken ? `is taken by “${taken.name}”` : undefined)
    );
  }

  const save = (another: boolean) =>
    submit(form, async (values) => {
      const details = toDetails(values);
      if (!details) return false;
      const haveNow = typedNumber(values.quantity, FIELD.countedQuantity) ?? 0;
      const saved = await attempt("The item could not be saved.", () =>
        item ? actions.editItem(item.id, details) : actions.addItem(details, haveNow)
      );
      if (!saved) return false;
      if (another) {
        form.reset({ ...toValues(undefined), category: values.category });
        setTimeout(() => form.setFocus("name"));
        return true;
      }
      if (item && !item.active && details.active) setAsking("count");
      else leave();
      return true;
    });

  return (
    <SheetScreen
      title={item ? "Edit item" : "New item"}
      unsaved={form.formState.isDirty && asking !== "count"}
      footer={
        <>
          {!item && (
            <Button grow kind="quiet" label="Save and add another" onPress={() => save(true)} />
          )}
          <Button grow label="Save" testID="sheet-save" onPress={() => save(false)} />
        </>
      }
    >
      <TextEntry
        control={control}
        name="name"
        label="Name"
        autoCapitalize="sentences"
        problem={nameProblem}
      />
      <TextEntry
        control={control}
        name="unitLabel"
        label="Unit"
        placeholder="bag, bottle, roll"
        autoCapitalize="none"
        problem={(text) => problemWith(FIELD.unitLabel, text.trim())}
      />
      <RateFields form={form} line={line} />
      {!item && (
        <NumberEntry
          optional
          control={control}
          name="quantity"
          label="Have now"
          rule={FIELD.countedQuantity}
        />
      )}
      <TextEntry
        control={control}
        name="category"
        label="Category (optional)"
        subject="Category"
        problem={(text) => problemWith(FIELD.category, text.trim())}
      />
      <ImageEntry control={control} name="imageUri" subjectName={item?.name} />
      <Controller
        control={control}
        name="perishable"
        render={({ field }) => (
          <Toggle
            testID="field-perishable"
            label="Goes off"
            hint="It keeps running down while you are away"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <Toggle
            testID="field-active"
            label="Active"
            hint="An inactive item is never listed as low"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {item && (
        <Row wrap>
          <Button grow kind="quiet" label="View history" onPress={() => goTo.historyOf(item.id)} />
          <Button
            grow
            kind="quietDanger"
            label="Delete item"
            testID="item-delete"
            onPress={() => setAsking("delete")}
          />
        </Row>
      )}
      {item && asking === "delete" && (
        <DeleteItemDialog item={item} onClose={() => setAsking(undefined)} onSaved={leave} />
      )}
      {line && asking === "count" && (
        <Dialog
          title={`Count ${line.item.name} now?`}
          message={`Its estimate went on falling while it was inactive, and is now ${describeEstimate(line.estimate, line.item.unitLabel)}.`}
          cancelLabel="Not now"
          confirm={{ label: "Count", onPress: () => goTo.countInstead(line.item.id) }}
          onCancel={leave}
        />
      )}
    </SheetScreen>
  );
}
