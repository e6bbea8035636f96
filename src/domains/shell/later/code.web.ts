import { createStore } from "zustand";
import type { LaterCode, Screens } from "./code";

export const laterCode = createStore<LaterCode>(() => ({}));

/** Gives nothing when there is no signal and the browser has no copy yet. */
export async function loadLaterCode(): Promise<Screens | undefined> {
  try {
    laterCode.setState({ screens: await import("./screens") });
  } catch {
    laterCode.setState({ failed: true });
  }
  return laterCode.getState().screens;
}
