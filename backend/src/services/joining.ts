import {
  isOpen,
  MINUTE_MS,
  REASONS,
  type Standings,
  type User,
} from "@workout-battle/core";
import { ApiError } from "../errors";
import { type BattleRecord, findMember, newMember } from "../model/battle";
import { standingsOf } from "../model/views";
import { findBattleIdByCode } from "../repositories/battles";
import { countCodeMisses, recordCodeMiss } from "../repositories/codeMisses";
import { requireUser } from "./accounts";
import { type Context } from "./context";

const MAX_MISSES = 10;
const MISS_WINDOW_MINUTES = 10;

function admit(battle: BattleRecord, user: User, now: number): BattleRecord {
  if (findMember(battle, user.id)) return battle;
  if (!isOpen(battle.state)) throw new ApiError(409, REASONS.battleFinished);
  if (battle.members.length >= battle.maxParticipants)
    throw new ApiError(409, REASONS.battleFull);
  return { ...battle, members: [...battle.members, newMember(user, now)] };
}

export async function joinBattle(
  { store }: Context,
  userId: string,
  code: string,
): Promise<Standings> {
  const standings = await store.transact(async (work) => {
    const { trx } = work;
    const user = await requireUser(trx, userId, { lock: true });
    const since = work.now - MISS_WINDOW_MINUTES * MINUTE_MS;
    if ((await countCodeMisses(trx, userId, since)) >= MAX_MISSES) {
      throw new ApiError(
        429,
        `Too many wrong codes. Try again in ${MISS_WINDOW_MINUTES} minutes.`,
      );
    }
    const id = await findBattleIdByCode(trx, code);
    const [battle] = await work.lock(id ? [id] : []);
    if (battle)
      return standingsOf(work.put(admit(battle, user, work.now)), work.now);
    // The refusal waits for the commit, or the miss would be rolled back with it.
    await recordCodeMiss(trx, userId, { now: work.now, since });
    return null;
  });
  if (!standings) throw new ApiError(404, REASONS.codeNotFound);
  return standings;
}
