import { addToGroup } from "../groups";
import type { Day, Household, Purchase } from "../model";
import type { Draft } from "../model/draft";
import { stretch, visitEach } from "../progress";
import { nameKey } from "../text/names";
import { finish, type Work } from "../work";
import type { DateQuestion } from "./history/dateOrder";

export interface NamedLine {
  line: number;
  name: string;
}

export interface Fault {
  column?: string;
  cause: string;
}

/** Shown under its name as "Line 3, value: must be more than 0". */
export type Skipped = NamedLine & Fault;

export interface Effect {
  effect: "added" | "updated" | "unchanged";
  /** What the row adds or changes. A function, as few rows of a long file are ever shown. */
  describe(keepCounts: boolean): string;
  /** It overwrites a count, and that is either all that it does or a part. */
  recounts?: "only" | "also";
}

export type PlannedRow = NamedLine & Effect;

export interface FileContents<Entry> {
  entries: Entry[];
  skipped: Skipped[];
  /** How the file was read. */
  remarks: string[];
  /** What may not be as the shopper means it. */
  warnings: string[];
  /** What the file cannot settle. */
  question?: DateQuestion;
}

/** The data that a file's rows are matched against. */
export interface Holdings {
  household: Household;
  today: Day;
  purchases(): readonly Purchase[];
}

export interface Matching {
  /** One for each entry. */
  outcomes: (PlannedRow | Skipped)[];
  warnings: string[];
  /** What the rows come to, beyond their number. */
  upshot?: string;
  write(draft: Draft, keepCounts: boolean): void;
}

type Totals = Record<Effect["effect"], number>;

/** What an import would do, for the shopper to look over before it does it. */
export interface ImportPlan extends Totals, Omit<FileContents<unknown>, "entries"> {
  rows: PlannedRow[];
  overwrittenCounts: number;
  upshot?: string;
  /** Matches rows afresh against the draft, so applying twice changes nothing more. */
  apply(draft: Draft, keepCounts: boolean): Totals & { skipped: number };
}

export const effectOf = ({ effect, recounts }: Effect, keepCounts: boolean): Effect["effect"] =>
  keepCounts && recounts === "only" ? "unchanged" : effect;

export function totalsOf(rows: readonly PlannedRow[], keepCounts: boolean): Totals {
  const totals = { added: 0, updated: 0, unchanged: 0 };
  for (const row of rows) totals[effectOf(row, keepCounts)] += 1;
  return totals;
}

export function* groupedByName<T extends { name: string }>(
  records: Iterable<T>
): Work<Map<string, T[]>> {
  const groups = new Map<string, T[]>();
  yield* visitEach([...records], (record) => addToGroup(groups, nameKey(record.name), record));
  return groups;
}

/** The filled cells that differ from the record. None when there are none. */
export function changesTo<T extends object>(record: T, cells: Partial<T>): Partial<T> | undefined {
  let changes: Partial<T> | undefined;
  for (const field of Object.keys(cells) as (keyof T)[]) {
    if (cells[field] === undefined || cells[field] === record[field]) continue;
    changes ??= {};
    changes[field] = cells[field];
  }
  return changes;
}

export type Outcome = Fault | (Effect & { warning?: string; write: Matching["write"] });

/** For a file whose rows are each written on their own. */
export function* rowByRow<Entry extends NamedLine>(
  entries: readonly Entry[],
  outcomeOf: (entry: Entry) => Outcome
): Work<Matching> {
  const outcomes: (NamedLine & Outcome)[] = [];
  yield* visitEach(entries, (entry) => {
    outcomes.push({ line: entry.line, name: entry.name, ...outcomeOf(entry) });
  });
  const accepted = outcomes.filter((outcome) => "effect" in outcome);
  return {
    outcomes,
    warnings: [...new Set(accepted.flatMap(({ warning }) => warning ?? []))],
    write: (draft, keepCounts) => accepted.forEach(({ write }) => write(draft, keepCounts)),
  };
}

const plannedIn = ({ outcomes }: Matching) => outcomes.filter((outcome) => "effect" in outcome);

export function* planImport<Entry>(
  reading: Work<FileContents<Entry>>,
  match: (entries: readonly Entry[], holdings: Holdings) => Work<Matching>,
  holdings: Holdings
): Work<ImportPlan> {
  const { entries, skipped, warnings, ...rest } = yield* stretch(0, 0.8, reading);
  const matching = yield* stretch(0.8, 1, match(entries, holdings));
  const rows = plannedIn(matching);
  const unmatched = matching.outcomes.filter((outcome) => "cause" in outcome);
  return {
    ...rest,
    ...totalsOf(rows, false),
    rows,
    overwrittenCounts: rows.filter((row) => row.recounts).length,
    skipped: skipped.concat(unmatched).sort((a, b) => a.line - b.line),
    upshot: matching.upshot,
    warnings: matching.warnings.concat(warnings),
    apply(draft, keepCounts) {
      const { household, today } = draft;
      const purchases = () => draft.storedLedger("purchases");
      const fresh = finish(match(entries, { household, today, purchases }));
      fresh.write(draft, keepCounts);
      const written = plannedIn(fresh);
      return {
        ...totalsOf(written, keepCounts),
        skipped: skipped.length + entries.length - written.length,
      };
    },
  };
}
