import {
  judgeDelete,
  REASONS,
  type SavedSet,
  type Standings,
  tallySets,
} from "@workout-battle/core";
import { accepted, ApiError } from "../errors";
import {
  type BattleRecord,
  changeMember,
  type Seat,
  seatIn,
  type SetRecord,
} from "../model/battle";
import { setEntryOf, standingsOf } from "../model/views";
import {
  findSets,
  findSurvivingSets,
  insertSets,
  markSetDeleted,
} from "../repositories/sets";
import { type Work } from "./battleStore";
import { type Context, type Outcome } from "./context";
import {
  requireOwnRepeat,
  type SetRequest,
  stampOf,
  takeSet,
} from "./setRules";

function setNotFound(): ApiError {
  return new ApiError(404, "Set not found");
}

async function findOwnSet(
  work: Work,
  userId: string,
  setId: string,
): Promise<SetRecord> {
  const [set] = await findSets(work.trx, [setId]);
  if (set?.userId !== userId) throw setNotFound();
  return set;
}

/** The only write that replays a participant's sets. */
async function strikeOut(
  work: Work,
  seat: Seat,
  set: SetRecord,
  stamp: string | undefined,
): Promise<BattleRecord> {
  const { battle, member } = seat;
  if (set.deleted) return battle;
  const stamps = {
    loggedAt: set.loggedAt,
    deletedAt: stampOf(stamp, work.now),
  };
  accepted(judgeDelete(battle, member, stamps, work.now));
  await markSetDeleted(work.trx, set.id);
  const surviving = await findSurvivingSets(work.trx, battle.id, member.userId);
  return work.put(changeMember(seat, { tally: tallySets(battle, surviving) }));
}

export function deleteSet(
  { store }: Context,
  userId: string,
  setId: string,
  deletedAt?: string,
): Promise<Standings> {
  return store.transact(async (work) => {
    const { battleId } = await findOwnSet(work, userId, setId);
    const [battle] = await work.lock([battleId]);
    // Read again: a repeat of this request may have held the lock first.
    const set = await findOwnSet(work, userId, setId);
    return standingsOf(
      await strikeOut(work, seatIn(battle, userId), set, deletedAt),
      work.now,
    );
  });
}

/** Deletes a set that may not have arrived. An unknown one is stored as deleted, so that a delayed attempt cannot count. */
export function withdrawSet(
  { store }: Context,
  request: SetRequest,
): Promise<Outcome<SavedSet>> {
  return store.transact(async (work) => {
    const [locked] = await work.lock([request.battleId]);
    const seat = seatIn(locked, request.userId);
    const answer = (battle: BattleRecord, set: SetRecord): SavedSet => ({
      ...standingsOf(battle, work.now),
      set: setEntryOf({ ...set, deleted: true }),
    });

    const [known] = await findSets(work.trx, [request.set.id]);
    if (known) {
      requireOwnRepeat(known, request);
      return {
        created: false,
        answer: answer(
          await strikeOut(work, seat, known, request.set.deletedAt),
          known,
        ),
      };
    }
    if (seat.battle.state === "lobby")
      throw new ApiError(409, REASONS.notStarted);
    const taken = takeSet(seat, request.set, work.now);
    if (!taken.ok) throw setNotFound();
    await insertSets(work.trx, [taken.set]);
    return { created: true, answer: answer(work.put(taken.battle), taken.set) };
  });
}
