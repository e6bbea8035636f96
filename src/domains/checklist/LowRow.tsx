import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Pill } from "@/components/Pill";
import type { Item } from "@/rules/model";
import { describeDaysLeft, describeEstimate } from "@/rules/wording";
import { haptics } from "@/services/haptics";
import { actions } from "@/store";
import { goTo } from "../shared/navigation";
import { Thumb } from "../shared/Thumb";
import { useUrgencyTone } from "../shared/UrgencyPill";
import { FlickRow } from "./FlickRow";
import type { RowProps } from "./Pages";
import { RowName } from "./RowName";

interface Props extends RowProps {
  item: Item;
  estimate: number;
  daysLeft: number;
}

export const LowRow = memo(function LowRow({
  item,
  estimate,
  daysLeft,
  active,
  narrow,
  metrics,
}: Props) {
  const tone = useUrgencyTone({ estimate, daysLeft });
  const status = describeDaysLeft({ estimate, daysLeft });
  const amount = describeEstimate(estimate, item.unitLabel);
  const open = useCallback(() => goTo.stockSheet(item.id), [item.id]);
  const add = useCallback(() => {
    haptics.flick();
    void actions.addToCheck([item.id]);
  }, [item.id]);

  return (
    <FlickRow
      testID="low-row"
      rowKey={`low-${item.id}`}
      label={`${item.name}, ${amount}, ${status}`}
      down="Add to check"
      active={active}
      height={metrics.rowHeight}
      onFlick={add}
      onOpen={open}
    >
      {(!metrics.stacked || item.imageUri) && <Thumb name={item.name} imageUri={item.imageUri} />}
      <View style={styles.text}>
        <RowName name={item.name} lines={metrics.nameLines} />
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
