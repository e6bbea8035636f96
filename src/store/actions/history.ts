import { deletePurchases, type PurchaseKey } from "@/rules/stock/purchases";
import { counted } from "@/rules/text/wording";
import type { Engine } from "../engine";

export const historyActions = (engine: Engine) => ({
  deletePurchases: (chosen: readonly PurchaseKey[]) =>
    engine.changeWithUndo(
      (draft) => `${counted(deletePurchases(draft, chosen).length, "entry", "entries")} deleted`
    ),
});
