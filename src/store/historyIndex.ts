import { RunningSums } from "@/rules/history/spending/runningSums";
import type { Household, Purchase } from "@/rules/model";
import type { Edit } from "@/rules/model/draft";
import { LedgerIndex } from "@/rules/model/ledgers";

/** Purchase history in memory, with the sums that are kept up as it changes. */
export class HistoryIndex extends LedgerIndex<"purchases"> {
  readonly sums = new RunningSums();
  private readonly changedCategories = new Map<string, string>();

  /** Takes the items as loading begins, and follows their edits from then on. */
  constructor(private readonly itemsAtStart: Household["items"]) {
    super("purchases");
  }

  override apply(edits: readonly Edit[]): boolean {
    for (const edit of edits) {
      if (edit.collection === "items" && edit.after)
        this.refile(edit.after.id, edit.after.category);
    }
    return super.apply(edits);
  }

  protected override count(purchase: Purchase, change: 1 | -1): void {
    this.sums.add(purchase, this.categoryOf(purchase.itemId), change);
  }

  private categoryOf(itemId: string): string {
    return this.changedCategories.get(itemId) ?? this.itemsAtStart.get(itemId)?.category ?? "";
  }

  private refile(itemId: string, category = ""): void {
    const old = this.categoryOf(itemId);
    if (old === category) return;
    this.changedCategories.set(itemId, category);
    for (const purchase of this.loadedOfItem(itemId)) {
      this.sums.add(purchase, category, 1);
      this.sums.add(purchase, old, -1);
    }
  }
}
