import { exercises } from "./library";
import type { Exercise } from "./schema";
import { readQuery } from "./search/query";
import { rank } from "./search/ranking";
import { buildIndex, type SearchIndex } from "./search/searchIndex";
import type { Category, Equipment, Muscle } from "./vocabulary";

export type ExerciseFilter = {
  category?: Category;
  equipment?: Equipment;
  /** One of the exercise's primary muscles. */
  muscle?: Muscle;
};

let browsingOrder: Exercise[] | undefined;
let index: SearchIndex | undefined;

/** Common lifts first, with the categories taking turns so that none fills the screen. */
function inBrowsingOrder(): Exercise[] {
  if (browsingOrder) return browsingOrder;
  const turnsTaken = new Map<string, number>();
  browsingOrder = exercises
    .map((exercise) => {
      const queue = `${exercise.category} ${exercise.popularity}`;
      const turn = turnsTaken.get(queue) ?? 0;
      turnsTaken.set(queue, turn + 1);
      return { exercise, turn };
    })
    .sort(
      (a, b) =>
        b.exercise.popularity - a.exercise.popularity || a.turn - b.turn,
    )
    .map(({ exercise }) => exercise);
  return browsingOrder;
}

function matchesOf(query: string): Exercise[] {
  index ??= buildIndex(exercises);
  return rank(readQuery(query, index), index);
}

function passes(
  exercise: Exercise,
  { category, equipment, muscle }: ExerciseFilter,
): boolean {
  return (
    (!category || exercise.category === category) &&
    (!equipment || exercise.equipment === equipment) &&
    (!muscle || exercise.primaryMuscles.includes(muscle))
  );
}

/** Builds the index and warms the code ahead of the first key, which otherwise pays for both. */
export function prepareSearch(): void {
  if (!index) matchesOf("b");
}

/**
 * Matching records, best first. A blank query lists them all, common lifts first.
 * A filter only hides records: it never brings in weaker ones.
 */
export function findExercises(
  query: string,
  filter: ExerciseFilter = {},
): Exercise[] {
  const matches = query.trim() === "" ? inBrowsingOrder() : matchesOf(query);
  return matches.filter((exercise) => passes(exercise, filter));
}

/** The query's best match, if the filter hides it. */
export function hiddenBestMatch(
  query: string,
  filter: ExerciseFilter,
): Exercise | undefined {
  if (query.trim() === "" || !Object.values(filter).some(Boolean))
    return undefined;
  const [best] = matchesOf(query);
  return best && !passes(best, filter) ? best : undefined;
}
