import {
  applySuggestion,
  dismissSuggestion,
  type RateSuggestion,
} from "@/rules/stock/tips/suggestion";
import type { Engine } from "../engine";
import { nameOf } from "./nameOf";

export const tipActions = (engine: Engine) => ({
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
