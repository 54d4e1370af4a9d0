import { LRUCache } from "lru-cache";
import { isDiskFailure } from "../db/failures";
import { type Db } from "../db/tables";
import { inTransaction } from "../db/transactions";
import { type BattleRecord } from "../model/battle";
import { isDue, settle } from "../model/timing";
import {
  type BattleChange,
  type BattleVersion,
  findVersions,
  loadBattles,
  lockFreeBattles,
  saveBattles,
  waitForBattles,
} from "../repositories/battles";
import { BattlesBusy, LockQueues } from "./lockQueues";

const CACHED_BATTLES = 2000;

type Resolve = (db: Db, versions: BattleVersion[]) => Promise<BattleRecord[]>;

/** One transaction's view of the battles that it has locked. */
export class Work {
  /** The server's clock, read after the last lock was won. */
  now: number;
  private readonly battles = new Map<string, BattleChange>();

  constructor(
    readonly trx: Db,
    private readonly clock: () => number,
    private readonly resolve: Resolve,
  ) {
    this.now = clock();
  }

  /**
   * Locks the battles and brings them up to the clock. Unknown ids are left out.
   * If another transaction holds one, the store runs the action again once it is free.
   */
  async lock(ids: readonly string[]): Promise<BattleRecord[]> {
    const { locked, busyIds } = await this.lockFree(ids);
    if (busyIds.length > 0) throw new BattlesBusy(busyIds);
    return locked;
  }

  /** The same, but it goes on without the battles that another transaction holds. */
  async lockFree(
    ids: readonly string[],
  ): Promise<{ locked: BattleRecord[]; busyIds: string[] }> {
    const { versions, busyIds } = await lockFreeBattles(this.trx, ids);
    const stored = await this.resolve(this.trx, versions);
    this.now = this.clock();
    const locked = stored.map((before) => {
      this.battles.set(before.id, { before, after: before });
      return this.put(before);
    });
    return { locked, busyIds };
  }

  get(id: string): BattleRecord | undefined {
    return this.battles.get(id)?.after;
  }

  /** Notes a locked or a new battle for saving, and gives it as it will be stored. */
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
 * Reads and writes battles. Every change raises a battle's version, so a cached
 * record whose version matches the database's is current, whichever process wrote last.
 */
export class BattleStore {
  private readonly cache = new LRUCache<string, BattleRecord>({
    max: CACHED_BATTLES,
  });
  private readonly queues = new LockQueues();

  constructor(
    private readonly db: Db,
    private readonly clock: () => number,
    private readonly announce: (battle: BattleRecord) => void,
  ) {}

  /**
   * Runs the action and stores its battles atomically; only then does anyone hear
   * of them. The action may be rolled back and run again.
   */
  async transact<Result>(
    action: (work: Work) => Promise<Result>,
  ): Promise<Result> {
    const { result, changes } = await this.queues.untilFree((awaitedIds) =>
      inTransaction(this.db, async (trx) => {
        await waitForBattles(trx, awaitedIds);
        const work = new Work(trx, this.clock, this.resolve);
        const result = await action(work);
        const changes = work.changes();
        await saveBattles(trx, changes);
        return { result, changes };
      }),
    );
    for (const { after } of changes) {
      this.cache.set(after.id, after);
      this.announce(after);
    }
    return result;
  }

  /** The battles as of now, in no set order. It locks only those that the clock has changed. */
  async read(ids: readonly string[]): Promise<BattleRecord[]> {
    const battles = await this.resolve(
      this.db,
      await findVersions(this.db, ids),
    );
    const now = this.clock();
    const due = battles.filter((battle) => isDue(battle, now));
    if (due.length === 0) return battles;
    const advanced = await this.transact((work) =>
      work.lock(due.map(({ id }) => id)),
    ).catch((error: unknown) => {
      // A full disk can't save that a battle has ended, but people are still shown that it has.
      if (isDiskFailure(error)) return due.map((battle) => settle(battle, now));
      throw error;
    });
    return [...battles.filter((battle) => !due.includes(battle)), ...advanced];
  }

  /** Brings the battles up to the clock, but for any that another transaction holds. */
  async advance(ids: readonly string[]): Promise<void> {
    await this.transact((work) => work.lockFree(ids));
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
