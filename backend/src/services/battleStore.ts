import { LRUCache } from "lru-cache";
import { inTransaction } from "../db/connect";
import { type Db } from "../db/tables";
import { type BattleRecord, isDue, settle } from "../model/battle";
import {
  type BattleChange,
  type BattleVersion,
  findVersions,
  loadBattles,
  saveBattles,
} from "../repositories/battles";

const CACHED_BATTLES = 2000;

type Resolve = (db: Db, versions: BattleVersion[]) => Promise<BattleRecord[]>;

/** One transaction's view of the battles that it has locked. */
export class Work {
  /** The time, read after the last lock was won. */
  now: number;
  private readonly battles = new Map<string, BattleChange>();

  constructor(
    readonly trx: Db,
    private readonly clock: () => number,
    private readonly resolve: Resolve,
  ) {
    this.now = clock();
  }

  /** Locks the battles and brings them up to the clock. Unknown ids are left out. */
  async lock(ids: readonly string[]): Promise<BattleRecord[]> {
    const versions = await findVersions(this.trx, ids, { lock: true });
    const stored = await this.resolve(this.trx, versions);
    this.now = this.clock();
    return stored.map((before) => {
      this.battles.set(before.id, { before, after: before });
      return this.put(before);
    });
  }

  get(id: string): BattleRecord | undefined {
    return this.battles.get(id)?.after;
  }

  /** Stages a locked or a new battle, and gives it as the commit would store it. */
  put(battle: BattleRecord): BattleRecord {
    const before = this.battles.get(battle.id)?.before;
    const settled = settle(battle, this.now);
    const after =
      settled === before
        ? before
        : { ...settled, version: (before?.version ?? 0) + 1 };
    this.battles.set(battle.id, { before, after });
    return after;
  }

  changes(): BattleChange[] {
    return [...this.battles.values()].filter(
      ({ before, after }) => before !== after,
    );
  }
}

/**
 * The one way to a battle. Every change raises its version, so a cached record
 * whose version matches the database's is current, whichever process wrote last.
 */
export class BattleStore {
  private readonly cache = new LRUCache<string, BattleRecord>({
    max: CACHED_BATTLES,
  });

  constructor(
    private readonly db: Db,
    private readonly clock: () => number,
    private readonly announce: (battle: BattleRecord) => void,
  ) {}

  /** Runs the action and stores its battles atomically; only then does anyone hear of them. */
  async transact<Result>(
    action: (work: Work) => Promise<Result>,
  ): Promise<Result> {
    const { result, changes } = await inTransaction(this.db, async (trx) => {
      const work = new Work(trx, this.clock, this.resolve);
      const result = await action(work);
      const changes = work.changes();
      await saveBattles(trx, changes);
      return { result, changes };
    });
    for (const { after } of changes) {
      this.cache.set(after.id, after);
      this.announce(after);
    }
    return result;
  }

  /** The battles as of now, in no set order. Locks only those that the clock has changed. */
  async read(ids: readonly string[]): Promise<BattleRecord[]> {
    const battles = await this.resolve(
      this.db,
      await findVersions(this.db, ids),
    );
    const now = this.clock();
    const dueIds = battles
      .filter((battle) => isDue(battle, now))
      .map(({ id }) => id);
    return [
      ...battles.filter((battle) => !isDue(battle, now)),
      ...(await this.advance(dueIds)),
    ];
  }

  /** Brings the battles up to the clock. */
  async advance(ids: readonly string[]): Promise<BattleRecord[]> {
    return ids.length === 0 ? [] : this.transact((work) => work.lock(ids));
  }

  private readonly resolve: Resolve = async (db, versions) => {
    const current: BattleRecord[] = [];
    const staleIds: string[] = [];
    for (const { id, version } of versions) {
      const cached = this.cache.get(id);
      if (cached?.version === version) current.push(cached);
      else staleIds.push(id);
    }
    const loaded = await loadBattles(db, staleIds);
    for (const battle of loaded) this.cache.set(battle.id, battle);
    return [...current, ...loaded];
  };
}
