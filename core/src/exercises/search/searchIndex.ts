import type { Exercise } from "../schema";
import { CATEGORIES, EQUIPMENT, MUSCLES } from "../vocabulary";
import { append } from "./append";
import { shorthandPhrases, toTerms } from "./shorthand";
import { buildLexicon, type Lexicon } from "./spelling";
import { CUT, FIT, type Role } from "./weights";
import * as wording from "./wording";
import { singular, singularWords, splitWords, stemOf } from "./words";

/** A word in the library's wording, with the records that it describes. */
export type Term = {
  role: Role;
  /** Each record's place in `entries`, and how well the term describes it, up to 1. */
  uses: { place: number; fit: number }[];
  /** Its other forms and near synonyms. */
  relatives: Term[];
  opposites: Term[];
  /** The families that have it, and whether in a name. Only in an alias, it is a word for the whole family. */
  families: Map<string, boolean>;
};

export type Name = { terms: Term[]; spelling: string };

/** A record with its name, then its aliases. */
export type Entry = { exercise: Exercise; names: Name[] };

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

function newTerm(): Term {
  return {
    role: "detail",
    uses: [],
    families: new Map(),
    relatives: [],
    opposites: [],
  };
}

function assignRoles({ entries, terms }: SearchIndex): void {
  const endings = new Map<Term | undefined, number>();
  for (const { exercise, names } of entries) {
    const last = / (for|with) /.test(exercise.name)
      ? undefined
      : names[0]?.terms.at(-1);
    endings.set(last, (endings.get(last) ?? 0) + 1);
    const { family } = exercise;
    names.forEach((name, at) =>
      name.terms.forEach(({ families }) =>
        families.set(family, at === 0 || !!families.get(family)),
      ),
    );
  }
  const minor = new Set(termsOf(wording.MINOR));
  const equipment = new Set(EQUIPMENT.flatMap(termsOf));
  // Of "front delts" only the last word is a muscle, and "back" is more often a direction.
  const muscles = new Set(
    [...MUSCLES, ...CATEGORIES].map((it) => termsOf(it).pop()),
  );
  terms.forEach((term, text) => {
    const { uses, families } = term;
    const isMovement =
      (endings.get(term) ?? 0) >= CUT.namesPerMovement || uses.length === 0;
    const isRare = families.size === 1 && uses.length <= CUT.mostSignatureUses;
    if (minor.has(text) || /^\d/.test(text)) term.role = "minor";
    else if (equipment.has(text)) term.role = "equipment";
    else if (isMovement) term.role = "movement";
    else if (muscles.has(text) && text !== "back") term.role = "muscle";
    else if (isRare) term.role = "signature";
  });
}

function relate({ terms }: SearchIndex): void {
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
  const phrases = [...shorthandPhrases(), termsOf(wording.NOT_HELD)];
  const terms = new Map<string, Term>();
  const namesBySource = new Map<string, Name>();
  const initials: SearchIndex["initials"] = new Map();
  const themes = new Map<string, string[]>();
  for (const [theme, ids] of Object.entries(wording.THEMES))
    ids.split(/\s+/).forEach((id) => append(themes, id, theme));
  const parts = new Map(
    [...MUSCLES, ...CATEGORIES].map((it) => [it, new Set<number>()]),
  );

  function termFor(text: string): Term {
    const term = terms.get(text) ?? newTerm();
    terms.set(text, term);
    return term;
  }

  function describe(place: number, source: string, fit: number): Name {
    let name = namesBySource.get(source);
    if (!name) {
      const spelled = splitWords(source);
      const words = spelled.map(singular);
      const texts = toTerms(words);
      phrases.push(words);
      if (texts.join() !== words.join()) phrases.push(texts);
      name = { terms: texts.map(termFor), spelling: spelled.join(" ") };
      namesBySource.set(source, name);
    }
    for (const { uses } of name.terms) {
      const last = uses[uses.length - 1];
      if (last?.place === place) last.fit = Math.max(last.fit, fit);
      else uses.push({ place, fit });
    }
    return name;
  }

  const entries = records.map((exercise, place): Entry => {
    const { id, name, aliases, equipment, category, unit } = exercise;
    describe(place, equipment, FIT.exact);
    describe(place, category, FIT.loose);
    describe(place, wording.SIMILAR_EQUIPMENT[equipment] ?? "", FIT.loose);
    if (unit)
      describe(place, wording.UNIT_CLUES[unit.measure] ?? "", FIT.loose);
    if (exercise.perSide) describe(place, wording.ONE_SIDED, FIT.perSide);
    themes.get(id)?.forEach((theme) => describe(place, theme, FIT.exact));
    for (const muscle of exercise.secondaryMuscles)
      describe(place, muscle, FIT.secondaryMuscle);
    // Whoever types "quads" wants a squat sooner than a run or a burpee.
    const isGeneral = category === "cardio" || category === "full_body";
    const mainFit = isGeneral ? FIT.secondaryMuscle : FIT.primaryMuscle;
    for (const muscle of exercise.primaryMuscles) {
      describe(place, muscle, mainFit);
      if (!isGeneral) parts.get(muscle)?.add(place);
    }
    parts.get(category)?.add(place);
    const names = [name, ...aliases].map((text) =>
      describe(place, text, FIT.name),
    );
    for (const it of names)
      append(initials, it.spelling.charAt(0), { name: it, place });
    return { exercise, names };
  });
  termsOf(wording.NOT_HELD).forEach(termFor);
  const bodyParts = new Map(
    [...parts].map(([part, places]) => [termsOf(part).join(), places]),
  );
  const index = {
    entries,
    terms,
    bodyParts,
    initials,
    lexicon: buildLexicon(phrases),
  };
  assignRoles(index);
  relate(index);
  return index;
}
