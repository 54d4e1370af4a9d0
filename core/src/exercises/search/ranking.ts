import type { Exercise } from "../schema";
import type { Query, QueryWord } from "./query";
import type { Entry, Role, SearchIndex, Term } from "./searchIndex";

/** What a record gains by answering a word of the query. */
const WEIGHT: Record<Role, number> = {
  movement: 1.4,
  detail: 1.1,
  equipment: 1.15,
  muscle: 0.8,
  minor: 0.25,
};

/** What a name loses for a word that was not asked for, which keeps the plain lift first. */
const UNASKED: Record<Role, number> = {
  movement: 0.4,
  detail: 0.35,
  equipment: 0.08,
  muscle: 0.1,
  minor: 0.08,
};

const PER_POPULARITY_STEP = 0.12;
const WHOLE_NAME = 0.3;
const PER_WORD_IN_ORDER = 0.05;
const ALIAS_DISCOUNT = 0.02;
/** A card shows no alias, so a hit on a mere piece of one ("front" of "front pulldown") looks wrong. */
const UNSEEN_ALIAS_DISCOUNT = 0.3;
/** A record is listed if it answers this share of what the best one answers. */
const LISTED_SHARE = 0.65;

/** For each word of the query, how well each record answers it. */
function fitsOf(words: readonly QueryWord[], size: number): Float32Array[] {
  return words.map(({ readings }) => {
    const fits = new Float32Array(size);
    readings.forEach((certainty, term) => {
      term.uses.forEach(({ place, fit }) => {
        fits[place] = Math.max(fits[place] ?? 0, fit * certainty);
      });
    });
    return fits;
  });
}

type Asked = Map<Term, { at: number; certainty: number }>;

function askedTerms(words: readonly QueryWord[]): Asked {
  const asked: Asked = new Map();
  words.forEach(({ readings }, at) => {
    readings.forEach((certainty, term) => {
      if (certainty > (asked.get(term)?.certainty ?? 0)) {
        asked.set(term, { at, certainty });
      }
    });
  });
  return asked;
}

type Match = { exercise: Exercise; score: number; namedShare: number };

/** Scores one name or alias, given how well the rest of its record answers each word. */
function matchName(
  name: readonly Term[],
  entry: Entry,
  recordFits: readonly number[],
  words: readonly QueryWord[],
  asked: Asked,
): Match {
  const isAlias = name !== entry.names[0];
  const fits = [...recordFits];
  let score = 0;
  let named = 0;
  let spelledOut = 0;
  let used = 0;
  let previous = -2;
  for (const term of name) {
    const word = asked.get(term);
    // A half-typed word stands for one word of the name, not for all that start alike.
    if (!word || used & (1 << word.at)) {
      // In an alias, the muscle is what sets "triceps pulldown" apart from "pulldown".
      score -=
        UNASKED[isAlias && term.role === "muscle" ? "detail" : term.role];
      continue;
    }
    used |= 1 << word.at;
    named += 1;
    if (word.certainty === 1) spelledOut += 1;
    fits[word.at] = Math.max(fits[word.at] ?? 0, word.certainty);
    if (word.at === previous + 1) score += PER_WORD_IN_ORDER;
    previous = word.at;
  }
  words.forEach(({ role }, at) => (score += WEIGHT[role] * (fits[at] ?? 0)));
  if (named === name.length && fits.every((fit) => fit === 1)) {
    score += WHOLE_NAME;
  }
  if (isAlias) {
    const isUnseen =
      words.length === 1 &&
      spelledOut < name.length &&
      !entry.names[0]?.some((term) => asked.has(term) && name.includes(term));
    score -= isUnseen ? UNSEEN_ALIAS_DISCOUNT : ALIAS_DISCOUNT;
  }
  score += PER_POPULARITY_STEP * entry.exercise.popularity;
  return { exercise: entry.exercise, score, namedShare: named / name.length };
}

/** The records that answer the query, best first. */
export function rank(query: Query, { entries }: SearchIndex): Exercise[] {
  const { words } = query;
  const fits = fitsOf(words, entries.length);
  const answered = new Float32Array(entries.length);
  let mostAnswered = 0;
  words.forEach(({ role }, at) => {
    fits[at]?.forEach((fit, place) => {
      if (fit === 0) return;
      answered[place] = (answered[place] ?? 0) + WEIGHT[role] * fit;
      mostAnswered = Math.max(mostAnswered, answered[place]);
    });
  });
  if (mostAnswered === 0) return [];

  const asked = askedTerms(words);
  const matches: Match[] = [];
  entries.forEach((entry, place) => {
    if ((answered[place] ?? 0) < mostAnswered * LISTED_SHARE) return;
    const recordFits = fits.map((wordFits) => wordFits[place] ?? 0);
    matches.push(
      entry.names
        // A short alias that shares no word with the query would win by brevity alone.
        .filter((name, at) => at === 0 || name.some((term) => asked.has(term)))
        .map((name) => matchName(name, entry, recordFits, words, asked))
        .reduce((best, match) => (match.score > best.score ? match : best)),
    );
  });
  matches.sort((a, b) => b.score - a.score);

  // Among unknown words, one that happens to be in a name ("hello world") is chance.
  const isChance =
    query.hasUnknownWords &&
    !query.hasGymWord &&
    (matches[0]?.namedShare ?? 0) <= 0.5;
  return isChance ? [] : matches.map(({ exercise }) => exercise);
}
