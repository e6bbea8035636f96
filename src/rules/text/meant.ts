import { findByName, searchKey } from "./names";
import { searchByName, searchWords } from "./search";
import { similarlyNamed } from "./similarNames";

/** What a typed name may stand for, where it could also be something new. */
export function meantBy<T extends { name: string; category?: string }>(
  records: readonly T[],
  name: string
) {
  const matches = searchByName(records, name);
  const words = searchWords(name);
  const holdsAllWords = (record: T) =>
    words.every((word) => searchKey(`${record.name} ${record.category ?? ""}`).includes(word));
  const exact = name ? findByName(matches, name) : undefined;
  const best = exact ?? similarlyNamed(records, name);
  const likely = new Set([...(best ? [best] : []), ...matches.filter(holdsAllWords)]);
  return {
    isNew: name !== "" && !exact,
    /** Best first. Enter takes the first. */
    likely: [...likely],
    /** The first of those is the name in another form, as Berry is of Berries. */
    respelt: !exact && best !== undefined && !holdsAllWords(best),
    /** Never taken unless tapped: Soap is no typo for Soup. */
    doubtful: matches.filter((record) => !likely.has(record)),
  };
}
