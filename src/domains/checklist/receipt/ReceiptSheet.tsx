import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { describeTally } from "@/rules/text/money";
import { dotted } from "@/rules/text/wording";
import { actions, useCurrency } from "@/store";
import { LateOffer } from "../../shared/LateOffer";
import { PageList } from "../../shared/lists/PageList";
import { goTo } from "../../shared/navigation";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { Vanished } from "../../shared/sheets/Vanished";
import { ReceiptRow } from "./ReceiptRow";
import { useReceipt } from "./useReceipt";

export function ReceiptSheet() {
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
            <LateOffer itemIds={itemIds} />
            <Row wrap justify="space-between">
              <Label color="secondary">{dotted(when, describeTally(tally, currency))}</Label>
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
    </SheetScreen>
  );
}
