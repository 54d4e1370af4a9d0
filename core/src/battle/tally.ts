import { QUANTA_PER_KG, toQuanta } from "../weight";
import { type Mode, type Target } from "./kinds";

export interface ScoringRules {
  mode: Mode;
  targets: Readonly<Record<string, Target>>;
  /** Every weight is 0, and the reps are what people race on. */
  repsOnly?: boolean;
}

export interface ScoredSet {
  exerciseId: string;
  weightKg: number;
  reps: number;
  loggedAt: number;
}

/** What one set is worth, and when it was logged. */
export interface Mark {
  points: number;
  at: number;
}

export interface Subtotal {
  /** Exact: quanta of weight, or target sets in First to finish. */
  points: bigint;
  reps: number;
}

/** One participant's standing. Times are milliseconds since the epoch. */
export interface Tally extends Subtotal {
  /** Only the exercises that have sets. */
  byExercise: Readonly<Record<string, Subtotal>>;
  /** When the last set that raised the score was logged. */
  reachedAt: number | null;
  finishedAt: number | null;
  /** The sets that count, per exercise, in modes where only the best few do. */
  marks: Readonly<Record<string, readonly Mark[]>>;
}

interface ModeScoring {
  pointsOf(set: ScoredSet, target: Target | undefined): number;
  /** How many sets of one exercise count; null for all of them. */
  countedSets(target: Target | undefined): number | null;
  pointsPerScore: number;
}

export function meetsTarget(
  { reps, weightKg }: Pick<ScoredSet, "reps" | "weightKg">,
  { minReps, minWeightKg = 0 }: Target,
): boolean {
  return reps >= minReps && toQuanta(weightKg) >= toQuanta(minWeightKg);
}

const SCORING: Record<Mode, ModeScoring> = {
  max_volume: {
    pointsOf: (set) => toQuanta(set.weightKg) * set.reps,
    countedSets: () => null,
    pointsPerScore: QUANTA_PER_KG,
  },
  heaviest_lift: {
    pointsOf: (set) => toQuanta(set.weightKg),
    countedSets: () => 1,
    pointsPerScore: QUANTA_PER_KG,
  },
  first_to_finish: {
    pointsOf: (set, target) => (target && meetsTarget(set, target) ? 1 : 0),
    countedSets: (target) => target?.sets ?? 0,
    pointsPerScore: 1,
  },
};

export const EMPTY_TALLY: Tally = {
  points: 0n,
  reps: 0,
  byExercise: {},
  reachedAt: null,
  finishedAt: null,
  marks: {},
};

/** The sets that finish a First to finish battle; 0 in the other modes. */
export function totalTargetSets({ mode, targets }: ScoringRules): number {
  if (mode !== "first_to_finish") return 0;
  return Object.values(targets).reduce((sum, target) => sum + target.sets, 0);
}

/** The tally's points and times with one more set. */
function addPoints(rules: ScoringRules, tally: Tally, set: ScoredSet): Tally {
  const scoring = SCORING[rules.mode];
  const target = rules.targets[set.exerciseId];
  const mark = { points: scoring.pointsOf(set, target), at: set.loggedAt };
  // Counted in reps, every set raises what people race on, though it scores 0.
  if (mark.points === 0 && !rules.repsOnly) return tally;

  const countedSets = scoring.countedSets(target);
  if (countedSets === null) {
    const points = tally.points + BigInt(mark.points);
    const reachedAt = Math.max(tally.reachedAt ?? mark.at, mark.at);
    return { ...tally, points, reachedAt };
  }

  const best = [...(tally.marks[set.exerciseId] ?? []), mark]
    .sort((a, b) => b.points - a.points || a.at - b.at)
    .slice(0, countedSets);
  const marks = { ...tally.marks, [set.exerciseId]: best };
  const counted = Object.values(marks).flat();
  const reachedAt = Math.max(...counted.map(({ at }) => at));
  return {
    ...tally,
    points: BigInt(counted.reduce((sum, { points }) => sum + points, 0)),
    reachedAt,
    finishedAt: counted.length === totalTargetSets(rules) ? reachedAt : null,
    marks,
  };
}

/**
 * The tally with one more set. Sets give the same result in any order, so one
 * that arrives late is simply added. After a delete, count the rest afresh.
 */
export function addSet(
  rules: ScoringRules,
  tally: Tally,
  set: ScoredSet,
): Tally {
  const scored = addPoints(rules, tally, set);
  const before = tally.byExercise[set.exerciseId] ?? EMPTY_TALLY;
  const subtotal: Subtotal = {
    points: before.points + scored.points - tally.points,
    reps: before.reps + set.reps,
  };
  return {
    ...scored,
    reps: tally.reps + set.reps,
    byExercise: { ...tally.byExercise, [set.exerciseId]: subtotal },
  };
}

export function tallySets(
  rules: ScoringRules,
  sets: readonly ScoredSet[],
  from: Tally = EMPTY_TALLY,
): Tally {
  return sets.reduce((tally, set) => addSet(rules, tally, set), from);
}

/** The score as the API states it: kilograms, or target sets in First to finish. */
export function scoreOf(mode: Mode, points: bigint): number {
  return Number(points) / SCORING[mode].pointsPerScore;
}

export interface ExerciseScore {
  score: number;
  reps: number;
}

/** The API's `byExercise`. */
export function exerciseScores(
  mode: Mode,
  { byExercise }: Tally,
): Record<string, ExerciseScore> {
  return Object.fromEntries(
    Object.entries(byExercise).map(([exerciseId, { points, reps }]) => [
      exerciseId,
      { score: scoreOf(mode, points), reps },
    ]),
  );
}
