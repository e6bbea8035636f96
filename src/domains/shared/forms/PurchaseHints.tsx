import { useMemo } from "react";
import { Chip } from "@/components/controls/Chip";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { cheapestShop, describeCheapestShop, usualQuantity } from "@/rules/history/prices";
import type { Item } from "@/rules/model";
import { describeLastPaid, lastPaidAt } from "@/rules/purchases/lastPaid";
import { formatPrice } from "@/rules/text/money";
import { useCurrency, usePurchasesOf, useShopper, useToday } from "@/store";
import { asTyped } from "./formValues";
import { fillPrice, type PurchaseForm } from "./purchaseForm";
import { fill } from "./StepperEntry";

interface Props {
  item: Item;
  form: PurchaseForm;
  shopId?: string;
}

/** What was bought and paid before, one tap away. Nothing is filled in unless it is tapped. */
export function PurchaseHints({ item, form, shopId }: Props) {
  const today = useToday();
  const currency = useCurrency();
  const purchases = usePurchasesOf(item.id);
  const shops = useShopper((state) => state.household.shops);
  const cheapest = useMemo(() => cheapestShop(purchases, item, shops), [purchases, item, shops]);
  const usual = usualQuantity(purchases, item);
  if (usual === undefined) return null;

  const last = lastPaidAt(shopId, purchases, item);
  const fillUsual = () => fill(form, "quantity", asTyped(usual));
  return (
    <>
      <Row wrap>
        <Chip label={`Usual ${usual}`} onPress={fillUsual} />
        {last && (
          <Chip
            label={`Last ${formatPrice(last.unitPrice, currency)}`}
            onPress={() => fillPrice(form, last.unitPrice)}
          />
        )}
        {last && usual > 1 && (
          <Chip
            label={`Repeat ${usual} × ${formatPrice(last.unitPrice, currency)}`}
            onPress={() => {
              fillUsual();
              fillPrice(form, last.unitPrice);
            }}
          />
        )}
      </Row>
      {last && (
        <Label type="meta" color="secondary">
          {describeLastPaid(last, currency, today)}
          {cheapest && `\n${describeCheapestShop(cheapest, currency, today)}`}
        </Label>
      )}
    </>
  );
}
