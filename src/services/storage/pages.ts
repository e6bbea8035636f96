import { countLeading } from "@/rules/lists";
import type { EditOf } from "@/rules/model/draft";
import { RESIDENT_KEY } from "@/rules/model/household";
import type { Collection, Ledger, Records } from "@/rules/model";
import { LEDGER_DATE } from "@/rules/model/ledgers";

const MAX_PAGE_RECORDS = 250;
const MAX_PAGE_CHARACTERS = 300_000;
/** How many of its last pages a collection keeps unpacked, so that Home and a confirm are quick. */
const PLAIN_PAGES = { ledger: 1, resident: 4 };
/** Enough for any safe integer, so that keys sort as their numbers do. */
const SEQUENCE_DIGITS = 16;

/** A run of one collection's records, in sort order. A stored page is never changed. */
export interface Page<C extends Collection = Collection> {
  id: string;
  /** The sort key of the first record, by which edits find their page. */
  first: string;
  count: number;
  /** Present when the page is held in memory. */
  records?: readonly Records[C][];
}

export type Pages = { [C in Collection]: readonly Page<C>[] };

const inDateOrder =
  <L extends Ledger>(ledger: L) =>
  (record: Records[L]) =>
    `${LEDGER_DATE[ledger](record)}/${String(record.sequence).padStart(SEQUENCE_DIGITS, "0")}`;

const SORT_KEY: { [C in Collection]: (record: Records[C]) => string } = {
  ...RESIDENT_KEY,
  events: inDateOrder("events"),
  purchases: inDateOrder("purchases"),
  confirmedChecks: inDateOrder("confirmedChecks"),
};

export const COLLECTIONS = Object.keys(SORT_KEY) as Collection[];

export const noPages = (): Pages =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, []])) as unknown as Pages;

export interface PageShelf {
  read<C extends Collection>(page: Page<C>): Promise<readonly Records[C][]>;
  /** Takes the JSON of a new page, and gives it an id. */
  add(text: string, count: number, packed: boolean): Promise<string>;
}

const pageFor = (pages: readonly Page[], key: string): number =>
  Math.max(0, countLeading(pages, ({ first }) => first <= key) - 1);

async function cut<C extends Collection>(
  collection: C,
  records: readonly Records[C][],
  size: number,
  plainPages: number,
  shelf: PageShelf
): Promise<Page<C>[]> {
  const pages: Page<C>[] = [];
  for (let start = 0; start < records.length; start += size) {
    const run = records.slice(start, start + size);
    const text = JSON.stringify(run);
    const packed = start + plainPages * size < records.length;
    if (text.length > MAX_PAGE_CHARACTERS && run.length > 1) {
      pages.push(...(await cut(collection, run, Math.ceil(run.length / 2), packed ? 0 : 1, shelf)));
    } else if (run[0]) {
      const id = await shelf.add(text, run.length, packed);
      pages.push({ id, first: SORT_KEY[collection](run[0]), count: run.length, records: run });
    }
  }
  return pages;
}

/** The pages after these edits. Only the pages that an edit touches are read or made anew. */
export async function editPages<C extends Collection>(
  collection: C,
  pages: readonly Page<C>[],
  edits: readonly EditOf<C>[],
  shelf: PageShelf
): Promise<readonly Page<C>[]> {
  const keyOf = SORT_KEY[collection];
  const touched = new Map<number, Map<string, Records[C] | undefined>>();
  const note = (key: string, record?: Records[C]) => {
    const at = pageFor(pages, key);
    touched.set(at, (touched.get(at) ?? new Map()).set(key, record));
  };
  for (const { before, after } of edits) {
    if (before) note(keyOf(before));
    if (after) note(keyOf(after), after);
  }

  let result = pages;
  // From the last page back, so that earlier positions stay true.
  for (const [at, changes] of [...touched].sort((a, b) => b[0] - a[0])) {
    const page = pages[at];
    for (const record of page ? await shelf.read(page) : []) {
      const key = keyOf(record);
      if (!changes.has(key)) changes.set(key, record);
    }
    const records = [...changes.keys()].sort().flatMap((key) => changes.get(key) ?? []);
    // The last page fills up, as ledgers grow at the end. Others split evenly, leaving room.
    const evenSize = Math.ceil(records.length / Math.ceil(records.length / MAX_PAGE_RECORDS));
    const size = at >= pages.length - 1 ? MAX_PAGE_RECORDS : evenSize;
    const plainPages = PLAIN_PAGES[collection in LEDGER_DATE ? "ledger" : "resident"];
    const pagesAfter = Math.max(0, result.length - 1 - at);
    const made = await cut(collection, records, size, plainPages - pagesAfter, shelf);
    result = result.slice(0, at).concat(made, result.slice(at + 1));
  }
  return result;
}
