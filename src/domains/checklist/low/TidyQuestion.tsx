import { useMemo } from "react";
import { Box } from "@/components/bare/Box";
import { MenuRow } from "@/components/controls/MenuRow";
import { Captioned } from "@/components/layout/Captioned";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { LiveLabel } from "@/components/LiveLabel";
import { lastBoughtDay } from "@/rules/stock/habit";
import { slowerRateOf, someOf } from "@/rules/stock/order/tidy";
import type { StockLine } from "@/rules/stock/overview";
import { describeAmount, describeRate, whenPhrase } from "@/rules/text/wording";
import { actions, useShopper } from "@/store";
import { pastIn } from "@/store/figures";
import { useStacked } from "@/theme";
import { Thumb } from "../../shared/Thumb";

/** An item that has not been bought lately, and the four things that could be true of it. */
export function TidyQuestion({ line: { item, stock } }: { line: StockLine }) {
  const stacked = useStacked();
  const state = useShopper((whole) => whole);
  const slower = useMemo(() => slowerRateOf(item, pastIn(state, item)), [state, item]);
  const bought = lastBoughtDay(stock);
  const noRate = state.ledgers.events.complete ? "Its purchases show no slower rate" : "Loading…";
  const some = someOf(stock);

  return (
    <>
      <Card testID="tidy-item">
        <Row>
          {!stacked && <Thumb {...item} />}
          <Captioned
            caption={
              bought ? `Last bought ${whenPhrase(bought, state.today)}` : "No purchase recorded"
            }
          >
            <LiveLabel type="title">{item.name}</LiveLabel>
          </Captioned>
        </Row>
      </Card>
      <Box>
        <MenuRow
          icon="cube-outline"
          label="Still have some"
          hint={`Count it as ${describeAmount(some, item.unitLabel)}`}
          onPress={() => actions.countStock(item.id, some)}
        />
        <MenuRow
          icon="hourglass-outline"
          label="We buy it less often"
          hint={slower ? `Change to ${describeRate({ ...item, ...slower })}` : noRate}
          disabled={!slower}
          onPress={() => slower && actions.buyLessOften(item.id, slower)}
        />
        <MenuRow
          icon="eye-off-outline"
          label="Stop tracking"
          hint="It stays in Items and History"
          onPress={() => actions.stopTracking([item.id])}
        />
        <MenuRow
          icon="cart-outline"
          label="Need it"
          hint="Add it to the check"
          onPress={() => actions.addToCheck([item.id])}
        />
      </Box>
    </>
  );
}
