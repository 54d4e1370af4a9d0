import {
  getExercise,
  isOpen,
  makeCode,
  type NewBattle,
  nextDeadline,
  planOf,
  planTimeline,
  REASONS,
  type Standings,
} from "@workout-battle/core";
import { randomBytes } from "node:crypto";
import { type Db } from "../db/tables";
import { accepted, ApiError } from "../errors";
import { newMember } from "../model/battle";
import { standingsOf } from "../model/views";
import { findBattleIdByCode } from "../repositories/battles";
import { findOpenBattles } from "../repositories/memberships";
import { requireUser } from "./accounts";
import { type Context, type Outcome } from "./context";

/** Battles are never removed, so a code that none holds has never been used. */
async function unusedCode(trx: Db): Promise<string> {
  const code = makeCode(randomBytes);
  return (await findBattleIdByCode(trx, code)) ? unusedCode(trx) : code;
}

function requireKnownExercises(ids: readonly string[]): void {
  const unknown = ids.find((id) => !getExercise(id));
  if (unknown)
    throw new ApiError(
      400,
      `This server's library has no exercise "${unknown}".`,
      "exerciseIds",
    );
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
    if (earlier) throw new ApiError(409, "That id belongs to another battle.");

    requireKnownExercises(request.exerciseIds);
    const startAt =
      request.startAt === null ? null : Date.parse(request.startAt);
    const { timeline } = accepted(
      planTimeline(startAt, request.durationMinutes, now),
      400,
      "startAt",
    );
    const plan = planOf(host.isPremium);
    if (
      locked.filter(({ state }) => isOpen(state)).length >= plan.openBattles
    ) {
      throw new ApiError(409, REASONS.battleLimitReached);
    }

    const battle = work.put({
      ...request,
      ...timeline,
      code: await unusedCode(work.trx),
      hostId: userId,
      targets: request.targets ?? {},
      maxParticipants: plan.participants,
      createdAt: now,
      closedAt: null,
      dueAt: nextDeadline(timeline),
      version: 0,
      members: [newMember(host, now)],
    });
    return { created: true, answer: standingsOf(battle, now) };
  });
}
