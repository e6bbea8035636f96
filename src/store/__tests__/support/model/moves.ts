import fc from "fast-check";
import { times } from "../households";
import { FAULTS } from "../memoryStore";
import { believeClock } from "../oracle/world";
import { CHECK_MOVES } from "./checkMoves";
import { HISTORY_MOVES } from "./historyMoves";
import { STOCK_MOVES } from "./stockMoves";

/**
 * Each thing that a shopper can do, once to the `app` and once to the `oracle`.
 * - `when`: whether a screen would offer it.
 * - `prepare`: work that comes before the tap, such as reading a file.
 * - `undo`: "none", "untouched" or "outlivesMidnight", unless it is undone in the usual way.
 * - `folds`: the app may fold old events.
 */
export const MOVES = {
  ...CHECK_MOVES,
  ...HISTORY_MOVES,
  ...STOCK_MOVES,
  undo: { weight: 8, app: (actions) => actions.undo() },
  believeClock: { weight: 5, app: (actions) => actions.bringDatesBack(), oracle: believeClock },
  leaveApp: { weight: 5, undo: "untouched", folds: true, app: (actions) => actions.foldJournals() },
  backUpAndRestore: {
    undo: "none",
    prepare: async (phone) => phone.actions.readBackup(Buffer.from((await phone.backup()).text)),
    app: (actions, { prepared }) =>
      actions.restore(prepared.snapshot).then(
        () => true,
        () => false
      ),
  },
};

export const SHOPS = ["North", "South"];
/** The starter list knows none of them, so their guessed rate is the plain one. */
const NAMES = ["Aonori", "Bottarga", "Cassareep", "Dukkah"];
const ZONES = [
  "UTC",
  "America/Los_Angeles",
  "Europe/Berlin",
  "Pacific/Kiritimati",
  "Asia/Kathmandu",
];

const upTo = (max) => fc.noBias(fc.nat(max));
const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));
const oneIn = (odds, arbitrary) =>
  fc.tuple(upTo(odds - 1), arbitrary).map(([draw, value]) => (draw ? undefined : value));

/** A move, the choices that it may use, and what befalls the phone around it. */
export const steps = fc.record({
  move: oneOf(
    ...Object.entries(MOVES).flatMap(([name, { weight = 1 }]) => times(weight, () => name))
  ),
  name: oneOf(...NAMES),
  other: oneOf(...NAMES),
  yes: oneOf(true, false),
  pick: upTo(3),
  quantity: oneOf(1, 2, 3, 40, 998),
  cents: oneOf(undefined, 0, 110, 1999),
  shop: oneOf(undefined, ...SHOPS),
  amount: oneOf(0, 0.25, 1, 6.5, 300),
  consumptionValue: oneOf(0.5, 2, 16, 64),
  daysAgo: oneOf(0, 1, 2, 5, 12, 30),
  hours: oneIn(4, oneOf(5, 13, 24, 24, 24, 72, 200, 200, 4800, -7, -20, -30, -100)),
  daysWrong: oneIn(12, oneOf(0, 0, 0, 0, 0, 0, 400, -400)),
  zone: oneIn(30, oneOf(...ZONES)),
  justLaunched: oneIn(15, fc.constant(true)),
  fault: oneIn(6, fc.record({ kind: oneOf(...FAULTS, "full"), at: upTo(6) })),
});
