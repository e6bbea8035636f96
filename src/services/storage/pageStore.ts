import { KEY_PREFIX, revisionOf } from "./format";
import type { KeyValueStore } from "./keyValue";
import type { Room } from "./room";

/** The store as the repository uses it: values are read as plain text, however they are kept. */
export function pageStoreOver(store: KeyValueStore, room: Room) {
  const ownKeys = async () =>
    (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return {
    ownKeys,

    async read(key: string): Promise<string | null> {
      const stored = await store.getItem(key);
      try {
        return stored && room.unpack(stored);
      } catch {
        // It will not parse either, and so is reported and exported like any damaged value.
        return stored;
      }
    },

    write: (key: string, text: string, packed = false) =>
      store.setItem(key, packed ? room.pack(text) : text),

    /** Unused keys harm nothing, and the next sweep tries again, so failure here is not an error. */
    async discard(keys: readonly string[]): Promise<void> {
      if (keys.length > 0) await store.multiRemove(keys).catch(() => undefined);
    },

    /** The keys themselves say which ids are taken, as the root knows nothing of leftovers. */
    highestRevision: async (atLeast: number) =>
      (await ownKeys()).reduce((highest, key) => Math.max(highest, revisionOf(key)), atLeast),
  };
}

export type PageStore = ReturnType<typeof pageStoreOver>;
