import type { Edit, EditOf } from "@/rules/model/draft";
import type { Collection, Preamble, Records, Snapshot } from "@/rules/model";
import { UncertainError } from "./errors";
import { decodePage, encodeIndex, encodeRoot, FORMAT, keyOf, type Root, ROOT_KEY } from "./format";
import type { PageStore } from "./pageStore";
import { COLLECTIONS, editPages, noPages, type Page, type Pages, type PageShelf } from "./pages";

/** What is on the device, as this copy of the app last saw it. */
export interface Stored {
  rootText: string | null;
  revision: number;
  index?: string;
  /** With the open checks as pages even when the root holds them. */
  pages: Pages;
}

export const NOTHING_STORED: Stored = { rootText: null, revision: 0, pages: noPages() };

type EditsBy = <C extends Collection>(collection: C) => readonly EditOf<C>[];

export const theseEdits = (edits: readonly Edit[]) =>
  ((name) => edits.filter((edit) => edit.collection === name)) as EditsBy;

export const allOf =
  (snapshot: Snapshot): EditsBy =>
  <C extends Collection>(collection: C) =>
    (snapshot[collection] as readonly Records[C][]).map((after): EditOf<C> => ({
      collection,
      after,
    }));

const NO_CHECK_PAGES: Pages["checks"] = [];

/** The pages that have keys of their own. */
const indexed = (pages: Pages): Pages =>
  pages.checks.length > 1 ? pages : { ...pages, checks: NO_CHECK_PAGES };

export function liveKeys({ index, pages }: Stored): Set<string> {
  const own = indexed(pages);
  const ids = COLLECTIONS.flatMap((name): readonly Page[] => own[name]).map((page) => page.id);
  return new Set([...ids, ...(index === undefined ? [] : [index])].map(keyOf));
}

export const readPage = async <C extends Collection>(store: PageStore, page: Page<C>) =>
  page.records ?? decodePage(page, await store.read(keyOf(page.id)));

/** A write can report failure after taking effect, so the root itself decides. */
async function isRoot(store: PageStore, text: string): Promise<boolean> {
  try {
    return (await store.read(ROOT_KEY)) === text;
  } catch {
    throw new UncertainError();
  }
}

/**
 * Writes new pages and their index under fresh keys, then switches the root. Until the switch
 * nothing that the old root refers to has changed; after it, `replaced` keys are free to delete.
 */
export async function commit(
  store: PageStore,
  base: Stored,
  preamble: Preamble,
  editsBy: EditsBy,
  onWritten?: (records: number) => Promise<void>
): Promise<{ stored: Stored; replaced: string[] }> {
  const revision = base.revision + 1;
  const written: string[] = [];
  let made = 0;
  const freshId = () => `${revision}-${made++}`;
  const write = (id: string, text: string, packed = false) => {
    written.push(keyOf(id));
    return store.write(keyOf(id), text, packed);
  };
  const shelf: PageShelf = {
    read: (page) => readPage(store, page),
    async add(text, count, packed) {
      const id = freshId();
      await write(id, text, packed);
      await onWritten?.(count);
      return id;
    },
  };

  // Check pages are held back, because a lone one goes in the root.
  const checkTexts = new Map<string, string>();
  const checkShelf: PageShelf = {
    ...shelf,
    async add(text) {
      const id = freshId();
      checkTexts.set(id, text);
      return id;
    },
  };

  let rootText: string | undefined;
  const pages = { ...base.pages };
  const rewrite = async <C extends Collection>(name: C) => {
    const target = name === "checks" ? checkShelf : shelf;
    pages[name] = (await editPages(name, base.pages[name], editsBy(name), target)) as Pages[C];
  };
  let index = base.index;

  try {
    for (const name of COLLECTIONS) await rewrite(name);
    const paged = pages.checks.length > 1;
    if (paged) for (const [id, text] of checkTexts) await write(id, text);

    const [before, after] = [indexed(base.pages), indexed(pages)];
    if (COLLECTIONS.some((name) => before[name] !== after[name])) {
      index = freshId();
      await write(index, encodeIndex(after));
    }
    const checks = paged ? [] : (pages.checks[0]?.records ?? []);
    const { settings, lastSequence } = preamble;
    const root: Root = { format: FORMAT, revision, settings, lastSequence, index, checks };
    rootText = encodeRoot(root);
    await store.write(ROOT_KEY, rootText);
  } catch (error) {
    if (rootText === undefined || !(await isRoot(store, rootText))) {
      await store.discard(written);
      throw error;
    }
  }

  const stored: Stored = { rootText: rootText ?? null, revision, index, pages };
  if (index === base.index) return { stored, replaced: [] };
  const live = liveKeys(stored);
  return { stored, replaced: [...liveKeys(base)].filter((key) => !live.has(key)) };
}

/** Writes the pages of a commit and removes them again. Says whether all could be written. */
export async function rehearse(
  store: PageStore,
  base: Stored,
  preamble: Preamble,
  editsBy: EditsBy,
  onWritten: () => Promise<void>
): Promise<boolean> {
  let reachedRoot = false;
  const write: PageStore["write"] = (key, ...rest) => {
    reachedRoot = key === ROOT_KEY;
    return reachedRoot ? Promise.reject(new Error("Only a rehearsal.")) : store.write(key, ...rest);
  };
  await commit({ ...store, write }, base, preamble, editsBy, onWritten).catch(() => undefined);
  return reachedRoot;
}
