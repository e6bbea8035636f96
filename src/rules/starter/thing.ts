/** Something that many households keep. Its rate is a model-labelled guess, not a measurement. */
export interface Thing {
  name: string;
  emoji: string;
  category: string;
  unitLabel: string;
  perishable: boolean;
  /** How long one unit lasts a household of two. */
  daysForTwo: number;
  /** Use grows as the number of people to this power: 1 in step with it, 0 not at all. */
  growth: number;
  synonyms: readonly string[];
  /** Other things that are near enough to share its emoji and guesses. */
  relatives: readonly string[];
}

type Traits = Partial<Pick<Thing, "perishable" | "growth" | "synonyms" | "relatives">>;

type Entry = [name: string, emoji: string, unitLabel: string, daysForTwo: number, traits?: Traits];

const PLAIN = { perishable: false, growth: 1, synonyms: [], relatives: [] };

/** A bigger household uses more of it, but not twice as much for twice the people. */
export const SHARED = 0.5;

/** The things of one category. An entry's own traits outrank the `usual` ones. */
export const shelf = (category: string, usual: Traits, entries: readonly Entry[]): Thing[] =>
  entries.map(([name, emoji, unitLabel, daysForTwo, own]) => ({
    name,
    emoji,
    category,
    unitLabel,
    daysForTwo,
    ...PLAIN,
    ...usual,
    ...own,
  }));
