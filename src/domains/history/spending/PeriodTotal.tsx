import { StyleSheet, View } from "react-native";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { describeComparison, type Spending } from "@/rules/history/spending/spending";
import { tallyParts } from "@/rules/text/money";
import { useCurrency } from "@/store";
import { TYPE, useStacked, useTextScale } from "@/theme";

const COMPARISON_LINES = 2;

/** Its height is the same for every period, unless the text is large. */
export function PeriodTotal({ spending }: { spending: Spending }) {
  const currency = useCurrency();
  const stacked = useStacked();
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
          numberOfLines={stacked ? undefined : COMPARISON_LINES}
        >
          {describeComparison(spending, currency)}
        </Label>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ stacked: { rowGap: 0 }, total: { flexShrink: 0 } });
