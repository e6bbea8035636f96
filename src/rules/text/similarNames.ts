import { onceEachObject } from "../onceEach";
import { findByName, searchKey } from "./names";

/** In a shorter name, one letter more often makes another word: butter and batter. */
const SHORTEST_MISSPELLING = 7;

/** What a noun shares with its English plural: "berr", "tomato", "loaf". */
const stemOf = (word: string) =>
  word.replace(/ves?$/, "f").replace(/(..)s{0,2}(?:ie|e|y)?s?$/, "$1");

/** The same for names that differ only in accents, hyphens, spaces or a plural. */
export const looseKey = (name: string): string =>
  searchKey(name)
    .split(/[\s.,-]+/)
    .map(stemOf)
    .join("");

const looseKeyOf = onceEachObject(({ name }: { name: string }) => looseKey(name));

/** A letter added, dropped, changed or swapped with the next. A digit tells two sizes apart. */
function oneSlipApart(a: string, b: string): boolean {
  const longest = Math.max(a.length, b.length);
  if (longest < SHORTEST_MISSPELLING || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < longest && a[at] === b[at]) at++;
  if (/\d/.test(a.charAt(at) + b.charAt(at))) return false;
  const restsMatch = (inA: number, inB: number) => a.slice(at + inA) === b.slice(at + inB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && restsMatch(2, 2);
  // A last letter is a kind, as in "Vitamin C".
  const changed = at < longest - 1 && restsMatch(1, 1);
  return swapped || changed || restsMatch(0, 1) || restsMatch(1, 0);
}

/** The record to ask "Did you mean …?" about. None when one has this very name. */
export function similarlyNamed<T extends { name: string }>(
  records: Iterable<T>,
  name: string
): T | undefined {
  const key = looseKey(name);
  if (key === "") return undefined;
  const all = [...records];
  const alike = all.filter((record) => looseKeyOf(record) === key);
  if (findByName(alike, name)) return undefined;
  return alike[0] ?? all.find((record) => oneSlipApart(looseKeyOf(record), key));
}
