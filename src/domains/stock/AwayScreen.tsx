import { useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Toggle } from "@/components/controls/Toggle";
import { daysBetween } from "@/rules/text/days";
import type { DayRange } from "@/rules/model";
import { absenceEffect } from "@/rules/stock/stock";
import { counted, describeRange, dotted, oneDecimal } from "@/rules/text/wording";
import { actions, useShopper, useToday } from "@/store";
import { linesByName } from "@/store/selectors";
import { PageList } from "../shared/lists/PageList";
import { RangeCalendar } from "../shared/pickers/RangeCalendar";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";

export function AwayScreen() {
  const { leaveOnceSaved } = useLeave();
  const today = useToday();
  const lines = useShopper(linesByName);
  const [range, setRange] = useState<DayRange>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());

  const effects = useMemo(
    () =>
      range
        ? lines
            .filter((line) => line.item.active)
            .map(({ item, stock }) => ({ item, ...absenceEffect(item, stock, range, today) }))
            .sort((a, b) => Number(b.days > 0) - Number(a.days > 0))
        : [],
    [lines, range, today]
  );
  const chosen = effects.filter(({ item }) => !leftOut.has(item.id));
  const raised = chosen.filter(({ days }) => days > 0).length;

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
      actions.giveBackAbsence(
        chosen.map(({ item }) => item.id),
        range
      )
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
          disabled={chosen.length === 0}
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
        renderItem={({ item: { item, days, before, after } }) => (
          <Toggle
            testID="away-row"
            label={item.name}
            hint={
              days === 0
                ? "No change: its stock was set after these days"
                : `${oneDecimal(before)} becomes ${oneDecimal(after)}, ${counted(days, "day")} back`
            }
            value={!leftOut.has(item.id)}
            onChange={() => toggle(item.id)}
          />
        )}
      />
    </SheetScreen>
  );
}
