import { exercises } from "./library";
import type { Exercise } from "./schema";
import { CATEGORIES, type Category, type Equipment } from "./vocabulary";

export type ExerciseFilter = { category?: Category; equipment?: Equipment };

let browsingOrder: Exercise[] | undefined;

function inBrowsingOrder(): Exercise[] {
  browsingOrder ??= [...exercises].sort(
    (a, b) =>
      CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
      b.popularity - a.popularity,
  );
  return browsingOrder;
}

/** Does the work of the first query ahead of the first key. */
export function prepareSearch(): void {
  inBrowsingOrder();
}

/** Matching records, best first. A blank query lists them by category. */
export function findExercises(
  query: string,
  filter: ExerciseFilter = {},
): Exercise[] {
  const words = query.toLowerCase().split(/\s+/);
  return inBrowsingOrder().filter(
    ({ name, category, equipment }) =>
      (!filter.category || filter.category === category) &&
      (!filter.equipment || filter.equipment === equipment) &&
      words.every((word) => name.toLowerCase().includes(word)),
  );
}
