import type { PurchaseDetails, Trip } from "@/rules/model";
import { isLedgerEdit } from "@/rules/model/draft";
import { bringDatesBack } from "@/rules/stock/clock";
import { foldJournals } from "@/rules/stock/journal/write";
import { adoptLikelierStock } from "@/rules/stock/lateBooking";
import { countStock, replenish } from "@/rules/stock/stock";
import { addTrip, removeTrip } from "@/rules/stock/trips";
import { oneDecimal } from "@/rules/text/wording";
import type { Engine } from "../engine";
import { nameOf } from "./nameOf";

export const stockActions = (engine: Engine) => ({
  countStock: (itemId: string, quantity: number, includesCheck = false) =>
    engine.changeWithUndo((draft) => {
      countStock(draft, itemId, quantity, includesCheck);
      return `${nameOf(draft, itemId)} counted: ${oneDecimal(quantity)}`;
    }),

  replenish: (itemId: string, details: PurchaseDetails, replacesCheck = false) =>
    engine.changeWithUndo((draft) => {
      replenish(draft, itemId, details, replacesCheck);
      return `${nameOf(draft, itemId)}: ${details.quantity} added to stock`;
    }),

  addTrip: (trip: Omit<Trip, "id">) =>
    engine.changeWithUndo((draft) => {
      addTrip(draft, trip);
      return "Days away saved";
    }),

  removeTrip: (id: string) =>
    engine.changeWithUndo((draft) => {
      removeTrip(draft, id);
      return "Days away removed";
    }),

  adoptLikelierStock: (itemIds: readonly string[]) =>
    engine.changeWithUndo((draft) => {
      adoptLikelierStock(draft, itemIds);
      return "Stock corrected for the days since";
    }),

  /** For when the app leaves the screen. An item that Undo could still change is left for later. */
  foldJournals: () =>
    engine.changeUnannounced((draft) => {
      const edits = engine.store.getState().undo?.changes.flatMap((change) => change.edits) ?? [];
      const itemIds = edits
        .filter(isLedgerEdit)
        .map((edit) => (edit.before ?? edit.after)?.itemId ?? "");
      foldJournals(draft, new Set(itemIds));
    }),

  bringDatesBack: () =>
    engine.changeWithUndo((draft) => {
      bringDatesBack(draft);
      return "Dates brought back to today";
    }),
});
