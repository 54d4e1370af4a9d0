import type { ScoringRules, Unit } from "../../src/rules";

/** A set as it was typed, before the rules have read it. */
export interface TypedSet {
  exerciseId: string;
  hundredths: number;
  unit: Unit;
  reps: number;
  loggedAt: number;
  /** What it was later changed to, in order. */
  corrections: readonly Correction[];
}

export interface Correction {
  hundredths: number;
  reps: number;
  /** How long after the set, or after the correction before. */
  delay: number;
}

export interface Lifter {
  userId: string;
  joinedAt: number;
  sets: TypedSet[];
}

export interface Standing {
  userId: string;
  points: bigint;
  reps: number;
  byExercise: Record<string, { points: bigint; reps: number }>;
  reachedAt: number | null;
  finishedAt: number | null;
}

const sum = (values: bigint[]): bigint => values.reduce((a, b) => a + b, 0n);
const max = (values: bigint[]): bigint =>
  values.reduce((a, b) => (a > b ? a : b), 0n);

function weightOf({ hundredths, unit }: TypedSet): bigint {
  return BigInt(hundredths) * (unit === "kg" ? 100_000_000n : 45_359_237n);
}

/** A corrected set is its last correction, made at that correction's time. */
function asCorrected(set: TypedSet): TypedSet {
  const { hundredths, reps } = set.corrections.at(-1) ?? set;
  const delay = set.corrections.reduce((total, next) => total + next.delay, 0);
  return { ...set, hundredths, reps, loggedAt: set.loggedAt + delay };
}

function repsOf(sets: TypedSet[]): number {
  return sets.reduce((total, set) => total + set.reps, 0);
}

function pointsOf({ mode, targets }: ScoringRules, sets: TypedSet[]): bigint {
  const setsOf = (id: string): TypedSet[] =>
    sets.filter((set) => set.exerciseId === id);
  if (mode === "max_volume")
    return sum(sets.map((set) => weightOf(set) * BigInt(set.reps)));
  if (mode === "heaviest_lift") {
    const ids = [...new Set(sets.map((set) => set.exerciseId))];
    return sum(ids.map((id) => max(setsOf(id).map(weightOf))));
  }
  return sum(
    Object.entries(targets).map(([id, target]) => {
      // The tests' minimums are whole kilograms.
      const minimum = BigInt(target.minWeightKg ?? 0) * 10_000_000_000n;
      const done = setsOf(id).filter(
        (set) => set.reps >= target.minReps && weightOf(set) >= minimum,
      );
      return BigInt(Math.min(done.length, target.sets));
    }),
  );
}

function standingOf(rules: ScoringRules, { userId, sets }: Lifter): Standing {
  const inOrder = sets
    .map(asCorrected)
    .toSorted((a, b) => a.loggedAt - b.loggedAt);
  const after = (count: number): bigint =>
    rules.repsOnly
      ? BigInt(repsOf(inOrder.slice(0, count)))
      : pointsOf(rules, inOrder.slice(0, count));
  const reachedAt =
    inOrder.findLast((_, index) => after(index + 1) > after(index))?.loggedAt ??
    null;
  const points = pointsOf(rules, inOrder);
  const goal = sum(
    Object.values(rules.targets).map((target) => BigInt(target.sets)),
  );
  return {
    userId,
    points,
    reps: repsOf(inOrder),
    byExercise: Object.fromEntries(
      inOrder.map(({ exerciseId }) => {
        const own = inOrder.filter((set) => set.exerciseId === exerciseId);
        return [
          exerciseId,
          { points: pointsOf(rules, own), reps: repsOf(own) },
        ];
      }),
    ),
    reachedAt,
    finishedAt:
      rules.mode === "first_to_finish" && points === goal ? reachedAt : null,
  };
}

/**
 * The rules as a referee would apply them, sharing no code with the real ones:
 * take the sets in the order they were logged, and recount after each.
 */
export function refereeStandings(
  rules: ScoringRules,
  lifters: Lifter[],
): Standing[] {
  const rows = lifters.map((lifter) => {
    const standing = standingOf(rules, lifter);
    const key = [
      standing.finishedAt ?? Infinity,
      -standing.points,
      standing.points === 0n ? -standing.reps : 0,
      standing.reachedAt ?? Infinity,
      lifter.joinedAt,
      lifter.userId,
    ];
    return { standing, key };
  });
  rows.sort((a, b) => {
    const index = a.key.findIndex((value, i) => value !== b.key[i]);
    return (a.key[index] ?? 0) < (b.key[index] ?? 0) ? -1 : 1;
  });
  return rows.map(({ standing }) => standing);
}
