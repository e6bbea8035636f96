import { Chip } from "@/components/controls/Chip";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { cheapestRecent, lastPriced, usualQuantity } from "@/rules/history/prices";
import { formatPrice } from "@/rules/text/money";
import { dotted, shortDay } from "@/rules/text/wording";
import { useCurrency, usePurchasesOf, useToday } from "@/store";
import { asTyped } from "./formValues";
import { fillPrice, type PurchaseForm } from "./purchaseForm";
import { fill } from "./StepperEntry";

/** What was bought and paid before, one tap away. Nothing is filled in unless it is tapped. */
export function PurchaseHints({ itemId, form }: { itemId: string; form: PurchaseForm }) {
  const today = useToday();
  const currency = useCurrency();
  const purchases = usePurchasesOf(itemId);
  const usual = usualQuantity(purchases);
  if (usual === undefined) return null;

  const last = lastPriced(purchases);
  const quotes = Object.entries({
    "Last paid": last,
    "Cheapest lately": cheapestRecent(purchases, today),
  }).flatMap(([name, paid]) =>
    paid
      ? dotted(
          `${name}: ${formatPrice(paid.unitPrice, currency)}`,
          paid.shopName,
          shortDay(paid.date, today)
        )
      : []
  );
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
          {quotes.join("\n")}
        </Label>
      )}
    </>
  );
}
