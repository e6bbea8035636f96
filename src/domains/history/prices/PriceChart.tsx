import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { useMeasured } from "@/components/layout/useMeasured";
import { daysBetween } from "@/rules/text/days";
import { formatPrice } from "@/rules/text/money";
import { describeDatedPrice, type PricedPurchase } from "@/rules/history/prices";
import { useCurrency, useToday } from "@/store";
import { useColors } from "@/theme";

const HEIGHT = 64;
const EDGE = 6;
const MOST_DOTS = 30;

/** `priced` is newest first. */
export function PriceChart({ priced }: { priced: readonly PricedPurchase[] }) {
  const colors = useColors();
  const currency = useCurrency();
  const today = useToday();
  const [{ width }, onLayout] = useMeasured();
  const [last] = priced;
  const first = priced.at(-1);
  if (!first || !last || first.date === last.date) return null;

  const low = priced.reduce((least, { unitPrice }) => Math.min(least, unitPrice), Infinity);
  const high = priced.reduce((most, { unitPrice }) => Math.max(most, unitPrice), 0);
  const span = daysBetween(first.date, last.date);
  const points = priced.map(({ id, date, unitPrice }) => ({
    id,
    x: EDGE + (daysBetween(first.date, date) / span) * (width - 2 * EDGE),
    y: EDGE + (high === low ? 0.5 : (high - unitPrice) / (high - low)) * (HEIGHT - 2 * EDGE),
  }));
  const [start, end] = [first, last].map((price) => describeDatedPrice(price, currency, today));

  return (
    <View
      accessible
      role="img"
      aria-label={`Unit price went from ${start} to ${end}, and ranged from ${formatPrice(low, currency)} to ${formatPrice(high, currency)}.`}
      onLayout={onLayout}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {points.length <= MOST_DOTS &&
              points.map(({ id, x, y }) => (
                <Circle key={id} cx={x} cy={y} r={3} fill={colors.accent} />
              ))}
          </Svg>
        )}
      </View>
      <Row wrap justify="space-between">
        {[start, end].map((caption) => (
          <Label key={caption} type="meta" color="secondary" maxScale={1.3}>
            {caption}
          </Label>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
