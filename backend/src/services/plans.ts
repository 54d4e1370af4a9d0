import {
  type BattlePlan,
  canCountInReps,
  getExercise,
  isOpen,
  type Load,
  makeCode,
  type NewBattle,
  nextDeadline,
  planOf,
  planTimeline,
  type Standings,
  takesWeight,
} from "@workout-battle/core";
import { randomBytes } from "node:crypto";
import { type Db } from "../db/tables";
import { accepted, ApiError, invalidField } from "../errors";
import { newMember, requireHost } from "../model/battle";
import { timeIn } from "../model/timing";
import { standingsOf } from "../model/views";
import { findBattleIdByCode } from "../repositories/battles";
import { findOpenBattles } from "../repositories/memberships";
import { requireUser } from "./accounts";
import { type Context, type Outcome } from "./context";
import { type BattleAction } from "./running";

/** Battles are never removed, so a code that none holds has never been used. */
async function unusedCode(trx: Db): Promise<string> {
  const code = makeCode(randomBytes);
  return (await findBattleIdByCode(trx, code)) ? unusedCode(trx) : code;
}

function loadOf(exerciseId: string): Load {
  const exercise = getExercise(exerciseId);
  if (exercise) return exercise.load;
  throw invalidField(
    "exerciseIds",
    `This server's library has no exercise "${exerciseId}".`,
  );
}

/** The parts of a battle that its plan sets, checked against the library and the clock. */
function readPlan(plan: BattlePlan, now: number) {
  const { name, mode, durationMinutes, exerciseIds } = plan;
  const { targets = {}, repsOnly = false } = plan;
  const loads = exerciseIds.map(loadOf);
  if (repsOnly && !canCountInReps(mode, loads)) {
    throw invalidField(
      "repsOnly",
      "Only a Max volume battle of bodyweight exercises can be counted in reps.",
    );
  }
  for (const [exerciseId, { minWeightKg }] of Object.entries(targets)) {
    if (!minWeightKg || takesWeight(plan, loadOf(exerciseId))) continue;
    throw invalidField(
      "targets",
      `The exercise "${exerciseId}" takes no weight, so it can't have a minimum.`,
    );
  }
  const startAt = plan.startAt === null ? null : Date.parse(plan.startAt);
  const { timeline } = accepted(
    planTimeline(startAt, durationMinutes, now),
    "startAt",
  );
  return {
    name,
    mode,
    durationMinutes,
    exerciseIds,
    targets,
    repsOnly,
    ...timeline,
    dueAt: nextDeadline(timeline),
  };
}

export function createBattle(
  { store }: Context,
  userId: string,
  request: NewBattle,
): Promise<Outcome<Standings>> {
  return store.transact(async (work) => {
    const host = await requireUser(work.trx, userId, { lock: true });
    const hosted = (await findOpenBattles(work.trx, userId)).filter(
      ({ hostId }) => hostId === userId,
    );
    const locked = await work.lock([request.id, ...hosted.map(({ id }) => id)]);
    const { now } = work;

    const earlier = work.get(request.id);
    if (earlier?.hostId === userId)
      return { created: false, answer: standingsOf(earlier, now) };
    if (earlier)
      throw new ApiError("id_taken", {
        reason: "That id belongs to another battle.",
      });

    const planned = readPlan(request, now);
    const limits = planOf(host.isPremium);
    if (
      locked.filter(({ state }) => isOpen(state)).length >= limits.openBattles
    ) {
      throw new ApiError("battle_limit_reached");
    }

    const battle = work.put({
      ...planned,
      id: request.id,
      code: await unusedCode(work.trx),
      hostId: userId,
      maxParticipants: limits.participants,
      createdAt: now,
      closedAt: null,
      version: 0,
      members: [newMember(host, now)],
      formerMembers: [],
    });
    return { created: true, answer: standingsOf(battle, now) };
  });
}

/** A lobby has no sets, so any part of its plan can change. */
export function changePlan(plan: BattlePlan): BattleAction {
  return (seat, { now }) => {
    const battle = requireHost(seat);
    if (battle.state === "cancelled") throw new ApiError("battle_cancelled");
    if (battle.state !== "lobby") throw new ApiError("already_started");
    return { ...battle, ...readPlan(plan, timeIn(battle, now)) };
  };
}
