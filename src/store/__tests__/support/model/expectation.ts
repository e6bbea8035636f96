import { dropUnusedOneOffs } from "../oracle/items";
import { fold } from "../oracle/stock";
import { changed, readClock } from "../oracle/world";
import { MOVES } from "./moves";

// What is expected is a world and, while Undo is on offer, the world that it leads back to.

/** For what Undo does not take back. */
const inBothWorlds = ({ world, undo }, change) => ({
  world: changed(world, change),
  undo: undo && { ...undo, world: changed(undo.world, change) },
});

export const subjectsIn = (world, name) => ({
  world,
  item: world.items[name],
  line: world.lines[name],
});

/**
 * A new day may end the offer of Undo. Where the app keeps it, it must lead to the world that would
 * have been without the action, but for the receipt.
 */
export function onDay(before, clockDay, { movedOn, keepsUndo }) {
  if (clockDay === before.world.clockDay) return before;
  const { world, undo } = inBothWorlds(before, (it) => readClock(it, clockDay));
  if (!undo || !movedOn) return { world, undo };
  undo.world.receipt = world.receipt;
  return keepsUndo || undo.outlivesMidnight ? { world, undo } : { world };
}

/** Saving what was there already may count as a change, and `newUndo` says that it did. */
export function afterMove(before, given, { newUndo }) {
  const { oracle, undo, removesLine } = MOVES[given.move];
  const { name } = given;
  function change(world) {
    oracle?.(world, { ...given, ...subjectsIn(world, name) });
    dropUnusedOneOffs(world);
  }
  if (given.move === "undo") return { world: (before.undo ?? before).world };
  if (undo === "untouched") return inBothWorlds(before, change);
  const world = changed(before.world, change);
  if (undo === "none") return { world };
  if (!newUndo && JSON.stringify(world) === JSON.stringify(before.world)) return before;

  // Remove, add again, undo: the old row is back.
  const again = given.move === "flick" && before.undo?.removed === name;
  return {
    world,
    undo: {
      world: { ...(again ? before.undo : before).world, told: world.told },
      removed: removesLine && given.line && !world.lines[name] ? name : undefined,
      outlivesMidnight: undo === "outlivesMidnight",
    },
  };
}

/** The app chooses how far to fold, and the oracle works out what that leaves. */
export function afterFolding(before, name, date, forGood) {
  const change = (world) => fold(world, world.items[name], date);
  return forGood
    ? inBothWorlds(before, change)
    : { ...before, world: changed(before.world, change) };
}
