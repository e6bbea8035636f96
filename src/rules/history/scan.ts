import { visitEach } from "../progress";

/** Enough to fill History's first screen before any pause. */
const ENTRIES_PER_PAUSE = 500;

export const scan = <T>(members: readonly T[], visit: (member: T) => void) =>
  visitEach(members, visit, ENTRIES_PER_PAUSE);
