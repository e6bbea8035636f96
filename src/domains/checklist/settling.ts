import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SLOP } from "./swipes";

const SETTLE_MS = 450;

/** Where on the screen the last flick was. Both sections share it, as their border can move. */
const lastFlick = makeMutable<{ rowKey: string; top: number; bottom: number } | null>(null);
let expiry: ReturnType<typeof setTimeout> | undefined;

function forgetSoon() {
  clearTimeout(expiry);
  expiry = setTimeout(() => lastFlick.set(null), SETTLE_MS);
}

export function noteFlick(rowKey: string, top: number, height: number): void {
  "worklet";
  lastFlick.set({ rowKey, top: top - SLOP, bottom: top + height });
  scheduleOnRN(forgetSoon);
}

/** True for a row that has just slid into a flicked row's place. A double flick must miss it. */
export function isSettling(rowKey: string, y: number): boolean {
  "worklet";
  const last = lastFlick.get();
  return last !== null && last.rowKey !== rowKey && y >= last.top && y < last.bottom;
}
