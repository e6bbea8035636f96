import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { useMeasured } from "@/components/layout/useMeasured";
import { shiftDay } from "@/rules/text/days";
import { daysElapsed, outlookAfter, runOutDay } from "@/rules/stock/estimate";
import type { StockLine } from "@/rules/stock/overview";
import { describeAmount, shortDay } from "@/rules/text/wording";
import { useTermDays, useToday } from "@/store";
import { useColors } from "@/theme";

const HEIGHT = 84;
const EDGE = 7;

/** The fall from the base date to run-out, with the low stretch shaded and today ringed. */
export function StockChart({ line: { item, stock, estimate } }: { line: StockLine }) {
  const colors = useColors();
  const today = useToday();
  const termDays = useTermDays();
  const [{ width }, onLayout] = useMeasured();
  const runOut = runOutDay(item, stock);
  const lifetime = outlookAfter(item, stock.baseQuantity, 0).daysLeft;
  if (runOut === undefined || lifetime === 0) return null;

  const lowAfter = Math.max(0, lifetime - termDays);
  const x = (days: number) => EDGE + (Math.min(days, lifetime) / lifetime) * (width - 2 * EDGE);
  const y = (quantity: number) =>
    HEIGHT - EDGE - (quantity / stock.baseQuantity) * (HEIGHT - 2 * EDGE);
  const now = { x: x(daysElapsed(stock, today)), y: y(estimate) };
  // The line falls to the right, so there is room under its first half and over its second.
  const besideRing =
    now.x < width / 2
      ? { left: Math.max(0, now.x - 3 * EDGE), top: now.y + EDGE }
      : { right: Math.max(0, width - now.x - 3 * EDGE), bottom: HEIGHT - now.y + EDGE };
  const [start, lowFrom, end] = [
    stock.baseDate,
    shiftDay(stock.baseDate, Math.ceil(lowAfter)),
    runOut,
  ].map((day) => shortDay(day, today));

  return (
    <View
      accessible
      role="img"
      testID="stock-chart"
      aria-label={`Falls from ${describeAmount(stock.baseQuantity, item.unitLabel)} on ${start} to none on ${end}. Low from ${lowFrom}.`}
      onLayout={onLayout}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={x(lowAfter)}
              width={x(lifetime) - x(lowAfter)}
              height={y(0)}
              fill={colors.soonTint}
            />
            <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.line} />
            <Line
              x1={x(0)}
              y1={y(stock.baseQuantity)}
              x2={now.x}
              y2={now.y}
              stroke={colors.accent}
              strokeWidth={2}
            />
            <Line
              x1={now.x}
              y1={now.y}
              x2={x(lifetime)}
              y2={y(0)}
              stroke={colors.accent}
              strokeWidth={2}
              strokeDasharray="3 4"
            />
            <Circle cx={x(0)} cy={y(stock.baseQuantity)} r={4} fill={colors.accent} />
            <Circle
              cx={now.x}
              cy={now.y}
              r={5}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={2}
            />
          </Svg>
        )}
        {width > 0 && estimate > 0 && (
          <Label type="meta" color="accent" maxScale={1.3} style={[styles.today, besideRing]}>
            Today
          </Label>
        )}
      </View>
      <Row justify="space-between">
        <Label type="meta" color="secondary">
          {start}
        </Label>
        <Label type="meta" color="soon" center>
          Low from {lowFrom}
        </Label>
        <Label type="meta" color="secondary">
          Out {end}
        </Label>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  today: { position: "absolute" },
});
