import { useForm, useWatch } from "react-hook-form";
import { Chip } from "@/components/controls/Chip";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { outlookOn, runOutDay } from "@/rules/stock/estimate";
import { FIELD } from "@/rules/model/fields";
import { MAX_BOUGHT } from "@/rules/model/limits";
import type { Item, PurchaseDetails } from "@/rules/model";
import { formatCents, formatPrice, lineCents } from "@/rules/text/money";
import { cheapestRecent, lastPriced, usualQuantity } from "@/rules/history/prices";
import { dotted, shortDay } from "@/rules/text/wording";
import { useCurrency, usePurchasesOf, useShopper, useToday } from "@/store";
import { useStacked } from "@/theme";
import { asTyped, priceAsTyped, typedNumber } from "./formValues";
import { NumberEntry } from "./NumberEntry";
import { ShopPicker } from "../pickers/ShopPicker";
import { fill, type QuantityForm, StepperEntry } from "./StepperEntry";
import type { ShopChoice } from "../pickers/useShopChoice";

/** Starts from the item's open check, if it has one, so that its price is not typed twice. */
export const usePurchaseForm = (check: PurchaseDetails | undefined): QuantityForm =>
  useForm({
    mode: "onTouched",
    resetOptions: { keepDirtyValues: true },
    values: { quantity: asTyped(check?.quantity ?? 1), unitPrice: priceAsTyped(check?.unitPrice) },
  });

export function typedDetails(values: {
  quantity: string;
  unitPrice: string;
}): PurchaseDetails | undefined {
  const quantity = typedNumber(values.quantity, FIELD.boughtQuantity);
  const unitPrice = typedNumber(values.unitPrice, FIELD.typedPrice);
  return quantity === undefined ? undefined : { quantity, unitPrice };
}

interface Props {
  item: Item;
  form: QuantityForm;
  shop: ShopChoice;
}

/** Quantity, price and shop, for a check or a replenishment. */
export function PurchaseFields({ item, form, shop }: Props) {
  const stacked = useStacked();
  const today = useToday();
  const currency = useCurrency();
  const stock = useShopper((state) => state.household.stocks.get(item.id));
  const purchases = usePurchasesOf(item.id);
  const [quantity, unitPrice] = useWatch({
    control: form.control,
    name: ["quantity", "unitPrice"],
  });

  const details = typedDetails({ quantity, unitPrice });
  const cents = details && lineCents(details);
  const usual = usualQuantity(purchases);
  const last = lastPriced(purchases);
  const cheapest = cheapestRecent(purchases, today);
  const lastsUntil =
    details &&
    stock &&
    runOutDay(item, {
      baseQuantity: outlookOn(item, stock, today).estimate + details.quantity,
      baseDate: today,
    });

  const total = cents !== undefined && (
    <Label type="title" testID="line-total">
      Total {formatCents(cents, currency)}
    </Label>
  );
  const fillUsual = () => fill(form, "quantity", asTyped(usual));
  const fillPrice = (price: number) => fill(form, "unitPrice", priceAsTyped(price));

  return (
    <>
      <StepperEntry
        form={form}
        label="Quantity"
        rule={FIELD.boughtQuantity}
        min={1}
        max={MAX_BOUGHT}
      />
      <Row wrap justify="space-between">
        <Label color="secondary">
          {lastsUntil ? `Lasts until ${shortDay(lastsUntil, today)}` : " "}
        </Label>
        {usual !== undefined && <Chip label={`Usual ${usual}`} onPress={fillUsual} />}
      </Row>
      <NumberEntry
        optional
        control={form.control}
        name="unitPrice"
        label={`Unit price (${currency})`}
        subject="Price"
        placeholder="Unknown"
        rule={FIELD.typedPrice}
        after={!stacked && total}
      />
      {stacked && total}
      {last && (
        <Row wrap>
          <Chip
            label={`Last ${formatPrice(last.unitPrice, currency)}`}
            onPress={() => fillPrice(last.unitPrice)}
          />
          {usual !== undefined && usual > 1 && (
            <Chip
              label={`Repeat ${usual} × ${formatPrice(last.unitPrice, currency)}`}
              onPress={() => {
                fillUsual();
                fillPrice(last.unitPrice);
              }}
            />
          )}
        </Row>
      )}
      {cheapest && (
        <Label type="meta" color="secondary">
          {dotted(
            `Cheapest lately: ${formatPrice(cheapest.unitPrice, currency)}`,
            cheapest.shopName,
            shortDay(cheapest.date, today)
          )}
        </Label>
      )}
      <ShopPicker choice={shop} />
    </>
  );
}
