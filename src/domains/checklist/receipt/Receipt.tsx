import { memo } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { useCardStyles } from "@/components/layout/Card";
import { Chip } from "@/components/controls/Chip";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Touchable } from "@/components/controls/Touchable";
import { describeTally, tallyOf } from "@/rules/text/money";
import { counted, dotted, shortDay, whenPhrase } from "@/rules/text/wording";
import { actions, useCurrency, useToday } from "@/store";
import { SIZE, SPACE, themed, useStacked } from "@/theme";
import { goTo } from "../../shared/navigation";
import { LateOffer } from "../../shared/LateOffer";
import { useReceipt } from "./useReceipt";

/** The latest booking. `brief` fits it on one line. */
export const Receipt = memo(function Receipt({ brief }: { brief: boolean }) {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const stacked = useStacked();
  const today = useToday();
  const currency = useCurrency();
  const receipt = useReceipt();
  if (!receipt) return null;

  const { bookedOn, lines, purchases, itemIds } = receipt;
  const date = purchases[0]?.date ?? bookedOn;
  const notBought = () => actions.markNotBought(lines.map((line) => line.purchaseId));
  const dismiss = (
    <IconButton
      icon="close"
      label="Dismiss receipt"
      color="secondary"
      testID="receipt-dismiss"
      onPress={actions.dismissReceipt}
    />
  );

  if (brief || bookedOn < today) {
    return (
      <View testID="receipt" style={[surface, styles.receipt]}>
        <Row style={styles.line}>
          <Touchable accessibilityHint="Review" onPress={goTo.receiptReview} style={styles.summary}>
            <View style={styles.shrinking}>
              <Label type="strong" maxScale={1.3}>
                {lines.length} added{stacked && " to stock"}
              </Label>
              <Label type="meta" color="secondary" maxScale={1.3}>
                {date === today ? "Today" : shortDay(date, today)}
              </Label>
            </View>
            <Icon name="chevron-forward" size={16} />
          </Touchable>
          {!stacked && (
            <Button kind="link" label="Not bought yet" testID="receipt-undo" onPress={notBought} />
          )}
          {dismiss}
        </Row>
        {!stacked && <LateOffer itemIds={itemIds} style={styles.late} />}
      </View>
    );
  }

  return (
    <View testID="receipt" style={[surface, styles.receipt]}>
      <Row style={styles.head}>
        <Icon name="checkmark-circle" color="good" />
        <View style={styles.text}>
          <Label type="strong">
            {counted(lines.length, "item was", "items were")} added to stock
          </Label>
          <Label type="meta" color="secondary">
            {dotted(
              `Checked ${whenPhrase(date, today)}`,
              describeTally(tallyOf(purchases), currency)
            )}
          </Label>
        </View>
        {dismiss}
      </Row>
      <View style={styles.offers}>
        <Row wrap>
          <Chip label="Review" onPress={goTo.receiptReview} />
          <Chip accent label="Not bought yet" testID="receipt-undo" onPress={notBought} />
        </Row>
        <LateOffer itemIds={itemIds} />
      </View>
    </View>
  );
});

const useStyles = themed((colors) => ({
  receipt: {
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    paddingLeft: 12,
    borderColor: colors.good,
  },
  late: { marginRight: 12, marginBottom: SPACE.sm },
  line: { gap: 0 },
  summary: { flex: 1, minHeight: SIZE.touch, flexDirection: "row", alignItems: "center" },
  head: { paddingVertical: SPACE.xs },
  text: { flex: 1 },
  shrinking: { flexShrink: 1, marginRight: SPACE.xs },
  offers: { gap: SPACE.sm, paddingRight: 12, paddingBottom: 12 },
}));
