import { LRUCache } from "lru-cache";
import { type Db } from "../db/tables";
import { type BattleRecord, findMember, type Seat } from "../model/battle";
import { setEntryOf } from "../model/views";
import { findSurvivingSets } from "../repositories/sets";
import { type BattleStore } from "./battleStore";

const CACHED_BYTES = 20_000_000;
/** Bounds the cache when it holds mostly empty lists. */
const BYTES_PER_ENTRY = 500;

/** Names one state of a participant's sets: a new set raises the count, and a delete lowers the reps. */
function keyOf({ battle, member }: Seat): string {
  return `${battle.id} ${member.userId} ${member.setCount} ${member.tally.reps}`;
}

export interface SeatWithSets extends Seat {
  /** The JSON of a SetEntry[]. */
  setsJson: Buffer;
}

/** Participants' sets, ready to send, so that rereading a long list costs next to nothing. */
export class SetLists {
  private readonly cache = new LRUCache<string, Buffer, Seat>({
    maxSize: CACHED_BYTES,
    sizeCalculation: (json) => json.length + BYTES_PER_ENTRY,
    // Readers that miss together share one load, which finishes even if its entry is evicted.
    fetchMethod: (_key, _stale, { context }) => this.load(context),
    ignoreFetchAbort: true,
  });

  constructor(
    private readonly db: Db,
    private readonly store: BattleStore,
  ) {}

  /**
   * The seat that `choose` picks in the battle, with exactly the sets that its score
   * counts. It takes no lock: if a write gets in between, it starts again.
   */
  async read(
    battleId: string,
    choose: (battle: BattleRecord | undefined) => Seat,
  ): Promise<SeatWithSets> {
    for (;;) {
      const [battle] = await this.store.read([battleId]);
      const seat = choose(battle);
      const setsJson = await this.cache.fetch(keyOf(seat), { context: seat });
      if (setsJson) return { ...seat, setsJson };
    }
  }

  /** Undefined if the seat has changed meanwhile, since the sets may then be newer than its score. */
  private async load(seat: Seat): Promise<Buffer | undefined> {
    const { userId } = seat.member;
    const stored = await findSurvivingSets(this.db, seat.battle.id, userId);
    const [battle] = await this.store.read([seat.battle.id]);
    const member = battle && findMember(battle, userId);
    return member && keyOf({ battle, member }) === keyOf(seat)
      ? Buffer.from(JSON.stringify(stored.map(setEntryOf)))
      : undefined;
  }
}
