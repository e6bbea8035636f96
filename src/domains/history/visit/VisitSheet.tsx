import { useState } from "react";
import { Box } from "@/components/bare/Box";
import { MenuRow } from "@/components/controls/MenuRow";
import { Label } from "@/components/Label";
import { OverlaySheet } from "@/components/overlays/OverlaySheet";
import type { Visit, VisitChange } from "@/rules/history/visits";
import type { Purchase } from "@/rules/model";
import { describeTally } from "@/rules/text/money";
import { counted, dotted, longDay } from "@/rules/text/wording";
import { actions, useCurrency, useToday } from "@/store";
import { addPrices } from "../addPrices";
import { VisitDateSheet } from "./VisitDateSheet";
import { VisitShopSheet } from "./VisitShopSheet";

interface Props {
  visit: Visit;
  onDelete: (entries: readonly Purchase[]) => void;
  onClose: () => void;
}

/** What can be done to all that was bought in one shop on one day. */
export function VisitSheet({ visit, onDelete, onClose }: Props) {
  const today = useToday();
  const currency = useCurrency();
  const [changing, setChanging] = useState<"shop" | "date">();
  const entries = counted(visit.count, "entry", "entries");

  const closeAnd = (next: Props["onDelete"]) => {
    onClose();
    next(visit.entries);
  };
  const editing = {
    visit,
    onSave: (change: VisitChange) => closeAnd((keys) => void actions.editVisit(keys, change)),
    onClose: () => setChanging(undefined),
  };
  if (changing === "shop") return <VisitShopSheet {...editing} />;
  if (changing === "date") return <VisitDateSheet {...editing} />;

  return (
    <OverlaySheet title={visit.shopName} onClose={onClose}>
      <Label color="secondary">
        {dotted(longDay(visit.date, today), entries, describeTally(visit, currency))}
      </Label>
      <Box>
        {visit.unpriced > 0 && (
          <MenuRow
            icon="pricetag-outline"
            label="Add prices"
            testID="visit-prices"
            onPress={() => closeAnd(addPrices)}
          />
        )}
        <MenuRow
          icon="storefront-outline"
          label="Change shop"
          hint="Stock will not change"
          testID="visit-shop"
          onPress={() => setChanging("shop")}
        />
        <MenuRow
          icon="calendar-outline"
          label="Change date"
          hint="You will see what it does to stock first"
          testID="visit-date"
          onPress={() => setChanging("date")}
        />
        <MenuRow
          danger
          icon="trash-outline"
          label={`Delete ${entries}`}
          testID="visit-delete"
          onPress={() => closeAnd(onDelete)}
        />
      </Box>
    </OverlaySheet>
  );
}
