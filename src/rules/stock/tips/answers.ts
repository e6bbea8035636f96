import { updateItem } from "../../items";
import type { Draft } from "../../model/draft";
import { dailyRate, leftAfter, outlookOn } from "../estimate";
import { daysAtHome, daysAwayOf } from "../journal/daysAway";
import { boughtOnOf } from "../journal/replay";
import { journalOf, recordFact } from "../journal/write";
import { backdateRate } from "../rates";
import type { RateSuggestion } from "./suggestion";

type Rate = Pick<RateSuggestion, "consumptionValue">;

/** Imported purchases never reached the stock, so tracking starts from what is left of the last. */
function stockLastPurchase(draft: Draft, itemId: string): void {
  const { household, today } = draft;
  const [item, stock] = [household.items.get(itemId), household.stocks.get(itemId)];
  const day = stock?.habit?.date;
  if (!item || !stock || !day || (stock.lastCountDate ?? "") >= day) return;
  const bought = journalOf(draft, itemId)
    .filter((event) => event.kind === "purchase" && boughtOnOf(event) === day)
    .reduce((sum, event) => sum + event.quantity, 0);
  const days = daysAtHome(day, today, daysAwayOf(item, household.trips.values()));
  const quantity = leftAfter(bought, dailyRate(item), days);
  if (quantity > 0 && outlookOn(item, stock, today).estimate === 0) {
    recordFact(draft, itemId, { kind: "opening", date: today, quantity });
  }
}

/** An untracked item is tracked from now on. */
export function applySuggestion(draft: Draft, itemId: string, { consumptionValue }: Rate): void {
  const untracked = draft.household.items.get(itemId)?.active === false;
  updateItem(draft, itemId, { consumptionValue, active: true });
  backdateRate(draft, itemId);
  if (untracked) stockLastPurchase(draft, itemId);
  const stock = draft.household.stocks.get(itemId);
  if (stock?.dismissedRate !== undefined)
    draft.put("stocks", { ...stock, dismissedRate: undefined });
}

export function dismissSuggestion(draft: Draft, itemId: string, { consumptionValue }: Rate): void {
  const item = draft.household.items.get(itemId);
  const stock = draft.household.stocks.get(itemId);
  if (!item || !stock) return;
  const answer = item.active
    ? { dismissedRate: dailyRate({ ...item, consumptionValue }) }
    : { trackingDeclinedDate: draft.today };
  draft.put("stocks", { ...stock, ...answer });
}
