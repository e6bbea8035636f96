import { useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { Choices } from "@/components/controls/Choices";
import { OverlaySheet } from "@/components/overlays/OverlaySheet";
import type { Day } from "@/rules/model";
import { formatDay, shiftDay } from "@/rules/text/days";
import { shortDay } from "@/rules/text/wording";
import { useToday } from "@/store";
import { RangeCalendar } from "../../shared/pickers/RangeCalendar";

/** The day of a purchase. Today and yesterday are one tap away, and the rest are on a calendar. */
export function DayPicker({ day, onChange }: { day: Day; onChange: (day: Day) => void }) {
  const today = useToday();
  const [browsing, setBrowsing] = useState(false);
  const close = () => setBrowsing(false);
  const near = [
    { value: today, label: "Today" },
    { value: shiftDay(today, -1), label: "Yesterday" },
  ];
  const isOther = near.every(({ value }) => value !== day);

  return (
    <>
      <Choices label="Date" testID="field-date" options={near} value={day} onChange={onChange}>
        <Chip
          label={isOther ? `${formatDay(day, "EEE")} ${shortDay(day, today)}` : "Earlier"}
          chosen={isOther}
          icon="chevron-down"
          accessibilityHint="Opens a calendar"
          testID="pick-day"
          onPress={() => setBrowsing(true)}
        />
      </Choices>
      {browsing && (
        <OverlaySheet title="Date" onClose={close}>
          <RangeCalendar
            single
            range={{ from: day, to: day }}
            onChange={({ from }) => {
              onChange(from);
              close();
            }}
          />
        </OverlaySheet>
      )}
    </>
  );
}
