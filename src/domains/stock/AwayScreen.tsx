import { useCallback, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Toggle } from "@/components/controls/Toggle";
import { daysBetween } from "@/rules/text/days";
import type { DayRange } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { estimatesChangedBy } from "@/rules/stock/overview";
import { addTrip } from "@/rules/stock/trips";
import { counted, describeRange, dotted, oneDecimal } from "@/rules/text/wording";
import { actions, usePreview, useToday } from "@/store";
import { PageList } from "../shared/lists/PageList";
import { RangeCalendar } from "../shared/pickers/RangeCalendar";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";

export function AwayScreen() {
  const { leaveOnceSaved } = useLeave();
  const today = useToday();
  const [range, setRange] = useState<DayRange>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());

  const effects =
    usePreview(
      useCallback(
        (draft: Draft) => {
          if (range) addTrip(draft, range);
          return estimatesChangedBy(draft);
        },
        [range]
      )
    ) ?? [];
  const chosen = effects.filter(({ item }) => !leftOut.has(item.id));
  const raised = chosen.length;

  function toggle(id: string) {
    const next = new Set(leftOut);
    if (!next.delete(id)) next.add(id);
    setLeftOut(next);
  }
  const toggleAll = () =>
    setLeftOut(new Set(leftOut.size > 0 ? [] : effects.map(({ item }) => item.id)));
  const save = () =>
    range &&
    leaveOnceSaved(
      actions.addTrip({ ...range, stillUsed: leftOut.size > 0 ? [...leftOut] : undefined })
    );

  return (
    <SheetScreen
      tall
      title="We were away"
      footer={
        <Button
          grow
          label={raised > 0 ? `Give back to ${counted(raised, "item")}` : "Save days away"}
          testID="sheet-save"
          disabled={!range}
          onPress={save}
        />
      }
    >
      <PageList
        data={effects}
        extraData={leftOut}
        keyExtractor={({ item }) => item.id}
        ListHeaderComponent={
          <>
            <Label color="secondary">Tap the first and the last day when nothing was used.</Label>
            <RangeCalendar range={range} onChange={setRange} />
            {range && (
              <Row wrap justify="space-between">
                <Label type="strong">
                  {dotted(
                    describeRange(range, today),
                    counted(daysBetween(range.from, range.to) + 1, "day")
                  )}
                </Label>
                <Button
                  kind="link"
                  label={leftOut.size > 0 ? "Tick all" : "Untick all"}
                  onPress={toggleAll}
                />
              </Row>
            )}
          </>
        }
        renderItem={({ item: { item, before, after } }) => (
          <Toggle
            testID="away-row"
            label={item.name}
            hint={`${oneDecimal(before)} becomes ${oneDecimal(after)}`}
            value={!leftOut.has(item.id)}
            onChange={() => toggle(item.id)}
          />
        )}
      />
    </SheetScreen>
  );
}
