import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { formatDay } from "@/rules/text/days";
import { formatCents, formatPrice, lineCents } from "@/rules/text/money";
import { describeAmount } from "@/rules/text/wording";
import { useCurrency, useItem, useShopper } from "@/store";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { Vanished } from "../../shared/sheets/Vanished";
import { DeleteDialog } from "./DeleteDialog";
import { replaceFilter } from "../filter";

export function EntrySheet() {
  const { leave } = useLeave();
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useShopper((state) => state.history);
  const entry = history.index.entries.find((purchase) => purchase.id === id);
  const currency = useCurrency();
  const item = useItem(entry?.itemId);
  const [deleting, setDeleting] = useState(false);
  if (!entry) return <Vanished />;

  const cents = lineCents(entry);
  const facts = {
    Date: formatDay(entry.date, "EEEE d MMMM yyyy"),
    ...(item && item.name !== entry.itemName && { "Now called": item.name }),
    Quantity: describeAmount(entry.quantity, item?.unitLabel ?? ""),
    "Unit price":
      entry.unitPrice === undefined ? "Unknown" : formatPrice(entry.unitPrice, currency),
    Total: cents === undefined ? "Unknown" : formatCents(cents, currency),
    Shop: entry.shopName ?? "None",
  };
  const showItem = () => {
    replaceFilter({ itemId: entry.itemId });
    leave();
  };

  return (
    <SheetScreen
      title={entry.itemName}
      footer={
        <>
          <Button
            kind="quietDanger"
            label="Delete"
            testID="entry-delete"
            onPress={() => setDeleting(true)}
          />
          <Button grow label="All of this item" onPress={showItem} />
        </>
      }
    >
      {Object.entries(facts).map(([name, value]) => (
        <Row key={name} wrap accessible justify="space-between">
          <Label color="secondary">{name}</Label>
          <Label type="strong">{value}</Label>
        </Row>
      ))}
      {deleting && <DeleteDialog entries={[entry]} onClose={() => setDeleting(false)} />}
    </SheetScreen>
  );
}
