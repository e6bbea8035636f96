import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { Draft } from "@/rules/model/draft";
import { likelierStocks } from "@/rules/stock/lateBooking";
import { counted } from "@/rules/text/wording";
import { usePreview } from "@/store";
import { SIZE, SPACE, useStacked, useTextRoom } from "@/theme";
import { goTo } from "../../shared/navigation";
import { AllBought } from "./AllBought";
import type { ReceiptView } from "./useReceipt";

/** The width, at normal text size, that holds both answers in words. */
const ROOM_FOR_WORDS = 370;

/** One row high. Whatever does not fit is on the sheet that its summary opens. */
export function BriefReceipt({ receipt }: { receipt: ReceiptView }) {
  const { lines, asks, when, itemIds, markAllNotBought } = receipt;
  const stacked = useStacked();
  const inWords = useTextRoom().width >= ROOM_FOR_WORDS;
  const hasOffer = usePreview(
    useCallback(
      (draft: Draft) => asks && likelierStocks(draft, itemIds).length > 0,
      [asks, itemIds]
    )
  );

  return (
    <Row style={[styles.line, asks && inWords && styles.endsInWords]}>
      <Touchable
        testID="receipt-review"
        accessibilityHint="Shows each line"
        onPress={goTo.receiptReview}
        style={styles.summary}
      >
        <Row style={styles.line}>
          <Label type="strong" maxScale={1.3} numberOfLines={1}>
            {inWords || stacked ? counted(lines.length, "item") : lines.length} added
          </Label>
          <Icon name="chevron-forward" size={14} />
        </Row>
        <Label type="meta" color={hasOffer ? "soon" : "secondary"} maxScale={1.3} numberOfLines={1}>
          {hasOffer ? "Used some since?" : when}
        </Label>
      </Touchable>
      {!stacked && (
        <Button
          kind="link"
          label="Not bought yet"
          testID="receipt-undo"
          onPress={markAllNotBought}
        />
      )}
      <AllBought asks={asks} inWords={inWords} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 0 },
  endsInWords: { paddingRight: SPACE.xs },
  summary: { flex: 1, minHeight: SIZE.touch, justifyContent: "center" },
});
