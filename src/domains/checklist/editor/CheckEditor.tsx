import { Button } from "@/components/controls/Button";
import type { Item, PurchaseCheck } from "@/rules/model";
import { actions } from "@/store";
import { submit } from "../../shared/forms/formValues";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { TermsFields, typedTerms, useTermsForm } from "../../shared/forms/PurchaseFields";
import { useLeave } from "../../shared/sheets/useLeave";
import { useShopChoice } from "../../shared/pickers/useShopChoice";

export function CheckEditor({ item, check }: { item: Item; check: PurchaseCheck }) {
  const { leaveOnceSaved } = useLeave();
  const shop = useShopChoice(check.shopId);
  const form = useTermsForm(check);

  const save = () =>
    submit(form, (values) => {
      const terms = { ...typedTerms(values), ...(shop.decided && { shopId: shop.shopId }) };
      return leaveOnceSaved(actions.editCheck(item.id, terms));
    });

  return (
    <SheetScreen
      title={item.name}
      unsaved={form.formState.isDirty}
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
      <TermsFields item={item} form={form} shop={shop} />
    </SheetScreen>
  );
}
