/** Two names with the same key are the same name. */
export const nameKey = (name: string): string => name.trim().normalize("NFKC").toLowerCase();

/** Looser than `nameKey`: a search also ignores accents and apostrophes. */
export const searchKey = (text: string): string =>
  nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "");

let collator: Intl.Collator | undefined;

export function compareNames(a: string, b: string): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(a, b);
}

export function findByName<T extends { name: string }>(records: Iterable<T>, name: string) {
  const key = nameKey(name);
  return [...records].find((record) => nameKey(record.name) === key);
}
