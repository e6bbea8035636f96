import { StyleSheet } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Label } from "@/components/Label";
import { Captioned } from "@/components/layout/Captioned";
import { Row } from "@/components/layout/Row";
import { Pill } from "@/components/Pill";
import { describeRise, type PriceChange, riseOf } from "@/rules/history/priceChanges";
import { periodName } from "@/rules/history/periods";
import { formatPrice } from "@/rules/text/money";
import { capitalised, dotted } from "@/rules/text/wording";
import { useCurrency, useItem } from "@/store";
import { SIZE, useStacked } from "@/theme";
import { Thumb } from "../../shared/Thumb";
import { replaceFilter } from "../filter";

export function PriceChangeRow({ change }: { change: PriceChange }) {
  const { itemId, first, last, shopName } = change;
  const item = useItem(itemId);
  const currency = useCurrency();
  const stacked = useStacked();
  if (!item) return null;

  const rise = riseOf(change);
  const prices = [first, last].map(({ unitPrice }) => formatPrice(unitPrice, currency));
  const dates = periodName({ from: first.date, to: last.date });
  return (
    <Touchable
      testID="price-change-row"
      accessibilityHint="Shows its entries"
      onPress={() => replaceFilter({ itemId })}
      style={styles.row}
    >
      {!stacked && <Thumb {...item} />}
      <Captioned caption={`${dotted(prices.join(" to "), shopName)}\n${dates}`}>
        <Row wrap justify="space-between" style={styles.head}>
          <Label type="title">{item.name}</Label>
          <Pill label={capitalised(describeRise(rise))} tone={rise > 0 ? "danger" : "good"} />
        </Row>
      </Captioned>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 6,
  },
  head: { rowGap: 0 },
});
