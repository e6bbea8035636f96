import { Box } from "@/components/bare/Box";
import { Touchable } from "@/components/controls/Touchable";
import { Label } from "@/components/Label";
import type { Spending } from "@/rules/history/spending/spending";
import type { DayRange } from "@/rules/model";
import { formatDay, type Month, monthRange } from "@/rules/text/days";
import { describeTally } from "@/rules/text/money";
import { useCurrency } from "@/store";
import { SPACE, themed } from "@/theme";

const BAR_HEIGHT = 56;

interface Props {
  bars: Spending["chart"]["bars"];
  range: DayRange;
  onChoose: (month: Month) => void;
}

/** Each bar is a whole month, whatever dates are chosen, and a button that says its own figure. */
export function MonthChart({ bars, range, onChoose }: Props) {
  const styles = useStyles();
  const currency = useCurrency();
  const tallest = Math.max(1, ...bars.map((bar) => bar.cents));
  return (
    <Box role="radiogroup" aria-label="Spending by month" style={styles.bars}>
      {bars.map(({ month, ...tally }) => {
        const { from, to } = monthRange(month);
        const chosen = from === range.from && to === range.to;
        return (
          <Touchable
            key={month}
            testID="month-bar"
            role="radio"
            aria-checked={chosen}
            aria-label={`${formatDay(month, "MMMM yyyy")}: ${describeTally(tally, currency)}`}
            onPress={() => onChoose(month)}
            style={styles.column}
          >
            <Box style={styles.track}>
              <Box
                style={[
                  styles.bar,
                  chosen && styles.chosen,
                  { height: 2 + (tally.cents / tallest) * (BAR_HEIGHT - 2) },
                ]}
              />
            </Box>
            <Label type="meta" color={chosen ? "accent" : "secondary"} center maxScale={1.4}>
              {formatDay(month, "MMM")}
            </Label>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = themed((colors) => ({
  bars: { flexDirection: "row", marginHorizontal: -SPACE.xs },
  column: { flex: 1, gap: 2 },
  track: { height: BAR_HEIGHT, justifyContent: "flex-end", paddingHorizontal: SPACE.xs },
  bar: { borderRadius: 4, backgroundColor: colors.accentSoft },
  chosen: { backgroundColor: colors.accent },
}));
