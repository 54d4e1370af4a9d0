import type { Exercise } from "../schema";
import { CATEGORIES, EQUIPMENT, MUSCLES, type Equipment } from "../vocabulary";
import { shorthandPhrases, toTerms } from "./shorthand";
import { buildLexicon, type Lexicon } from "./spelling";
import { singularWords } from "./words";

export type Role = "movement" | "equipment" | "muscle" | "minor" | "detail";

/** A word in the library's wording, with the records that it describes. */
export type Term = {
  role: Role;
  /** Each record's place in `entries`, and how well the term describes it, up to 1. */
  uses: { place: number; fit: number }[];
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
  barbell: "bar",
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

function assignRoles(
  terms: Map<string, Term>,
  entries: readonly Entry[],
): void {
  const endings = new Map<Term | undefined, number>();
  for (const { names } of entries) {
    const last = names[0]?.[names[0].length - 1];
    endings.set(last, (endings.get(last) ?? 0) + 1);
  }
  const equipment = new Set(EQUIPMENT.flatMap(termsOf));
  // Of "front delts" only the last word is a muscle, and "back" is more often a direction.
  const muscles = new Set(
    [...MUSCLES, ...CATEGORIES].map((muscle) => termsOf(muscle).pop()),
  );
  muscles.delete("back");
  terms.forEach((term, text) => {
    if (MINOR.has(text) || /^\d/.test(text)) term.role = "minor";
    else if (equipment.has(text)) term.role = "equipment";
    else if ((endings.get(term) ?? 0) >= NAMES_PER_MOVEMENT)
      term.role = "movement";
    else if (muscles.has(text)) term.role = "muscle";
  });
}

/** Records that tie in a search keep the order in which they come here. */
export function buildIndex(records: readonly Exercise[]): SearchIndex {
  const phrases = shorthandPhrases();
  const terms = new Map<string, Term>();
  const termsBySource = new Map<string, Term[]>();

  function termFor(text: string): Term {
    let term = terms.get(text);
    if (!term) terms.set(text, (term = { role: "detail", uses: [] }));
    return term;
  }

  function describe(place: number, source: string, fit: number): Term[] {
    let found = termsBySource.get(source);
    if (!found) {
      const words = singularWords(source);
      const texts = toTerms(words);
      phrases.push(words);
      if (texts.join() !== words.join()) phrases.push(texts);
      found = texts.map(termFor);
      termsBySource.set(source, found);
    }
    for (const { uses } of found) {
      const last = uses[uses.length - 1];
      if (last?.place === place) last.fit = Math.max(last.fit, fit);
      else uses.push({ place, fit });
    }
    return found;
  }

  const entries = records.map((exercise, place): Entry => {
    const { name, aliases, equipment, category } = exercise;
    describe(place, equipment, FIT.equipment);
    describe(place, category, FIT.category);
    describe(place, SIMILAR_EQUIPMENT[equipment] ?? "", FIT.similarEquipment);
    // Whoever types "quads" wants a squat sooner than a run or a burpee.
    const isGeneral = category === "cardio" || category === "full_body";
    for (const muscle of exercise.primaryMuscles) {
      describe(
        place,
        muscle,
        isGeneral ? FIT.secondaryMuscle : FIT.primaryMuscle,
      );
    }
    for (const muscle of exercise.secondaryMuscles) {
      describe(place, muscle, FIT.secondaryMuscle);
    }
    const names = [name, ...aliases].map((text) =>
      describe(place, text, FIT.name),
    );
    return { exercise, names };
  });
  assignRoles(terms, entries);
  return { entries, terms, lexicon: buildLexicon(phrases) };
}
