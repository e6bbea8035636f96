import { useMemo } from "react";
import { Card } from "@/components/layout/Card";
import { FigureStrip } from "@/components/layout/FigureStrip";
import { Label } from "@/components/Label";
import { describeCycle } from "@/rules/stock/cycle";
import type { HistoryDay } from "@/rules/history/historyQuery";
import { formatCents, formatPrice } from "@/rules/text/money";
import { priceSummary } from "@/rules/history/prices";
import { useCurrency, useShopper } from "@/store";
import { figuresOf } from "@/store/figures";
import { PriceChart } from "./PriceChart";

/** What one item has cost, over the entries that are shown. */
export function ItemPrices({ itemId, days }: { itemId: string; days: readonly HistoryDay[] }) {
  const currency = useCurrency();
  const { cycle } = useShopper((state) => figuresOf(state, itemId));
  const prices = useMemo(() => priceSummary(days.flatMap((day) => day.entries)), [days]);
  if (!prices && !cycle) return null;
  return (
    <Card testID="item-prices">
      {prices && (
        <>
          <Label type="strong">Unit price</Label>
          <PriceChart priced={prices.priced} />
          <FigureStrip
            figures={[
              { label: "Last", value: formatPrice(prices.last.unitPrice, currency) },
              {
                label: "Lowest",
                value: formatPrice(prices.lowest.unitPrice, currency),
                color: "good",
              },
              { label: "Average", value: formatCents(prices.averageCents, currency) },
            ]}
          />
        </>
      )}
      {prices?.cheapestShop && (
        <Label color="secondary">
          Cheapest shop: {prices.cheapestShop.name},{" "}
          {formatCents(prices.cheapestShop.cents, currency)} on average
        </Label>
      )}
      {cycle && <Label color="secondary">Purchase cycle: {describeCycle(cycle)}</Label>}
    </Card>
  );
}
