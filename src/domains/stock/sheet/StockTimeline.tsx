import { describeHappening, explainRunOut } from "@/rules/stock/explain";
import type { StockLine } from "@/rules/stock/overview";
import type { Timeline } from "@/rules/stock/timeline/timeline";
import { counted, describeFullRate, shortDay } from "@/rules/text/wording";
import { useToday } from "@/store";
import { RADIUS, SPACE, themed } from "@/theme";
import { Box } from "@/components/bare/Box";
import { TimelineRow } from "./TimelineRow";

interface Props {
  line: StockLine;
  timeline: Timeline;
}

export function StockTimeline({ line: { item, stock, estimate }, timeline }: Props) {
  const { happenings, toCome } = timeline;
  const styles = useStyles();
  const today = useToday();
  return (
    <Box role="list" testID="stock-working" style={styles.timeline}>
      {happenings.map((happening, at) => (
        <TimelineRow
          key={at}
          day={shortDay(happening.date, today)}
          text={describeHappening(happening, item, today)}
          before={"event" in happening ? happening.before : undefined}
          after={"event" in happening ? happening.after : undefined}
        />
      ))}
      <TimelineRow
        latest
        day="Today"
        text={`Used at ${describeFullRate(item)}.\n${explainRunOut(item, stock, today)}`}
        after={estimate}
      />
      {toCome && (
        <TimelineRow
          day={shortDay(toCome.date, today)}
          text={`Away ${counted(toCome.daysAway, "day")}, so it will last that much longer`}
        />
      )}
    </Box>
  );
}

const useStyles = themed((colors) => ({
  timeline: {
    gap: SPACE.xs,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.page,
  },
}));
