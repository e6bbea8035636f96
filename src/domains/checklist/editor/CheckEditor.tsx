import { Button } from "@/components/controls/Button";
import type { Item, PurchaseCheck } from "@/rules/model";
import { actions } from "@/store";
import { submit } from "../../shared/forms/formValues";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { PurchaseFields, typedDetails, usePurchaseForm } from "../../shared/forms/PurchaseFields";
import { useLeave } from "../../shared/sheets/useLeave";
import { useShopChoice } from "../../shared/pickers/useShopChoice";

export function CheckEditor({ item, check }: { item: Item; check: PurchaseCheck }) {
  const { leaveOnceSaved } = useLeave();
  const shop = useShopChoice(check);
  const form = usePurchaseForm(check);

  const save = () =>
    submit(form, (values) => {
      const details = { ...typedDetails(values), ...(shop.decided && { shopId: shop.shopId }) };
      return leaveOnceSaved(actions.editCheck(item.id, details));
    });

  return (
    <SheetScreen
      title={item.name}
      unsaved={form.formState.isDirty || shop.changed}
      footer={
        <>
          <Button
            kind="quietDanger"
            label="Remove"
            testID="check-remove"
            onPress={() => actions.removeCheck(item.id)}
          />
          <Button grow label="Save" testID="sheet-save" onPress={save} />
        </>
      }
    >
      <PurchaseFields item={item} form={form} shop={shop} />
    </SheetScreen>
  );
}
