import type { Exercise } from "../schema";
import { CATEGORIES, EQUIPMENT, MUSCLES, type Equipment } from "../vocabulary";
import { shorthandPhrases, toTerms } from "./shorthand";
import { buildLexicon, type Lexicon } from "./spelling";
import { singularWords } from "./words";

export type Role = "movement" | "equipment" | "muscle" | "minor" | "detail";

/** A word in the library's wording, with the records that it describes. */
export type Term = {
  role: Role;
  /** From a record's place in `entries` to how well the term describes it, up to 1. */
  fits: Map<number, number>;
};

export type Entry = {
  exercise: Exercise;
  /** The terms of the name, then of each alias. */
  names: Term[][];
};

export type SearchIndex = {
  entries: Entry[];
  terms: Map<string, Term>;
  lexicon: Lexicon;
};

const FIT = {
  equipment: 1,
  name: 0.8,
  primaryMuscle: 0.7,
  category: 0.6,
  similarEquipment: 0.6,
  secondaryMuscle: 0.25,
};

/** What lifters loosely call each kind of equipment. */
const SIMILAR_EQUIPMENT: Partial<Record<Equipment, string>> = {
  cable: "machine",
  "smith machine": "machine barbell",
  "ez bar": "barbell",
  "trap bar": "barbell",
  landmine: "barbell",
  rings: "suspension",
};

/** Words that lifters add or leave out without meaning another exercise. */
const MINOR = new Set(
  singularWords(
    "standing flat grip stance bar straightbar handle weighted alternating overhand arm body plateloaded isolateral conventional",
  ),
);

/** A word is a movement once it ends this many names, as "curl" and "row" do. */
const NAMES_PER_MOVEMENT = 3;

function termsOf(text: string): string[] {
  return toTerms(singularWords(text));
}

function roleFinder(names: readonly string[][]): (text: string) => Role {
  const endings = new Map<string | undefined, number>();
  for (const name of names) {
    const last = name[name.length - 1];
    endings.set(last, (endings.get(last) ?? 0) + 1);
  }
  const equipment = new Set(EQUIPMENT.flatMap(termsOf));
  // Of "front delts" only the last word is a muscle, and "back" is more often a direction.
  const muscles = new Set(
    [...MUSCLES, ...CATEGORIES].map((muscle) => termsOf(muscle).pop()),
  );
  return (text) => {
    if (MINOR.has(text) || /^\d/.test(text)) return "minor";
    if (equipment.has(text)) return "equipment";
    if ((endings.get(text) ?? 0) >= NAMES_PER_MOVEMENT) return "movement";
    return muscles.has(text) && text !== "back" ? "muscle" : "detail";
  };
}

/** Records that tie in a search keep the order in which they come here. */
export function buildIndex(records: readonly Exercise[]): SearchIndex {
  const phrases = shorthandPhrases();
  const readings = new Map<string, string[]>();
  const read = (text: string): string[] => {
    let reading = readings.get(text);
    if (!reading) {
      const words = singularWords(text);
      reading = toTerms(words);
      readings.set(text, reading);
      phrases.push(words, reading);
    }
    return reading;
  };

  const roleOf = roleFinder(records.map(({ name }) => read(name)));
  const terms = new Map<string, Term>();
  const entries = records.map((exercise, place): Entry => {
    const describe = (source: string, fit: number): Term[] =>
      read(source).map((text) => {
        const term = terms.get(text) ?? { role: roleOf(text), fits: new Map() };
        terms.set(text, term);
        term.fits.set(place, Math.max(fit, term.fits.get(place) ?? 0));
        return term;
      });
    const { name, aliases, equipment, category } = exercise;
    describe(equipment, FIT.equipment);
    describe(category, FIT.category);
    describe(SIMILAR_EQUIPMENT[equipment] ?? "", FIT.similarEquipment);
    exercise.primaryMuscles.forEach((m) => describe(m, FIT.primaryMuscle));
    exercise.secondaryMuscles.forEach((m) => describe(m, FIT.secondaryMuscle));
    return {
      exercise,
      names: [name, ...aliases].map((text) => describe(text, FIT.name)),
    };
  });
  return { entries, terms, lexicon: buildLexicon(phrases) };
}
