import type { Exercise } from "../schema";
import { CATEGORIES, MUSCLES } from "../vocabulary";
import { append } from "./append";
import { shorthandPhrases, toTerms } from "./shorthand";
import { buildLexicon, type Lexicon } from "./spelling";
import { CUT, FIT, type Role } from "./weights";
import * as wording from "./wording";
import { singular, singularWords, splitWords, stemOf } from "./words";

/** A word in the library's wording, with the records that it describes. */
export type Term = {
  role: Role;
  /** Each record's place in `entries`, and beside it how well the term describes it, up to 1. */
  places: number[];
  fits: number[];
  /** Its other forms and near synonyms. */
  relatives: Term[];
  opposites: Term[];
};

export type Name = { terms: Term[]; spelling: string };

/** A record with its name, then its aliases, and its family's words, such as "face pull". */
export type Entry = { exercise: Exercise; names: Name[]; family: Term[] };

export type SearchIndex = {
  entries: Entry[];
  terms: Map<string, Term>;
  /** The places of the records for each muscle and category, by its terms. */
  bodyParts: Map<string, Set<number>>;
  /** Every name and alias, by its first letter. */
  initials: Map<string, { name: Name; place: number }[]>;
  lexicon: Lexicon;
};

function termsOf(text: string): string[] {
  return toTerms(singularWords(text));
}

function assignRoles(
  terms: Map<string, Term>,
  records: readonly Exercise[],
): void {
  terms.forEach((term, text) => {
    const isRare =
      term.places.length <= CUT.mostSignatureUses &&
      new Set(term.places.map((place) => records[place]?.family)).size === 1;
    if (/^\d/.test(text)) term.role = "minor";
    else if (isRare) term.role = "signature";
  });
  for (const [role, words] of wording.ROLES) {
    for (const text of words.split(/\s+/).flatMap(termsOf)) {
      const term = terms.get(text);
      if (term) term.role = role;
    }
  }
}

function relate(terms: Map<string, Term>): void {
  const link = (kind: "relatives" | "opposites", texts: string[]): void => {
    const group = texts.flatMap((text) => terms.get(text) ?? []);
    for (const term of group) term[kind].push(...group);
  };
  const forms = new Map<string, string[]>();
  for (const text of terms.keys()) append(forms, stemOf(text), text);
  forms.forEach((texts) => texts.length > 1 && link("relatives", texts));
  wording.NEAR_SYNONYMS.forEach((text) => link("relatives", termsOf(text)));
  wording.OPPOSITES.forEach((text) => link("opposites", termsOf(text)));
}

/** Records that tie in a search keep the order in which they come here. */
export function buildIndex(records: readonly Exercise[]): SearchIndex {
  const phrases = shorthandPhrases();
  const terms = new Map<string, Term>();
  const namesBySource = new Map<string, Name>();
  const initials: SearchIndex["initials"] = new Map();
  const themes = new Map<string, string[]>();
  for (const [theme, ids] of Object.entries(wording.THEMES))
    ids.split(/\s+/).forEach((id) => append(themes, id, theme));
  const parts = new Map(
    [...MUSCLES, ...CATEGORIES].map((it) => [it, new Set<number>()]),
  );

  function addTerm(text: string): Term {
    const term: Term = {
      role: "detail",
      places: [],
      fits: [],
      relatives: [],
      opposites: [],
    };
    terms.set(text, term);
    return term;
  }

  function read(source: string): Name {
    const spelled = splitWords(source);
    const words = spelled.map(singular);
    const texts = toTerms(words);
    phrases.push(words);
    if (texts.some((text, at) => text !== words[at])) phrases.push(texts);
    const name = {
      terms: texts.map((text) => terms.get(text) ?? addTerm(text)),
      spelling: spelled.join(" "),
    };
    namesBySource.set(source, name);
    return name;
  }

  function describe(place: number, source: string, fit: number): Name {
    const name = namesBySource.get(source) ?? read(source);
    name.terms.forEach(({ places, fits }) => {
      const last = places.length - 1;
      if (last < 0 || places[last] !== place)
        fits[places.push(place) - 1] = fit;
      else fits[last] = Math.max(fits[last] ?? 0, fit);
    });
    return name;
  }

  const entries = records.map((exercise, place): Entry => {
    const { id, name, aliases, equipment, category, unit } = exercise;
    describe(place, equipment, FIT.exact);
    describe(place, category, FIT.loose);
    describe(place, wording.SIMILAR_EQUIPMENT[equipment] ?? "", FIT.loose);
    const family = describe(place, exercise.family, FIT.family).terms;
    if (unit)
      describe(place, wording.UNIT_CLUES[unit.measure] ?? "", FIT.loose);
    if (exercise.perSide) describe(place, wording.ONE_SIDED, FIT.perSide);
    themes.get(id)?.forEach((theme) => describe(place, theme, FIT.exact));
    exercise.secondaryMuscles.forEach((it) =>
      describe(place, it, FIT.secondaryMuscle),
    );
    // Whoever types "quads" wants a squat sooner than a run or a burpee.
    const isGeneral = category === "cardio" || category === "full_body";
    const mainFit = isGeneral ? FIT.secondaryMuscle : FIT.primaryMuscle;
    exercise.primaryMuscles.forEach((muscle) => {
      describe(place, muscle, mainFit);
      if (!isGeneral) parts.get(muscle)?.add(place);
    });
    parts.get(category)?.add(place);
    const names = [name, ...aliases].map((text) =>
      describe(place, text, FIT.name),
    );
    names.forEach((it) =>
      append(initials, it.spelling.charAt(0), { name: it, place }),
    );
    return { exercise, names, family };
  });
  read(wording.NOT_HELD);
  const bodyParts = new Map(
    [...parts].map(([part, places]) => [termsOf(part).join(), places]),
  );
  assignRoles(terms, records);
  relate(terms);
  return {
    entries,
    terms,
    bodyParts,
    initials,
    lexicon: buildLexicon(phrases),
  };
}
