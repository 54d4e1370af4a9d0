import { type Battle, type BattleSummary } from "@workout-battle/core/rules";
import { type BattlesApi } from "../api/battles";
import { isRefusal } from "../api/errors";
import { type BattleCache } from "./battleCache";
import { type Clock } from "./clock";
import { countUnsent } from "./queueEntries";
import { type QueueStorage } from "./queueStorage";

/** Time for a set tapped at the last moment, in any tab, to reach the device's storage. */
export const LAST_TAP_GRACE_MS = 1000;

interface Options {
  userId: string;
  api: BattlesApi;
  queue: QueueStorage;
  cache: BattleCache;
  clock: Clock;
  listed(): BattleSummary[];
  refreshBattle(battleId: string): Promise<void>;
}

/** Tells the server when an ended battle has nothing more coming from this device. */
export class FinishReporter {
  constructor(private readonly options: Options) {}

  /** Reports what is due, and gives the time until the next battle ends. */
  async reportDue(): Promise<number> {
    const { queue, clock } = this.options;
    let waitMs = Infinity;
    for (const { id, endAt } of this.unreported()) {
      // Until our own clock is past the end, a tap still makes a set that counts.
      const dueInMs = Date.parse(endAt) + LAST_TAP_GRACE_MS - clock.now();
      if (dueInMs > 0) {
        waitMs = Math.min(waitMs, dueInMs);
        continue;
      }
      await queue.reload();
      if (countUnsent(queue.entries, id) > 0) continue;
      waitMs = Math.min(waitMs, await this.report(id));
    }
    return waitMs;
  }

  private async report(battleId: string): Promise<number> {
    const { api, cache, refreshBattle } = this.options;
    const isKnownFinished = (): boolean =>
      this.unreported().some(
        ({ id, state }) => id === battleId && state === "finished",
      );
    if (!isKnownFinished()) {
      // Only the clock says so. The fetch measures it again, and the next pass judges by that.
      await cache.takeDetail(await api.get(battleId));
      return LAST_TAP_GRACE_MS;
    }
    try {
      const hasSets = cache.get(battleId) !== undefined;
      await cache.takeStandings(await api.reportSynced(battleId));
      if (!hasSets) await refreshBattle(battleId);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    return Infinity;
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
