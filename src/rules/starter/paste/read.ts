import type { Household, Item } from "../../model";
import { FIELD, problemWith } from "../../model/fields";
import { indexByName, nameKey } from "../../text/names";
import type { DecimalMark } from "../../text/numbers";
import { looseKey } from "../../text/similarNames";
import { counted } from "../../text/wording";
import { knownThing } from "../known";
import { type ListLine, listLinesOf } from "./lines";
import { type Meaning, meaningsOf } from "./meanings";

const MAX_LINES = 1000;
const MAX_CHARACTERS = 200_000;

export interface Pasted extends Meaning {
  /** The same for the lines that name the same thing. */
  key: string;
  /** The household's item of this name, give or take a plural or an accent. */
  item?: Item;
  maybeHeading: boolean;
  /** What is wrong with the name. */
  problem?: string;
}

type FindItem = (name: string) => Item | undefined;

function itemFinder(items: Household["items"]): FindItem {
  const [exact, loose] = [indexByName(items.values()), indexByName(items.values(), looseKey)];
  return (name) => exact.get(nameKey(name)) ?? loose.get(looseKey(name));
}

const joinedNotes = (...notes: (string | undefined)[]): string | undefined =>
  [...new Set(notes)].filter(Boolean).join(", ") || undefined;

function withMeasure({ measure, ...meaning }: Meaning, item: Item | undefined): Meaning {
  const counts = measure && item && nameKey(measure.unit) === nameKey(item.unitLabel);
  return counts
    ? { ...meaning, quantity: (meaning.quantity ?? 1) * measure.quantity }
    : { ...meaning, note: joinedNotes(measure?.text, meaning.note) };
}

/** An item that the household has settles whether the 7 of "7 Up" is a quantity. */
function readLine(line: ListLine, find: FindItem, mark: DecimalMark): Pasted {
  const whole: Meaning = { name: line.text };
  const meanings = meaningsOf(line, mark);
  const meaning = [whole, ...meanings].find(({ name }) => find(name)) ?? meanings[0] ?? whole;
  const item = find(meaning.name);
  const name = item?.name ?? meaning.name;
  const problem = problemWith(FIELD.name, name);
  return {
    ...withMeasure(meaning, item),
    name,
    item,
    key: item?.id ?? nameKey(name),
    maybeHeading: line.maybeHeading && !item && meaning.quantity === undefined && !knownThing(name),
    problem: problem && `Name ${problem}`,
  };
}

function merged(first: Pasted, again: Pasted): Pasted {
  const numbered = first.quantity !== undefined || again.quantity !== undefined;
  return {
    ...first,
    quantity: numbered ? (first.quantity ?? 1) + (again.quantity ?? 1) : undefined,
    note: joinedNotes(first.note, again.note),
  };
}

/** A reader that can run at every keystroke, since it indexes the items and reads each line once. */
export function listReader(items: Household["items"], mark: DecimalMark) {
  let find: FindItem | undefined;
  const seen = new Map<string, Pasted>();
  return (text: string): { things: Pasted[]; problem?: string } => {
    const lines = text.length > MAX_CHARACTERS ? undefined : listLinesOf(text);
    if (!lines || lines.length > MAX_LINES) {
      const problem = `That is too long. Paste at most ${counted(MAX_LINES, "short line")} at a time.`;
      return { things: [], problem };
    }
    const things = new Map<string, Pasted>();
    for (const line of lines) {
      const lineKey = JSON.stringify(line);
      const thing = seen.get(lineKey) ?? readLine(line, (find ??= itemFinder(items)), mark);
      seen.set(lineKey, thing);
      const first = things.get(thing.key);
      things.set(thing.key, first ? merged(first, thing) : thing);
    }
    return { things: [...things.values()] };
  };
}
