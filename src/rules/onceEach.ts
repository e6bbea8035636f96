interface Memory<Key, T> {
  get(key: Key): T | undefined;
  set(key: Key, result: T): unknown;
}

/** Works each key out once, however often it comes up. */
export function onceEach<Key, T>(compute: (key: Key) => T, known: Memory<Key, T> = new Map()) {
  return (key: Key): T => {
    let result = known.get(key);
    if (result === undefined) known.set(key, (result = compute(key)));
    return result;
  };
}

/** The same for objects, whose results go when they do. */
export const onceEachObject = <Key extends object, T>(compute: (key: Key) => T) =>
  onceEach(compute, new WeakMap<Key, T>());
