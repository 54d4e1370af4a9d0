import {
  DELETED_NAME,
  type Invite,
  isOpen,
  type Standings,
  type User,
} from "@workout-battle/core";
import { ApiError } from "../errors";
import {
  type BattleRecord,
  findFormerMember,
  findMember,
  newMember,
  requireHost,
  withoutMember,
} from "../model/battle";
import { timeIn } from "../model/timing";
import { isoTime, standingsOf } from "../model/views";
import { findBattleIdByCode } from "../repositories/battles";
import { countCodeMisses, recordCodeMiss } from "../repositories/codeMisses";
import { MISS_WINDOW_MS } from "../security/addresses";
import { requireUser } from "./accounts";
import { type Context } from "./context";
import { type BattleAction } from "./running";

const MAX_MISSES_PER_ACCOUNT = 10;

/** Someone who comes back gets their sets and their first joining time back. */
function admit(battle: BattleRecord, user: User, now: number): BattleRecord {
  if (findMember(battle, user.id)) return battle;
  if (!isOpen(battle.state)) throw new ApiError("battle_finished");
  if (battle.members.length >= battle.maxParticipants)
    throw new ApiError("battle_full");
  const former = findFormerMember(battle, user.id);
  const member = former
    ? { ...former, displayName: user.displayName, departure: null }
    : newMember(user, timeIn(battle, now));
  return {
    ...battle,
    members: [...battle.members, member],
    formerMembers: battle.formerMembers.filter((other) => other !== former),
  };
}

export async function joinBattle(
  { store, codeGuesses }: Context,
  { userId, address, code }: { userId: string; address: string; code: string },
): Promise<Standings> {
  const standings = await store.transact(async (work) => {
    const { trx } = work;
    const user = await requireUser(trx, userId, { lock: true });
    const since = work.now - MISS_WINDOW_MS;
    if ((await countCodeMisses(trx, userId, since)) >= MAX_MISSES_PER_ACCOUNT)
      throw new ApiError("too_many_wrong_codes");
    const id = await findBattleIdByCode(trx, code);
    codeGuesses.count(address, { isKnown: id !== undefined });
    const [battle] = await work.lock(id ? [id] : []);
    if (battle)
      return standingsOf(work.put(admit(battle, user, work.now)), work.now);
    // Throwing here would roll the miss back, so the refusal comes after the commit.
    await recordCodeMiss(trx, userId, work.now);
    return null;
  });
  if (!standings) throw new ApiError("code_not_found");
  return standings;
}

/** What anyone who holds the code may know. */
export async function readInvite(
  { db, store, codeGuesses }: Context,
  address: string,
  code: string,
): Promise<Invite> {
  const id = await findBattleIdByCode(db, code);
  codeGuesses.count(address, { isKnown: id !== undefined });
  const [battle] = await store.read(id ? [id] : []);
  if (!battle) throw new ApiError("code_not_found");
  return {
    name: battle.name,
    hostName: findMember(battle, battle.hostId)?.displayName ?? DELETED_NAME,
    mode: battle.mode,
    state: battle.state,
    startAt: isoTime(battle.startAt),
    participantCount: battle.members.length,
    maxParticipants: battle.maxParticipants,
  };
}

/** Leaving, when the caller names themselves; otherwise the host's removing of someone. */
export function freeSeatOf(userId: string): BattleAction {
  return (seat) => {
    const isLeaving = seat.member.userId === userId;
    const battle = isLeaving ? seat.battle : requireHost(seat);
    if (battle.state === "finished") throw new ApiError("battle_finished");
    if (battle.state === "cancelled") throw new ApiError("battle_cancelled");
    if (battle.hostId === userId) throw new ApiError("host_cannot_leave");
    if (findFormerMember(battle, userId)) return battle;
    const member = findMember(battle, userId);
    if (!member) throw new ApiError("participant_not_found");
    if (!isLeaving && member.tally.reps > 0)
      throw new ApiError("participant_has_sets");
    const departure = isLeaving ? "left_battle" : "removed_from_battle";
    return {
      ...withoutMember({ battle, member }),
      formerMembers: [...battle.formerMembers, { ...member, departure }],
    };
  };
}
