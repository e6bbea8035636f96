import { type DataOfAnyFormat, migrate } from "@/rules/migrate/migrate";
import type { Edit, EditOf } from "@/rules/model/draft";
import { toHousehold } from "@/rules/model/household";
import type { Collection, Household, Ledger, Preamble, Records, Snapshot } from "@/rules/model";
import { finish } from "@/rules/work";
import { createTurns } from "../turns";
import {
  commit,
  discard,
  type EditsBy,
  liveKeys,
  NOTHING_STORED,
  readPage,
  type Stored,
} from "./commit";
import { OutdatedError, UnreadableError } from "./errors";
import { decodeRoot, FORMAT, KEY_PREFIX, revisionOf, ROOT_KEY } from "./format";
import type { KeyValueStore, WriteLock } from "./keyValue";
import { COLLECTIONS, type Page } from "./pages";
import { readFirstFormat, readIndex, readResidents } from "./read";

type OnProgress = (fraction: number) => Promise<void>;
type PageReader<L extends Ledger> = (records: readonly Records[L][]) => Promise<void> | void;

/** Calls take effect in the order in which they were made. */
export interface Repository {
  /** Everything but the ledgers. */
  load(): Promise<Household>;
  /** A ledger as it stands at this call, newest page first. Writes go on meanwhile. */
  loadLedger<L extends Ledger>(ledger: L, onPage: PageReader<L>): Promise<void>;
  /** Replaces all data, readable or not, wholly or not at all. */
  save(snapshot: Snapshot, onProgress?: OnProgress): Promise<void>;
  /** Applies the edits wholly or not at all. */
  transaction(preamble: Preamble, edits: readonly Edit[]): Promise<void>;
  /** Every stored value as it is, for rescue by hand. */
  dump(): Promise<Record<string, string | null>>;
}

/** `blank` gives the data of a new install. */
export function createRepository(
  store: KeyValueStore,
  lock: WriteLock,
  blank: () => Snapshot
): Repository {
  /** Nothing until a load succeeds, which keeps transactions away from unreadable data. */
  let stored: Stored | undefined;
  /** False whenever a save that was cut short may have left pages behind. */
  let swept = false;
  let ledgerReaders = 0;
  let keptForReaders: string[] = [];
  const { inTurn } = createTurns();

  const ownKeys = async () =>
    (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  async function release(keys: readonly string[]) {
    keptForReaders = keptForReaders.concat(keys);
    if (ledgerReaders === 0) await discard(store, keptForReaders.splice(0));
  }

  async function current(): Promise<Stored> {
    if (!stored) throw new UnreadableError("It has not been read.");
    if ((await store.getItem(ROOT_KEY)) !== stored.rootText) throw new OutdatedError();
    return stored;
  }

  /** A page can vanish because another copy of the app replaced it, which is not damage. */
  async function explain(error: unknown, rootText: string | null | undefined): Promise<never> {
    if ((await store.getItem(ROOT_KEY)) !== rootText) throw new OutdatedError();
    throw error;
  }

  async function readHousehold(): Promise<Household> {
    const rootText = await store.getItem(ROOT_KEY);
    if (rootText === null && (await ownKeys()).length === 0) {
      stored = NOTHING_STORED;
      return toHousehold(blank());
    }
    try {
      const root = decodeRoot(rootText);
      const pages = await readIndex(store, root);
      const found = { rootText, revision: root.revision, index: root.index, pages };
      if (root.format !== FORMAT)
        return await upgrade(found, await readFirstFormat(store, root, pages));
      const household = toHousehold(await readResidents(store, root, pages));
      stored = found;
      return household;
    } catch (error) {
      return explain(error, rootText);
    }
  }

  /** One commit like any other, so the earlier format stands until the new one is whole. */
  async function upgrade(old: Stored, data: DataOfAnyFormat): Promise<Household> {
    const snapshot = finish(migrate(data));
    await lock(async () => {
      if ((await store.getItem(ROOT_KEY)) !== old.rootText) throw new OutdatedError();
      await replace(old, snapshot).catch(() => {
        throw new UnreadableError(
          "It could not be updated for this version of the app. Storage may be full."
        );
      });
    });
    return toHousehold(snapshot);
  }

  /** A root comes before any page, so pages with no root always mean that it was lost. */
  async function rooted(base: Stored): Promise<Stored> {
    if (base.rootText !== null) return base;
    stored = (await commit(store, base, blank(), () => [])).stored;
    return stored;
  }

  async function unusedKeys(base: Stored): Promise<string[]> {
    const used = new Set([ROOT_KEY, ...liveKeys(base), ...keptForReaders]);
    return (await ownKeys()).filter((key) => !used.has(key));
  }

  /** The keys themselves say which ids are taken, as the root knows nothing of leftovers. */
  const highestRevision = async (atLeast: number) =>
    (await ownKeys()).reduce((highest, key) => Math.max(highest, revisionOf(key)), atLeast);

  /** Frees the room that leftovers take, and moves the revision past any that would not go. */
  async function sweep(base: Stored): Promise<Stored> {
    await discard(store, await unusedKeys(base));
    return { ...base, revision: await highestRevision(base.revision) };
  }

  /** Without `old`, a readable and up-to-date root, there is no telling which pages are leftovers. */
  async function replace(old: Stored | undefined, snapshot: Snapshot, onProgress?: OnProgress) {
    if (old) await discard(store, await unusedKeys(old));
    swept = false;
    const revision = await highestRevision((old ?? stored)?.revision ?? 0);
    const total = COLLECTIONS.reduce((sum, name) => sum + snapshot[name].length, 0);
    let written = 0;
    const editsBy = <C extends Collection>(collection: C) =>
      (snapshot[collection] as readonly Records[C][]).map((after): EditOf<C> => ({
        collection,
        after,
      }));
    const done = await commit(
      store,
      { ...NOTHING_STORED, revision },
      snapshot,
      editsBy,
      async (count) => onProgress?.((written += count) / total)
    );
    stored = done.stored;
    await release(await unusedKeys(stored).catch(() => []));
  }

  return {
    load: () =>
      inTurn(async () => {
        stored = undefined;
        swept = false;
        return readHousehold();
      }),

    async loadLedger<L extends Ledger>(ledger: L, onPage: PageReader<L>) {
      const { pages } = await inTurn(async () => {
        const base = await current();
        ledgerReaders += 1;
        return base;
      });
      try {
        const list: readonly Page<L>[] = pages[ledger];
        for (const page of [...list].reverse()) {
          const records = await readPage(store, page).catch((error: unknown) =>
            inTurn(() => explain(error, stored?.rootText))
          );
          await onPage(records);
        }
      } finally {
        ledgerReaders -= 1;
        await release([]);
      }
    },

    transaction: (preamble, edits) =>
      inTurn(() =>
        lock(async () => {
          const found = await rooted(await current());
          const base = swept ? found : await sweep(found);
          swept = false;
          const editsBy = ((name) => edits.filter((edit) => edit.collection === name)) as EditsBy;
          const done = await commit(store, base, preamble, editsBy);
          stored = done.stored;
          swept = true;
          await release(done.replaced);
        })
      ),

    save: (snapshot, onProgress) =>
      inTurn(() =>
        lock(async () => {
          if ((await ownKeys()).length === 0) await rooted(NOTHING_STORED);
          await replace(await current().catch(() => undefined), snapshot, onProgress);
        })
      ),

    dump: () =>
      inTurn(async () => {
        const values: Record<string, string | null> = {};
        for (const key of await ownKeys()) values[key] = await store.getItem(key).catch(() => null);
        return values;
      }),
  };
}
