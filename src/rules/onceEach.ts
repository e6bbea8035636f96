/** History repeats a few names many times, so each is worked on once. */
export function onceEach<T>(compute: (name: string) => T) {
  const known = new Map<string, T>();
  return (name = ""): T => {
    let result = known.get(name);
    if (result === undefined) known.set(name, (result = compute(name)));
    return result;
  };
}
