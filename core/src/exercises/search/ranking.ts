import type { Exercise } from "../schema";
import type { Query, QueryWord } from "./query";
import type { Entry, Name, SearchIndex, Term } from "./searchIndex";
import { CUT, FIT, SCORE, UNASKED, WEIGHT } from "./weights";

type Asked = Map<Term, { at: number; certainty: number }>;

/** `fits` says how well it answers each word, and `unasked` counts its telling words that nobody typed. */
type Match = { entry: Entry; score: number; fits: number[]; unasked: number };

function weigh(words: readonly QueryWord[], fits: readonly number[]): number {
  return words.reduce(
    (sum, { role }, at) => sum + WEIGHT[role] * (fits[at] ?? 0),
    0,
  );
}

function missesMovement({ words }: Query, fits: readonly number[]): boolean {
  const isMovement = ({ role }: QueryWord): boolean => role === "movement";
  return (
    words.some(isMovement) &&
    !words.some((word, at) => isMovement(word) && fits[at])
  );
}

/** Scores one name or alias, given how well the rest of its record answers each word. */
function matchName(
  name: Name,
  entry: Entry,
  isStarted: boolean,
  recordFits: number[],
  query: Query,
  asked: Asked,
): Match {
  const ownTerms = entry.names[0]?.terms ?? [];
  const isAlias = name !== entry.names[0];
  const fits = recordFits.map((fit) =>
    isStarted ? Math.max(fit, FIT.started) : fit,
  );
  let score = SCORE.popularityStep * entry.exercise.popularity;
  let unasked = 0;
  let spelledOut = 0;
  let used = 0;
  let previous = -2;
  for (const term of name.terms) {
    const found = asked.get(term);
    // A half-typed word stands for one word of the name, not for all that start alike.
    const word = found && !(used & (1 << found.at)) ? found : undefined;
    // In an alias, the muscle is what sets "triceps pulldown" apart from "pulldown".
    const cost =
      UNASKED[isAlias && term.role === "muscle" ? "detail" : term.role];
    score -= cost * (1 - (word?.certainty ?? 0));
    if (!word && cost > UNASKED.muscle) unasked += 1;
    if (!word) continue;
    used |= 1 << word.at;
    if (word.certainty === 1) spelledOut += 1;
    fits[word.at] = Math.max(fits[word.at] ?? 0, word.certainty);
    if (word.at === previous + 1) score += SCORE.wordInOrder;
    previous = word.at;
  }
  const isWhole = spelledOut === name.terms.length;
  const isShown = (term: Term): boolean =>
    asked.has(term) && ownTerms.includes(term);

  score += weigh(query.words, fits);
  if (isWhole && fits.every((fit) => fit === 1)) score += SCORE.wholeName;
  if (query.opposed.some((term) => ownTerms.includes(term)))
    score += SCORE.opposite;
  if (missesMovement(query, fits)) score += SCORE.otherMovement;
  if (isAlias) {
    const isUnseen = fits.length === 1 && !isWhole && !name.terms.some(isShown);
    score += isUnseen ? SCORE.unseenAlias : SCORE.alias;
  }
  return { entry, score, fits, unasked };
}

/** Whether even the best match is chance ("hello world") or another exercise ("calf stretch"). */
function isWrong({ fits, unasked }: Match, query: Query): boolean {
  const { words, isDoubtful } = query;
  const all = words.reduce((sum, { role }) => sum + WEIGHT[role], 0);
  const isPoor = weigh(words, fits.map(Math.ceil)) < CUT.leastAnswered * all;
  // A whole name stands, whatever is typed around it, as in "dragon flag hold".
  if (unasked === 0) return isDoubtful && missesMovement(query, fits);
  return isDoubtful || isPoor || missesMovement(query, fits);
}

/** The families that have a word only in an alias, where it is another word for them all. */
function familiesCalled(
  { role, readings }: QueryWord,
  entries: Entry[],
): Set<string> {
  const [term] = readings.keys();
  if (!term || (role !== "detail" && role !== "signature")) return new Set();
  const holders = term.places.flatMap(
    (place, use) => (term.fits[use] === FIT.name && entries[place]) || [],
  );
  const families = new Set(holders.map(({ exercise }) => exercise.family));
  for (const { exercise, names } of holders)
    if (names[0]?.terms.includes(term)) families.delete(exercise.family);
  return families;
}

/** The records that answer the query, best first. */
export function rank(
  query: Query,
  { entries, initials }: SearchIndex,
): Exercise[] {
  const { words, spelling, bodyPart } = query;
  const asked: Asked = new Map();
  const answered = new Float32Array(entries.length);
  let most = 0;
  const fitsByWord = words.map(({ readings, role }, at) => {
    const weight = WEIGHT[role];
    const fits = new Float32Array(entries.length);
    readings.forEach((certainty, term) => {
      if (certainty > (asked.get(term)?.certainty ?? 0))
        asked.set(term, { at, certainty });
      term.places.forEach((place, use) => {
        const fit = (term.fits[use] ?? 0) * certainty;
        const gain = fit - (fits[place] ?? 0);
        if (gain <= 0) return;
        fits[place] = fit;
        answered[place] = (answered[place] ?? 0) + weight * gain;
        most = Math.max(most, answered[place]);
      });
    });
    return fits;
  });
  const least = CUT.listed * most;
  // However little its words say so far, a name that starts with the text is listed.
  const started = new Set<Name>();
  for (const { name, place } of initials.get(spelling.charAt(0)) ?? []) {
    if (!name.spelling.startsWith(spelling)) continue;
    started.add(name);
    answered[place] = Infinity;
  }
  const isAsked = (name: Name): boolean =>
    started.has(name) || name.terms.some((term) => asked.has(term));

  const isTyped = (term: Term): boolean =>
    term.role !== "equipment" && asked.get(term)?.certainty === 1;

  const called = words.map((word) => familiesCalled(word, entries));
  const matches: Match[] = [];
  entries.forEach((entry, place) => {
    if (!answered[place]) return;
    const { names, exercise, family } = entry;
    // "Single-arm face pull" is a face pull before it is anything done with one arm.
    const isNamed = family.length > 1 && family.every(isTyped);
    if (!isNamed && answered[place] <= least) return;
    const recordFits = words.map(
      (_, at) =>
        fitsByWord[at]?.[place] ||
        (called[at]?.has(exercise.family) ? FIT.sibling : 0),
    );
    const best = names
      // A short alias that shares no word with the query would win by brevity alone.
      .filter((name, at) => at === 0 || isAsked(name))
      .map((name) =>
        matchName(name, entry, started.has(name), recordFits, query, asked),
      )
      .reduce((a, b) => (b.score > a.score ? b : a));
    if (isNamed) best.score += SCORE.family;
    // A body part asks for its everyday lifts, and "ham" may still become "hammer".
    const works = bodyPart?.has(place);
    if (works || (bodyPart && names[0]?.spelling.includes(spelling))) {
      best.score =
        exercise.popularity +
        (works ? SCORE.works : SCORE.goesOn) +
        (names.some(isAsked) ? SCORE.namesPart : 0);
    }
    matches.push(best);
  });
  const [best] = matches.sort((a, b) => b.score - a.score);
  if (best && started.size === 0 && isWrong(best, query)) return [];
  return matches.map(({ entry }) => entry.exercise);
}
