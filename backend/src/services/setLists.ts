import { type SetEntry } from "@workout-battle/core";
import { LRUCache } from "lru-cache";
import { type Db } from "../db/tables";
import { type Seat } from "../model/battle";
import { withJson } from "../model/json";
import { setEntryOf } from "../model/views";
import { findSurvivingSets } from "../repositories/sets";

/** About 30 MB. */
const CACHED_SETS = 30_000;

/** Names one state of a participant's sets: a new set raises the count, and a delete lowers the reps. */
function keyOf({ battle, member }: Seat): string {
  return `${battle.id} ${member.userId} ${member.setCount} ${member.tally.reps}`;
}

export interface SeatWithSets extends Seat {
  sets: SetEntry[];
}

/** Participants' sets, ready to send, so that rereading a long list costs next to nothing. */
export class SetLists {
  private readonly cache = new LRUCache<
    string,
    SetEntry[],
    () => Promise<SetEntry[] | undefined>
  >({
    maxSize: CACHED_SETS,
    sizeCalculation: (sets) => sets.length + 1,
    // Readers that miss together share one load, which finishes even if its entry is evicted.
    fetchMethod: (_key, _stale, { context: load }) => load(),
    ignoreFetchAbort: true,
  });

  constructor(private readonly db: Db) {}

  /**
   * A seat with exactly the sets that its score counts. It takes no lock: if the
   * seat is different after its sets were read, they are read again.
   */
  async read(readSeat: () => Promise<Seat>): Promise<SeatWithSets> {
    for (;;) {
      const seat = await readSeat();
      const key = keyOf(seat);
      const sets = await this.cache.fetch(key, {
        context: async () => {
          const stored = await findSurvivingSets(
            this.db,
            seat.battle.id,
            seat.member.userId,
          );
          return keyOf(await readSeat()) === key
            ? withJson(stored.map(setEntryOf))
            : undefined;
        },
      });
      if (sets) return { ...seat, sets };
    }
  }
}
