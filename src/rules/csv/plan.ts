import type { Draft } from "../model/draft";
import type { Day, Household } from "../model";
import { nameKey } from "../text/names";
import { stretch, visitEach } from "../progress";
import type { Work } from "../work";

/** Shown as "Line 3, value: must be more than 0". */
export interface Skipped {
  line: number;
  column?: string;
  cause: string;
}

/** What an import would do, for the shopper to look over before it does it. */
export interface ImportPlan {
  added: number;
  updated: number;
  unchanged: number;
  overwrittenCounts: number;
  skipped: Skipped[];
  /** Matches rows afresh against the draft, so applying twice changes nothing more. */
  apply(draft: Draft, keepCounts: boolean): void;
}

export type Outcome =
  | Skipped
  | {
      effect: "added" | "updated" | "unchanged";
      overwritesCount?: boolean;
      write: ImportPlan["apply"];
    };

/** Makes the function that says what each entry does to this household. */
type Matcher<Entry> = (
  entries: readonly Entry[],
  household: Household,
  today: Day
) => Work<(entry: Entry) => Outcome>;

export function* groupedByName<T extends { name: string }>(
  records: Iterable<T>
): Work<Map<string, T[]>> {
  const groups = new Map<string, T[]>();
  yield* visitEach([...records], (record) => {
    const key = nameKey(record.name);
    const namesakes = groups.get(key);
    if (namesakes) namesakes.push(record);
    else groups.set(key, [record]);
  });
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

function withoutPausing<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

export function* planImport<Entry>(
  reading: Work<{ entries: Entry[]; skipped: Skipped[] }>,
  matcher: Matcher<Entry>,
  household: Household,
  today: Day
): Work<ImportPlan> {
  const { entries, skipped } = yield* stretch(0, 0.8, reading);
  const plan: ImportPlan = {
    added: 0,
    updated: 0,
    unchanged: 0,
    overwrittenCounts: 0,
    skipped,
    apply(draft, keepCounts) {
      const outcomeNow = withoutPausing(matcher(entries, draft.household, draft.today));
      for (const outcome of entries.map(outcomeNow)) {
        if ("effect" in outcome) outcome.write(draft, keepCounts);
      }
    },
  };

  const outcomeOf = yield* stretch(0.8, 0.8, matcher(entries, household, today));
  const tally = visitEach(entries, (entry) => {
    const outcome = outcomeOf(entry);
    if ("cause" in outcome) skipped.push(outcome);
    else {
      plan[outcome.effect] += 1;
      if (outcome.overwritesCount) plan.overwrittenCounts += 1;
    }
  });
  yield* stretch(0.8, 1, tally);
  skipped.sort((a, b) => a.line - b.line);
  return plan;
}
