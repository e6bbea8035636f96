import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { Row } from "@/components/layout/Row";
import { Dialog } from "@/components/overlays/Dialog";
import type { Item } from "@/rules/model";
import { FIELD } from "@/rules/model/fields";
import type { StockLine } from "@/rules/stock/overview";
import { describeEstimate } from "@/rules/text/wording";
import { actions } from "@/store";
import { attempt } from "../../shared/attempt";
import { submit, typedNumber } from "../../shared/forms/formValues";
import { useKeptForm } from "../../shared/forms/useKeptForm";
import { goTo } from "../../shared/navigation";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { DeleteItemDialog } from "./DeleteItemDialog";
import { ItemFields } from "./ItemFields";
import { changesTo, type ItemValues, toDetails, toValues } from "./itemValues";
import { useGuesses } from "./useGuesses";

const saving = (task: () => Promise<boolean>) => attempt("The item could not be saved.", task);

async function addItem(values: ItemValues): Promise<boolean> {
  const details = toDetails(values);
  const haveNow = typedNumber(values.quantity, FIELD.countedQuantity) ?? 0;
  return details !== undefined && actions.addItem(details, haveNow);
}

export function ItemForm({ line }: { line: StockLine | undefined }) {
  // Changes are measured from here, since another tab may edit the item while this form is open.
  const [opened] = useState(line?.item);
  const { leave, leaveOnceSaved } = useLeave();
  const form = useForm({ defaultValues: toValues(opened) });
  useKeptForm(form);
  const startAfresh = useGuesses(form, !opened);
  const [asking, setAsking] = useState<"delete" | "count">();

  const save = () =>
    submit(form, async (values) => {
      if (!opened) return leaveOnceSaved(saving(() => addItem(values)));
      const changes = changesTo(opened, values);
      const edit = saving(() => actions.editItem(opened.id, changes));
      if (!changes.active) return leaveOnceSaved(edit);
      if (await edit) setAsking("count");
      return edit;
    });

  const saveAndAddAnother = () =>
    submit(form, async (values) => {
      if (!(await saving(() => addItem(values)))) return false;
      startAfresh();
      setTimeout(() => form.setFocus("name"));
      return true;
    });

  const deactivate = (item: Item) =>
    submit(form, (values) =>
      leaveOnceSaved(saving(() => actions.deactivateItem(item.id, changesTo(item, values))))
    );

  return (
    <SheetScreen
      title={opened ? "Edit item" : "New item"}
      unsaved={form.formState.isDirty && asking !== "count"}
      footer={
        <>
          {!opened && (
            <Button grow kind="quiet" label="Save and add another" onPress={saveAndAddAnother} />
          )}
          <Button grow label="Save" testID="sheet-save" onPress={save} />
        </>
      }
    >
      <ItemFields form={form} line={line} />
      {opened && (
        <Row wrap>
          <Button
            grow
            kind="quiet"
            label="View history"
            onPress={() => goTo.historyOf(opened.id)}
          />
          <Button
            grow
            kind="quietDanger"
            label="Delete item"
            testID="item-delete"
            onPress={() => setAsking("delete")}
          />
        </Row>
      )}
      {opened && asking === "delete" && (
        <DeleteItemDialog
          item={opened}
          onClose={() => setAsking(undefined)}
          onDeactivate={() => deactivate(opened)}
          onDelete={() => leaveOnceSaved(saving(() => actions.deleteItem(opened.id)))}
        />
      )}
      {line && asking === "count" && (
        <Dialog
          title={`Count ${line.item.name} now?`}
          message={`Its estimate went on falling while it was not tracked, and is now ${describeEstimate(line.estimate, line.item.unitLabel)}.`}
          cancelLabel="Not now"
          confirm={{ label: "Count", onPress: () => goTo.countInstead(line.item.id) }}
          onCancel={leave}
        />
      )}
    </SheetScreen>
  );
}
