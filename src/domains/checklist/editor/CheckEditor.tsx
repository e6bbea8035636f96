import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { Toggle } from "@/components/controls/Toggle";
import { Callout } from "@/components/layout/Callout";
import type { Item } from "@/rules/model";
import { FIELD, problemWith } from "@/rules/model/fields";
import { isBooked, type Line } from "@/rules/purchases/lines";
import { actions } from "@/store";
import { submit } from "../../shared/forms/formValues";
import { PurchaseFields } from "../../shared/forms/PurchaseFields";
import { typedDetails, usePurchaseForm } from "../../shared/forms/purchaseForm";
import { TextEntry } from "../../shared/forms/TextEntry";
import { useShopChoice } from "../../shared/pickers/useShopChoice";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { Vanished } from "../../shared/sheets/Vanished";

/** `line` is the open check, or its purchase once midnight has booked it. */
export function CheckEditor({ item, line }: { item: Item; line: Line }) {
  "use memo";
  const { leaveOnceSaved } = useLeave();
  const booked = isBooked(line);
  const shop = useShopChoice(booked ? { shopId: line.shopId, shopChosen: true } : line);
  const form = usePurchaseForm(line);
  const unsaved = form.formState.isDirty || shop.changed;
  const [begun, setBegun] = useState(false);
  if (unsaved && !begun) setBegun(true);
  if (booked && !begun) return <Vanished />;

  // The nearest shop is saved as the app's guess, which a tick in another shop replaces.
  const shopEdit = (shop.picked || shop.shopId !== line.shopId) && {
    shopId: shop.shopId,
    shopChosen: shop.picked,
  };
  const { note: noteEdited } = form.formState.dirtyFields;
  const save = () =>
    submit(form, (values) =>
      leaveOnceSaved(
        actions.editLine(line, {
          ...typedDetails(values),
          ...shopEdit,
          ...(noteEdited && { note: values.note }),
        })
      )
    );

  return (
    <SheetScreen
      title={item.name}
      unsaved={unsaved}
      footer={
        <>
          <Button
            kind="quietDanger"
            label="Remove"
            testID="check-remove"
            onPress={() => actions.removeLine(line)}
          />
          <Button grow label="Save" testID="sheet-save" onPress={save} />
        </>
      }
    >
      {booked && (
        <Callout
          tone="accent"
          icon="moon-outline"
          text="The date has changed, so this now counts as bought. Save corrects the purchase."
        />
      )}
      <PurchaseFields item={item} form={form} shop={shop} inStock={booked ? line.quantity : 0} />
      <TextEntry
        control={form.control}
        name="note"
        label="Note"
        placeholder="Such as “unsalted”"
        problem={(text) => problemWith(FIELD.lineNote, text.trim())}
      />
      {!booked && (
        <Toggle
          label="In the trolley"
          hint={line.planned ? "Waits on the list until it is ticked" : "Counts as bought tonight"}
          testID="editor-tick"
          value={!line.planned}
          onChange={(ticked) =>
            ticked ? actions.tickChecks([item.id]) : actions.untickCheck(item.id)
          }
        />
      )}
    </SheetScreen>
  );
}
