import { editVisit, type VisitChange } from "@/rules/history/visits";
import { deletePurchases, type PurchaseKey } from "@/rules/stock/purchases";
import { counted, shortDay } from "@/rules/text/wording";
import type { Engine } from "../engine";

const entries = ({ length }: readonly unknown[]) => counted(length, "entry", "entries");

export const historyActions = (engine: Engine) => ({
  deletePurchases: (chosen: readonly PurchaseKey[]) =>
    engine.changeWithUndo((draft) => `${entries(deletePurchases(draft, chosen))} deleted`),

  editVisit: (keys: readonly PurchaseKey[], change: VisitChange) =>
    engine.changeWithUndo((draft) => {
      editVisit(draft, keys, change);
      const shop = draft.household.shops.get(change.shopId ?? "");
      const place = change.date ? shortDay(change.date, draft.today) : shop?.name;
      return `${entries(keys)} ${place ? `moved to ${place}` : "left with no shop"}`;
    }),
});
