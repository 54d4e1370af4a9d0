import { cancel, isOpen, type Standings, startNow } from "@workout-battle/core";
import { accepted, ApiError } from "../errors";
import {
  type BattleRecord,
  changeMember,
  type Seat,
  seatIn,
} from "../model/battle";
import { standingsOf } from "../model/views";
import { type Caller, wasUsedElsewhere } from "../security/sessions";
import { type Work } from "./battleStore";
import { type Context } from "./context";

type BattleAction = (
  seat: Seat,
  work: Work,
) => BattleRecord | Promise<BattleRecord>;

function requireHost({ battle, member }: Seat): BattleRecord {
  if (battle.hostId !== member.userId)
    throw new ApiError(403, "Only the host can do that.");
  return battle;
}

export const startBattle: BattleAction = (seat, { now }) => {
  const battle = requireHost(seat);
  const { timeline } = accepted(startNow(battle, now));
  return timeline.state === battle.state ? battle : { ...battle, ...timeline };
};

export const cancelBattle: BattleAction = (seat) => {
  const battle = requireHost(seat);
  const { timeline } = accepted(cancel(battle));
  return timeline.state === battle.state ? battle : { ...battle, ...timeline };
};

/** The caller's device has nothing left to send. */
export function reportSynced(caller: Caller, isIdle: boolean): BattleAction {
  return async (seat, { trx }) => {
    const { battle, member } = seat;
    if (isOpen(battle.state))
      throw new ApiError(409, "The battle hasn't ended yet.");
    if (member.synced) return battle;
    // A laptop left open at home can't speak for the phone in the gym.
    if (isIdle && (await wasUsedElsewhere(trx, caller, member.joinedAt)))
      return battle;
    return changeMember(seat, { synced: true });
  };
}

export function actOnBattle(
  { store }: Context,
  userId: string,
  battleId: string,
  action: BattleAction,
): Promise<Standings> {
  return store.transact(async (work) => {
    const [battle] = await work.lock([battleId]);
    const changed = await action(seatIn(battle, userId), work);
    return standingsOf(work.put(changed), work.now);
  });
}
