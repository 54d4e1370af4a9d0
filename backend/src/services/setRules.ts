import {
  addSet,
  getExercise,
  judgeSet,
  LIMITS,
  type NewSet,
  type Checked,
  refuse,
} from "@workout-battle/core";
import { ApiError } from "../errors";
import {
  type BattleRecord,
  changeMember,
  type Seat,
  type SetRecord,
} from "../model/battle";

export interface SetRequest {
  userId: string;
  battleId: string;
  set: NewSet;
}

export function stampOf(time: string | undefined, now: number): number {
  return time === undefined ? now : Date.parse(time);
}

/** A known id is a repeat only if it comes from the same user for the same battle. */
export function requireOwnRepeat(
  known: SetRecord,
  { userId, battleId }: SetRequest,
): void {
  if (known.userId !== userId || known.battleId !== battleId) {
    throw new ApiError(409, "That id belongs to another set.");
  }
}

function requireFittingExercise(
  battle: BattleRecord,
  { exerciseId, weightKg }: NewSet,
): void {
  if (!battle.exerciseIds.includes(exerciseId)) {
    throw new ApiError(
      400,
      "That exercise isn't part of this battle.",
      "exerciseId",
    );
  }
  if (weightKg !== 0 && getExercise(exerciseId)?.load === "none") {
    throw new ApiError(
      400,
      "That exercise is logged without a weight.",
      "weightKg",
    );
  }
}

/** A new set as it is stored, and the battle with it counted. */
export function takeSet(
  seat: Seat,
  request: NewSet,
  now: number,
): Checked<{ set: SetRecord; battle: BattleRecord }> {
  const { battle, member } = seat;
  requireFittingExercise(battle, request);
  const verdict = judgeSet(battle, member, stampOf(request.loggedAt, now), now);
  if (!verdict.ok) return verdict;
  if (member.setCount >= LIMITS.maxSets) {
    return refuse(
      `You have reached the limit of ${LIMITS.maxSets.toLocaleString("en")} sets in one battle.`,
    );
  }
  const set: SetRecord = {
    id: request.id,
    battleId: battle.id,
    userId: member.userId,
    exerciseId: request.exerciseId,
    weightKg: request.weightKg,
    reps: request.reps,
    loggedAt: verdict.loggedAt,
    receivedAt: now,
    ordinal: member.setCount,
    deleted: request.deletedAt !== undefined,
  };
  const tally = set.deleted ? member.tally : addSet(battle, member.tally, set);
  return {
    ok: true,
    set,
    battle: changeMember(seat, { tally, setCount: member.setCount + 1 }),
  };
}
