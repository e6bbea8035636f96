import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { gapsInComparison, type Spending } from "@/rules/history/spending/spending";
import type { Month } from "@/rules/text/days";
import { formatCents } from "@/rules/text/money";
import { counted } from "@/rules/text/wording";
import { useCurrency } from "@/store";
import { SPACE, useStacked } from "@/theme";
import { isFiltered, replaceFilter, useHistoryFilter } from "../filter";
import { DateFilterSheet } from "../filters/DateFilterSheet";
import { MonthChart } from "./MonthChart";
import { PeriodTotal } from "./PeriodTotal";

/** In characters. A longer one leaves no room for the comparison beside it. */
const LONGEST_SHORT_AMOUNT = 10;

interface Props {
  spending: Spending;
  onChoose: (month: Month) => void;
}

/** Nothing above the chart can change its height, so a bar stays under the finger that tapped it. */
export function PeriodCard({ spending, onChoose }: Props) {
  const { range, total, chart } = spending;
  const largest = formatCents(Math.max(...chart.bars.map(({ cents }) => cents)), useCurrency());
  const stacked = useStacked() || largest.length > LONGEST_SHORT_AMOUNT;
  const [pickingDates, setPickingDates] = useState(false);
  const listIsNarrower = useHistoryFilter((filter) => isFiltered({ ...filter, range: undefined }));
  const notes = gapsInComparison(spending).concat(
    listIsNarrower ? "Spending covers every item and shop." : []
  );
  const turn = (month: Month | undefined) => ({
    disabled: month === undefined,
    onPress: () => month && onChoose(month),
  });

  return (
    <Card testID="month-chart">
      {!stacked && <PeriodTotal spending={spending} />}
      <MonthChart bars={chart.bars} range={range} onChoose={onChoose} />
      <Row style={styles.buttons}>
        <IconButton icon="chevron-back" label="Earlier months" {...turn(chart.earlier)} />
        <Row wrap style={styles.links}>
          <Button
            kind="link"
            label="Other dates"
            testID="spending-dates"
            onPress={() => setPickingDates(true)}
          />
          <Button
            kind="link"
            label={counted(total.count, "entry", "entries")}
            testID="spending-entries"
            disabled={total.count === 0}
            onPress={() => replaceFilter({ range })}
          />
        </Row>
        <IconButton icon="chevron-forward" label="Later months" {...turn(chart.later)} />
      </Row>
      {stacked && <PeriodTotal stacked spending={spending} />}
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
