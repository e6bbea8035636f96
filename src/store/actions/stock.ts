import type { Trip } from "@/rules/model";
import { bringDatesBack } from "@/rules/stock/clock";
import { enterStock, type StockEntry } from "@/rules/stock/entries";
import { foldJournals } from "@/rules/stock/journal/write";
import { adoptLikelierStock } from "@/rules/stock/lateBooking";
import { justBooked } from "@/rules/stock/stock";
import { addTrip, removeTrip } from "@/rules/stock/trips";
import type { Engine } from "../engine";
import { undoableEdits } from "../state";
import { nameOf } from "./nameOf";

const enterAll = (engine: Engine, itemId: string, entries: readonly StockEntry[]) =>
  engine.changeWithUndo((draft) => {
    const done = entries.map((entry) => enterStock(draft, itemId, entry));
    return `${nameOf(draft, itemId)}: ${done.join(", ")}`;
  });

export const stockActions = (engine: Engine) => ({
  /** In the order given, as one change. */
  enterStock: (itemId: string, entries: readonly StockEntry[]) => enterAll(engine, itemId, entries),

  countStock: (itemId: string, quantity: number, includesCheck = false) =>
    enterAll(engine, itemId, [{ kind: "count", quantity, includesCheck }]),

  /** Waits for the ledgers if it must: a purchase is likeliest to be repeated just after a launch. */
  async findJustBooked(itemId: string) {
    const find = () => engine.preview((draft) => justBooked(draft, itemId));
    engine.keepUpIfNewDay();
    return (find() ?? (await engine.whenIndexed().then(find)))?.result;
  },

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

  answerLapse: () =>
    engine.changeUnannounced((draft) => draft.configure({ lapseAnsweredDate: draft.today })),

  adoptLikelierStock: (itemIds: readonly string[]) =>
    engine.changeWithUndo((draft) => {
      adoptLikelierStock(draft, itemIds);
      return "Stock corrected for the days since";
    }),

  /** For when the app leaves the screen. */
  foldJournals: () =>
    engine.changeUnannounced((draft) =>
      foldJournals(draft, undoableEdits(engine.store.getState().undo))
    ),

  bringDatesBack: () =>
    engine.changeWithUndo((draft) => {
      bringDatesBack(draft);
      return "Dates brought back to today";
    }),
});
