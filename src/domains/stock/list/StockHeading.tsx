import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { useCardStyles } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { isNotBoughtLately } from "@/rules/stock/order/lowOrder";
import { counted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { lowLinesToCheck } from "@/store/selectors";
import { SPACE } from "@/theme";
import { goTo } from "../../shared/navigation";
import { useTips } from "../../shared/useTips";
import { ORDERS, type StockOrder } from "./stockView";

interface Props {
  order: StockOrder;
  onOrder: (order: StockOrder) => void;
}

/** The order of the list, and on the same line whatever there is to review. */
export function StockHeading({ order, onOrder }: Props) {
  const { ground } = useCardStyles();
  const [ordering, setOrdering] = useState(false);
  const { tips } = useTips();
  const untidy = useShopper((state) => lowLinesToCheck(state).some(isNotBoughtLately));
  const orderName = ORDERS.find(({ value }) => value === order)?.label ?? "";
  return (
    <Row wrap style={[ground, styles.heading]}>
      <Button
        kind="link"
        icon="swap-vertical"
        label={orderName}
        aria-label={`Order: ${orderName}`}
        testID="stock-order"
        style={styles.order}
        onPress={() => setOrdering(true)}
      />
      {tips.length > 0 && (
        <Button
          kind="link"
          icon="bulb-outline"
          label={counted(tips.length, "tip")}
          testID="stock-tips"
          onPress={goTo.tips}
        />
      )}
      {untidy && <Button kind="link" label="Tidy up" onPress={goTo.tidyUp} />}
      {ordering && (
        <ChoiceSheet
          title="Order by"
          options={ORDERS}
          value={order}
          onChange={onOrder}
          onClose={() => setOrdering(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 0, marginTop: -SPACE.xs, marginBottom: SPACE.xs },
  order: { marginRight: "auto" },
});
