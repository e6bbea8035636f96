import { groupedBy } from "../groups";
import type { Household, Purchase } from "../model";
import type { Draft } from "../model/draft";
import { editPurchase, type PurchaseChanges, type PurchaseKey } from "../stock/purchases";
import { tallyOf } from "../text/money";
import type { HistoryDay } from "./historyQuery";
import { shopDirectory } from "./shopDirectory";

/** What was bought in one shop on one day: a till receipt. */
export interface Visit extends HistoryDay {
  shopKey: string;
  shopName: string;
}

export type VisitChange = Pick<PurchaseChanges, "shopId" | "date">;

/** The shop recorded last comes first. */
export function visitsOf({ date, entries }: HistoryDay, shops: Household["shops"]): Visit[] {
  const { keyOf, nameOf } = shopDirectory(shops);
  return [...groupedBy(entries, keyOf)].map(([shopKey, own]) => ({
    date,
    shopKey,
    shopName: nameOf(own[0] as Purchase),
    entries: own,
    ...tallyOf(own),
  }));
}

export function editVisit(draft: Draft, keys: readonly PurchaseKey[], change: VisitChange): void {
  for (const key of keys) editPurchase(draft, key, change);
}
