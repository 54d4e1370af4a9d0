import type { Exercise } from "../schema";
import {
  findAnchors,
  isEquipment,
  lentName,
  varies,
  type Anchor,
} from "./anchors";
import type { Query } from "./query";
import type { Entry, Name, SearchIndex, Term } from "./searchIndex";
import { CUT, FIT, SCORE, SHARE, UNASKED, WEIGHT } from "./weights";
import { GENERAL } from "./wording";

/** `fits` says how well the record answers each word, by any of its fields. */
type Match = { entry: Entry; fits: number[]; score: number };

/** `equipped` holds the families that have a match with the stated equipment. */
type Field = {
  matches: Match[];
  anchors: Anchor[];
  equipped: Set<string>;
  isStarted: boolean;
};

function weigh(fits: number[], { words }: Query, weights = WEIGHT): number {
  return words.reduce(
    (sum, { role }, at) => sum + weights[role] * (fits[at] ?? 0),
    0,
  );
}

function missesMovement({ fits }: Match, { words }: Query): boolean {
  const movements = fits.filter((_, at) => words[at]?.role === "movement");
  return movements.length > 0 && !movements.some(Boolean);
}

function isEquipped({ fits }: Match, { words }: Query): boolean {
  return words.every(
    (it, at) => !isEquipment(it) || (fits[at] ?? 0) > FIT.similar,
  );
}

/** The records that answer enough of the query, are named in it, or have a name that starts with it. */
function gather(query: Query, entries: Entry[]): Field {
  const shares = new Float32Array(entries.length);
  let most = 0;
  const fitsByWord = query.words.map(({ readings, role }) => {
    const fits = new Float32Array(entries.length);
    const share = SHARE[role];
    readings.forEach((certainty, term) =>
      term.places.forEach((place, use) => {
        const fit = (term.fits[use] ?? 0) * certainty;
        const gain = fit - (fits[place] ?? 0);
        if (gain <= 0) return;
        fits[place] = fit;
        shares[place] = (shares[place] ?? 0) + share * gain;
        most = Math.max(most, shares[place]);
      }),
    );
    return fits;
  });
  const anchors = findAnchors(
    entries.filter((_, at) => shares[at]),
    query,
  );
  const phrases = anchors.filter(({ typed }) => typed.length > 1);
  const starts = (it: Name): boolean => it.spelling.startsWith(query.spelling);
  const field: Field = {
    matches: [],
    anchors,
    equipped: new Set(),
    isStarted: false,
  };
  entries.forEach((entry, place) => {
    if (query.spelling && entry.names.some(starts)) field.isStarted = true;
    else if (
      (shares[place] ?? 0) <= CUT.listed * most &&
      !phrases.some((it) => varies(entry, it))
    )
      return;
    const match = {
      entry,
      fits: fitsByWord.map((it) => it[place] ?? 0),
      score: 0,
    };
    field.matches.push(match);
    if (isEquipped(match, query)) field.equipped.add(entry.exercise.family);
  });
  return field;
}

/** What one name or alias adds to its record's fits, less its words that nobody asked for. */
function scoreName(
  terms: Term[],
  { entry, fits }: Match,
  query: Query,
): number {
  const isAlias = terms !== entry.own;
  let score = isAlias ? SCORE.alias : 0;
  let used = 0;
  let previous = -2;
  let isWhole = true;
  let isShown = false;
  for (const term of terms) {
    const found = query.asked.get(term);
    // A half-typed word stands for one word of the name, not for all that start alike.
    const word = found && !(used & (1 << found.at)) ? found : undefined;
    // In an alias, the muscle is what sets "triceps pulldown" apart from "pulldown".
    const role = isAlias && term.role === "muscle" ? "detail" : term.role;
    score -= UNASKED[role] * (1 - (word?.certainty ?? 0));
    isWhole &&= word?.certainty === 1;
    if (!word) continue;
    used |= 1 << word.at;
    isShown ||= entry.own.includes(term);
    score +=
      WEIGHT[word.role] * Math.max(0, word.certainty - (fits[word.at] ?? 0));
    if (word.at === previous + 1) score += SCORE.wordInOrder;
    previous = word.at;
  }
  // A short name that shares no word with the query would win by brevity alone.
  if (isAlias && !used) return -Infinity;
  if (isWhole && fits.every((fit, at) => fit === 1 || used & (1 << at)))
    return score + SCORE.wholeName;
  return fits.length === 1 && !isShown ? score + SCORE.unseen : score;
}

function scoreRecord(match: Match, field: Field, query: Query): number {
  const { names, own, exercise } = match.entry;
  let best = -Infinity;
  let named = 0;
  for (const { terms } of names)
    best = Math.max(best, scoreName(terms, match, query));
  for (const anchor of field.anchors) {
    if (anchor.family !== exercise.family) continue;
    named = Math.max(named, anchor.weight);
    const lent = lentName(match.entry, anchor);
    if (lent)
      best = Math.max(best, scoreName(lent, match, query) + SCORE.lentAlias);
  }
  const isPassedOver =
    field.equipped.has(exercise.family) && !isEquipped(match, query);
  return (
    best +
    weigh(match.fits, query) +
    SCORE.familyNamed * named +
    SCORE.popularityStep * exercise.popularity +
    (query.opposed.some((it) => own.includes(it)) ? SCORE.opposite : 0) +
    (isPassedOver ? SCORE.otherEquipment : 0) +
    (missesMovement(match, query) ? SCORE.otherMovement : 0)
  );
}

/** A body part asks for its everyday lifts, and "ham" may still become "hammer". */
function scoreForPart({ entry }: Match, query: Query): number | undefined {
  const { bodyPart, spelling, asked } = query;
  if (!bodyPart) return undefined;
  const { category, primaryMuscles, popularity } = entry.exercise;
  const muscles: string[] = GENERAL.includes(category) ? [] : primaryMuscles;
  const works = category === bodyPart || muscles.includes(bodyPart);
  if (!works && !entry.names[0]?.spelling.includes(spelling)) return undefined;
  const isNamed = entry.names.some(({ terms }) =>
    terms.some((it) => asked.has(it)),
  );
  const score = popularity + (works ? SCORE.works : SCORE.goesOn);
  return isNamed ? score + SCORE.namesPart : score;
}

/** Whether even the best match is chance ("hello world") or another exercise ("calf stretch"). */
function isWrong(best: Match, { anchors }: Field, query: Query): boolean {
  const isOther = missesMovement(best, query);
  // A whole name stands, whatever is typed around it, as in "dragon flag hold".
  if (anchors.some(({ family }) => family === best.entry.exercise.family))
    return query.isDoubtful && isOther;
  const all = query.words.reduce((sum, { role }) => sum + SHARE[role], 0);
  const answered = weigh(best.fits.map(Math.ceil), query, SHARE);
  return query.isDoubtful || isOther || answered < CUT.leastAnswered * all;
}

/** The records that answer the query, best first. */
export function rank(query: Query, { entries }: SearchIndex): Exercise[] {
  const field = gather(query, entries);
  for (const match of field.matches)
    match.score =
      scoreForPart(match, query) ?? scoreRecord(match, field, query);
  const [best] = field.matches.sort((a, b) => b.score - a.score);
  if (best && !field.isStarted && isWrong(best, field, query)) return [];
  return field.matches.map(({ entry }) => entry.exercise);
}
