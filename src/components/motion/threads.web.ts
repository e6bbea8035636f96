// A browser has one thread, so a shared value is only a variable.
import { useState } from "react";

export const makeMutable = <T>(value: T) => ({
  get: () => value,
  set: (next: T) => void (value = next),
});

export const useSharedValue = <T>(first: T) => useState(() => makeMutable(first))[0];

export const scheduleOnRN = <Args extends unknown[]>(run: (...args: Args) => void, ...args: Args) =>
  queueMicrotask(() => run(...args));

export const scheduleOnUI = (run: () => void) => queueMicrotask(run);
