import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { describeCycle } from "@/rules/stock/cycle";
import { shortDay } from "@/rules/text/wording";
import { useShopper, useToday } from "@/store";
import { figuresOf } from "@/store/figures";
import { goTo } from "../../shared/navigation";

/** The purchase cycle with the dates behind it, and the ways on from here. */
export function StockFacts({ itemId }: { itemId: string }) {
  const today = useToday();
  const { cycle } = useShopper((state) => figuresOf(state, itemId));
  return (
    <>
      {cycle && (
        <Label type="meta" color="secondary" testID="stock-cycle">
          Purchase cycle: {describeCycle(cycle)}, from purchases on{" "}
          {cycle.dates.map((date) => shortDay(date, today)).join(", ")}
        </Label>
      )}
      <Row wrap>
        <Button
          grow
          kind="link"
          icon="time-outline"
          label="View history"
          onPress={() => goTo.historyOf(itemId)}
        />
        <Button
          grow
          kind="link"
          icon="create-outline"
          label="Edit item"
          onPress={() => goTo.itemForm(itemId)}
        />
      </Row>
    </>
  );
}
