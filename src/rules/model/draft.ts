import { RESIDENT_KEY } from "./household";
import type { Collection, Day, Household, Records, Resident, Settings } from ".";

/** One record's change. No `before` means it was added, and no `after` that it was removed. */
export interface EditOf<C extends Collection> {
  collection: C;
  before?: Records[C];
  after?: Records[C];
}

export type Edit = { [C in Collection]: EditOf<C> }[Collection];

/** What a rule may know of the world. */
interface Moment {
  today: Day;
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

  constructor(
    readonly original: Household,
    readonly moment: Moment
  ) {
    this.household = original;
  }

  get today(): Day {
    return this.moment.today;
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
    this.edits.push(edit as Edit);
    // Any edit makes a new household, so that identity tells whether anything has changed.
    if (this.household === this.original) this.household = { ...this.original };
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
