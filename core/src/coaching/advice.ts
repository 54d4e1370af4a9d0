import { addSet, type ExerciseScore, scoreOf } from "../battle/tally";
import { LIMITS } from "../limits";
import { QUANTA_PER_KG, toQuanta, typableAtLeast, type Unit } from "../weight";
import {
  type Contestant,
  isAheadOf,
  neighboursOf,
  type Outlook,
  rivalsOf,
} from "./place";

const NOTHING: ExerciseScore = { score: 0, reps: 0 };
const QUANTUM_KG = 1 / QUANTA_PER_KG;
/** Nobody is advised to lift more than this many times the battle's best on a lift. */
const WITHIN_REACH = 1.5;

export function ownScoreOn(
  { rules, tally }: Outlook,
  exerciseId: string,
): ExerciseScore {
  const own = tally.byExercise[exerciseId];
  return own
    ? { score: scoreOf(rules.mode, own.points), reps: own.reps }
    : NOTHING;
}

export function scoreOn(rival: Contestant, exerciseId: string): ExerciseScore {
  return rival.byExercise[exerciseId] ?? NOTHING;
}

/** Whom a lift is compared with: its best rival in Heaviest lift, otherwise the nearest in the battle. */
export function rivalOn(
  outlook: Outlook,
  exerciseId: string,
): Contestant | undefined {
  if (outlook.rules.mode === "heaviest_lift")
    return rivalsOf(outlook).sort(
      (a, b) => scoreOn(b, exerciseId).score - scoreOn(a, exerciseId).score,
    )[0];
  const { ahead, behind } = neighboursOf(outlook);
  return ahead ?? behind;
}

/** Max volume: the fewest reps at this weight that pass the person ahead. Null if no number of them does. */
export function repsToPass(
  outlook: Outlook,
  ahead: Contestant,
  lift: { exerciseId: string; weightKg: number },
): number | null {
  const { rules, tally } = outlook;
  if (lift.weightKg === 0 && ahead.score > 0) return null;
  const toDrawLevel =
    lift.weightKg === 0
      ? ahead.reps - tally.reps
      : (ahead.score - scoreOf(rules.mode, tally.points)) / lift.weightKg;
  // The division only finds the neighbourhood; the real scoring decides.
  for (let reps = Math.max(1, Math.floor(toDrawLevel)); ; reps++) {
    const after = addSet(rules, tally, { ...lift, reps, loggedAt: Infinity });
    if (isAheadOf({ ...outlook, tally: after }, ahead)) return reps;
  }
}

export interface WeightToBeat {
  /** The heaviest weight in the viewer's unit that is not enough. */
  overKg: number;
  rival: Contestant;
  /** What anything heavier takes: the lead of the battle, or only that of this lift. */
  takes: "battle" | "lift";
}

/** Heaviest lift: what to lift next. Null for someone who has nothing left to take here. */
export function weightToBeat(
  outlook: Outlook,
  exerciseId: string,
  unit: Unit,
): WeightToBeat | null {
  const [leader] = rivalsOf(outlook);
  const liftLeader = rivalOn(outlook, exerciseId);
  if (!leader || !liftLeader) return null;
  const ownKg = ownScoreOn(outlook, exerciseId).score;
  const theirsKg = scoreOn(liftLeader, exerciseId).score;

  const beat = (
    levelQuanta: number,
    rival: Contestant,
    takes: WeightToBeat["takes"],
  ): WeightToBeat | null => {
    const enoughKg = typableAtLeast((levelQuanta + 1) / QUANTA_PER_KG, unit);
    if (enoughKg > LIMITS.maxWeightKg) return null;
    const stepKg = typableAtLeast(QUANTUM_KG, unit);
    return { overKg: enoughKg - stepKg, rival, takes };
  };

  const gapQuanta = toQuanta(leader.score) - Number(outlook.tally.points);
  const battle = isAheadOf(outlook, leader)
    ? null
    : beat(toQuanta(ownKg) + gapQuanta, leader, "battle");
  const lift =
    theirsKg > 0 && theirsKg >= ownKg
      ? beat(toQuanta(theirsKg), liftLeader, "lift")
      : null;
  // Early in a powerlifting total, the leader is a whole lift or two ahead.
  const reachKg = WITHIN_REACH * Math.max(ownKg, theirsKg) || Infinity;
  return battle && battle.overKg <= reachKg ? battle : lift;
}
