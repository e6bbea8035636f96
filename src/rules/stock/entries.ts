import type { PurchaseDetails } from "../model";
import type { Draft } from "../model/draft";
import { oneDecimal } from "../text/wording";
import { estimateIn } from "./overview";
import { editPurchase } from "./purchases";
import { countStock, replenish } from "./stock";

/** One thing that the shopper says of an item's stock. */
export type StockEntry =
  /** With no quantity it agrees with the estimate, as that stands when it is saved. */
  | { kind: "count"; quantity?: number; includesCheck?: boolean }
  | { kind: "purchase"; details: PurchaseDetails; replacesCheck?: boolean }
  | { kind: "correction"; details: PurchaseDetails; purchaseId: string };

/** Returns what was done, in words that follow the item's name. */
export function enterStock(draft: Draft, itemId: string, entry: StockEntry): string {
  const estimate = () => estimateIn(draft.household, itemId, draft.today);
  switch (entry.kind) {
    case "count": {
      const quantity = entry.quantity ?? estimate();
      countStock(draft, itemId, quantity, entry.quantity !== undefined && entry.includesCheck);
      return `${oneDecimal(quantity)} counted`;
    }
    case "purchase":
      replenish(draft, itemId, entry.details, entry.replacesCheck);
      return `${entry.details.quantity} added to stock`;
    case "correction":
      editPurchase(draft, { id: entry.purchaseId, itemId }, entry.details);
      return `purchase corrected, ${oneDecimal(estimate())} in stock`;
  }
}
