import { memo } from "react";
import { useShallow } from "zustand/react/shallow";
import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { lineOrNext } from "@/rules/checks/checks";
import { MAX_BOUGHT } from "@/rules/model/limits";
import { emojiOf } from "@/rules/starter/known";
import { isolated } from "@/rules/text/direction";
import { formatCents, formatPrice, lineCents } from "@/rules/text/money";
import { dotted, unitFor } from "@/rules/text/wording";
import { useShopperSoon } from "@/store";
import { lastPriceIn, shopOfIn } from "@/store/checkFigures";
import type { ShopperState } from "@/store/state";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";
import { Thumb } from "../../shared/Thumb";
import { FlickRow } from "../board/FlickRow";
import type { RowProps } from "../board/rowKind";
import { CheckQuantity } from "./CheckQuantity";
import { CheckTick } from "./CheckTick";

/** The longest amount that leaves the words beside it enough room. */
const SHORT_AMOUNT = { narrow: 7, wide: 10 };

function factsOf(state: ShopperState, itemId: string) {
  const { items, shops, settings } = state.household;
  const line = lineOrNext(state.household, itemId);
  return {
    item: items.get(itemId),
    shop: shops.get(shopOfIn(state)(line) ?? ""),
    quantity: line.quantity,
    ticked: !line.planned,
    note: line.note,
    unitPrice: line.unitPrice,
    lastPrice: lastPriceIn(state)(itemId),
    currency: settings.currency,
  };
}

export const CheckRow = memo(function CheckRow({ itemId, narrow, metrics }: RowProps) {
  const styles = useStyles();
  const facts = useShopperSoon(useShallow((state) => factsOf(state, itemId)));
  const { item, quantity, ticked, unitPrice, lastPrice, currency } = facts;
  if (!item) return null;

  const cents = lineCents({ quantity, unitPrice });
  const total = cents === undefined ? undefined : formatCents(cents, currency);
  const last = lastPrice === undefined ? undefined : formatPrice(lastPrice, currency);
  const hint = last ? `Last ${last}` : "No price";
  const price = unitPrice === undefined ? hint : `${formatPrice(unitPrice, currency)} each`;
  const where = isolated(facts.shop?.name ?? "No shop");
  const note = facts.note && isolated(facts.note);

  const photo = !narrow && item.imageUri !== undefined;
  const emoji = !photo && !metrics.stacked && emojiOf(item);
  const isLong = (amount = "") => amount.length > SHORT_AMOUNT[narrow ? "narrow" : "wide"];
  const longTotal = isLong(total);
  const beside = !metrics.stacked && total !== undefined && !longTotal;
  // In the aisle, a note matters more than a hint at the price.
  const priced = longTotal ? total : (!note || total !== undefined) && price;
  const metaLines = metrics.stacked
    ? [dotted(note, priced), dotted(!longTotal && total, where)]
    : [dotted(note, priced, where)];

  return (
    <FlickRow
      itemId={itemId}
      label={[item.name, note, `quantity ${quantity}`, price, total && `total ${total}`, where]
        .concat(ticked ? "ticked" : "not ticked")
        .filter(Boolean)
        .join(", ")}
      down={quantity < MAX_BOUGHT ? `Make it ${quantity + 1}` : `Stays ${MAX_BOUGHT}`}
      up={quantity > 1 ? `Make it ${quantity - 1}` : "Remove"}
      ticked={ticked}
    >
      <CheckTick itemId={itemId} />
      {photo && <Thumb {...item} />}
      <Box style={styles.text}>
        <Row style={styles.name}>
          {emoji && (
            <Label type="tightTitle" aria-hidden style={styles.whole}>
              {emoji}
            </Label>
          )}
          <Label type="tightTitle" numberOfLines={metrics.nameLines} style={styles.text}>
            {item.name}
          </Label>
          {beside && (
            <Label type="strong" style={styles.whole}>
              {total}
            </Label>
          )}
        </Row>
        {metaLines.map((line, at) => (
          <Label
            key={at}
            type="meta"
            color="secondary"
            numberOfLines={1}
            maxScale={isLong(total ?? last) ? 1.3 : undefined}
          >
            {line}
          </Label>
        ))}
      </Box>
      <Box style={[styles.quantity, ticked && styles.onTint]}>
        <CheckQuantity itemId={itemId} />
        {item.unitLabel !== "" && (
          <Label type="meta" color="secondary" numberOfLines={1} maxScale={1.3}>
            {unitFor(quantity, item.unitLabel)}
          </Label>
        )}
      </Box>
    </FlickRow>
  );
});

const useStyles = themed((colors) => ({
  text: { flex: 1 },
  name: { gap: SPACE.xs },
  whole: { flexShrink: 0 },
  quantity: {
    minWidth: 54,
    maxWidth: 72,
    minHeight: SIZE.touch + 2,
    marginRight: -SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.fill,
  },
  onTint: { backgroundColor: colors.card },
}));
