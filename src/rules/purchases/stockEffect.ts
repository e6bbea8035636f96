import { groupedBy } from "../groups";
import type { Day } from "../model";
import type { Draft } from "../model/draft";
import { journalOf } from "../stock/journal/write";
import { estimateIn } from "../stock/overview";
import {
  editPurchase,
  type HistoryOnly,
  type PurchaseChanges,
  type PurchaseKey,
  takeBackPurchases,
  whyHistoryOnly,
} from "../stock/purchases";
import { describeEstimate, oneDecimal, whenPhrase } from "../text/wording";

/** What a change to a purchase does to today's estimate, or why it cannot reach the stock. */
export type StockEffect = HistoryOnly | { before: number; after: number; unitLabel: string };

export const isHistoryOnly = (effect: StockEffect): effect is HistoryOnly => "cause" in effect;

export const whyOutOfReach = (draft: Draft, { id, itemId }: PurchaseKey) =>
  whyHistoryOnly(journalOf(draft, itemId), id);

/** The item's estimate before and after all that this draft has done. */
export function estimatesAcross(draft: Draft, itemId: string): StockEffect {
  return {
    before: estimateIn(draft.original, itemId, draft.today),
    after: estimateIn(draft.household, itemId, draft.today),
    unitLabel: draft.household.items.get(itemId)?.unitLabel ?? "",
  };
}

export function correctPurchase(
  draft: Draft,
  key: PurchaseKey,
  changes: PurchaseChanges
): StockEffect {
  const wasOutOfReach = whyOutOfReach(draft, key);
  editPurchase(draft, key, changes);
  // A new date can carry a purchase across a count, either way.
  return (wasOutOfReach && whyOutOfReach(draft, key)) ?? estimatesAcross(draft, key.itemId);
}

/** "Not bought". Gives an effect for each purchase that was there. */
export function withdrawPurchases(draft: Draft, keys: readonly PurchaseKey[]): StockEffect[] {
  const causes = new Map<string, HistoryOnly | undefined>();
  for (const [itemId, own] of groupedBy(keys, (key) => key.itemId)) {
    const journal = journalOf(draft, itemId);
    for (const { id } of own) causes.set(id, whyHistoryOnly(journal, id));
  }
  return takeBackPurchases(draft, keys).map(
    ({ id, itemId }) => causes.get(id) ?? estimatesAcross(draft, itemId)
  );
}

/** "Stock goes from 3.2 to 0.2 bags", "Only history changes" */
export function summariseEffect(effect: StockEffect): string {
  if (isHistoryOnly(effect)) return "Only history changes";
  const after = describeEstimate(effect.after, effect.unitLabel);
  return oneDecimal(effect.before) === oneDecimal(effect.after)
    ? `Stock stays at ${after}`
    : `Stock goes from ${oneDecimal(effect.before)} to ${after}`;
}

export function describeCause(effect: HistoryOnly, today: Day): string {
  if (effect.cause === "noEvent")
    return "this entry is from an import, an earlier version or long ago";
  const what = effect.cause === "counted" ? "you counted the stock" : "the stock was set";
  return `${what} afterwards, ${whenPhrase(effect.date, today)}`;
}

/** The summary, with the cause when only history changes. */
export const explainEffect = (effect: StockEffect, today: Day): string =>
  summariseEffect(effect) + (isHistoryOnly(effect) ? `: ${describeCause(effect, today)}` : "");
