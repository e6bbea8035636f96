import { StyleSheet, View } from "react-native";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { describeComparison, type Spending } from "@/rules/history/spending/spending";
import { tallyParts } from "@/rules/text/money";
import { useCurrency } from "@/store";
import { TYPE, useTextScale } from "@/theme";

const COMPARISON_LINES = 2;

interface Props {
  spending: Spending;
  /** Otherwise its height is the same for every period. */
  stacked?: boolean;
}

export function PeriodTotal({ spending, stacked }: Props) {
  const currency = useCurrency();
  const minHeight = TYPE.meta.line * COMPARISON_LINES * useTextScale();
  return (
    <View accessible>
      <Label type="meta" color="secondary" testID="spending-period">
        {spending.name}
      </Label>
      <Row wrap={stacked} style={stacked ? styles.stacked : { minHeight }}>
        <Label type="sheetTitle" maxScale={1.4} testID="spending-total" style={styles.total}>
          {tallyParts(spending.total, currency)[0]}
        </Label>
        <Label
          type="meta"
          color="secondary"
          testID="spending-comparison"
          style={styles.comparison}
          numberOfLines={stacked ? undefined : COMPARISON_LINES}
        >
          {describeComparison(spending, currency)}
        </Label>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { rowGap: 0 },
  total: { flexShrink: 0 },
  comparison: { minWidth: 0 },
});
