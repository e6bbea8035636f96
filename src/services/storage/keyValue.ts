/** The part of AsyncStorage that the repository relies on. Only single writes are atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Runs `work` while no other copy of the app can write. */
export type WriteLock = <T>(work: () => Promise<T>) => Promise<T>;
