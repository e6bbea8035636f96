import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polyline, Rect } from "react-native-svg";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { useMeasured } from "@/components/layout/useMeasured";
import type { StockLine } from "@/rules/stock/overview";
import { chartOf } from "@/rules/stock/timeline/chart";
import type { CoursePoint } from "@/rules/stock/timeline/course";
import { describeAmount, shortDay } from "@/rules/text/wording";
import { useTermDays, useToday } from "@/store";
import { useColors } from "@/theme";

const HEIGHT = 88;
const EDGE = 7;
/** Room above the line for the word "Today". */
const TOP = 24;
const TODAY_WIDTH = 52;

/** The stock along its timeline and on to run-out, with the low stretch shaded and today ringed. */
export function StockChart({ line, course }: { line: StockLine; course: readonly CoursePoint[] }) {
  const colors = useColors();
  const today = useToday();
  const chart = chartOf(line, course, useTermDays(), today);
  const [{ width }, onLayout] = useMeasured();
  if (!chart) return null;

  const { past, first, now, end, peak, lowFrom, dates } = chart;
  const x = (day: number) =>
    EDGE + ((day - first.day) / (end.day - first.day)) * (width - 2 * EDGE);
  const y = (quantity: number) => HEIGHT - EDGE - (quantity / peak) * (HEIGHT - EDGE - TOP);
  const through = (points: readonly CoursePoint[]) => ({
    points: points.map(({ day, quantity }) => `${x(day)},${y(quantity)}`).join(" "),
    fill: "none",
    stroke: colors.accent,
    strokeWidth: 2,
  });
  const [start, low, out] = [dates.start, dates.low, dates.out].map((day) => shortDay(day, today));
  const todayLeft = Math.max(
    -EDGE,
    Math.min(width - TODAY_WIDTH + EDGE, x(now.day) - TODAY_WIDTH / 2)
  );

  return (
    <View
      accessible
      role="img"
      testID="stock-chart"
      aria-label={`Goes from ${describeAmount(first.quantity, line.item.unitLabel)} on ${start} to none on ${out}. Low from ${low}.`}
      onLayout={onLayout}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={x(lowFrom)}
              width={x(end.day) - x(lowFrom)}
              height={y(0)}
              fill={colors.soonTint}
            />
            <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.line} />
            {line.estimate > 0 && (
              <Line x1={x(now.day)} x2={x(now.day)} y1={TOP - 4} y2={y(0)} stroke={colors.line} />
            )}
            <Polyline {...through(past)} strokeLinejoin="round" />
            <Polyline {...through([now, end])} strokeDasharray="3 4" />
            <Circle cx={x(first.day)} cy={y(first.quantity)} r={4} fill={colors.accent} />
            <Circle
              cx={x(now.day)}
              cy={y(now.quantity)}
              r={5}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={2}
            />
          </Svg>
        )}
        {width > 0 && line.estimate > 0 && (
          <Label
            type="meta"
            color="accent"
            center
            maxScale={1.2}
            style={[styles.today, { left: todayLeft }]}
          >
            Today
          </Label>
        )}
      </View>
      <Row justify="space-between">
        <Label type="meta" color="secondary" maxScale={1.3}>
          {start}
        </Label>
        <Label type="meta" color="soon" center maxScale={1.3}>
          Low from {low}
        </Label>
        <Label type="meta" color="secondary" maxScale={1.3}>
          Out {out}
        </Label>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  today: { position: "absolute", width: TODAY_WIDTH },
});
