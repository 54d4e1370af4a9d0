import { type Battle, type BattleSummary } from "@workout-battle/core/rules";
import { type BattlesApi } from "@/api/battles";
import { isRefusal } from "@/api/errors";
import { type BattleCache } from "./battleCache";
import { battleSlots } from "./battleStorage";
import { type Clock } from "./clock";
import { type ListableStore } from "./device";
import { countUnsent } from "./queueEntries";
import { type QueueStorage } from "./queueStorage";

/** Time for a set tapped at the last moment, in any tab, to reach the device's storage. */
export const LAST_TAP_GRACE_MS = 1000;

interface Options {
  userId: string;
  api: BattlesApi;
  storage: ListableStore;
  queue: QueueStorage;
  cache: BattleCache;
  clock: Clock;
  listed(): BattleSummary[];
}

/** Tells the server when an ended battle has nothing more coming from this device. */
export class FinishReporter {
  private readonly usedIn = new Set<string>();
  /** The server may ignore an idle device's report, and asking again would not help. */
  private readonly reportedIdle = new Set<string>();

  constructor(private readonly options: Options) {}

  /** Remembers that the user logs this battle here, and not only on some other device. */
  async noteUsedIn(battleId: string): Promise<void> {
    if (this.usedIn.has(battleId)) return;
    this.usedIn.add(battleId);
    await battleSlots(this.options.storage, battleId).usedHere.write(true);
  }

  /** Reports what is due, and gives the time until the next battle ends. */
  async reportDue(): Promise<number> {
    const { queue, clock } = this.options;
    let waitMs = Infinity;
    for (const battle of this.unreported()) {
      // Until our own clock is past the end, a tap still makes a set that counts.
      const dueInMs =
        Date.parse(battle.endAt) + LAST_TAP_GRACE_MS - clock.now();
      if (dueInMs > 0) {
        waitMs = Math.min(waitMs, dueInMs);
        continue;
      }
      await queue.reload();
      if (countUnsent(queue.entries, battle.id) > 0) continue;
      waitMs = Math.min(waitMs, await this.report(battle));
    }
    return waitMs;
  }

  private async report({ id, state }: Battle): Promise<number> {
    const { api, cache } = this.options;
    try {
      // Where only the device's clock says that it ended, the fetch checks that clock too.
      if (state !== "finished" || !cache.get(id)) {
        await cache.takeDetail(await api.get(id));
        return LAST_TAP_GRACE_MS;
      }
      const isIdle = await this.isIdleIn(id);
      if (isIdle && this.reportedIdle.has(id)) return Infinity;
      await cache.takeStandings(await api.reportSynced(id, isIdle));
      if (isIdle) this.reportedIdle.add(id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    return Infinity;
  }

  private async isIdleIn(battleId: string): Promise<boolean> {
    const { usedHere } = battleSlots(this.options.storage, battleId);
    return !this.usedIn.has(battleId) && !(await usedHere.read());
  }

  private unreported(): Battle[] {
    const { cache, listed, userId } = this.options;
    const newest = new Map<
      string,
      Battle & Pick<BattleSummary, "synced" | "version">
    >(listed().map((summary) => [summary.id, summary]));
    for (const { battle, leaderboard, version } of Object.values(
      cache.store.getState().byId,
    )) {
      if (version < (newest.get(battle.id)?.version ?? 0)) continue;
      const synced = leaderboard.some(
        (row) => row.userId === userId && row.synced,
      );
      newest.set(battle.id, { ...battle, synced, version });
    }
    return [...newest.values()].filter(
      ({ final, synced }) => !final && !synced,
    );
  }
}
