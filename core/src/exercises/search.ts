import { exercises } from "./library";
import type { Exercise } from "./schema";
import { readQuery } from "./search/query";
import { rank } from "./search/ranking";
import { buildIndex, type SearchIndex } from "./search/searchIndex";
import { CATEGORIES, type Category, type Equipment } from "./vocabulary";

export type ExerciseFilter = { category?: Category; equipment?: Equipment };

let browsingOrder: Exercise[] | undefined;
let index: SearchIndex | undefined;

function inBrowsingOrder(): Exercise[] {
  browsingOrder ??= [...exercises].sort(
    (a, b) =>
      CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
      b.popularity - a.popularity,
  );
  return browsingOrder;
}

function searchIndex(): SearchIndex {
  index ??= buildIndex(inBrowsingOrder());
  return index;
}

/** Builds the index and warms the code ahead of the first key, which otherwise pays for both. */
export function prepareSearch(): void {
  if (!index) findExercises("b");
}

/**
 * Matching records, best first. A blank query lists them all, by category with
 * common lifts first. A filter only hides records: it never brings in weaker ones.
 */
export function findExercises(
  query: string,
  filter: ExerciseFilter = {},
): Exercise[] {
  const matches =
    query.trim() === ""
      ? inBrowsingOrder()
      : rank(readQuery(query, searchIndex()), searchIndex());
  return matches.filter(
    ({ category, equipment }) =>
      (!filter.category || filter.category === category) &&
      (!filter.equipment || filter.equipment === equipment),
  );
}
