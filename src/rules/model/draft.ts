import type { Collection, Day, Household, Ledger, Purchase, Records, Resident, Settings } from ".";
import { addToGroup, groupedBy } from "../groups";
import { todayBy } from "./calendar";
import { RESIDENT_KEY } from "./household";
import { LEDGER_DATE, type Ledgers, oldestFirst, StillLoading } from "./ledgers";

/** One record's change. No `before` means it was added, and no `after` that it was removed. */
export interface EditOf<C extends Collection> {
  collection: C;
  before?: Records[C];
  after?: Records[C];
}

export type Edit = { [C in Collection]: EditOf<C> }[Collection];

export const isLedgerEdit = (edit: Edit): edit is Extract<Edit, { collection: Ledger }> =>
  edit.collection in LEDGER_DATE;

/** The fields of `to` that are not as in `from`, if there are any. */
export function differences<T extends object>(from: T, to: T): Partial<T> | undefined {
  let changed: Partial<T> | undefined;
  for (const field of Object.keys({ ...from, ...to }) as (keyof T)[]) {
    if (from[field] !== to[field]) changed = { ...changed, [field]: to[field] } as Partial<T>;
  }
  return changed;
}

/** What a rule may know of the world. */
interface Moment {
  /** The date on the phone. Rules go by `Draft.today`. */
  clockDay: Day;
  /** An ISO instant. */
  now: string;
  newId: () => string;
}

/**
 * A household being changed. Rules write to a draft, which leaves the original untouched and lists
 * the edits, so saving, undoing and indexing all work from one account of what happened.
 */
export class Draft {
  readonly edits: Edit[] = [];
  household: Household;
  private readonly ledgerEdits = new Map<string, Edit[]>();

  constructor(
    readonly original: Household,
    private readonly ledgers: Ledgers,
    readonly moment: Moment
  ) {
    this.household = original;
  }

  get today(): Day {
    return todayBy(this.household.settings, this.moment.clockDay);
  }

  get changed(): boolean {
    return this.household !== this.original;
  }

  nextSequence(): number {
    this.household = { ...this.household, lastSequence: this.household.lastSequence + 1 };
    return this.household.lastSequence;
  }

  configure(settings: Partial<Settings>): void {
    this.household = { ...this.household, settings: { ...this.household.settings, ...settings } };
  }

  put<C extends Resident>(collection: C, record: Records[C]): void {
    const records = this.writable(collection);
    const key = RESIDENT_KEY[collection](record);
    this.log({ collection, before: records.get(key), after: record });
    records.set(key, record);
  }

  remove<C extends Resident>(collection: C, key: string): void {
    if (!this.household[collection].has(key)) return;
    const records = this.writable(collection);
    this.log({ collection, before: records.get(key) });
    records.delete(key);
  }

  /** Ledgers are not in the household, so rules log their edits directly. */
  log<C extends Collection>(edit: EditOf<C>): void {
    const logged = edit as Edit;
    this.edits.push(logged);
    if (isLedgerEdit(logged)) {
      addToGroup(
        this.ledgerEdits,
        logged.collection + (logged.before ?? logged.after)?.itemId,
        logged
      );
    }
    // Any edit makes a new household, so that identity tells whether anything has changed.
    if (this.household === this.original) this.household = { ...this.original };
  }

  /** A whole ledger as it was before this draft, newest first. */
  storedLedger<L extends Ledger>(ledger: L): readonly Records[L][] {
    if (!this.ledgers[ledger].complete) throw new StillLoading(ledger);
    return this.ledgers[ledger].entries;
  }

  /** An item's records as they now stand, newest first. */
  recordsOf<L extends Ledger>(ledger: L, itemId: string): readonly Records[L][] {
    this.storedLedger(ledger);
    return this.loadedRecordsOf(ledger, itemId);
  }

  /** These purchases as they now stand. Recent ones are found before all of history has loaded. */
  purchases(keys: readonly Pick<Purchase, "id" | "itemId">[]): Purchase[] {
    return [...groupedBy(keys, (key) => key.itemId)].flatMap(([itemId, own]) => {
      const missing = new Set(own.map((key) => key.id));
      const found = this.loadedRecordsOf("purchases", itemId).filter(({ id }) =>
        missing.delete(id)
      );
      if (missing.size > 0) this.storedLedger("purchases");
      return found;
    });
  }

  private loadedRecordsOf<L extends Ledger>(ledger: L, itemId: string): readonly Records[L][] {
    const stored = this.ledgers[ledger].loadedOfItem(itemId);
    const edits = this.ledgerEdits.get(ledger + itemId) as EditOf<L>[] | undefined;
    if (!edits) return stored;
    const records = new Map(stored.map((record) => [record.sequence, record]));
    for (const { before, after } of edits) {
      if (before) records.delete(before.sequence);
      if (after) records.set(after.sequence, after);
    }
    return [...records.values()].sort(oldestFirst(ledger)).reverse();
  }

  private writable<C extends Resident>(collection: C): Map<string, Records[C]> {
    if (this.household[collection] === this.original[collection]) {
      const copy = new Map<string, unknown>(this.original[collection]);
      this.household = { ...this.household, [collection]: copy };
    }
    return this.household[collection] as Map<string, Records[C]>;
  }
}

export type Rule<Result = void> = (draft: Draft) => Result;
