import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import {
  describeComparison,
  gapsInComparison,
  type Spending,
} from "@/rules/history/spending/spending";
import type { Month } from "@/rules/text/days";
import { formatCents } from "@/rules/text/money";
import { counted } from "@/rules/text/wording";
import { useCurrency } from "@/store";
import { SPACE, useStacked } from "@/theme";
import { isFiltered, replaceFilter, useHistoryFilter } from "../filter";
import { DateFilterSheet } from "../filters/DateFilterSheet";
import { MonthChart } from "./MonthChart";
import { LINES_BESIDE_TOTAL, PeriodTotal } from "./PeriodTotal";

/** In characters. A longer one leaves no room for the comparison beside it. */
const LONGEST_SHORT_AMOUNT = 10;

interface Props {
  spending: Spending;
  onChoose: (month: Month) => void;
}

/** Nothing above the chart can change its height, so a bar stays under the finger that tapped it. */
export function PeriodCard({ spending, onChoose }: Props) {
  const { range, total, chart } = spending;
  const currency = useCurrency();
  const largest = formatCents(Math.max(...chart.bars.map(({ cents }) => cents)), currency);
  const crowded = useStacked() || largest.length > LONGEST_SHORT_AMOUNT;
  const [pickingDates, setPickingDates] = useState(false);
  const listIsNarrower = useHistoryFilter((filter) => isFiltered({ ...filter, range: undefined }));
  const notes = gapsInComparison(spending).concat(
    listIsNarrower ? "Spending covers every item and shop." : []
  );
  const turn = (month: Month | undefined) => ({
    disabled: month === undefined,
    onPress: () => month && onChoose(month),
  });

  const compared = describeComparison(spending, currency);
  const comparison = compared !== undefined && (
    <Label
      type="meta"
      color="secondary"
      testID="spending-comparison"
      numberOfLines={crowded ? undefined : LINES_BESIDE_TOTAL}
    >
      {compared}
    </Label>
  );

  return (
    <Card testID="month-chart">
      <PeriodTotal spending={spending}>{!crowded && comparison}</PeriodTotal>
      <MonthChart bars={chart.bars} range={range} onChoose={onChoose} />
      <Row style={styles.buttons}>
        <IconButton icon="chevron-back" label="Earlier months" {...turn(chart.earlier)} />
        <Row wrap style={styles.links}>
          <Button
            kind="link"
            label="Other dates"
            maxScale={1.5}
            testID="spending-dates"
            onPress={() => setPickingDates(true)}
          />
          <Button
            kind="link"
            label={counted(total.count, "entry", "entries")}
            maxScale={1.5}
            testID="spending-entries"
            disabled={total.count === 0}
            onPress={() => replaceFilter({ range })}
          />
        </Row>
        <IconButton icon="chevron-forward" label="Later months" {...turn(chart.later)} />
      </Row>
      {crowded && comparison}
      {notes.length > 0 && (
        <Label type="meta" color="secondary">
          {notes.join(" ")}
        </Label>
      )}
      {pickingDates && <DateFilterSheet onClose={() => setPickingDates(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 0, margin: -SPACE.sm, alignItems: "flex-start" },
  links: { flex: 1, gap: 0, justifyContent: "space-evenly" },
});
