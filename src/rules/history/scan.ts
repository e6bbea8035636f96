import type { Work } from "../work";

const SLICE = 500;

/** Visits each member in turn, with pauses. A short list is done in one step. */
export function* scan<T>(members: readonly T[], visit: (member: T) => void): Work<void> {
  for (let start = 0; start < members.length; start += SLICE) {
    if (start > 0) yield start / members.length;
    members.slice(start, start + SLICE).forEach(visit);
  }
}
