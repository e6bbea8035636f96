import type { KeyValueStore } from "./keyValue";

/** How the repository makes do with the space that it has. */
export interface Room {
  /** Whether a save can fail for want of room while the device itself has plenty. */
  tight: boolean;
  /** For a value that is seldom rewritten. */
  pack(text: string): string;
  /** Takes a packed value or a plain one. */
  unpack(stored: string): string;
  /** Runs a save. One that `frees` room may use what is held back from the others. */
  share<T>(store: KeyValueStore, frees: boolean, save: () => Promise<T>): Promise<T>;
}

/** A phone has room to spare, and no JIT to pack with. */
export const room: Room = {
  tight: false,
  pack: (text) => text,
  unpack: (stored) => stored,
  share: (_store, _frees, save) => save(),
};
