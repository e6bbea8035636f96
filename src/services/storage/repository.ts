import { type DataOfAnyFormat, migrate } from "@/rules/migrate/migrate";
import type { Edit } from "@/rules/model/draft";
import { toHousehold } from "@/rules/model/household";
import type { Household, Ledger, Preamble, Records, Snapshot } from "@/rules/model";
import { finish } from "@/rules/work";
import { createTurns } from "../turns";
import {
  allOf,
  commit,
  liveKeys,
  NOTHING_STORED,
  readPage,
  rehearse,
  type Stored,
  theseEdits,
} from "./commit";
import { ErasedError, OutdatedError, UnreadableError } from "./errors";
import { decodeRoot, FORMAT, ROOT_KEY } from "./format";
import type { KeyValueStore, WriteLock } from "./keyValue";
import { COLLECTIONS, type Page } from "./pages";
import { pageStoreOver } from "./pageStore";
import { readFirstFormat, readIndex, readResidents } from "./read";
import { room as platformRoom } from "./room";

type OnProgress = (fraction: number) => Promise<void>;
type PageReader<L extends Ledger> = (records: readonly Records[L][]) => Promise<void> | void;

/** Calls take effect in the order in which they were made. */
export interface Repository {
  /** Everything but the ledgers. */
  load(): Promise<Household>;
  /** A ledger as it stands at this call, newest page first. Writes go on meanwhile. */
  loadLedger<L extends Ledger>(
    ledger: L,
    onPage: PageReader<L>,
    begin?: Promise<void>
  ): Promise<void>;
  /** Replaces all data, readable or not, wholly or not at all. */
  save(snapshot: Snapshot, onProgress?: OnProgress): Promise<void>;
  /** Applies the edits wholly or not at all. */
  transaction(preamble: Preamble, edits: readonly Edit[]): Promise<void>;
  /** Whether room is short enough to be worth asking about. */
  tight: boolean;
  /** Whether a transaction would fit. `pause` is awaited between its pages. */
  hasRoomFor(
    preamble: Preamble,
    edits: readonly Edit[],
    pause: () => Promise<void>
  ): Promise<boolean>;
  /** Whether another copy of the app has saved since this one loaded. */
  changedElsewhere(): Promise<boolean>;
  /** Every stored value as it is, for rescue by hand. */
  dump(): Promise<Record<string, string | null>>;
}

const NOT_UPGRADED = "It could not be updated for this version of the app. Storage may be full.";

const removesRecords = (edits: readonly Edit[]) =>
  edits.some(
    ({ collection, after }) => !after && ["purchases", "items", "shops"].includes(collection)
  );

/** `blank` gives the data of a new install. */
export function createRepository(
  keyValues: KeyValueStore,
  lock: WriteLock,
  blank: () => Snapshot,
  room = platformRoom
): Repository {
  const store = pageStoreOver(keyValues, room);
  const { ownKeys, highestRevision } = store;
  /** Nothing until a load succeeds, which keeps transactions away from unreadable data. */
  let stored: Stored | undefined;
  /** False whenever a save that was cut short may have left pages behind. */
  let swept = false;
  let ledgerReaders = 0;
  let keptForReaders: string[] = [];
  const { inTurn } = createTurns();

  async function release(keys: readonly string[]) {
    keptForReaders = keptForReaders.concat(keys);
    if (ledgerReaders === 0) await store.discard(keptForReaders.splice(0));
  }

  async function expectRoot(expected: string | null | undefined): Promise<void> {
    const found = await store.read(ROOT_KEY);
    if (found !== expected) throw found === null ? new ErasedError() : new OutdatedError();
  }

  async function current(): Promise<Stored> {
    if (!stored) throw new UnreadableError("It has not been read.");
    await expectRoot(stored.rootText);
    return stored;
  }

  /** A page can vanish because another copy of the app replaced it, which is not damage. */
  async function explain(error: unknown, rootText: string | null | undefined): Promise<never> {
    await expectRoot(rootText);
    throw error;
  }

  async function readHousehold(): Promise<Household> {
    const rootText = await store.read(ROOT_KEY);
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
    async function rewrite() {
      // The earlier format packed nothing, and may have left no room for a second copy.
      for (const key of room.tight ? liveKeys(old) : [])
        await store.write(key, (await store.read(key)) ?? "", true);
      await replace(old, snapshot);
    }
    await lock(async () => {
      await expectRoot(old.rootText);
      await rewrite().catch(() => Promise.reject(new UnreadableError(NOT_UPGRADED)));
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

  /** Frees the room that leftovers take, and moves the revision past any that would not go. */
  async function sweep(base: Stored): Promise<Stored> {
    await store.discard(await unusedKeys(base));
    return { ...base, revision: await highestRevision(base.revision) };
  }

  /** Without `old`, a readable and up-to-date root, there is no telling which pages are leftovers. */
  async function replace(old: Stored | undefined, snapshot: Snapshot, onProgress?: OnProgress) {
    if (old) await store.discard(await unusedKeys(old));
    swept = false;
    const revision = await highestRevision((old ?? stored)?.revision ?? 0);
    const total = COLLECTIONS.reduce((sum, name) => sum + snapshot[name].length, 0);
    let written = 0;
    const onWritten = async (count: number) => onProgress?.((written += count) / total);
    const done = await room.share(keyValues, true, () =>
      commit(store, { ...NOTHING_STORED, revision }, snapshot, allOf(snapshot), onWritten)
    );
    stored = done.stored;
    await release(await unusedKeys(stored).catch(() => []));
  }

  /** Runs `work` on the data as it is stored now, cleared of leftovers. */
  const writing = <T>(work: (base: Stored) => Promise<T>) =>
    inTurn(() =>
      lock(async () => {
        const found = await rooted(await current());
        const base = swept ? found : await sweep(found);
        swept = false;
        return work(base);
      })
    );

  return {
    load: () =>
      inTurn(async () => {
        stored = undefined;
        swept = false;
        return readHousehold();
      }),

    async loadLedger<L extends Ledger>(ledger: L, onPage: PageReader<L>, begin?: Promise<void>) {
      const { pages } = await inTurn(async () => {
        const base = await current();
        ledgerReaders += 1;
        return base;
      });
      try {
        await begin;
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
      writing(async (base) => {
        const done = await room.share(keyValues, removesRecords(edits), () =>
          commit(store, base, preamble, theseEdits(edits))
        );
        stored = done.stored;
        swept = true;
        await release(done.replaced);
      }),

    tight: room.tight,

    hasRoomFor: (preamble, edits, pause) =>
      writing((base) =>
        room
          .share(keyValues, false, () => rehearse(store, base, preamble, theseEdits(edits), pause))
          .catch(() => false)
      ),

    save: (snapshot, onProgress) =>
      inTurn(() =>
        lock(async () => {
          if ((await ownKeys()).length === 0) await rooted(NOTHING_STORED);
          await replace(await current().catch(() => undefined), snapshot, onProgress);
        })
      ),

    changedElsewhere: () =>
      inTurn(async () => ![null, stored?.rootText].includes(await store.read(ROOT_KEY))),

    dump: () =>
      inTurn(async () => {
        const values: Record<string, string | null> = {};
        for (const key of await ownKeys()) values[key] = await store.read(key).catch(() => null);
        return values;
      }),
  };
}
