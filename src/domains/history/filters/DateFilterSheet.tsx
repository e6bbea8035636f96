import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Row";
import { OverlaySheet } from "@/components/overlays/OverlaySheet";
import { shiftDay } from "@/rules/text/days";
import type { Day, DayRange } from "@/rules/model";
import { periodName } from "@/rules/history/periods";
import { useToday } from "@/store";
import { RangeCalendar } from "../../shared/pickers/RangeCalendar";
import { narrowFilter } from "../filter";

function presets(today: Day): Record<string, DayRange> {
  const year = Number(today.slice(0, 4));
  return {
    "Last 7 days": { from: shiftDay(today, -6), to: today },
    "Last 30 days": { from: shiftDay(today, -29), to: today },
    "This year": { from: `${year}-01-01`, to: today },
    "Last year": { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}

export function DateFilterSheet({ onClose }: { onClose: () => void }) {
  const today = useToday();
  const [picked, setPicked] = useState<DayRange>();
  function show(range: DayRange | undefined) {
    narrowFilter({ range });
    onClose();
  }
  return (
    <OverlaySheet
      title="Dates"
      onClose={onClose}
      footer={
        <Button
          grow
          label={picked ? `Show ${periodName(picked)}` : "Tap a first and last day"}
          testID="sheet-save"
          disabled={!picked}
          onPress={() => show(picked)}
        />
      }
    >
      <Row wrap>
        {Object.entries(presets(today)).map(([label, range]) => (
          <Chip key={label} label={label} onPress={() => show(range)} />
        ))}
      </Row>
      <RangeCalendar range={picked} onChange={setPicked} />
    </OverlaySheet>
  );
}
