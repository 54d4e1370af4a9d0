import { cancel, type Standings, startNow } from "@workout-battle/core";
import { accepted } from "../errors";
import {
  type BattleRecord,
  requireHost,
  type Seat,
  seatIn,
} from "../model/battle";
import { timeIn } from "../model/timing";
import { standingsOf } from "../model/views";
import { type Work } from "./battleStore";
import { type Context } from "./context";

/** What a participant does to a battle. Giving the battle back untouched writes nothing. */
export type BattleAction = (
  seat: Seat,
  work: Work,
) => BattleRecord | Promise<BattleRecord>;

export const startBattle: BattleAction = (seat, { now }) => {
  const battle = requireHost(seat);
  const { timeline } = accepted(startNow(battle, timeIn(battle, now)));
  return timeline.state === battle.state ? battle : { ...battle, ...timeline };
};

export const cancelBattle: BattleAction = (seat) => {
  const battle = requireHost(seat);
  const { timeline } = accepted(cancel(battle));
  return timeline.state === battle.state ? battle : { ...battle, ...timeline };
};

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
