import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { Spending } from "@/rules/history/spending/spending";
import { tallyParts } from "@/rules/text/money";
import { useCurrency } from "@/store";
import { TYPE, useTextScale } from "@/theme";

export const LINES_BESIDE_TOTAL = 2;
const MAX_SCALE = 1.3;

/** Its height is the same for every period. `children` stand beside the total. */
export function PeriodTotal({ spending, children }: { spending: Spending; children: ReactNode }) {
  const currency = useCurrency();
  const height = TYPE.meta.line * LINES_BESIDE_TOTAL * Math.min(MAX_SCALE, useTextScale());
  return (
    <Box accessible>
      <Label type="meta" color="secondary" maxScale={MAX_SCALE} testID="spending-period">
        {spending.name}
      </Label>
      <Row style={{ height }}>
        <Label type="sheetTitle" maxScale={MAX_SCALE} testID="spending-total" style={styles.total}>
          {tallyParts(spending.total, currency)[0]}
        </Label>
        {children}
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({ total: { flexShrink: 0 } });
