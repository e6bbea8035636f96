import type { PurchaseCheck, PurchaseDetails } from "@/rules/model";
import { priceProblem } from "../../shared/forms/priceInput";
import { typedDetails, usePurchaseForm } from "../../shared/forms/purchaseForm";
import { useShopChoice } from "../../shared/pickers/useShopChoice";

/** Starts from the item's open check. The nearest shop is looked for only once it is `shown`. */
export function useReplenishForm(check: PurchaseCheck | undefined, shown: boolean) {
  "use memo";
  const form = usePurchaseForm(check);
  const shop = useShopChoice(check, shown);
  return {
    form,
    shop,
    entered: form.formState.isDirty || shop.changed,

    /** None when a field is wrong, and that field then says why. */
    read(): PurchaseDetails | undefined {
      void form.trigger(undefined, { shouldFocus: true });
      const values = form.getValues();
      const details = priceProblem(values.price) ? undefined : typedDetails(values);
      return details && { ...details, shopId: shop.shopId };
    },
  };
}

export type ReplenishForm = ReturnType<typeof useReplenishForm>;
