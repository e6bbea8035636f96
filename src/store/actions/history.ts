import { bringDatesBack } from "@/rules/stock/clock";
import type { Purchase } from "@/rules/model";
import { deletePurchases } from "@/rules/checks/receipt";
import { counted } from "@/rules/text/wording";
import type { Engine } from "../engine";
import { withLedgers } from "../withLedgers";

export const historyActions = (engine: Engine) => ({
  deletePurchases: (chosen: readonly Purchase[]) =>
    engine.changeWithUndo((draft) => {
      const { index } = engine.store.getState().history;
      const purchases = [...new Map(chosen.map((entry) => [entry.id, entry])).values()].filter(
        (entry) => index.has(entry)
      );
      deletePurchases(draft, purchases);
      const itemId = purchases[0]?.itemId ?? "";
      const ofOneItem = purchases.every((purchase) => purchase.itemId === itemId);
      return {
        message: `${counted(purchases.length, "entry", "entries")} deleted`,
        correctItemId: ofOneItem && draft.household.items.has(itemId) ? itemId : "",
      };
    }),

  bringDatesBack: () =>
    withLedgers(
      engine,
      (_, date, today) => date > today,
      (future) =>
        engine.changeWithUndo((draft) => {
          bringDatesBack(draft, future);
          return "Dates brought back to today";
        })
    ),
});
