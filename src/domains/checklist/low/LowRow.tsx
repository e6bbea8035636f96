import { memo } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Pill } from "@/components/Pill";
import { describeReason } from "@/rules/stock/order/reason";
import { describeDaysLeft, describeEstimate, dotted, oneDecimal } from "@/rules/text/wording";
import { useShopper, useTermDays, useToday } from "@/store";
import { notBoughtLatelyIds } from "@/store/selectors";
import { Thumb } from "../../shared/Thumb";
import { urgencyTone } from "../../shared/UrgencyPill";
import { useStockLine } from "../../shared/useStockLine";
import { FlickRow } from "../board/FlickRow";
import type { RowProps } from "../board/rowKind";

export const LowRow = memo(function LowRow({ itemId, narrow, metrics }: RowProps) {
  const line = useStockLine(itemId);
  const termDays = useTermDays();
  const today = useToday();
  const doubted = useShopper((state) => notBoughtLatelyIds(state).has(itemId));
  if (!line) return null;
  const { name, imageUri, unitLabel } = line.item;
  const tone = doubted ? undefined : urgencyTone(line, termDays);
  const status = describeDaysLeft(line);
  const amount = describeEstimate(line.estimate, unitLabel);
  const reason = doubted ? "not bought lately" : describeReason(line.stock, today);
  const label = [name, amount, status, reason].filter(Boolean).join(", ");

  return (
    <FlickRow itemId={itemId} label={label} down="Add to check">
      {(!metrics.stacked || imageUri) && <Thumb {...line.item} />}
      <Box style={styles.text}>
        <Row style={styles.head}>
          <Label type="tightTitle" numberOfLines={metrics.nameLines} style={styles.text}>
            {name}
          </Label>
          {!metrics.stacked && <Pill label={status} tone={tone} />}
          {!narrow && <Icon name="chevron-down" size={16} />}
        </Row>
        {metrics.stacked && (
          <Label type="meta" color={tone ?? "secondary"} numberOfLines={1}>
            {dotted(reason && oneDecimal(line.estimate), status)}
          </Label>
        )}
        <Label type="meta" color="secondary" numberOfLines={1}>
          {metrics.stacked ? (reason ?? amount) : dotted(amount, reason)}
        </Label>
      </Box>
    </FlickRow>
  );
});

const styles = StyleSheet.create({ text: { flex: 1 }, head: { gap: 6 } });
