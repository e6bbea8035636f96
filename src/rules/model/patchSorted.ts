import { countLeading } from "../lists";

/** Well within what a call can take as arguments. */
const LONGEST_RUN = 5000;

/**
 * Takes members out of a sorted list and puts others in. Changes that lie together share one splice,
 * so the rest of a long list is moved once for them all, and not at all for a replacement.
 */
export function patchSorted<T>(
  list: T[],
  { gone, added }: { gone: readonly T[]; added: readonly T[] },
  compare: (a: T, b: T) => number
): void {
  const changes = [
    ...added.map((member) => ({ member, stays: true })),
    ...gone.map((member) => ({ member, stays: false })),
  ].sort((a, b) => compare(a.member, b.member));

  const runs: { from: number; to: number; members: T[] }[] = [];
  for (const { member, stays } of changes) {
    const at = countLeading(list, (other) => compare(other, member) < 0);
    let run = runs.at(-1);
    if (!run || at > run.to || run.members.length >= LONGEST_RUN)
      runs.push((run = { from: at, to: at, members: [] }));
    if (stays) run.members.push(member);
    else run.to = at + 1;
  }
  for (const { from, to, members } of runs.reverse()) list.splice(from, to - from, ...members);
}
