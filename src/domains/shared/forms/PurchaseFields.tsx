import { StyleSheet } from "react-native";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { Item } from "@/rules/model";
import { outlookOn, runOutDay } from "@/rules/stock/estimate";
import { formatCents, lineCents } from "@/rules/text/money";
import { shortDay } from "@/rules/text/wording";
import { useCurrency, useShopper, useToday } from "@/store";
import { SPACE } from "@/theme";
import { ShopPicker } from "../pickers/ShopPicker";
import type { ShopChoice } from "../pickers/useShopChoice";
import { BoughtEntry } from "./BoughtEntry";
import { PriceEntry } from "./PriceEntry";
import { type PurchaseForm, useTypedDetails } from "./purchaseForm";
import { PurchaseHints } from "./PurchaseHints";

interface Props {
  item: Item;
  form: PurchaseForm;
  shop: ShopChoice;
  /** How many of them the stock already holds, when the form corrects a booked purchase. */
  inStock?: number;
}

/** Quantity, price and shop, for a check or a replenishment. */
export function PurchaseFields({ item, form, shop, inStock = 0 }: Props) {
  "use memo";
  const today = useToday();
  const currency = useCurrency();
  const stock = useShopper((state) => state.household.stocks.get(item.id));
  const details = useTypedDetails(form);
  const cents = details && lineCents(details);
  const lastsUntil =
    details &&
    stock &&
    item.active &&
    runOutDay(item, {
      baseQuantity: Math.max(
        0,
        outlookOn(item, stock, today).estimate + details.quantity - inStock
      ),
      baseDate: today,
    });

  return (
    <>
      <BoughtEntry form={form} />
      <PriceEntry form={form} />
      <Row wrap justify="space-between" style={styles.outcome}>
        <Label type="meta" color="secondary">
          {lastsUntil ? `Lasts until ${shortDay(lastsUntil, today)}` : " "}
        </Label>
        {cents !== undefined && (
          <Label type="meta" color="secondary" testID="line-total">
            Total {formatCents(cents, currency)}
          </Label>
        )}
      </Row>
      <PurchaseHints item={item} form={form} shopId={shop.shopId} />
      <ShopPicker choice={shop} />
    </>
  );
}

// It reads as the hint of the fields above it.
const styles = StyleSheet.create({ outcome: { marginTop: -SPACE.sm, rowGap: 0 } });
