import { useMemo } from "react";
import { Button } from "@/components/Button";
import type { ReceiptLine } from "@/rules/model";
import type { ReceiptDay } from "@/rules/receipt";
import { actions, useShopper } from "@/store";
import { receiptByDay } from "@/store/selectors";
import { PageList } from "../shared/PageList";
import { SheetScreen } from "../shared/SheetScreen";
import { Vanished } from "../shared/Vanished";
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
