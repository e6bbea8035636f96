import Fuse from "fuse.js";
import { onceEachObject } from "../onceEach";
import { searchKey } from "./names";

// Fuzzy matching is slow and loose, so it only runs when plain matching finds little.
const ENOUGH_PLAIN_MATCHES = 3;
const SHORTEST_TYPO = 4;
/** The share of a query's letters that may be wrong. */
const TYPO_SHARE = 0.34;

interface Searchable {
  name: string;
  category?: string;
  /** Other words that find it, such as a former name. */
  keywords?: string;
}

interface Entry<T> {
  record: T;
  name: string;
  all: string;
}

const entryFor = onceEachObject((record: Searchable): Entry<Searchable> => {
  const name = searchKey(record.name);
  const rest = searchKey(`${record.category ?? ""} ${record.keywords ?? ""}`);
  return { record, name, all: `${name} ${rest}` };
});

export const searchWords = (query: string): string[] =>
  searchKey(query).split(/\s+/).filter(Boolean);

function holdsEnough(name: string, parts: readonly string[], needed: number): boolean {
  let found = 0;
  for (const part of parts) if (name.includes(part)) found += 1;
  return found >= needed;
}

function typoMatches<T>(entries: readonly Entry<T>[], key: string): Entry<T>[] {
  // A name within a typo or two has nearly all of the query's letters. Most names fail here.
  const letters = [...new Set(key)];
  const needed = letters.length - Math.ceil(key.length / 6);
  // Each typo also spoils at most two of its pairs of neighbouring letters.
  const pairs = Array.from({ length: key.length - 1 }, (_, at) => key.slice(at, at + 2));
  const neededPairs = pairs.length - 2 * Math.floor(key.length * TYPO_SHARE);
  const near = entries.filter(
    ({ name }) => holdsEnough(name, pairs, neededPairs) && holdsEnough(name, letters, needed)
  );
  const fuse = new Fuse(near, { keys: ["name"], threshold: TYPO_SHARE, ignoreLocation: true });
  return fuse.search(key, { limit: 20 }).map((result) => result.item);
}

/** Names that start with the query, then other plain matches, then likely typos. */
export function searchByName<T extends Searchable>(records: readonly T[], query: string) {
  const words = searchWords(query);
  if (words.length === 0) return records;
  const key = words.join(" ");
  const entries = records.map(entryFor) as Entry<T>[];
  const plain = entries.filter(({ all }) => words.every((word) => all.includes(word)));
  const typos =
    plain.length < ENOUGH_PLAIN_MATCHES && key.length >= SHORTEST_TYPO
      ? typoMatches(entries, key)
      : [];
  const ranked = new Set([...plain.filter(({ name }) => name.startsWith(key)), ...plain, ...typos]);
  return [...ranked].map((entry) => entry.record);
}
