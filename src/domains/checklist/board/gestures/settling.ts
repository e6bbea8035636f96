import { DOUBLE_TAP_MS } from "@/components/controls/doubleTap";
import { makeMutable, scheduleOnRN } from "@/components/motion/threads";
import type { SectionName } from "../layout";
import { SLOP } from "./swipes";

/** How long the finger must rest before a row that slid under it takes a flick. */
const SETTLE_MS = 480;
/** Flicks that end no further apart than this are one run. */
const RUN_MS = 1000;

export interface Flick {
  section: SectionName;
  id: string;
  /** The row's place on the screen. */
  top: number;
  bottom: number;
  /**
   * Every flick sends a row of this section away, so the next one is meant for the next row, unless
   * it is only the second half of a double flick.
   */
  sendsAway: boolean;
}

/** Both sections share it, as their border can move. */
const lastFlick = makeMutable<Flick | null>(null);
const pastDoubleFlick = makeMutable(false);
let timers: ReturnType<typeof setTimeout>[] = [];
let run: ReturnType<typeof setTimeout> | undefined;

function forgetSoon() {
  timers.forEach(clearTimeout);
  timers = [
    setTimeout(() => pastDoubleFlick.set(true), DOUBLE_TAP_MS),
    setTimeout(() => lastFlick.set(null), SETTLE_MS),
  ];
}

export function noteFlick(flick: Flick): void {
  "worklet";
  lastFlick.set(flick);
  pastDoubleFlick.set(false);
  scheduleOnRN(forgetSoon);
}

export function justFlickedId(): string | undefined {
  "worklet";
  return lastFlick.get()?.id;
}

/** The flick whose place this row has only just slid into, if any. More of the same must miss it. */
export function unsettledBy(section: SectionName, id: string, y: number): Flick | null {
  "worklet";
  const last = lastFlick.get();
  if (last === null || y < last.top - SLOP || y >= last.bottom) return null;
  const meant = last.id === id || (last.sendsAway && pastDoubleFlick.get());
  return last.section === section && meant ? null : last;
}

/** Notes a flick that counts, and says whether it carries on a run. */
export function joinRun(): boolean {
  const running = run !== undefined;
  clearTimeout(run);
  run = setTimeout(() => (run = undefined), RUN_MS);
  return running;
}
