import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { SectionName } from "./layout";
import { SLOP } from "./swipes";

const SETTLE_MS = 450;

interface Flick {
  section: SectionName;
  id: string;
  top: number;
  bottom: number;
}

/** Where on the screen the last flick was. Both sections share it, as their border can move. */
const lastFlick = makeMutable<Flick | null>(null);
let expiry: ReturnType<typeof setTimeout> | undefined;

function forgetSoon() {
  clearTimeout(expiry);
  expiry = setTimeout(() => lastFlick.set(null), SETTLE_MS);
}

export function noteFlick(section: SectionName, id: string, top: number, height: number): void {
  "worklet";
  lastFlick.set({ section, id, top: top - SLOP, bottom: top + height });
  scheduleOnRN(forgetSoon);
}

export function justFlickedId(): string | undefined {
  "worklet";
  return lastFlick.get()?.id;
}

/** True for a row that has just slid into a flicked row's place. A double flick must miss it. */
export function isSettling(section: SectionName, id: string, y: number): boolean {
  "worklet";
  const last = lastFlick.get();
  if (last === null || (last.section === section && last.id === id)) return false;
  return y >= last.top && y < last.bottom;
}
