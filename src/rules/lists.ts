import { groupedBy } from "./groups";

/** How many members lead the list with `test` true, where it is false for all the rest. */
export function countLeading<T>(sorted: readonly T[], test: (member: T) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(sorted[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Of an even number, the upper of the middle two. */
export const median = (values: readonly number[]): number | undefined =>
  [...values].sort((a, b) => a - b)[values.length >> 1];

/** Among equals, the one that comes first. */
export function commonest<T>(values: readonly T[]): T | undefined {
  const alike = [...groupedBy(values, (value) => value).values()];
  return alike.sort((a, b) => b.length - a.length)[0]?.[0];
}
