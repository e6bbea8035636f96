import { memo } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { ONE_UNIT } from "@/rules/checks/checks";
import { MAX_BOUGHT } from "@/rules/model/limits";
import { formatCents, formatPrice, lineCents } from "@/rules/text/money";
import { lastPriced } from "@/rules/history/prices";
import { dotted } from "@/rules/text/wording";
import { useCurrency, useItem, useShop, useShopper, useShopperSoon } from "@/store";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";
import { Thumb } from "../../shared/Thumb";
import { CheckQuantity } from "./CheckQuantity";
import { FlickRow } from "../board/FlickRow";
import type { RowProps } from "../board/rowKind";

export const CheckRow = memo(function CheckRow({ itemId, narrow, metrics }: RowProps) {
  const styles = useStyles();
  const currency = useCurrency();
  const item = useItem(itemId);
  // The quantity answers a flick by itself, and the rest of the row follows.
  const { quantity, unitPrice, shopId } = useShopperSoon(
    useShallow(({ household }) => {
      // A row that is about to land has no check yet.
      const details = household.checks.get(itemId) ?? ONE_UNIT;
      return { quantity: details.quantity, unitPrice: details.unitPrice, shopId: details.shopId };
    })
  );
  const shop = useShop(shopId);
  const lastPrice = useShopper(
    (state) => lastPriced(state.history.index.ofItem(itemId))?.unitPrice
  );
  if (!item) return null;

  const cents = lineCents({ quantity, unitPrice });
  const total = cents === undefined ? undefined : formatCents(cents, currency);
  const hint = lastPrice === undefined ? "No price" : `Last ${formatPrice(lastPrice, currency)}`;
  const price = unitPrice === undefined ? hint : `${formatPrice(unitPrice, currency)} each`;
  const where = shop?.name ?? "No shop";
  const metaLines = metrics.stacked ? [price, dotted(total, where)] : [dotted(price, where)];

  return (
    <FlickRow
      itemId={itemId}
      label={[item.name, `quantity ${quantity}`, price, total && `total ${total}`, where]
        .filter(Boolean)
        .join(", ")}
      down={quantity < MAX_BOUGHT ? `Make it ${quantity + 1}` : `Stays ${MAX_BOUGHT}`}
      up={quantity > 1 ? `Make it ${quantity - 1}` : "Remove"}
    >
      {!narrow && <Thumb name={item.name} imageUri={item.imageUri} />}
      <View style={styles.text}>
        <Row justify="space-between">
          <Label type="tightTitle" numberOfLines={metrics.nameLines}>
            {item.name}
          </Label>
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
        <CheckQuantity itemId={itemId} />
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
