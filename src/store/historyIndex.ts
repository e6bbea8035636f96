import { shopKeyOf } from "@/rules/history/historyQuery";
import type { Purchase } from "@/rules/model";
import { LedgerIndex } from "@/rules/model/ledgers";

/** Purchase history in memory, with the figures that are kept up as it changes. */
export class HistoryIndex extends LedgerIndex<"purchases"> {
  /** Each shop that history mentions, deleted or not, by its `shopKeyOf`. */
  readonly shops = new Map<string, { name?: string; count: number }>();

  constructor() {
    super("purchases");
  }

  protected override add(purchase: Purchase): void {
    super.add(purchase);
    const key = shopKeyOf(purchase);
    const shop = this.shops.get(key);
    if (shop) shop.count += 1;
    else this.shops.set(key, { name: purchase.shopName, count: 1 });
  }

  protected override drop(purchase: Purchase): boolean {
    if (!super.drop(purchase)) return false;
    const key = shopKeyOf(purchase);
    const shop = this.shops.get(key);
    if (shop && --shop.count === 0) this.shops.delete(key);
    return true;
  }
}
