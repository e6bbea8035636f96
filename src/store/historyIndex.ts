import type { Edit } from "@/rules/model/draft";
import { shopKeyOf } from "@/rules/history/historyQuery";
import type { Purchase } from "@/rules/model";

const NONE: readonly Purchase[] = [];

const isNewer = (a: Purchase, b: Purchase) =>
  a.date === b.date ? a.sequence > b.sequence : a.date > b.date;

/** Where this purchase is, or belongs, in a newest-first list. */
function placeOf(list: readonly Purchase[], purchase: Purchase): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isNewer(list[middle] as Purchase, purchase)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function insert(list: Purchase[], purchase: Purchase): void {
  const last = list[list.length - 1];
  if (!last || isNewer(last, purchase)) list.push(purchase);
  else list.splice(placeOf(list, purchase), 0, purchase);
}

function remove(list: Purchase[], purchase: Purchase): boolean {
  const at = placeOf(list, purchase);
  return list[at]?.id === purchase.id && list.splice(at, 1).length > 0;
}

/** Purchase history in memory, newest first. It is filled page by page while edits go on. */
export class HistoryIndex {
  /** Changed in place. The store publishes a new version number when it has. */
  readonly entries: Purchase[] = [];
  /** Each shop that history mentions, deleted or not, by its `shopKeyOf`. */
  readonly shops = new Map<string, { name?: string; count: number }>();
  private readonly byItem = new Map<string, Purchase[]>();
  /** Purchases edited since loading began, whose stored form is out of date. */
  private editedWhileLoading: Set<string> | undefined = new Set();

  get complete(): boolean {
    return this.editedWhileLoading === undefined;
  }

  /** Empty until complete. The array is replaced when it changes, so it can key a cache. */
  ofItem(itemId: string): readonly Purchase[] {
    return (this.complete && this.byItem.get(itemId)) || NONE;
  }

  has(purchase: Purchase): boolean {
    return this.entries[placeOf(this.entries, purchase)]?.id === purchase.id;
  }

  /** Pages come newest first, each with its records oldest first. */
  addStoredPage(page: readonly Purchase[]): void {
    for (let at = page.length - 1; at >= 0; at -= 1) {
      const purchase = page[at];
      if (purchase && !this.editedWhileLoading?.has(purchase.id)) this.add(purchase);
    }
  }

  finishLoading(): void {
    this.editedWhileLoading = undefined;
  }

  /** Says whether any edit was to a purchase. */
  apply(edits: readonly Edit[]): boolean {
    const touchedItems = new Set<string>();
    for (const edit of edits) {
      if (edit.collection !== "purchases") continue;
      const subject = edit.before ?? edit.after;
      if (!subject) continue;
      this.editedWhileLoading?.add(subject.id);
      if (!touchedItems.has(subject.itemId)) {
        touchedItems.add(subject.itemId);
        this.byItem.set(subject.itemId, [...(this.byItem.get(subject.itemId) ?? [])]);
      }
      if (edit.before) this.drop(edit.before);
      if (edit.after) this.add(edit.after);
    }
    return touchedItems.size > 0;
  }

  private add(purchase: Purchase): void {
    insert(this.entries, purchase);
    const own = this.byItem.get(purchase.itemId);
    if (own) insert(own, purchase);
    else this.byItem.set(purchase.itemId, [purchase]);
    const key = shopKeyOf(purchase);
    const shop = this.shops.get(key);
    if (shop) shop.count += 1;
    else this.shops.set(key, { name: purchase.shopName, count: 1 });
  }

  private drop(purchase: Purchase): void {
    if (!remove(this.entries, purchase)) return;
    remove(this.byItem.get(purchase.itemId) ?? [], purchase);
    const key = shopKeyOf(purchase);
    const shop = this.shops.get(key);
    if (shop && --shop.count === 0) this.shops.delete(key);
  }
}
