import { useState } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/layout/Card";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { formatDay, type Month, monthOf, shiftMonth } from "@/rules/text/days";
import { describeTally, emptyTally, type Tally } from "@/rules/text/money";
import { useCurrency, useToday } from "@/store";
import { SPACE, themed } from "@/theme";
import { narrowFilter } from "./filter";

const SHOWN = 12;
const BAR_HEIGHT = 56;

interface Props {
  /** Newest first. Left out while the totals are being worked out. */
  months: ReadonlyMap<Month, Tally> | undefined;
  chosen: Month | undefined;
}

/** Spending in twelve months at a time. Each bar is a button that says its own figure. */
export function MonthChart({ months, chosen }: Props) {
  const styles = useStyles();
  const currency = useCurrency();
  const thisMonth = monthOf(useToday());
  const [turnedTo, turnTo] = useState<Month>();

  const known = [...(months?.keys() ?? [])];
  const [latest = thisMonth] = known;
  const earliest = known.at(-1) ?? thisMonth;
  const end =
    turnedTo !== undefined && turnedTo >= earliest && turnedTo < latest ? turnedTo : latest;
  const bars = Array.from({ length: SHOWN }, (_, at) => shiftMonth(end, at + 1 - SHOWN));
  const tallyIn = (month: Month) => months?.get(month) ?? emptyTally();
  const tallest = Math.max(1, ...bars.map((month) => tallyIn(month).cents));
  const headline = chosen !== undefined && bars.includes(chosen) ? chosen : end;
  const hasEarlier = shiftMonth(end, -SHOWN) >= earliest;

  return (
    <Card testID="month-chart">
      <Row style={styles.head}>
        <View style={styles.headline}>
          <Label type="meta" color="secondary">
            {months ? formatDay(headline, "MMMM yyyy") : "Spending by month"}
          </Label>
          <Label type="title">{months ? describeTally(tallyIn(headline), currency) : "…"}</Label>
        </View>
        {(hasEarlier || end < latest) && (
          <>
            <IconButton
              icon="chevron-back"
              label="Earlier months"
              disabled={!hasEarlier}
              onPress={() => turnTo(shiftMonth(end, -SHOWN))}
            />
            <IconButton
              icon="chevron-forward"
              label="Later months"
              disabled={end === latest}
              onPress={() => turnTo(shiftMonth(end, SHOWN))}
            />
          </>
        )}
      </Row>
      <View style={styles.bars}>
        {bars.map((month) => (
          <Pressable
            key={month}
            testID="month-bar"
            role="checkbox"
            aria-checked={month === chosen}
            aria-label={`${formatDay(month, "MMMM yyyy")}: ${describeTally(tallyIn(month), currency)}`}
            disabled={tallyIn(month).count === 0 && month !== chosen}
            onPress={() => narrowFilter({ month: month === chosen ? undefined : month })}
            style={({ pressed }) => [styles.column, pressed && styles.pressed]}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  month === headline && styles.current,
                  { height: 2 + (tallyIn(month).cents / tallest) * (BAR_HEIGHT - 2) },
                ]}
              />
            </View>
            <Label
              type="meta"
              color={month === chosen ? "accent" : "secondary"}
              center
              maxScale={1.4}
            >
              {formatDay(month, "MMMMM")}
            </Label>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  head: { gap: 0, minHeight: 44, marginVertical: -SPACE.xs },
  headline: { flex: 1 },
  bars: { flexDirection: "row" },
  column: { flex: 1, paddingHorizontal: 2 },
  pressed: { opacity: 0.6 },
  track: { height: BAR_HEIGHT, justifyContent: "flex-end" },
  bar: { borderRadius: 4, backgroundColor: colors.accentSoft },
  current: { backgroundColor: colors.accent },
}));
