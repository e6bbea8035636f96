import { useState } from "react";
import { Box } from "@/components/bare/Box";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { LiveLabel } from "@/components/LiveLabel";
import { Row } from "@/components/layout/Row";
import { Touchable } from "@/components/controls/Touchable";
import {
  daysBetween,
  earlierDay,
  formatDay,
  laterDay,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from "@/rules/text/days";
import type { Day, DayRange } from "@/rules/model";
import { firstWeekday } from "@/services/locale";
import { useToday } from "@/store";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";

const WEEKDAYS = ["M", "T", "W", "T", "F", "S", "S"];

interface Props {
  range: DayRange | undefined;
  onChange: (range: DayRange) => void;
  /** Every tap picks one day, so `from` and `to` are the same. */
  single?: boolean;
  /** Days after today can be picked too. */
  future?: boolean;
}

/** A month of days. One tap picks a day, and the next makes it a range. */
export function RangeCalendar({ range, onChange, single, future }: Props) {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(range?.to ?? today));
  const { from, to } = monthRange(month);
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, at) => shiftDay(from, at));
  const weekStart = firstWeekday();
  const tooLate = (months: number) => !future && shiftMonth(month, months) > monthOf(today);
  const turn = (months: number) => () => setMonth(shiftMonth(month, months));

  function pick(day: Day) {
    const other = !single && range && range.from === range.to ? range.from : day;
    onChange({ from: earlierDay(day, other), to: laterDay(day, other) });
  }

  return (
    <Box style={styles.calendar}>
      <Row style={styles.head}>
        <IconButton icon="play-back-outline" label="Previous year" onPress={turn(-12)} />
        <IconButton icon="chevron-back" label="Previous month" onPress={turn(-1)} />
        <LiveLabel type="strong" center maxScale={1.4} style={styles.month}>
          {formatDay(month, "MMM yyyy")}
        </LiveLabel>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={tooLate(1)}
          onPress={turn(1)}
        />
        <IconButton
          icon="play-forward-outline"
          label="Next year"
          disabled={tooLate(12)}
          onPress={turn(12)}
        />
      </Row>
      <Box style={styles.grid}>
        {[...WEEKDAYS.slice(weekStart), ...WEEKDAYS.slice(0, weekStart)].map((letter, at) => (
          <Label
            key={at}
            aria-hidden
            type="meta"
            color="secondary"
            center
            maxScale={1.4}
            style={styles.column}
          >
            {letter}
          </Label>
        ))}
        <Box style={{ width: `${((weekdayOf(from) - weekStart + 7) % 7) * 14.28}%` }} />
        {days.map((day) => {
          const inside = range !== undefined && day >= range.from && day <= range.to;
          const isEnd = day === range?.from || day === range?.to;
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={inside}
              aria-label={formatDay(day, "EEEE d MMMM yyyy")}
              disabled={!future && day > today}
              onPress={() => pick(day)}
              style={[
                styles.column,
                styles.day,
                day === today && styles.today,
                inside && styles.inside,
                isEnd && styles.end,
              ]}
            >
              <Label
                type={inside ? "strong" : "body"}
                color={isEnd ? "onSolid" : "text"}
                maxScale={1.6}
              >
                {Number(day.slice(8))}
              </Label>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}

const useStyles = themed((colors) => ({
  // Seven 44-point days need nearly all of a narrow phone's width.
  calendar: { marginHorizontal: -SPACE.md + 5 },
  head: { gap: 0 },
  month: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  column: { width: "14.28%" },
  day: { height: SIZE.touch, alignItems: "center", justifyContent: "center" },
  today: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.control },
  inside: { backgroundColor: colors.tileBlue },
  end: { backgroundColor: colors.accent, borderRadius: RADIUS.control },
}));
