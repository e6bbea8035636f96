import type { Day, DayRange, Purchase } from "../../model";
import { earlierDay, formatDay, laterDay, monthOf, monthRange, shiftMonth } from "../../text/days";
import { formatCents, type Tally } from "../../text/money";
import { counted } from "../../text/wording";
import { monthsBetween, periodBefore, periodName } from "../periods";
import { type RunningSums, sumOf } from "./runningSums";

const MONTHS_CHARTED = 6;

interface SummedHistory {
  /** Newest first. */
  entries: readonly Purchase[];
  sums: RunningSums;
}

/** This month, or while it has no purchases the last one that had. */
function usualPeriod({ entries }: SummedHistory, today: Day): DayRange {
  return monthRange(monthOf(entries.find(({ date }) => date <= today)?.date ?? today));
}

/** Whole months, on pages that are counted back from a fixed end, so choosing one moves no bar. */
function chartAround({ entries, sums }: SummedHistory, day: Day, today: Day) {
  const newest = entries[0]?.date ?? today;
  const end = monthsBetween(newest, today) < MONTHS_CHARTED ? laterDay(newest, today) : newest;
  const back = (Math.floor(monthsBetween(day, end) / MONTHS_CHARTED) + 1) * MONTHS_CHARTED;
  const monthAt = (place: number) => shiftMonth(monthOf(end), place + 1 - back);
  const [earlier, later] = [monthAt(-1), monthAt(MONTHS_CHARTED)];
  return {
    bars: Array.from({ length: MONTHS_CHARTED }, (_, place) => {
      const month = monthAt(place);
      return { month, ...sums.ofMonth(month) };
    }),
    /** The nearest month of the page on each side, while history reaches that far. */
    earlier: earlier >= monthOf(entries.at(-1)?.date ?? today) ? earlier : undefined,
    later: later <= monthOf(end) ? later : undefined,
  };
}

const hasPrices = ({ count, unpriced }: Tally) => count > unpriced;

function periodToCompare({ entries, sums }: SummedHistory, elapsed: DayRange) {
  const range = periodBefore(elapsed);
  const total = sumOf(sums.days(range));
  const start = entries.at(-1)?.date ?? range.from;
  const recordedFrom = start > range.from ? start : undefined;
  return hasPrices(total) ? { name: periodName(range), total, recordedFrom } : undefined;
}

/** What was spent in a period, beside the one before. It reads sums only. */
export function spendingOf(history: SummedHistory, chosen: DayRange | undefined, today: Day) {
  const range = chosen ?? usualPeriod(history, today);
  const days = history.sums.days(range);
  const total = sumOf(days);
  const reached = laterDay(today, days[0]?.date ?? range.from);
  const elapsed = { from: range.from, to: earlierDay(range.to, reached) };
  return {
    range,
    elapsed,
    name: periodName(range) + (elapsed.to < range.to ? " so far" : ""),
    days,
    total,
    before: hasPrices(total) ? periodToCompare(history, elapsed) : undefined,
    chart: chartAround(history, range.to, today),
  };
}

export type Spending = ReturnType<typeof spendingOf>;

/** "$38.00 more than November 2026" */
export function describeComparison({ total, before }: Spending, currency: string) {
  if (!before) return undefined;
  const more = total.cents - before.total.cents;
  if (more === 0) return `The same as ${before.name}`;
  return `${formatCents(Math.abs(more), currency)} ${more > 0 ? "more" : "less"} than ${before.name}`;
}

/** A sentence for each thing that makes the earlier total short. */
export function gapsInComparison({ before }: Spending): string[] {
  const gaps: string[] = [];
  if (before?.recordedFrom)
    gaps.push(`History starts on ${formatDay(before.recordedFrom, "d MMM yyyy")}.`);
  if (before?.total.unpriced)
    gaps.push(`${before.name} had ${counted(before.total.unpriced, "unpriced purchase")}.`);
  return gaps;
}
