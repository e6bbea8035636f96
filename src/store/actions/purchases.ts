import { dismissReceipt, markNotBought } from "@/rules/checks/receipt";
import type { Day, PurchaseDetails } from "@/rules/model";
import {
  editPurchase,
  type PurchaseChanges,
  type PurchaseKey,
  recordPurchase,
  takeBackPurchases,
} from "@/rules/stock/purchases";
import { counted } from "@/rules/text/wording";
import type { Engine } from "../engine";
import { nameOf } from "./nameOf";

/** Putting right what was, or was not, bought. */
export const purchaseActions = (engine: Engine) => ({
  editPurchase: (key: PurchaseKey, changes: PurchaseChanges) =>
    engine.changeWithUndo((draft) => {
      editPurchase(draft, key, changes);
      return `${nameOf(draft, key.itemId)} updated`;
    }),

  takeBackPurchases: (keys: readonly PurchaseKey[]) =>
    engine.changeWithUndo(
      (draft) => `${counted(takeBackPurchases(draft, keys).length, "purchase")} taken back`
    ),

  addPastShop: (date: Day, lines: readonly (PurchaseDetails & { itemId: string })[]) =>
    engine.changeWithUndo((draft) => {
      for (const line of lines) recordPurchase(draft, line.itemId, line, date);
      return `${counted(lines.length, "purchase")} added`;
    }),

  markNotBought: (purchaseIds: readonly string[]) =>
    engine.changeWithUndo(
      (draft) => `${counted(markNotBought(draft, purchaseIds), "item")} back on the check`
    ),

  dismissReceipt: () =>
    engine.changeWithUndo((draft) => {
      dismissReceipt(draft);
      return "Receipt dismissed";
    }),
});
