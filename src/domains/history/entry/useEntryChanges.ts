import { useMemo, useState } from "react";
import { unitPriceOf } from "@/rules/history/prices";
import type { Purchase } from "@/rules/model";
import { differences } from "@/rules/model/draft";
import type { PurchaseChanges } from "@/rules/stock/purchases";
import { useShop } from "@/store";
import { usePurchaseForm, useTypedDetails } from "../../shared/forms/purchaseForm";
import { useShopChoice } from "../../shared/pickers/useShopChoice";

/** The controls that edit an entry. `changes` holds only what differs, so the rest is not rewritten. */
export function useEntryChanges(entry: Purchase) {
  const form = usePurchaseForm({ quantity: entry.quantity, unitPrice: unitPriceOf(entry) });
  const [date, setDate] = useState(entry.date);
  // A deleted or imported shop lives on as the entry's text.
  const shopKey = entry.shopId ?? entry.shopName;
  const isKnown = useShop(entry.shopId) !== undefined;
  const formerShop =
    shopKey && entry.shopName && !isKnown ? { value: shopKey, label: entry.shopName } : undefined;
  const shop = useShopChoice({ shopId: shopKey, shopChosen: true }, false);

  const { shopId } = shop;
  const { quantity, unitPrice } = useTypedDetails(form) ?? entry;
  const changes = useMemo(
    () =>
      differences<PurchaseChanges>(
        {
          quantity: entry.quantity,
          unitPrice: unitPriceOf(entry),
          shopId: shopKey,
          date: entry.date,
        },
        { quantity, unitPrice, shopId, date }
      ),
    [entry, shopKey, quantity, unitPrice, shopId, date]
  );
  return { form, shop, formerShop, date, setDate, changes };
}
