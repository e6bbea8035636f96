import { useState } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { describeTally } from "@/rules/text/money";
import { actions, useCurrency } from "@/store";
import { SPACE, useStacked } from "@/theme";
import { LateOffer } from "../../shared/LateOffer";
import { PageList } from "../../shared/lists/PageList";
import { goTo } from "../../shared/navigation";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { Vanished } from "../../shared/sheets/Vanished";
import { ReceiptRow } from "./ReceiptRow";
import { useReceipt } from "./useReceipt";

export function ReceiptSheet() {
  const stacked = useStacked();
  const currency = useCurrency();
  const receipt = useReceipt();
  // A line that is taken back keeps its row, so that the next one never slides under the finger.
  const [opened] = useState(receipt);
  if (!receipt || receipt.bookedOn !== opened?.bookedOn) return <Vanished />;

  const { purchases, when, tally, itemIds, markAllNotBought } = receipt;
  return (
    <SheetScreen
      tall
      title="Added to stock"
      footer={
        <>
          <Button
            grow
            kind="quiet"
            label="None bought yet"
            testID="receipt-undo-all"
            onPress={markAllNotBought}
          />
          <Button grow label="All bought" testID="sheet-save" onPress={actions.dismissReceipt} />
        </>
      }
    >
      <PageList
        data={opened.lines}
        extraData={purchases}
        keyExtractor={(line) => line.purchaseId}
        ListHeaderComponent={
          <>
            {stacked && <LateOffer itemIds={itemIds} />}
            <Row wrap={stacked}>
              <Box style={styles.summary}>
                <Label type="strong">{when}</Label>
                <Label type="meta" color="secondary" numberOfLines={1}>
                  {describeTally(tally, currency)}
                </Label>
              </Box>
              <Button
                kind="link"
                label={tally.unpriced > 0 ? "Add prices" : "Edit prices"}
                testID="review-prices"
                onPress={() => goTo.priceShop("receipt")}
              />
            </Row>
          </>
        }
        renderItem={({ item: line }) => (
          <ReceiptRow line={line} purchase={purchases.find(({ id }) => id === line.purchaseId)} />
        )}
      />
      {/* Beneath the list, where its going moves no row. Large text leaves no room for it there. */}
      {!stacked && <LateOffer itemIds={itemIds} style={styles.offer} />}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  offer: { marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
});
