import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { unitPriceOf } from "@/rules/history/prices";
import { unitOf } from "@/rules/history/units";
import type { Purchase } from "@/rules/model";
import { formatDay } from "@/rules/text/days";
import { formatCents, formatPrice, lineCents } from "@/rules/text/money";
import { describeAmount } from "@/rules/text/wording";
import { useCurrency, useItem } from "@/store";
import { goTo } from "../../shared/navigation";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { DeleteDialog } from "./DeleteDialog";
import { NotBoughtDialog } from "./NotBoughtDialog";

export function EntryDetails({ entry, onEdit }: { entry: Purchase; onEdit: () => void }) {
  const currency = useCurrency();
  const item = useItem(entry.itemId);
  const [asking, setAsking] = useState<"delete" | "notBought">();
  const stopAsking = () => setAsking(undefined);

  const cents = lineCents(entry);
  const unitPrice = unitPriceOf(entry);
  const facts = {
    Date: formatDay(entry.date, "EEEE d MMMM yyyy"),
    ...(item && item.name !== entry.itemName && { "Now called": item.name }),
    Quantity: describeAmount(entry.quantity, unitOf(entry, item)),
    "Unit price": unitPrice === undefined ? "Unknown" : formatPrice(unitPrice, currency),
    Total: cents === undefined ? "Unknown" : formatCents(cents, currency),
    Shop: entry.shopName ?? "None",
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
            onPress={() => setAsking("delete")}
          />
          <Button grow label="Edit" testID="entry-edit" onPress={onEdit} />
        </>
      }
    >
      {Object.entries(facts).map(([name, value]) => (
        <Row key={name} wrap accessible justify="space-between">
          <Label color="secondary">{name}</Label>
          <Label type="strong">{value}</Label>
        </Row>
      ))}
      <Row wrap>
        <Button
          grow
          kind="quiet"
          label="Not bought"
          testID="entry-not-bought"
          onPress={() => setAsking("notBought")}
        />
        <Button
          grow
          kind="quiet"
          label="All of this item"
          onPress={() => goTo.historyOf(entry.itemId)}
        />
      </Row>
      {asking === "delete" && <DeleteDialog entries={[entry]} onClose={stopAsking} />}
      {asking === "notBought" && <NotBoughtDialog entry={entry} onClose={stopAsking} />}
    </SheetScreen>
  );
}
