import { useMemo } from "react";
import { Button } from "@/components/controls/Button";
import type { ReceiptLine } from "@/rules/model";
import type { ReceiptDay } from "@/rules/checks/receipt";
import { actions, useShopper } from "@/store";
import { receiptByDay } from "@/store/selectors";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { Vanished } from "../../shared/sheets/Vanished";
import { ReceiptDayHeading } from "./ReceiptDayHeading";
import { ReceiptRow } from "./ReceiptRow";

export function ReceiptSheet() {
  const days = useShopper(receiptByDay);
  const rows = useMemo(
    () => days.flatMap((day): (ReceiptDay | ReceiptLine)[] => [day, ...day.lines]),
    [days]
  );
  if (days.length === 0) return <Vanished />;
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
        data={rows}
        keyExtractor={(row) => ("lines" in row ? row.date : row.purchase.id)}
        getItemType={(row) => ("lines" in row ? "day" : "line")}
        renderItem={({ item }) =>
          "lines" in item ? <ReceiptDayHeading day={item} /> : <ReceiptRow line={item} />
        }
      />
    </SheetScreen>
  );
}
