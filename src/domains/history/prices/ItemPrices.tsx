import { useMemo } from "react";
import { Card } from "@/components/layout/Card";
import { Label } from "@/components/Label";
import { describeCycle } from "@/rules/stock/cycle";
import type { HistoryDay } from "@/rules/history/historyQuery";
import { periodName } from "@/rules/history/periods";
import {
  cheapestShop,
  describeCheapestShop,
  type PricedPurchase,
  priceSummary,
} from "@/rules/history/prices";
import { shopDirectory } from "@/rules/history/shopDirectory";
import { formatCents, formatPrice } from "@/rules/text/money";
import { counted, describeAmount, dotted, shortDay } from "@/rules/text/wording";
import { useCurrency, useShopper, useToday } from "@/store";
import { figuresOf } from "@/store/figures";
import { useCatalogue } from "../useCatalogue";
import { PriceChart } from "./PriceChart";
import { PriceFact } from "./PriceFact";

/** What one item has cost, over the entries that are shown. */
export function ItemPrices({ itemId, days }: { itemId: string; days: readonly HistoryDay[] }) {
  const currency = useCurrency();
  const today = useToday();
  const { items, shops } = useCatalogue();
  const item = items.get(itemId);
  const { cycle } = useShopper((state) => figuresOf(state, itemId));
  const prices = useMemo(
    () =>
      item &&
      priceSummary(
        days.flatMap((day) => day.entries),
        item
      ),
    [days, item]
  );
  const cheapest = useMemo(
    () => item && prices && cheapestShop(prices.paid, item, shops),
    [prices, item, shops]
  );
  if (!prices && !cycle) return null;

  const factOf = (price: PricedPurchase) => ({
    price: formatPrice(price.unitPrice, currency),
    source: dotted(shopDirectory(shops).nameOf(price), shortDay(price.date, today)),
  });
  return (
    <Card testID="item-prices">
      {prices && (
        <>
          <Label type="strong">Price of {describeAmount(1, prices.unit)}</Label>
          <PriceChart priced={prices.paid} />
          <PriceFact name="Last" {...factOf(prices.last)} />
          <PriceFact name="Lowest" color="good" {...factOf(prices.lowest)} />
          <PriceFact
            name="Average"
            price={formatCents(prices.averageCents, currency)}
            source={periodName(prices.range)}
          />
          {prices.inOtherUnits > 0 && (
            <Label type="meta" color="secondary">
              Leaves out {counted(prices.inOtherUnits, "price")} in another unit.
            </Label>
          )}
        </>
      )}
      {cheapest && (
        <Label color="secondary">{describeCheapestShop(cheapest, currency, today)}</Label>
      )}
      {cycle && <Label color="secondary">Purchase cycle: {describeCycle(cycle)}</Label>}
    </Card>
  );
}
