const never = () => new Promise(() => {});

/**
 * A key-value store in memory. A write is a `setItem` or the removal of one key. `faultAt` makes
 * one of them go wrong:
 * - "fail": it rejects and changes nothing.
 * - "failAfterWriting": it takes effect and then rejects.
 * - "stop" and "stopAfterWriting": the app is killed there, so no call is ever answered again.
 */
export class MemoryStore {
  values: Map<string, string>;
  writes = [];
  reads = [];
  /** In characters, keys included, as a browser counts them. */
  capacity = Infinity;
  /** Tests replace these to delay or refuse single calls. */
  beforeRead = async (_key) => {};
  beforeWrite = async (_write) => {};
  fault;
  /** Resolves when a "stop" fault strikes. */
  stopped = new Promise((resolve) => (this.onStop = resolve));
  dead = false;
  locked = Promise.resolve();

  constructor(entries = []) {
    this.values = new Map(entries);
  }

  /** The device as the next launch finds it. */
  copy = () => new MemoryStore(this.values);

  get size() {
    return [...this.values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  fillUp() {
    this.capacity = this.size;
  }

  /** `index` counts from the next write. */
  faultAt(index, kind) {
    this.fault = { at: this.writes.length + index, kind };
  }

  lock = (work) => {
    const turn = this.locked.then(work);
    this.locked = turn.catch(() => {});
    return turn;
  };

  async getItem(key) {
    await this.beforeRead(key);
    if (this.dead) await never();
    this.reads.push(key);
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    if (this.dead) await never();
    return [...this.values.keys()];
  }

  async setItem(key, value) {
    const old = this.values.get(key);
    await this.write({ key, length: value.length, overwrites: old !== undefined }, () => {
      const growth = value.length + (old === undefined ? key.length : -old.length);
      if (this.capacity < Infinity && growth > 0 && this.size + growth > this.capacity) {
        throw new Error("The store is full.");
      }
      this.values.set(key, value);
    });
  }

  async multiRemove(keys) {
    for (const key of keys) await this.write({ key, removes: true }, () => this.values.delete(key));
  }

  async write(write, apply) {
    await this.beforeWrite(write);
    if (this.dead) await never();
    const kind = this.fault?.at === this.writes.length ? this.fault.kind : undefined;
    this.writes.push(write);
    if (kind !== "fail" && kind !== "stop") apply();
    if (kind?.startsWith("fail")) throw new Error("The write failed.");
    if (!kind) return;
    this.dead = true;
    this.onStop();
    await never();
  }
}

export const FAULTS = ["fail", "failAfterWriting", "stop", "stopAfterWriting"];

/** Holds calls back: await `reached` for the first one, and call `open` to let all through. */
export function gate() {
  let open, reach;
  const opened = new Promise((resolve) => (open = resolve));
  const reached = new Promise((resolve) => (reach = resolve));
  return { open, reached, wait: () => (reach(), opened) };
}
