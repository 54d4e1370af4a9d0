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

export type Name = { terms: Term[]; spelling: string };

/** A record with its name, then its aliases, and the terms of its own name. */
export type Entry = { exercise: Exercise; names: Name[]; own: Term[] };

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
  rewrites().forEach((all) =>
    all.forEach((it) => phrases.push(it.from, it.to)),
  );
  const terms = new Map<string, Term>();
  const namesBySource = new Map<string, Name>();
  const themes = new Map<string, string[]>();
  for (const [theme, ids] of Object.entries(wording.THEMES))
    ids.split(/\s+/).forEach((id) => append(themes, id, theme));

  function termFor(text: string): Term {
    let term = terms.get(text);
    if (!term)
      terms.set(text, (term = { role: "detail", places: [], fits: [] }));
    return term;
  }

  function read(source: string): Name {
    const spelled = splitWords(source);
    const words = spelled.map(singular);
    const spelling = spelled.join(" ");
    const name = { terms: toTerms(words).map(termFor), spelling };
    phrases.push(words);
    namesBySource.set(source, name);
    return name;
  }

  /** Called with a record's best fits first, since a term keeps the first that it gets. */
  function describe(place: number, fit: number, source = ""): Name {
    const name = namesBySource.get(source) ?? read(source);
    name.terms.forEach(({ places, fits }) => {
      if (places.at(-1) !== place) fits[places.push(place) - 1] = fit;
    });
    return name;
  }

  const entries = records.map((exercise, place): Entry => {
    const { id, aliases, equipment, category, unit } = exercise;
    describe(place, 1, equipment);
    themes.get(id)?.forEach((theme) => describe(place, 1, theme));
    const name = describe(place, FIT.name, exercise.name);
    const names = [name].concat(
      aliases.map((it) => describe(place, FIT.name, it)),
    );
    const isGeneral = wording.GENERAL.includes(category);
    const mainFit = isGeneral ? FIT.secondaryMuscle : FIT.primaryMuscle;
    exercise.primaryMuscles.forEach((it) => describe(place, mainFit, it));
    describe(place, FIT.implied, wording.FAMILY_WORDS[exercise.family]);
    describe(place, FIT.loose, category);
    describe(place, FIT.similar, wording.SIMILAR_EQUIPMENT[equipment]);
    if (unit) describe(place, FIT.loose, wording.UNIT_CLUES[unit.measure]);
    if (exercise.perSide) describe(place, FIT.perSide, wording.ONE_SIDED);
    describe(place, FIT.family, exercise.family);
    exercise.secondaryMuscles.forEach((it) =>
      describe(place, FIT.secondaryMuscle, it),
    );
    return { exercise, own: name.terms, names };
  });
  read(wording.NOT_HELD);
  assignRoles(terms, entries);
  relate(terms);
  const bodyParts = new Map(
    [...MUSCLES, ...CATEGORIES].map((part) => [termsOf(part).join(), part]),
  );
  return { entries, terms, bodyParts, lexicon: buildLexicon(phrases) };
}
