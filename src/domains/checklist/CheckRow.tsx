import { memo, useCallback } from "react";
import { View } from "react-native";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { MAX_BOUGHT } from "@/rules/limits";
import { formatCents, formatPrice, lineCents } from "@/rules/money";
import { lastPriced } from "@/rules/prices";
import { dotted } from "@/rules/wording";
import { haptics } from "@/services/haptics";
import { actions, useCurrency, useItem, useOpenCheck, useShop, useShopper } from "@/store";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";
import { goTo } from "../shared/navigation";
import { Thumb } from "../shared/Thumb";
import { FlickRow } from "./FlickRow";
import type { RowProps } from "./Pages";
import { RowName } from "./RowName";

export const CheckRow = memo(function CheckRow({
  itemId,
  active,
  narrow,
  metrics,
}: RowProps & { itemId: string }) {
  const styles = useStyles();
  const currency = useCurrency();
  const item = useItem(itemId);
  const check = useOpenCheck(itemId);
  const shop = useShop(check?.shopId);
  const lastPrice = useShopper(
    (state) => lastPriced(state.history.index.ofItem(itemId))?.unitPrice
  );
  const open = useCallback(() => goTo.checkEditor(itemId), [itemId]);
  const flick = useCallback(
    (step: 1 | -1) => {
      haptics.flick();
      void actions.stepCheck(itemId, step);
      void actions.markFlickLearned();
    },
    [itemId]
  );
  if (!item || !check) return null;

  const { quantity, unitPrice } = check;
  const cents = lineCents(check);
  const total = cents === undefined ? undefined : formatCents(cents, currency);
  const hint = lastPrice === undefined ? "No price" : `Last ${formatPrice(lastPrice, currency)}`;
  const price = unitPrice === undefined ? hint : `${formatPrice(unitPrice, currency)} each`;
  const where = shop?.name ?? "No shop";
  const metaLines = metrics.stacked ? [price, dotted(total, where)] : [dotted(price, where)];

  return (
    <FlickRow
      testID="check-row"
      rowKey={`check-${itemId}`}
      label={[item.name, `quantity ${quantity}`, price, total && `total ${total}`, where]
        .filter(Boolean)
        .join(", ")}
      down={quantity < MAX_BOUGHT ? `Make it ${quantity + 1}` : `Stays ${MAX_BOUGHT}`}
      up={quantity > 1 ? `Make it ${quantity - 1}` : "Remove"}
      active={active}
      height={metrics.rowHeight}
      onFlick={flick}
      onOpen={open}
    >
      {!narrow && <Thumb name={item.name} imageUri={item.imageUri} />}
      <View style={styles.text}>
        <Row justify="space-between">
          <RowName name={item.name} lines={metrics.nameLines} />
          {!metrics.stacked && total !== undefined && (
            <Label type="strong" style={styles.total}>
              {total}
            </Label>
          )}
        </Row>
        {metaLines.map((line, at) => (
          <Label key={at} type="meta" color="secondary" numberOfLines={1}>
            {line}
          </Label>
        ))}
      </View>
      <View style={styles.quantity}>
        <Label type="sheetTitle" testID="check-quantity" maxScale={1.5}>
          {quantity}
        </Label>
      </View>
    </FlickRow>
  );
});

const useStyles = themed((colors) => ({
  text: { flex: 1 },
  total: { flexShrink: 0 },
  quantity: {
    minWidth: SIZE.touch,
    minHeight: SIZE.tile,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.fill,
  },
}));
