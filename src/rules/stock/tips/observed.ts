import type { Day } from "../../model";
import { daysBetween } from "../../text/days";
import { withoutFloatError } from "../estimate";
import { fadeAfter } from "../habit";
import type { Evidence, Stretch } from "./evidence";

interface ObservedRate {
  /** Units a day. */
  rate: number;
  /** How far from it the true rate could well be, as a share of it. */
  doubt: number;
  /** The counts give only a limit, so use may be any amount faster. */
  atLeast: boolean;
}

const LEAST_DOUBT = 0.15;
/** How far chance can move one counted week, or one purchase. */
const CHANCE = 0.7;
const STANDARD_ERRORS = { counts: 2, purchases: 1.5 };

const sumOf = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

/** The fading average of some stretches, and its standard error as a share of it. */
function averageOf(stretches: readonly Stretch[], today: Day) {
  const faded = stretches.map(({ to, units, days }) => {
    const weight = fadeAfter(daysBetween(to, today));
    return { units: units * weight, days: days * weight };
  });
  const used = sumOf(faded.map(({ units }) => units));
  const rate = used / sumOf(faded.map(({ days }) => days));
  const squares = sumOf(faded.map(({ units, days }) => (units - rate * days) ** 2));
  return { rate, scatter: Math.sqrt((squares * faded.length) / (faded.length - 1)) / used };
}

function doubtOf(stretches: number, scatter: number, chances: number): number {
  if (stretches < 2) return Infinity;
  return Math.max(LEAST_DOUBT, Math.hypot(scatter, CHANCE / Math.sqrt(chances)));
}

/**
 * An open stretch can pull the rate one way only. Running out can show that use is faster, and a
 * long wait since the last purchase that it is slower.
 */
export function observedRate({ kind, stretches }: Evidence, today: Day): ObservedRate | undefined {
  const closed = stretches.filter((stretch) => !stretch.open);
  const all = averageOf(stretches, today);
  const seen = closed.length > 0 ? averageOf(closed, today) : all;
  const weeks = sumOf(stretches.map(({ days }) => days)) / 7;
  const observed =
    kind === "counts"
      ? {
          rate: Math.max(all.rate, seen.rate),
          doubt: doubtOf(stretches.length, STANDARD_ERRORS.counts * all.scatter, weeks),
          atLeast: closed.length === 0,
        }
      : {
          rate: Math.min(all.rate, seen.rate),
          doubt: doubtOf(
            closed.length,
            STANDARD_ERRORS.purchases * seen.scatter,
            closed.length + 1
          ),
          atLeast: false,
        };
  return withoutFloatError(all.rate) > 0 ? observed : undefined;
}
