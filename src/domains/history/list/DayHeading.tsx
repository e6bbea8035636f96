import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { useCardStyles } from "@/components/layout/Card";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Toggle } from "@/components/controls/Toggle";
import type { HistoryDay } from "@/rules/history/historyQuery";
import type { Purchase } from "@/rules/model";
import { describeTally } from "@/rules/text/money";
import { dotted, longDay } from "@/rules/text/wording";
import { useCurrency, useToday } from "@/store";
import { SPACE } from "@/theme";

interface Props {
  day: HistoryDay;
  /** False when the day's total would only repeat the one beneath it. */
  summed: boolean;
  /** Given, true or false, while selecting. */
  selected: boolean | undefined;
  onToggle: (entries: readonly Purchase[]) => void;
}

export function DayHeading({ day, summed, selected, onToggle }: Props) {
  const { ground } = useCardStyles();
  const name = longDay(day.date, useToday());
  const currency = useCurrency();
  const total = summed && describeTally(day, currency);
  if (selected !== undefined) {
    return (
      <Box style={[ground, styles.choosing]}>
        <Toggle
          testID="history-day"
          label={dotted(name, total)}
          value={selected}
          onChange={() => onToggle(day.entries)}
        />
      </Box>
    );
  }
  return (
    <Row wrap justify="space-between" testID="history-day" style={[ground, styles.heading]}>
      <Label type="label" color="secondary" role="heading" aria-level={2}>
        {name}
      </Label>
      {total && (
        <Label type="meta" color="secondary">
          {total}
        </Label>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.sm, rowGap: 0 },
  choosing: { paddingLeft: 13 },
});
