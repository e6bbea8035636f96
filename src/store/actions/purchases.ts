import type { LineEdit } from "@/rules/checks/checks";
import { dismissReceipt, markNotBought } from "@/rules/checks/receipt";
import type { Day } from "@/rules/model";
import {
  editLine,
  type LineKey,
  type LinePrice,
  priceLines,
  removeLine,
} from "@/rules/purchases/lines";
import { addPastShop, type PastShopLine } from "@/rules/purchases/pastShop";
import {
  correctPurchase,
  isHistoryOnly,
  type StockEffect,
  summariseEffect,
  withdrawPurchases,
} from "@/rules/purchases/stockEffect";
import type { PurchaseChanges, PurchaseKey } from "@/rules/stock/purchases";
import { counted } from "@/rules/text/wording";
import type { Engine } from "../engine";
import { nameOf, nameOrCount } from "./nameOf";

/** "3 purchases added, 1 in history only" */
function describeAll(effects: readonly (StockEffect | undefined)[], done: string): string {
  const historyOnly = effects.filter((effect) => effect && isHistoryOnly(effect)).length;
  const all = `${counted(effects.length, "purchase")} ${done}`;
  return historyOnly > 0 ? `${all}, ${historyOnly} in history only` : all;
}

/** Putting right what was, or was not, bought. */
export const purchaseActions = (engine: Engine) => ({
  editLine: (key: LineKey, edit: LineEdit) =>
    engine.changeWithUndo((draft) => {
      editLine(draft, key, edit);
      return `${nameOf(draft, key.itemId)} updated`;
    }),

  removeLine: (key: LineKey) =>
    engine.changeWithUndo((draft) => {
      removeLine(draft, key);
      return `${nameOf(draft, key.itemId)} removed`;
    }),

  priceLines: (prices: readonly LinePrice[]) =>
    engine.changeWithUndo((draft) => {
      priceLines(draft, prices);
      return `${nameOrCount(draft, prices, "line")} priced`;
    }),

  editPurchase: (key: PurchaseKey, changes: PurchaseChanges) =>
    engine.changeWithUndo((draft) => {
      const effect = correctPurchase(draft, key, changes);
      const updated = `${nameOf(draft, key.itemId)} updated`;
      const stockMoved = draft.household.stocks !== draft.original.stocks;
      return stockMoved ? `${updated}. ${summariseEffect(effect)}` : updated;
    }),

  takeBackPurchases: (keys: readonly PurchaseKey[]) =>
    engine.changeWithUndo((draft) => describeAll(withdrawPurchases(draft, keys), "taken back")),

  addPastShop: (date: Day, lines: readonly PastShopLine[], shopId?: string) =>
    engine.changeWithUndo((draft) => describeAll(addPastShop(draft, date, lines, shopId), "added")),

  markNotBought: (purchaseIds: readonly string[]) =>
    engine.changeWithUndo((draft) => {
      const effects = markNotBought(draft, purchaseIds);
      const back = `${counted(effects.length, "item")} back on the check`;
      return effects.some(isHistoryOnly) ? `${back}. Stock counted since stays as it is` : back;
    }),

  dismissReceipt: () =>
    engine.changeWithUndo((draft) => {
      dismissReceipt(draft);
      return "Kept as bought";
    }),
});
