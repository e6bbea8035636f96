import { Button } from "@/components/controls/Button";
import { Callout } from "@/components/layout/Callout";
import { purchasesIn } from "@/rules/history/periods";
import type { Spending } from "@/rules/history/spending/spending";
import { counted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { addPrices } from "../addPrices";

export function UnpricedNote({ spending: { range, total } }: { spending: Spending }) {
  const { index } = useShopper((state) => state.history);
  return (
    <Callout
      tone="soon"
      icon="pricetag-outline"
      testID="spending-unpriced"
      text={`The total leaves out ${counted(total.unpriced, "unpriced purchase")}.`}
    >
      <Button
        kind="link"
        label="Add prices"
        onPress={() => addPrices(purchasesIn(index.entries, range))}
      />
    </Callout>
  );
}
