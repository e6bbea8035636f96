import { daysFrom } from "./steps";

/** One day behind the latest day seen is only a flight west. */
export function troubleIn({ clockDay, latestDay, jumps }) {
  if (daysFrom(clockDay, latestDay) <= 1) return undefined;
  const inJump = jumps.some(({ from, to }) => from <= clockDay && clockDay < to);
  return inJump ? "cameBack" : "looksWrong";
}

export const todayIn = (world) =>
  troubleIn(world) === "looksWrong" ? world.latestDay : world.clockDay;

/** A jump is forgotten once the clock has run on for as long again. */
export function seeDay(world, today) {
  world.jumps = [...world.jumps, { from: world.latestDay, to: today }].filter(
    ({ from, to }) => daysFrom(from, to) > 1 && daysFrom(to, today) < daysFrom(from, to)
  );
  world.latestDay = today;
}
