import { useMemo } from "react";
import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import { Card } from "@/components/layout/Card";
import { periodName } from "@/rules/history/periods";
import { describeRise, priceChanges } from "@/rules/history/priceChanges";
import type { Day } from "@/rules/model";
import { counted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { startWork } from "@/store/historyView";
import { ShortList } from "../ShortList";
import { useCatalogue } from "../useCatalogue";
import { useFinished } from "../useWork";
import { PriceChangeRow } from "./PriceChangeRow";

/** What got dearer or cheaper at the same shop. Nothing while there is too little to compare. */
export function PriceChanges({ upTo }: { upTo: Day }) {
  const history = useShopper((state) => state.history);
  const catalogue = useCatalogue();
  const started = useMemo(
    () => startWork(priceChanges(history.index.entries, upTo, catalogue)),
    [history, upTo, catalogue]
  );
  // The last result carries its own dates, so it can stay until the next is ready.
  const finished = useFinished(started);
  const { changes = [], basket } = finished?.result ?? {};
  if (!basket && changes.length === 0) return null;

  return (
    <Card testID="price-changes">
      <Box>
        <Label type="label" color="secondary" role="heading" aria-level={2}>
          {basket ? `Your prices: ${describeRise(basket.rise)}` : "Price changes"}
        </Label>
        {basket && (
          <Label type="meta" color="secondary">
            {`${periodName(basket.range)}, across ${counted(basket.itemCount, "item")}`}
          </Label>
        )}
      </Box>
      {changes.length > 0 && (
        <ShortList members={changes} atFirst={5}>
          {(change) => <PriceChangeRow key={change.id} change={change} />}
        </ShortList>
      )}
    </Card>
  );
}
