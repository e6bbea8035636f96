import { countLeading } from "../lists";
import type { Day, Ledger, Records } from ".";
import type { Edit } from "./draft";

export const LEDGER_DATE: { [L in Ledger]: (record: Records[L]) => Day } = {
  events: (event) => event.date,
  purchases: (purchase) => purchase.date,
  confirmedChecks: (check) => check.createdDate,
};

export const LEDGERS = Object.keys(LEDGER_DATE) as Ledger[];

/** By date, and within a day by order of entry. */
export function oldestFirst<L extends Ledger>(ledger: L) {
  const dateOf = LEDGER_DATE[ledger];
  return (a: Records[L], b: Records[L]): number => {
    const first = dateOf(a);
    const second = dateOf(b);
    return first === second ? a.sequence - b.sequence : first < second ? -1 : 1;
  };
}

const NONE: readonly never[] = [];

/** A ledger in memory, newest first. It is filled page by page while edits go on. */
export class LedgerIndex<L extends Ledger> {
  /** Changed in place. */
  readonly entries: Records[L][] = [];
  private readonly byItem = new Map<string, Records[L][]>();
  /** The sequences of records edited since loading began, whose stored form is out of date. */
  private editedWhileLoading: Set<number> | undefined = new Set();
  private readonly compare: (a: Records[L], b: Records[L]) => number;

  constructor(private readonly ledger: L) {
    this.compare = oldestFirst(ledger);
  }

  get complete(): boolean {
    return this.editedWhileLoading === undefined;
  }

  /** Empty until complete. The array is replaced when it changes, so it can key a cache. */
  ofItem(itemId: string): readonly Records[L][] {
    return this.complete ? this.loadedOfItem(itemId) : NONE;
  }

  /** As much as has loaded, which is the newest. */
  loadedOfItem(itemId: string): readonly Records[L][] {
    return this.byItem.get(itemId) ?? NONE;
  }

  /** Pages come newest first, each with its records oldest first. */
  addStoredPage(page: readonly Records[L][]): void {
    for (let at = page.length - 1; at >= 0; at -= 1) {
      const record = page[at];
      if (record && !this.editedWhileLoading?.has(record.sequence)) this.add(record);
    }
  }

  finishLoading(): this {
    this.editedWhileLoading = undefined;
    return this;
  }

  /** Says whether any edit was to this ledger. */
  apply(edits: readonly Edit[]): boolean {
    const touchedItems = new Set<string>();
    for (const edit of edits) {
      if (edit.collection !== this.ledger) continue;
      const { before, after } = edit as { before?: Records[L]; after?: Records[L] };
      const subject = before ?? after;
      if (!subject) continue;
      this.editedWhileLoading?.add(subject.sequence);
      if (!touchedItems.has(subject.itemId)) {
        touchedItems.add(subject.itemId);
        this.byItem.set(subject.itemId, this.loadedOfItem(subject.itemId).slice());
      }
      if (before) this.drop(before);
      if (after) this.add(after);
    }
    return touchedItems.size > 0;
  }

  protected add(record: Records[L]): void {
    this.insert(this.entries, record);
    const own = this.byItem.get(record.itemId);
    if (own) this.insert(own, record);
    else this.byItem.set(record.itemId, [record]);
  }

  /** Says whether it was there. */
  protected drop(record: Records[L]): boolean {
    this.remove(this.byItem.get(record.itemId) ?? [], record);
    return this.remove(this.entries, record);
  }

  /** Where this record is, or belongs. */
  private placeOf(list: readonly Records[L][], record: Records[L]): number {
    return countLeading(list, (other) => this.compare(other, record) > 0);
  }

  private insert(list: Records[L][], record: Records[L]): void {
    const last = list[list.length - 1];
    if (!last || this.compare(last, record) > 0) list.push(record);
    else list.splice(this.placeOf(list, record), 0, record);
  }

  private remove(list: Records[L][], record: Records[L]): boolean {
    const at = this.placeOf(list, record);
    return list[at]?.sequence === record.sequence && list.splice(at, 1).length > 0;
  }
}

export type Ledgers = { readonly [L in Ledger]: LedgerIndex<L> };

export function applyToLedgers(ledgers: Ledgers, edits: readonly Edit[]): Ledger[] {
  return LEDGERS.filter((ledger) => ledgers[ledger].apply(edits));
}

/** Those of a household with no past. */
export const emptyLedgers = (): Ledgers => ({
  events: new LedgerIndex("events").finishLoading(),
  purchases: new LedgerIndex("purchases").finishLoading(),
  confirmedChecks: new LedgerIndex("confirmedChecks").finishLoading(),
});

/** A rule needs a ledger that has not finished loading. The store runs it again once it has. */
export class StillLoading extends Error {
  override name = "StillLoading";

  constructor(readonly ledger: Ledger) {
    super();
  }
}
