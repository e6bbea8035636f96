import { useCallback, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { LiveLabel } from "@/components/LiveLabel";
import { OverlaySheet } from "@/components/overlays/OverlaySheet";
import { editVisit } from "@/rules/history/visits";
import type { Draft } from "@/rules/model/draft";
import { estimatesChangedBy } from "@/rules/stock/overview";
import { counted, describeEstimate, dotted, oneDecimal, shortDay } from "@/rules/text/wording";
import { usePreview, useToday } from "@/store";
import { SPACE } from "@/theme";
import { RangeCalendar } from "../../shared/pickers/RangeCalendar";
import { ShortList } from "../ShortList";
import type { VisitEditing } from "./visitEditing";

export function VisitDateSheet({ visit, onSave, onClose }: VisitEditing) {
  const today = useToday();
  const [date, setDate] = useState(visit.date);
  const changes = usePreview(
    useCallback(
      (draft: Draft) => {
        editVisit(draft, visit.entries, { date });
        return estimatesChangedBy(draft);
      },
      [visit, date]
    )
  );
  const moved = date !== visit.date;

  return (
    <OverlaySheet
      // Tall, so that the calendar stays where it is while the list beneath it grows.

      tall
      title="Change date"
      onClose={onClose}
      footer={
        <>
          {moved && changes && (
            <LiveLabel
              role="alert"
              type="strong"
              maxScale={1.3}
              testID="visit-effect"
              style={styles.effect}
            >
              {changes.length === 0
                ? "Stock will not change"
                : `Stock will change for ${counted(changes.length, "item")}`}
            </LiveLabel>
          )}
          <Button
            grow
            label={moved ? `Move to ${shortDay(date, today)}` : "Tap another day"}
            testID="sheet-save"
            disabled={!moved}
            onPress={() => onSave({ date })}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.body}>
        <Label color="secondary">
          {dotted(visit.shopName, counted(visit.count, "entry", "entries"))}
        </Label>
        <RangeCalendar single range={{ from: date, to: date }} onChange={({ to }) => setDate(to)} />
        <ShortList members={changes ?? []} atFirst={10}>
          {({ item, before, after }) => (
            <Label key={item.id} color="secondary">
              {`${item.name}: from ${oneDecimal(before)} to ${describeEstimate(after, item.unitLabel)}`}
            </Label>
          )}
        </ShortList>
      </ScrollView>
    </OverlaySheet>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.md, paddingTop: 0, gap: SPACE.sm },
  effect: { width: "100%" },
});
