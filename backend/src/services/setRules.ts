import {
  addSet,
  endedEarly,
  getExercise,
  LIMITS,
  type NewSet,
  takesWeight,
  tallySets,
  type Writer,
} from "@workout-battle/core";
import { ApiError } from "../errors";
import {
  type BattleRecord,
  changeMember,
  type Seat,
  type SetRecord,
} from "../model/battle";
import { type Caller } from "../security/sessions";

export interface SetRequest {
  caller: Caller;
  battleId: string;
  set: NewSet;
}

export function stampOf(time: string | undefined, now: number): number {
  return time === undefined ? now : Date.parse(time);
}

/** A device's report closes only that device's writes, until all of them have reported. */
export function writerOf({ member }: Seat, { deviceId }: Caller): Writer {
  const synced = member.synced || member.reportedDevices.includes(deviceId);
  return { joinedAt: member.joinedAt, synced };
}

export function belongsTo(set: SetRecord, { battle, member }: Seat): boolean {
  return set.userId === member.userId && set.battleId === battle.id;
}

/** A known id is a repeat only if it comes from the same user for the same battle. */
export function requireOwnRepeat(known: SetRecord, seat: Seat): void {
  if (!belongsTo(known, seat))
    throw new ApiError("id_taken", {
      reason: "That id belongs to another set.",
    });
}

export function requireFittingExercise(
  battle: BattleRecord,
  { exerciseId, weightKg }: NewSet,
): void {
  if (!battle.exerciseIds.includes(exerciseId))
    throw new ApiError("exercise_not_in_battle", { field: "exerciseId" });
  if (weightKg !== 0 && !takesWeight(battle, getExercise(exerciseId)?.load))
    throw new ApiError("weight_not_taken", { field: "weightKg" });
}

/** A set as it is stored, placed in lists by its own time. */
export function newSetRecord(
  { battle, member }: Seat,
  request: NewSet,
  { loggedAt, receivedAt }: Pick<SetRecord, "loggedAt" | "receivedAt">,
): SetRecord {
  return {
    id: request.id,
    battleId: battle.id,
    userId: member.userId,
    exerciseId: request.exerciseId,
    weightKg: request.weightKg,
    reps: request.reps,
    loggedAt,
    receivedAt,
    replaces: null,
    placedAt: loggedAt,
    ordinal: member.setCount,
    deleted: request.deletedAt !== undefined,
  };
}

function arrivedAfterEnd(battle: BattleRecord, set: SetRecord): boolean {
  return set.receivedAt > battle.endAt;
}

/** The battle with one more stored set, which scores unless it is stored as deleted. */
export function withSet(seat: Seat, set: SetRecord): BattleRecord {
  const { battle, member } = seat;
  if (member.setCount >= LIMITS.maxSets)
    throw new ApiError("set_limit_reached");
  return changeMember(seat, {
    setCount: member.setCount + 1,
    lastSetAt: set.receivedAt,
    ...(!set.deleted && {
      tally: addSet(battle, member.tally, set),
      setsAfterEnd: member.setsAfterEnd + Number(arrivedAfterEnd(battle, set)),
    }),
  });
}

/** The battle with the participant counted afresh from the sets that are left. */
export function recounted(seat: Seat, surviving: SetRecord[]): BattleRecord {
  const battle = changeMember(seat, {
    tally: tallySets(seat.battle, surviving),
    setsAfterEnd: surviving.filter((set) => arrivedAfterEnd(seat.battle, set))
      .length,
  });
  const hasFinisher = ({ members }: BattleRecord): boolean =>
    members.some(({ tally }) => tally.finishedAt !== null);
  // The finish stopped everyone else, and a finished battle never reopens.
  if (
    endedEarly(battle, battle.durationMinutes) &&
    hasFinisher(seat.battle) &&
    !hasFinisher(battle)
  )
    throw new ApiError("race_needs_finisher");
  return battle;
}
