import { runInThisContext } from "node:vm";

// Jest gives tests a copy of `process`. Only a change to the real one's TZ reaches `Date`.
const { env } = runInThisContext("process");
const original = env.TZ;

export function setTimeZone(zone) {
  env.TZ = zone;
  const wanted = new Intl.DateTimeFormat("en", { timeZone: zone }).resolvedOptions().timeZone;
  const actual = new Intl.DateTimeFormat("en").resolvedOptions().timeZone;
  if (actual !== wanted) throw new Error(`The time zone is ${actual}, not ${wanted}.`);
}

export function resetTimeZone() {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
}
