import { cancel, isOpen, type Standings, startNow } from "@workout-battle/core";
import { accepted, ApiError } from "../errors";
import {
  type BattleRecord,
  changeMember,
  type Seat,
  seatIn,
} from "../model/battle";
import { standingsOf } from "../model/views";
import { type Context } from "./context";

export type BattleAction = (seat: Seat, now: number) => BattleRecord;

function requireHost({ battle, member }: Seat): BattleRecord {
  if (battle.hostId !== member.userId)
    throw new ApiError(403, "Only the host can do that.");
  return battle;
}

export const startBattle: BattleAction = (seat, now) => {
  const battle = requireHost(seat);
  const { timeline } = accepted(startNow(battle, now));
  return timeline.state === battle.state ? battle : { ...battle, ...timeline };
};

export const cancelBattle: BattleAction = (seat) => {
  const battle = requireHost(seat);
  const { timeline } = accepted(cancel(battle));
  return timeline.state === battle.state ? battle : { ...battle, ...timeline };
};

/** The participant's app has nothing left to send. */
export const reportSynced: BattleAction = (seat) => {
  if (isOpen(seat.battle.state))
    throw new ApiError(409, "The battle hasn't ended yet.");
  return seat.member.synced
    ? seat.battle
    : changeMember(seat, { synced: true });
};

export function actOnBattle(
  { store }: Context,
  userId: string,
  battleId: string,
  action: BattleAction,
): Promise<Standings> {
  return store.transact(async (work) => {
    const [battle] = await work.lock([battleId]);
    return standingsOf(
      work.put(action(seatIn(battle, userId), work.now)),
      work.now,
    );
  });
}
