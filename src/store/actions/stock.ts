import type { DayRange, PurchaseDetails } from "@/rules/model";
import { countStock, giveBackAbsence, replenish } from "@/rules/stock/stock";
import {
  applySuggestion,
  dismissSuggestion,
  type RateSuggestion,
} from "@/rules/stock/tips/suggestion";
import { counted, oneDecimal } from "@/rules/text/wording";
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

  giveBackAbsence: (itemIds: readonly string[], away: DayRange) =>
    engine.changeWithUndo((draft) => {
      const corrected = giveBackAbsence(draft, itemIds, away);
      return `Days away given back to ${counted(corrected, "item")}`;
    }),

  applySuggestion: (itemId: string, suggestion: RateSuggestion) =>
    engine.changeWithUndo((draft) => {
      applySuggestion(draft, itemId, suggestion);
      return `${nameOf(draft, itemId)}: rate changed`;
    }),

  dismissSuggestion: (itemId: string, suggestion: RateSuggestion) =>
    engine.changeWithUndo((draft) => {
      dismissSuggestion(draft, itemId, suggestion);
      return "Suggestion dismissed";
    }),
});
