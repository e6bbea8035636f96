import { LiveLabel } from "@/components/LiveLabel";
import type { StockLine } from "@/rules/stock/overview";
import { describeEstimate, describeRate } from "@/rules/text/wording";
import { RateTip } from "../RateTip";

export function TipAfterCount({ line: { item, estimate } }: { line: StockLine }) {
  return (
    <>
      <LiveLabel role="alert" color="secondary">
        {`Saved: ${describeEstimate(estimate, item.unitLabel)}. ${item.name} is set to ${describeRate(item)}, which no longer fits.`}
      </LiveLabel>
      <RateTip item={item} />
    </>
  );
}
