import type { Day, DayRange } from "../../model";
import { daysBetween, laterDay } from "../../text/days";
import { withoutFloatError } from "../estimate";
import { HALF_LIFE_DAYS } from "../habit";
import { daysAtHome, inStartOrder } from "../journal/daysAway";
import { boughtOnOf } from "../journal/replay";
import type { Past } from "./past";

/** An amount used over some days at home. */
export interface Stretch extends DayRange {
  units: number;
  days: number;
  /**
   * It gives only a limit. Between counts, the stock ran out on an unknown day or purchases may be
   * missing. After the last purchase, there may be some left.
   */
  open: boolean;
}

export interface Evidence {
  kind: "counts" | "purchases";
  /** On how many days they were made. */
  size: number;
  stretches: Stretch[];
}

const SHORTEST_STRETCH = 7;

const holdsLapse = (from: Day, to: Day, { lapses }: Past) =>
  lapses.some((lapse) => from < lapse.to && lapse.from <= to);

/** Counts that are close together, or too rough to show any use, say little one by one. */
function joined(stretches: readonly Stretch[]): Stretch[] {
  const longer: Stretch[] = [];
  for (const { from, to, units, days, open } of stretches) {
    const last = longer.at(-1);
    if (last && (last.days < SHORTEST_STRETCH || withoutFloatError(last.units) <= 0)) {
      Object.assign(last, { to, units: last.units + units, days: last.days + days });
      last.open ||= open;
    } else longer.push({ from, to, units, days, open });
  }
  return longer;
}

/** What was used between two counts is the first, plus what was bought, less the second. */
function fromCounts(past: Past): Evidence {
  const counts: { date: Day; quantity: number; bought: number; firstBought?: Day }[] = [];
  let since: { bought: number; firstBought?: Day } = { bought: 0 };
  for (const event of past.journal) {
    const { kind, date, quantity } = event;
    if (kind === "purchase") {
      since = { firstBought: boughtOnOf(event), ...since, bought: since.bought + quantity };
    } else if (kind === "count") {
      // A second count on one day corrects the first.
      const corrected = counts.at(-1)?.date === date ? counts.pop() : undefined;
      const bought = since.bought + (corrected?.bought ?? 0);
      counts.push({ ...since, ...corrected, date, quantity, bought });
      since = { bought: 0 };
    }
  }

  const stretches = counts.flatMap(({ date: to, quantity, bought, firstBought = to }, at) => {
    const start = counts[at - 1];
    if (!start) return [];
    // Nothing is used while the cupboard is empty.
    const from = start.quantity === 0 ? laterDay(start.date, firstBought) : start.date;
    const units = start.quantity + bought - quantity;
    const open = quantity === 0 || holdsLapse(from, to, past);
    return { from, to, units, days: daysAtHome(from, to, past.away), open };
  });
  return {
    kind: "counts",
    size: counts.length,
    stretches: joined(stretches.filter(({ days }) => days > 0)),
  };
}

/** What was bought on one day is taken to have lasted until the next day of buying, or until now. */
export function fromPurchases(past: Past): Evidence {
  const bought: { from: Day; units: number }[] = [];
  let countedSince = 0;
  for (const event of past.journal) {
    if (event.kind === "count") countedSince = event.quantity;
    if (event.kind !== "purchase") continue;
    const [last, from] = [bought.at(-1), boughtOnOf(event)];
    if (last && from <= last.from) last.units += event.quantity;
    else bought.push({ from, units: event.quantity });
    countedSince = 0;
  }

  const excused = inStartOrder([...past.away, ...past.lapses]);
  const stretches = bought.flatMap(({ from, units }, at) => {
    const next = bought[at + 1];
    const to = next?.from ?? past.today;
    const days = daysAtHome(from, to, excused);
    if (days <= 0 || (next && holdsLapse(from, to, past))) return [];
    // A full cupboard explains a long wait for the next purchase.
    return { from, to, days, units: next ? units : Math.max(units, countedSince), open: !next };
  });
  return { kind: "purchases", size: bought.length, stretches };
}

/** Counts outrank purchases for as long as the shopper keeps counting. */
export function evidenceIn(past: Past): Evidence {
  const counted = fromCounts(past);
  const latest = counted.stretches.at(-1);
  return latest && daysBetween(latest.to, past.today) <= HALF_LIFE_DAYS
    ? counted
    : fromPurchases(past);
}
