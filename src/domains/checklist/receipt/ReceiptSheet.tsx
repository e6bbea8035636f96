import { Button } from "@/components/controls/Button";
import { actions, useShopper } from "@/store";
import { LateOffer } from "../../shared/LateOffer";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { Vanished } from "../../shared/sheets/Vanished";
import { ReceiptRow } from "./ReceiptRow";
import { useReceipt } from "./useReceipt";

export function ReceiptSheet() {
  const receipt = useReceipt();
  if (!receipt) return <Vanished />;
  return (
    <SheetScreen
      tall
      title="Added to stock"
      footer={
        <Button
          grow
          label="All bought, dismiss"
          testID="sheet-save"
          onPress={actions.dismissReceipt}
        />
      }
    >
      <PageList
        data={receipt.purchases}
        keyExtractor={(purchase) => purchase.id}
        ListHeaderComponent={<LateOffer itemIds={receipt.itemIds} />}
        renderItem={({ item }) => <ReceiptRow purchase={item} />}
      />
    </SheetScreen>
  );
}
