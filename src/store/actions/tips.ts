import { updateItem } from "@/rules/items";
import { buyLessOften } from "@/rules/stock/order/tidy";
import { applySuggestion, dismissSuggestion } from "@/rules/stock/tips/answers";
import type { RateSuggestion } from "@/rules/stock/tips/suggestion";
import { counted } from "@/rules/text/wording";
import type { Engine } from "../engine";
import type { Tip } from "../figures";
import { nameOf, nameOrCount } from "./nameOf";

/** The answers to tips and to Tidy up. */
export const tipActions = (engine: Engine) => ({
  applySuggestion: (itemId: string, suggestion: RateSuggestion) =>
    engine.changeWithUndo((draft) => {
      applySuggestion(draft, itemId, suggestion);
      const tracked = draft.original.items.get(itemId)?.active;
      return `${nameOf(draft, itemId)}${tracked ? ": rate changed" : " is now tracked"}`;
    }),

  applyTips: (tips: readonly Tip[]) =>
    engine.changeWithUndo((draft) => {
      for (const { item, suggestion } of tips) applySuggestion(draft, item.id, suggestion);
      return tips.some(({ item }) => item.active)
        ? `${counted(tips.length, "rate")} changed`
        : `${counted(tips.length, "item")} now tracked`;
    }),

  dismissSuggestion: (itemId: string, suggestion: RateSuggestion) =>
    engine.changeWithUndo((draft) => {
      dismissSuggestion(draft, itemId, suggestion);
      return "Tip dismissed";
    }),

  buyLessOften: (itemId: string, slower: RateSuggestion) =>
    engine.changeWithUndo((draft) => {
      buyLessOften(draft, itemId, slower);
      return `${nameOf(draft, itemId)}: rate changed`;
    }),

  stopTracking: (itemIds: readonly string[]) =>
    engine.changeWithUndo((draft) => {
      for (const itemId of itemIds) updateItem(draft, itemId, { active: false });
      const stopped = itemIds.map((itemId) => ({ itemId }));
      return `Stopped tracking ${nameOrCount(draft, stopped)}`;
    }),
});
