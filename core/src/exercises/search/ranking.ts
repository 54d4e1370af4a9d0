import type { Exercise } from "../schema";
import { findAnchors, isEquipment, lentName, varies } from "./anchors";
import type { Query } from "./query";
import type { Entry, SearchIndex, Term } from "./searchIndex";
import { CUT, FIT, SCORE, SHARE, UNASKED, WEIGHT } from "./weights";
import { GENERAL, SPARE } from "./wording";

type Match = {
  entry: Entry;
  /** How well the record answers each word, by any of its fields. */
  fits: number[];
  /** The aliases lent to it, and the length of its family's longest anchor. */
  lent: Term[][];
  named: number;
  isStarted: boolean;
};

function weigh(fits: number[], { words }: Query, by = WEIGHT): number {
  return words.reduce((sum, it, at) => sum + by[it.role] * (fits[at] ?? 0), 0);
}

/** How well the record answers the best of the query's movements, or 1 if there is none. */
function movementFit({ fits }: Match, { words }: Query): number {
  const found = fits.filter((_, at) => words[at]?.role === "movement");
  return found.length > 0 ? Math.min(1, Math.max(...found) / FIT.name) : 1;
}

function isEquipped({ fits }: Match, { words }: Query): boolean {
  return !words.some(
    (it, at) => isEquipment(it) && (fits[at] ?? 0) < CUT.equipped,
  );
}

/** The records that answer enough of the query, are named in it, or have a name that starts with it. */
function gather(query: Query, entries: Entry[]): Match[] {
  const shares = new Float32Array(entries.length);
  let most = 0;
  const fitsByWord = query.words.map(({ readings, role }) => {
    const fits = new Float32Array(entries.length);
    readings.forEach((certainty, term) =>
      term.places.forEach((place, use) => {
        const fit = (term.fits[use] ?? 0) * certainty;
        const gain = fit - (fits[place] ?? 0);
        if (gain <= 0) return;
        fits[place] = fit;
        shares[place] = (shares[place] ?? 0) + SHARE[role] * gain;
        most = Math.max(most, shares[place]);
      }),
    );
    return fits;
  });
  const touched = entries.filter((_, place) => shares[place]);
  const anchorsByFamily = findAnchors(touched, query);
  const start = `\n${query.spelling}`;
  const matches: Match[] = [];
  entries.forEach((entry, place) => {
    const anchors = anchorsByFamily.get(entry.exercise.family);
    const isStarted = start.length > 1 && entry.spellings.includes(start);
    const isEnough = isStarted || (shares[place] ?? 0) > CUT.listed * most;
    if (!isEnough && !anchors?.some((it) => it.typed[1] && varies(entry, it)))
      return;
    const fits = fitsByWord.map((it) => it[place] ?? 0);
    const match: Match = { entry, fits, lent: [], named: 0, isStarted };
    for (const anchor of anchors ?? []) {
      match.named = Math.max(match.named, anchor.typed.length);
      const name = lentName(entry, anchor);
      if (!name) continue;
      match.lent.push(name);
      for (const { at } of anchor.typed.flatMap(
        (it) => query.asked.get(it) ?? [],
      ))
        fits[at] = Math.max(fits[at] ?? 0, FIT.lent);
    }
    matches.push(match);
  });
  return matches;
}

/** What one name or alias adds to its record's fits, less its words that nobody asked for. */
function scoreName(name: Term[], { entry, fits }: Match, query: Query): number {
  const isAlias = name !== entry.own;
  let score = isAlias ? SCORE.alias : 0;
  let bonus = SCORE.wholeName;
  let used = 0;
  let previous = -2;
  let isShown = fits.length > 1;
  for (const term of name) {
    const found = query.asked.get(term);
    // A half-typed word stands for one word of the name, not for all that start alike.
    const word = found && !(used & (1 << found.at)) ? found : undefined;
    // In an alias, the muscle is what sets "triceps pulldown" apart from "pulldown".
    const cost =
      UNASKED[isAlias && term.role === "muscle" ? "detail" : term.role];
    score -= cost * (1 - (word?.certainty ?? 0));
    const isSpare = !word && !isAlias && SPARE.includes(term.role);
    if (word?.certainty !== 1)
      bonus = isSpare && bonus && fits.length > 1 ? SCORE.bareName : 0;
    if (!word) continue;
    const { at, role, certainty } = word;
    used |= 1 << at;
    isShown ||= entry.own.includes(term);
    score += WEIGHT[role] * Math.max(0, certainty - (fits[at] ?? 0));
    if (at === previous + 1) score += SCORE.wordInOrder;
    previous = at;
  }
  // A short alias that shares no word with the query would win by brevity alone.
  if (isAlias && !used) return -Infinity;
  if (bonus && fits.every((fit, at) => fit === 1 || used & (1 << at)))
    return score + bonus;
  return isShown ? score : score + SCORE.unseen;
}

/** The families and main muscles that have a match with the stated equipment. */
type Kin = ReadonlySet<string | undefined>;

function scoreOf(match: Match, equipped: Kin, query: Query): number {
  const { names, own, exercise } = match.entry;
  let best = -Infinity;
  for (const name of names)
    best = Math.max(best, scoreName(name, match, query));
  for (const name of match.lent)
    best = Math.max(best, scoreName(name, match, query) + SCORE.lentAlias);
  const isOutdone =
    !isEquipped(match, query) &&
    (equipped.has(exercise.family) || equipped.has(exercise.primaryMuscles[0]));
  return (
    best +
    weigh(match.fits, query) +
    SCORE.familyNamed * match.named +
    SCORE.popularityStep * exercise.popularity +
    (query.opposed.some((it) => own.includes(it)) ? SCORE.opposite : 0) +
    (isOutdone ? SCORE.otherEquipment : 0) +
    SCORE.otherMovement * (1 - movementFit(match, query))
  );
}

/** A body part asks for its everyday lifts, and "ham" may still become "hammer". */
function scoreForPart({ entry }: Match, query: Query): number | undefined {
  const { bodyPart, spelling, asked } = query;
  if (!bodyPart) return undefined;
  const { name, category, primaryMuscles, popularity } = entry.exercise;
  const muscles: string[] = GENERAL.includes(category) ? [] : primaryMuscles;
  const works = category === bodyPart || muscles.includes(bodyPart);
  if (!works && !name.toLowerCase().includes(spelling)) return undefined;
  const isNamed = entry.names.some((it) => it.some((term) => asked.has(term)));
  const score = popularity + (works ? SCORE.works : SCORE.goesOn);
  return isNamed ? score + SCORE.namesPart : score;
}

/** Whether even the best match is chance ("hello world") or another exercise ("calf stretch"). */
function isWrong(best: Match, query: Query): boolean {
  const isOther = movementFit(best, query) === 0;
  // A whole name stands, whatever is typed around it, as in "dragon flag hold".
  if (best.named > 0) return query.isDoubtful && isOther;
  const all = query.words.reduce((sum, { role }) => sum + SHARE[role], 0);
  const answered = weigh(best.fits.map(Math.ceil), query, SHARE);
  return query.isDoubtful || isOther || answered < CUT.leastAnswered * all;
}

/** The records that answer the query, best first. */
export function rank(query: Query, { entries }: SearchIndex): Exercise[] {
  const matches = gather(query, entries);
  const equipped = new Set<string | undefined>();
  for (const match of matches) {
    if (!isEquipped(match, query)) continue;
    const { family, primaryMuscles } = match.entry.exercise;
    equipped.add(family);
    // The rows are several families, and "machine bent-over row" names two.
    if (match.named > 0) equipped.add(primaryMuscles[0]);
  }
  const ranked = matches.map((match) => ({
    match,
    score: scoreForPart(match, query) ?? scoreOf(match, equipped, query),
  }));
  const best = ranked.sort((a, b) => b.score - a.score)[0]?.match;
  if (!best || (!matches.some((it) => it.isStarted) && isWrong(best, query)))
    return [];
  return ranked.map(({ match }) => match.entry.exercise);
}
