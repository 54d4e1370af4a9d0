import {
  addSet,
  EMPTY_TALLY,
  type ScoredSet,
  type ScoringRules,
} from "../battle/tally";

/**
 * Which of one exercise's sets make up its score, where only some do: the best
 * in Heaviest lift, and the first that met the target in First to finish.
 */
export function countingSets<Entry extends ScoredSet>(
  rules: ScoringRules,
  sets: readonly Entry[],
): Entry[] {
  let tally = EMPTY_TALLY;
  const raisers = [...sets]
    .sort((a, b) => a.loggedAt - b.loggedAt)
    .filter((set) => {
      const before = tally.points;
      tally = addSet(rules, tally, set);
      return tally.points > before;
    });
  return rules.mode === "heaviest_lift" ? raisers.slice(-1) : raisers;
}
