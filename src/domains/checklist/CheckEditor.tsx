import { Button } from "@/components/Button";
import type { Item, PurchaseCheck } from "@/rules/model";
import { actions } from "@/store";
import { submit } from "../shared/formValues";
import { SheetScreen } from "../shared/SheetScreen";
import { TermsFields, typedTerms, useTermsForm } from "../shared/TermsFields";
import { useLeave } from "../shared/useLeave";
import { useShopChoice } from "../shared/useShopChoice";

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
