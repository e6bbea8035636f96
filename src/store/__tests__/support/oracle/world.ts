import { seeDay, todayIn, troubleIn } from "./calendar";
import { book, linesOf } from "./checks";
import { earlier } from "./steps";
import { bringBack } from "./stock";

/** All that the oracle knows, as plain data. `told` counts up, and numbers whatever is entered. */
export const newWorld = (today) => ({
  clockDay: today,
  latestDay: today,
  jumps: [],
  told: 0,
  alwaysList: false,
  items: {},
  lines: {},
  history: [],
  receipt: [],
  trips: [],
});

/** A copy of the world with this change made. */
export function changed(world, change) {
  const copy = JSON.parse(JSON.stringify(world));
  change(copy);
  return copy;
}

/** The app reads the clock, and rolls over if the date has moved on. */
export function readClock(world, clockDay) {
  world.clockDay = clockDay;
  const today = todayIn(world);
  if (today <= world.latestDay) return;
  world.receipt = world.receipt.filter(({ by }) => by !== "hand");
  const due = linesOf(world).filter(({ ticked, date }) => ticked && date < today);
  book(world, due, "rollover");
  seeDay(world, today);
}

/** Fix, or "The phone's date is right". */
export function believeClock(world) {
  if (!troubleIn(world)) return;
  const today = (world.latestDay = world.clockDay);
  world.jumps = world.jumps.filter(({ to }) => to <= today);
  for (const item of Object.values(world.items)) bringBack(world, item);
  for (const record of [...world.history, ...linesOf(world)]) {
    record.date = earlier(record.date, today);
  }
}
