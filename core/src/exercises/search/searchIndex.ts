import type { Exercise } from "../schema";
import { CATEGORIES, MUSCLES } from "../vocabulary";
import { append } from "./append";
import { rewrites, toTerms } from "./shorthand";
import { buildLexicon, type Lexicon } from "./spelling";
import { FIT, MOST_SIGNATURE_USES, type Role } from "./weights";
import * as wording from "./wording";
import { singular, singularWords, splitWords, stemOf } from "./words";

/** A word in the library's wording, with the records that it describes. */
export type Term = {
  role: Role;
  /** Each record's place in `entries`, and beside it how well the term describes it, up to 1. */
  places: number[];
  fits: number[];
  /** Its other forms and near synonyms. */
  relatives?: Term[];
  opposites?: Term[];
};

export type Entry = {
  exercise: Exercise;
  /** The terms of its own name, and of that and every alias. */
  own: Term[];
  names: Term[][];
  /** Each name and alias as plain words, after a line break. */
  spellings: string;
};

export type SearchIndex = {
  entries: Entry[];
  terms: Map<string, Term>;
  /** Each muscle and category, by its terms. */
  bodyParts: Map<string, string>;
  lexicon: Lexicon;
};

function termsOf(text: string): string[] {
  return toTerms(singularWords(text));
}

/** A term keeps the first fit that it gets for a record, so the best must come first. */
function post(terms: Term[], place: number, fit: number): void {
  // Counted, since iterators are slow while the code is cold.
  for (let at = 0, term; (term = terms[at]); at++) {
    const { places, fits } = term;
    if (places.length > 0 && places[places.length - 1] === place) continue;
    places.push(place);
    fits.push(fit);
  }
}

function assignRoles(terms: Map<string, Term>, entries: Entry[]): void {
  terms.forEach((term, text) => {
    const family = entries[term.places[0] ?? 0]?.exercise.family;
    const isRare =
      term.places.length <= MOST_SIGNATURE_USES &&
      term.places.every((place) => entries[place]?.exercise.family === family);
    if (/^\d/.test(text)) term.role = "minor";
    else if (isRare) term.role = "signature";
  });
  for (const [role, words] of wording.ROLES) {
    for (const text of singularWords(words)) {
      const term = terms.get(text);
      if (term) term.role = role;
    }
  }
}

function relate(terms: Map<string, Term>): void {
  const link = (kind: "relatives" | "opposites", texts: string[]): void => {
    const group = texts.flatMap((text) => terms.get(text) ?? []);
    for (const term of group) (term[kind] ??= []).push(...group);
  };
  const forms = new Map<string, string[]>();
  terms.forEach((_, text) => append(forms, stemOf(text), text));
  forms.forEach((texts) => texts.length > 1 && link("relatives", texts));
  wording.NEAR_SYNONYMS.forEach((text) => link("relatives", termsOf(text)));
  wording.OPPOSITES.forEach((text) => link("opposites", termsOf(text)));
}

/** Records that tie in a search keep the order in which they come here. */
export function buildIndex(records: readonly Exercise[]): SearchIndex {
  const phrases: string[][] = [];
  for (const all of rewrites().values())
    all.forEach(({ from, to }) => phrases.push(from, to));
  const terms = new Map<string, Term>();
  const traits = new Map<string, Term[]>();
  const themes = new Map<string, string[]>();
  for (const [theme, ids] of Object.entries(wording.THEMES))
    ids.split(/\s+/).forEach((id) => append(themes, id, theme));

  function termFor(text: string): Term {
    const known = terms.get(text);
    if (known) return known;
    const term: Term = { role: "detail", places: [], fits: [] };
    terms.set(text, term);
    return term;
  }

  function read(words: string[]): Term[] {
    const singulars = words.map(singular);
    phrases.push(singulars);
    return toTerms(singulars).map(termFor);
  }

  function describe(place: number, fit: number, source?: string): void {
    if (!source) return;
    let found = traits.get(source);
    if (!found) traits.set(source, (found = read(splitWords(source))));
    post(found, place, fit);
  }

  const entries = records.map((exercise, place): Entry => {
    const { id, name, aliases, equipment, category, family, unit } = exercise;
    describe(place, 1, equipment);
    themes.get(id)?.forEach((theme) => describe(place, 1, theme));
    const spelled = [name].concat(aliases).map(splitWords);
    const names = spelled.map(read);
    names.forEach((it) => post(it, place, FIT.name));
    const isGeneral = wording.GENERAL.includes(category);
    const mainFit = isGeneral ? FIT.secondaryMuscle : FIT.primaryMuscle;
    exercise.primaryMuscles.forEach((it) => describe(place, mainFit, it));
    describe(place, FIT.implied, wording.FAMILY_WORDS[family]);
    describe(place, FIT.implied, category);
    describe(place, FIT.implied, unit && wording.UNIT_CLUES[unit.measure]);
    describe(place, FIT.similarEquipment, wording.SIMILAR_EQUIPMENT[equipment]);
    if (exercise.perSide) describe(place, FIT.perSide, wording.ONE_SIDED);
    describe(place, FIT.family, family);
    exercise.secondaryMuscles.forEach((it) =>
      describe(place, FIT.secondaryMuscle, it),
    );
    const spellings = spelled.map((it) => `\n${it.join(" ")}`).join("");
    return { exercise, own: names[0] ?? [], names, spellings };
  });
  read(splitWords(wording.NOT_HELD));
  assignRoles(terms, entries);
  relate(terms);
  const bodyParts = new Map(
    [...MUSCLES, ...CATEGORIES].map((part) => [termsOf(part).join(), part]),
  );
  return { entries, terms, bodyParts, lexicon: buildLexicon(phrases) };
}
