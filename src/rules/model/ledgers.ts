import { groupedBy } from "../groups";
import { countLeading } from "../lists";
import type { Day, Ledger, Records } from ".";
import type { Edit, EditOf } from "./draft";
import { patchSorted } from "./patchSorted";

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
  private readonly newestFirst = (a: Records[L], b: Records[L]) => this.compare(b, a);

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
      if (record && !this.editedWhileLoading?.has(record.sequence)) this.addStored(record);
    }
  }

  finishLoading(): this {
    this.editedWhileLoading = undefined;
    return this;
  }

  /** Says whether any edit was to this ledger. */
  apply(edits: readonly Edit[]): boolean {
    const gone = new Map<number, Records[L]>();
    const added = new Map<number, Records[L]>();
    const own = edits.filter((edit) => edit.collection === this.ledger) as EditOf<L>[];
    for (const { before, after } of own) {
      const subject = before ?? after;
      if (subject) this.editedWhileLoading?.add(subject.sequence);
      if (before && !added.delete(before.sequence) && this.holds(before))
        gone.set(before.sequence, before);
      if (after) added.set(after.sequence, after);
    }
    if (own.length > 0) this.patch([...gone.values()], [...added.values()]);
    return own.length > 0;
  }

  /** Told of each record that comes or goes. */
  protected count(_record: Records[L], _change: 1 | -1): void {}

  private patch(gone: Records[L][], added: Records[L][]): void {
    patchSorted(this.entries, { gone, added }, this.newestFirst);
    const goneOf = groupedBy(gone, (record) => record.itemId);
    const addedOf = groupedBy(added, (record) => record.itemId);
    for (const itemId of new Set([...goneOf.keys(), ...addedOf.keys()])) {
      const own = this.loadedOfItem(itemId).slice();
      const changes = { gone: goneOf.get(itemId) ?? NONE, added: addedOf.get(itemId) ?? NONE };
      patchSorted(own, changes, this.newestFirst);
      this.byItem.set(itemId, own);
    }
    for (const record of gone) this.count(record, -1);
    for (const record of added) this.count(record, 1);
  }

  private addStored(record: Records[L]): void {
    this.insert(this.entries, record);
    const own = this.byItem.get(record.itemId);
    if (own) this.insert(own, record);
    else this.byItem.set(record.itemId, [record]);
    this.count(record, 1);
  }

  private insert(list: Records[L][], record: Records[L]): void {
    const last = list[list.length - 1];
    if (!last || this.compare(last, record) > 0) list.push(record);
    else patchSorted(list, { gone: NONE, added: [record] }, this.newestFirst);
  }

  private holds(record: Records[L]): boolean {
    const own = this.loadedOfItem(record.itemId);
    const at = countLeading(own, (other) => this.compare(other, record) > 0);
    return own[at]?.sequence === record.sequence;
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
