import type { Day, Settings } from ".";
import { daysBetween } from "../text/days";

/** The clock jumped ahead and has come back, or it is behind for no known reason. */
export type ClockTrouble = "cameBack" | "looksWrong";

export function clockTrouble(
  { lastRolloverDate, clockJumps = [] }: Settings,
  clockDay: Day
): ClockTrouble | undefined {
  // One day behind is only a flight west.
  if (daysBetween(clockDay, lastRolloverDate) <= 1) return undefined;
  return clockJumps.some(({ from, to }) => from <= clockDay && clockDay < to)
    ? "cameBack"
    : "looksWrong";
}

/** The app's today: the clock's, or the latest day seen while the clock looks wrong. */
export const todayBy = (settings: Settings, clockDay: Day): Day =>
  clockTrouble(settings, clockDay) === "looksWrong" ? settings.lastRolloverDate : clockDay;

/**
 * The gaps between days seen that could yet prove to be a wrong clock, once today is seen. A gap is
 * believed when the clock has since run on for as long again.
 */
export function clockJumpsOn({ lastRolloverDate, clockJumps = [] }: Settings, today: Day) {
  const open = [...clockJumps, { from: lastRolloverDate, to: today }].filter(
    ({ from, to }) => daysBetween(from, to) > Math.max(1, daysBetween(to, today))
  );
  return open.length > 0 ? open : undefined;
}
