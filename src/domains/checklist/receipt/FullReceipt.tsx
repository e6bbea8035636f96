import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Captioned } from "@/components/layout/Captioned";
import { Row } from "@/components/layout/Row";
import { describeTally } from "@/rules/text/money";
import { counted, dotted } from "@/rules/text/wording";
import { useCurrency } from "@/store";
import { SIZE, SPACE } from "@/theme";
import { LateOffer } from "../../shared/LateOffer";
import { goTo } from "../../shared/navigation";
import { AllBought } from "./AllBought";
import type { ReceiptView } from "./useReceipt";

export function FullReceipt({ receipt }: { receipt: ReceiptView }) {
  const currency = useCurrency();
  const { lines, asks, when, tally, itemIds, markAllNotBought } = receipt;
  const detail = asks
    ? `Did you buy ${lines.length === 1 ? "it" : "them"}?`
    : tally.unpriced < tally.count && describeTally(tally, currency);

  return (
    <>
      <Row style={styles.head}>
        <Touchable
          testID="receipt-review"
          accessibilityHint="Shows each line"
          onPress={goTo.receiptReview}
          style={styles.summary}
        >
          <Icon
            name={asks ? "help-circle-outline" : "checkmark-circle-outline"}
            color={asks ? "accent" : "good"}
          />
          <Captioned caption={dotted(when, detail)}>
            <Row style={styles.title}>
              <Label type="strong">{counted(lines.length, "item")} added to stock</Label>
              <Icon name="chevron-forward" size={16} />
            </Row>
          </Captioned>
        </Touchable>
        {!asks && <AllBought asks={false} />}
      </Row>
      <Row wrap style={styles.answers}>
        {asks && <AllBought asks inWords />}
        <Button
          kind="link"
          label="Not bought yet"
          testID="receipt-undo"
          onPress={markAllNotBought}
        />
        {tally.unpriced > 0 && (
          <Button
            kind="link"
            label="Add prices"
            testID="receipt-prices"
            onPress={() => goTo.priceShop("receipt")}
          />
        )}
      </Row>
      <LateOffer itemIds={itemIds} style={styles.late} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: SPACE.xs, gap: 0 },
  summary: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
  title: { gap: 2 },
  answers: { gap: 0, marginLeft: -SPACE.sm },
  late: { marginRight: 12, marginBottom: 12 },
});
