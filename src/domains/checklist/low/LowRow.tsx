import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Pill } from "@/components/Pill";
import { describeDaysLeft, describeEstimate } from "@/rules/text/wording";
import { useTermDays } from "@/store";
import { Thumb } from "../../shared/Thumb";
import { urgencyTone } from "../../shared/UrgencyPill";
import { useStockLine } from "../../shared/useStockLine";
import { FlickRow } from "../board/FlickRow";
import type { RowProps } from "../board/rowKind";

export const LowRow = memo(function LowRow({ itemId, narrow, metrics }: RowProps) {
  const line = useStockLine(itemId);
  const termDays = useTermDays();
  if (!line) return null;
  const { name, imageUri, unitLabel } = line.item;
  const tone = urgencyTone(line, termDays);
  const status = describeDaysLeft(line);
  const amount = describeEstimate(line.estimate, unitLabel);

  return (
    <FlickRow itemId={itemId} label={`${name}, ${amount}, ${status}`} down="Add to check">
      {(!metrics.stacked || imageUri) && <Thumb name={name} imageUri={imageUri} />}
      <View style={styles.text}>
        <Label type="tightTitle" numberOfLines={metrics.nameLines}>
          {name}
        </Label>
        <Label type="meta" color="secondary" numberOfLines={1}>
          {amount}
        </Label>
        {metrics.stacked && (
          <Label type="meta" color={tone}>
            {status}
          </Label>
        )}
      </View>
      {!metrics.stacked && <Pill label={status} tone={tone} />}
      {!narrow && <Icon name="chevron-down" size={16} />}
    </FlickRow>
  );
});

const styles = StyleSheet.create({ text: { flex: 1 } });
