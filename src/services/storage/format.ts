import type { Collection, Preamble, PurchaseCheck } from "@/rules/model";
import { UnreadableError } from "./errors";
import { COLLECTIONS, noPages, type Page, type Pages } from "./pages";

export const FORMAT = 2;

export const KEY_PREFIX = "household/";
export const ROOT_KEY = `${KEY_PREFIX}root`;
export const keyOf = (id: string): string => KEY_PREFIX + id;

/** The revision that wrote this page or index. 0 for any other key. */
export const revisionOf = (key: string): number => parseInt(key.slice(KEY_PREFIX.length), 10) || 0;

// iOS keeps a value of up to 1,024 characters in a different place from a longer one, and moving
// between the two is not atomic.
const MIN_ROOT_LENGTH = 1100;

/** The one value that is ever overwritten, and so the commit point of every save. */
export interface Root extends Preamble {
  format: number;
  revision: number;
  /** The id of the list of pages. None while there are no pages. */
  index?: string;
  /** The open checks, when they fit in one page. More than that are paged like the rest. */
  checks: readonly PurchaseCheck[];
}

type IndexEntry = [id: string, first: string, count: number];

const isObject = (value: unknown) => typeof value === "object" && value !== null;

function parse(text: string | null, what: string): unknown {
  if (text === null) throw new UnreadableError(`${what} is missing.`);
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableError(`${what} is damaged.`);
  }
}

export const encodeRoot = (root: Root): string => JSON.stringify(root).padEnd(MIN_ROOT_LENGTH);

export function decodeRoot(text: string | null): Root {
  const root = parse(text, "The main record") as Partial<Root> | null;
  if (typeof root?.format === "number" && root.format > FORMAT) {
    throw new UnreadableError("It was saved by a newer version of the app.");
  }
  const whole =
    (root?.format === FORMAT || root?.format === 1) &&
    Number.isInteger(root.revision) &&
    Number.isInteger(root.lastSequence) &&
    typeof root.settings?.lastRolloverDate === "string" &&
    Array.isArray(root.checks) &&
    root.checks.every(isObject);
  if (!whole) throw new UnreadableError("The main record is damaged.");
  return root as Root;
}

export function encodeIndex(pages: Pages): string {
  const entries = (list: readonly Page[]) =>
    list.map(({ id, first, count }): IndexEntry => [id, first, count]);
  return JSON.stringify(
    Object.fromEntries(COLLECTIONS.map((name) => [name, entries(pages[name])]))
  );
}

/** `collections` are those that its format has. */
export function decodeIndex(text: string | null, collections: readonly Collection[]): Pages {
  const index = parse(text, "The list of records") as Record<Collection, IndexEntry[]> | null;
  const pages = noPages();
  for (const name of collections) {
    const entries = index?.[name];
    if (!Array.isArray(entries) || !entries.every(Array.isArray)) {
      throw new UnreadableError("The list of records is damaged.");
    }
    pages[name] = entries.map(([id, first, count]) => ({ id, first, count }));
  }
  return pages;
}

export function decodePage<C extends Collection>(page: Page<C>, text: string | null) {
  const records = parse(text, "A page of records");
  if (!Array.isArray(records) || records.length !== page.count || !records.every(isObject)) {
    throw new UnreadableError("A page of records is damaged.");
  }
  return records as NonNullable<Page<C>["records"]>;
}
