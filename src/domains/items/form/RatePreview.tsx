import { useCallback } from "react";
import { type Control, useWatch } from "react-hook-form";
import { Callout } from "@/components/layout/Callout";
import { updateItem } from "@/rules/items";
import type { Draft } from "@/rules/model/draft";
import { dailyRate } from "@/rules/stock/estimate";
import { estimateIn, type StockLine } from "@/rules/stock/overview";
import { describeLifetime, describePace, oneDecimal, shortDay } from "@/rules/text/wording";
import { usePreview } from "@/store";
import type { ItemValues } from "./itemValues";
import { consumptionOf, sameRate } from "./rateValues";

/** From this many units a day, a rate is easier to picture as so many a week. */
const OFTEN = 2 / 7;

interface Props {
  control: Control<ItemValues>;
  /** The item as it is saved, when it is not new. */
  line: StockLine | undefined;
}

/** What the rate means for this item, and what a new one does to its estimate. */
export function RatePreview({ control, line }: Props) {
  const rate = useWatch({ control, compute: consumptionOf });
  const unitLabel = useWatch({ control, name: "unitLabel" }).trim();

  const effectOn = useCallback(
    (draft: Draft) => {
      if (!rate || !line || sameRate(rate, line.item)) return "";
      updateItem(draft, line.item.id, rate);
      const after = oneDecimal(estimateIn(draft.household, line.item.id, draft.today));
      return ` It applies from ${shortDay(line.stock.baseDate, draft.today)}, so the estimate goes from ${oneDecimal(line.estimate)} to ${after}.`;
    },
    [rate, line]
  );
  const effect = usePreview(effectOn) ?? "";

  if (!rate) return null;
  const rated = { ...rate, unitLabel };
  const pace = dailyRate(rate) >= OFTEN ? `, which is ${describePace(rated)}` : "";
  return (
    <Callout
      tone="accent"
      icon="hourglass-outline"
      testID="rate-preview"
      text={`${describeLifetime(rated)}${pace}.${effect}`}
    />
  );
}
