import type { FirstReceiptLine } from "@/rules/migrate/firstFormat";
import type { DataOfAnyFormat } from "@/rules/migrate/migrate";
import type { Collection, Records } from "@/rules/model";
import { readPage } from "./commit";
import { decodeIndex, FORMAT, keyOf, type Root } from "./format";
import type { PageStore } from "./pageStore";
import { COLLECTIONS, noPages, type Page, type Pages } from "./pages";

const FIRST_COLLECTIONS = COLLECTIONS.filter((name) => name !== "events" && name !== "trips");

export async function readIndex(store: PageStore, root: Root): Promise<Pages> {
  const collections = root.format === FORMAT ? COLLECTIONS : FIRST_COLLECTIONS;
  const pages =
    root.index === undefined
      ? noPages()
      : decodeIndex(await store.read(keyOf(root.index)), collections);
  if (root.checks.length > 0) {
    pages.checks = [{ id: "root", first: "", count: root.checks.length, records: root.checks }];
  }
  return pages;
}

/** Reads a whole collection, and leaves its pages holding their records. */
async function hold<C extends Collection>(store: PageStore, pages: Pages, name: C) {
  const list: readonly Page<C>[] = pages[name];
  const runs = list.map(async (page) => (page.records = await readPage(store, page)));
  return (await Promise.all(runs)).flat() as Records[C][];
}

export async function readResidents(store: PageStore, root: Root, pages: Pages) {
  const [items, stocks, shops, checks, receipt, trips] = await Promise.all([
    hold(store, pages, "items"),
    hold(store, pages, "stocks"),
    hold(store, pages, "shops"),
    hold(store, pages, "checks"),
    hold(store, pages, "receipt"),
    hold(store, pages, "trips"),
  ]);
  const { settings, lastSequence } = root;
  return { settings, lastSequence, items, stocks, shops, checks, receipt, trips };
}

export async function readFirstFormat(
  store: PageStore,
  root: Root,
  pages: Pages
): Promise<DataOfAnyFormat> {
  const residents = await readResidents(store, root, pages);
  return {
    ...residents,
    receipt: [],
    firstReceipt: residents.receipt as unknown as FirstReceiptLine[],
    events: [],
    purchases: await hold(store, pages, "purchases"),
    confirmedChecks: await hold(store, pages, "confirmedChecks"),
  };
}
